import { pressButton } from '@test/actions';
import { createRefusal } from '@test/fakeApi';
import { buildId, buildPage, currentPerson } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { FormResponseDetail, FormTemplateDetail } from '@/services/api/generated/types.gen';

import { FormBuilderScreen } from './FormBuilderScreen';
import { FormFillScreen } from './FormFillScreen';
import { FormListScreen } from './FormListScreen';
import { FormResponseScreen } from './FormResponseScreen';
import { FormResponsesScreen } from './FormResponsesScreen';

const DAYS_FIELD_ID = buildId(51);

const template: FormTemplateDetail = {
  id: buildId(50),
  title: 'Leave',
  description: '',
  version: 1,
  approver: currentPerson,
  recipientName: currentPerson.displayName,
  isEditable: true,
  areResponsesVisible: true,
  fields: [
    { id: DAYS_FIELD_ID, type: 'number', label: 'Days', required: true, options: [], maximum: 30 },
    { id: buildId(52), type: 'signature', label: 'Employee', required: true, options: [] },
  ],
};

const response: FormResponseDetail = {
  ...template,
  person: currentPerson,
  status: 'rejected',
  submittedAt: '2027-01-11T02:00:00Z',
  decidedAt: '2027-01-11T03:00:00Z',
  decisionComment: 'Busy week',
  values: { [DAYS_FIELD_ID]: '2' },
  answerPreviews: [
    { type: 'date', label: 'First day', value: '2027-01-18' },
    { type: 'number', label: 'Days', value: '2' },
  ],
  signature: null,
  allowedActions: [],
};

const params = { templateId: template.id, responseId: response.id };
const routes = {
  'GET /forms': buildPage([template]),
  'GET /forms/:templateId': template,
  'GET /form-responses': buildPage([response]),
  'GET /form-responses/:responseId': response,
  'GET /members': buildPage([]),
};

const submitDays = async (text: string) => {
  fireEvent.changeText(await screen.findByLabelText('Days'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
};

test('the list says where a form goes', async () => {
  await renderScreen(FormListScreen, { routes });

  expect(await screen.findByText('2 questions · Goes to Somsri')).toBeOnTheScreen();
});

test('a malformed number and a missing signature are both marked', async () => {
  await renderScreen(FormFillScreen, { params, routes });

  await submitDays('two');

  expect(await screen.findByText('Enter a number')).toBeOnTheScreen();
  expect(screen.getByText('Sign in the box before you submit')).toBeOnTheScreen();
});

test('the server’s refusal of an answer is shown, and the answer stays', async () => {
  await renderScreen(FormFillScreen, {
    params,
    routes: {
      'GET /forms/:templateId': { ...template, fields: template.fields.slice(0, 1) },
      'POST /forms/:templateId/responses': () =>
        Promise.reject(createRefusal(422, 'form_number_invalid', DAYS_FIELD_ID)),
    },
  });

  await submitDays('๒');

  expect(await screen.findByText('Enter a number')).toBeOnTheScreen();
  expect(screen.getByLabelText('Days')).toHaveDisplayValue('๒');
});

describe('the signature', () => {
  const drawStroke = (x: number) =>
    fireGestureHandler(
      getByGestureTestId('signature'),
      [10, 60, 110].map(y => ({ x, y }))
    );
  const renderSignatureForm = async () => {
    const { calls } = await renderScreen(FormFillScreen, {
      params,
      routes: {
        'GET /forms/:templateId': { ...template, fields: template.fields.slice(1) },
        'POST /forms/:templateId/responses': () => new Promise(() => undefined),
      },
    });
    await screen.findByLabelText('Employee');
    return () => calls.at(-1).body.signatureStrokes.map(([start]) => start.x);
  };

  test('keeps both of two strokes that end before a render', async () => {
    const listSentStrokeXs = await renderSignatureForm();

    await act(async () => [100, 200].forEach(drawStroke));
    await pressButton('Submit');

    await waitFor(() => expect(listSentStrokeXs()).toEqual([100, 200]));
  });

  test('drops the strokes from before “Sign again”', async () => {
    const listSentStrokeXs = await renderSignatureForm();
    await act(async () => drawStroke(100));

    await pressButton('Sign again');
    await act(async () => drawStroke(200));
    await pressButton('Submit');

    await waitFor(() => expect(listSentStrokeXs()).toEqual([200]));
  });
});

test('a number above the maximum is marked', async () => {
  await renderScreen(FormFillScreen, { params, routes });

  await submitDays('31');

  expect(await screen.findByText('Enter 30 or less')).toBeOnTheScreen();
});

test('a question’s minimum cannot exceed its maximum', async () => {
  await renderScreen(FormBuilderScreen, { params: { template }, routes });
  fireEvent.press(screen.getByText('Days'));

  fireEvent.changeText(await screen.findByLabelText('Minimum'), '31');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(await screen.findByText('Can’t be below the minimum')).toBeOnTheScreen();
});

test('a response’s row summarises its answers', async () => {
  await renderScreen(FormResponsesScreen, { params, routes });

  expect(await screen.findByText(/18 Jan · Days 2/)).toBeOnTheScreen();
});

test('a form without questions is not published', async () => {
  await renderScreen(FormBuilderScreen, { routes });

  fireEvent.press(screen.getByRole('button', { name: 'Publish form' }));

  expect(await screen.findByText('Add at least one question')).toBeOnTheScreen();
});

test('publishing without questions also shows a toast', async () => {
  await renderScreen(FormBuilderScreen, { routes });

  await pressButton('Publish form');

  expect(await screen.findByText(/A form needs 1 to 50 questions/)).toBeOnTheScreen();
});

test('a form’s responses are listed by person', async () => {
  await renderScreen(FormResponsesScreen, { params, routes });

  expect(await screen.findByText(currentPerson.displayName)).toBeOnTheScreen();
});

test('a rejected response shows the reason', async () => {
  await renderScreen(FormResponseScreen, { params, routes });

  expect(await screen.findByText(/Busy week/)).toBeOnTheScreen();
});

test('a starter form is published without typing', async () => {
  const { calls } = await renderScreen(FormBuilderScreen, {
    routes: { 'GET /members': buildPage([]), 'PUT /forms/:templateId': {} },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Expense claim' }));
  fireEvent.press(screen.getByRole('button', { name: 'Publish form' }));

  await waitFor(() =>
    expect(calls.at(-1).body).toMatchObject({
      title: 'Expense claim',
      fields: [{ type: 'text' }, { type: 'date' }, { type: 'number' }, { type: 'signature' }],
    })
  );
});
