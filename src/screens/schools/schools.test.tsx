import { pressButton } from '@test/actions';
import { createRefusal } from '@test/fakeApi';
import { createFakeAdapters } from '@test/fakeServices';
import { buildId, buildPage, currentPerson } from '@test/fixtures/organisations';
import {
  adminMembership,
  currentTerm,
  homeroom,
  schoolLogin,
  slipBatch,
} from '@test/fixtures/schools';
import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HomeroomDetailScreen } from './HomeroomDetailScreen';
import { HomeroomFormScreen } from './HomeroomFormScreen';
import { HomeroomListScreen } from './HomeroomListScreen';
import { HomeroomTeacherScreen } from './HomeroomTeacherScreen';
import { RolloverScreen } from './RolloverScreen';
import { RosterImportScreen } from './RosterImportScreen';
import { SchoolStudentFormScreen } from './SchoolStudentFormScreen';
import { TermListScreen } from './TermListScreen';

const previewPastedText = async (status, reply) => {
  const adapters = createFakeAdapters();
  adapters.fileStore.uploadFile.mockResolvedValue({ status, body: JSON.stringify(reply) });
  await renderScreen(RosterImportScreen, { organisation: adminMembership, adapters });
  fireEvent.press(screen.getByRole('tab', { name: 'Paste' }));
  fireEvent.changeText(screen.getByLabelText('Student list'), '04201');
  await pressButton('Check the list');
  return adapters;
};

test('a teacher sees only their own homerooms', async () => {
  const otherHomeroom = { ...homeroom, id: buildId(9), roomNumber: 2, teacher: null };
  await renderScreen(HomeroomListScreen, {
    organisation: { role: 'teacher', permissions: ['teach'] },
    routes: { 'GET /homerooms': [homeroom, otherHomeroom] },
  });

  expect(await screen.findByText('M2/1')).toBeOnTheScreen();
  expect(screen.queryByText('M2/2')).toBeNull();
});

test('a homeroom with students has no Delete', async () => {
  await renderScreen(HomeroomDetailScreen, {
    params: { homeroomId: homeroom.id },
    routes: { 'GET /homerooms/:id': { ...homeroom, allowedActions: ['manage'] } },
  });

  await pressButton('More');

  await screen.findByText('Edit homeroom');
  expect(screen.queryByText('Delete homeroom')).toBeNull();
});

const printSlips = async () => {
  const { adapters } = await renderScreen(HomeroomDetailScreen, {
    params: { homeroomId: homeroom.id },
    routes: { 'GET /homerooms/:id': homeroom, 'POST /activation-slips': slipBatch },
  });

  await pressButton('Print sign-in slips');
  await pressButton('Create PDF');

  await waitFor(() => expect(adapters.printer.sharePdf).toHaveBeenCalled());
  const [{ html }] = adapters.printer.sharePdf.mock.calls[0];
  return html;
};

test('slips are printed with the codes', async () => {
  expect(await printSlips()).toContain('WXYZ-2345');
});

test('a name on a slip is escaped', async () => {
  expect(await printSlips()).toContain('Nicha &#60;b&#62;');
});

test('a room number in use is refused beside its field', async () => {
  const refuseRequest = () => Promise.reject(createRefusal(409, 'homeroom_exists', 'roomNumber'));
  await renderScreen(HomeroomFormScreen, {
    params: { homeroom },
    routes: { 'PUT /homerooms/:id': refuseRequest },
  });

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('This homeroom already exists');
});

test('the teacher picker marks the current teacher', async () => {
  await renderScreen(HomeroomTeacherScreen, {
    params: { homeroom },
    routes: {
      'GET /members': buildPage([
        { ...currentPerson, role: 'teacher', homeroom: null, rollNumber: null },
      ]),
    },
  });

  expect(await screen.findByRole('radio', { name: /Somsri/ })).toBeChecked();
});

test('a student ID in Thai digits is saved in Arabic digits', async () => {
  const { calls } = await renderScreen(SchoolStudentFormScreen, {
    params: { student: schoolLogin },
    routes: {
      'GET /homerooms': [homeroom],
      'PUT /student-records/:id': () => new Promise(() => {}),
    },
  });

  fireEvent.changeText(await screen.findByLabelText('Student ID'), '๐๔๒๐๙');
  await pressButton('Save');

  await waitFor(() => expect(calls.at(-1).body).toMatchObject({ studentCode: '04209' }));
});

test.each([true, false])(
  'a student with isFormer=%s is saved with that isReturning',
  async isFormer => {
    const { calls } = await renderScreen(SchoolStudentFormScreen, {
      params: { student: { ...schoolLogin, isFormer } },
      routes: {
        'GET /homerooms': [homeroom],
        'PUT /student-records/:id': () => new Promise(() => {}),
      },
    });

    await screen.findByLabelText('Student ID');
    await pressButton('Save');

    await waitFor(() => expect(calls.at(-1).body).toMatchObject({ isReturning: isFormer }));
  }
);

const previewSkippedRow = name =>
  previewPastedText(200, {
    students: [],
    errors: [{ lineNumber: 4, code: 'student_code_duplicate', name }],
    newStudentCodes: [],
    changedStudentCodes: [],
  });

test('the preview names the student of a skipped row', async () => {
  await previewSkippedRow('Nicha Saengthong');

  expect(await screen.findByText('Nicha Saengthong')).toBeOnTheScreen();
});

test('a skipped row without a name is titled with its line', async () => {
  await previewSkippedRow(null);

  expect(await screen.findByText('Line 4')).toBeOnTheScreen();
});

test('the local copy of a previewed list is deleted', async () => {
  const adapters = await previewSkippedRow(null);

  await screen.findByText('Line 4');

  expect(adapters.fileStore.deleteDirectory).toHaveBeenCalled();
});

test('a refused list keeps the pasted text', async () => {
  await previewPastedText(422, {
    code: 'roster_header_missing',
    detail: '',
    field: 'file',
    params: {},
  });

  expect(await screen.findByText(/couldn’t find the heading row/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Student list')).toHaveDisplayValue('04201');
});

test('the term list shows the current term’s dates', async () => {
  await renderScreen(TermListScreen, { routes: { 'GET /terms': [currentTerm] } });

  expect(await screen.findByRole('button', { name: 'Last day: 31 Mar 2027' })).toBeOnTheScreen();
});

const renderRollover = async () => {
  const preview = {
    currentTerm,
    nextTermLabel: '1/2570',
    isNewYear: true,
    hasTermEnded: false,
    classCount: 2,
    homerooms: [{ ...homeroom, level: 'M6', nextLevel: null, defaultOutcome: 'graduate' }],
  };
  await renderScreen(RolloverScreen, { routes: { 'GET /rollover': preview } });
};

test('rollover counts the graduates', async () => {
  await renderRollover();

  expect(await screen.findByLabelText('Graduate: 1')).toBeOnTheScreen();
});

test('rollover warns that the term is still running', async () => {
  await renderRollover();

  expect(await screen.findByText('This term runs until 31 Mar 2027')).toBeOnTheScreen();
});
