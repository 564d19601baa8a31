import { pressButton } from '@test/actions';
import { createRefusal } from '@test/fakeApi';
import { classId, gradebook, missingRow, quiz, scoredRow } from '@test/fixtures/gradebook';
import { buildPage } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as scoreEntryForm from '@/hooks/gradebook/useScoreEntryForm';

import { GradebookScreen } from './GradebookScreen';
import { GradeCorrectionsScreen } from './GradeCorrectionsScreen';
import { GradePublishingScreen } from './GradePublishingScreen';
import { GradeWeightsScreen } from './GradeWeightsScreen';
import { ScoreColumnFormScreen } from './ScoreColumnFormScreen';
import { ScoreEntryScreen } from './ScoreEntryScreen';
import { ScoreImportScreen } from './ScoreImportScreen';
import { StudentResultScreen } from './StudentResultScreen';

jest.mock('@/hooks/gradebook/useScoreEntryForm', () => {
  const actual = jest.requireActual('@/hooks/gradebook/useScoreEntryForm');
  return { ...actual, getMarkedScore: jest.fn(actual.getMarkedScore) };
});

const ROUTE = '/classes/:classId/gradebook';

const renderGradebookScreen = (Screen, params = {}, routes = {}) =>
  renderScreen(Screen, {
    organisation: { role: 'teacher', permissions: ['teach'] },
    params: { classId, ...params },
    routes: { [`GET ${ROUTE}`]: gradebook, ...routes },
  });

test('the grid marks a missing score', async () => {
  await renderGradebookScreen(GradebookScreen);

  expect(await screen.findByLabelText('Pun, Quiz: Missing')).toBeOnTheScreen();
});

test('a part with one item has a heading that fits its column', async () => {
  const routes = { [`GET ${ROUTE}`]: { ...gradebook, items: [{ ...quiz, part: 'afterMidterm' }] } };

  await renderGradebookScreen(GradebookScreen, {}, routes);

  expect(await screen.findByText('Post-mid')).toBeOnTheScreen();
});

test('typing a score renders only that student’s row', async () => {
  await renderGradebookScreen(ScoreEntryScreen, { itemId: quiz.id });
  const input = await screen.findByLabelText('Score of Pun');
  // Each render of a row calls this with that row.
  const getMarkedScore = jest.mocked(scoreEntryForm.getMarkedScore).mockClear();

  fireEvent.changeText(input, '7');
  await screen.findByDisplayValue('7');

  const renderedNames = getMarkedScore.mock.calls.map(([row]) => row.student.displayName);
  expect(new Set(renderedNames)).toEqual(new Set(['Pun']));
});

test('a score above the maximum is refused at its row', async () => {
  await renderGradebookScreen(ScoreEntryScreen, { itemId: quiz.id });

  fireEvent.changeText(await screen.findByLabelText('Score of Pun'), '11');

  expect(await screen.findByText('Enter a score from 0 to 10')).toBeOnTheScreen();
});

test('a half mark for an assignment is refused at its row', async () => {
  const routes = { [`GET ${ROUTE}`]: { ...gradebook, items: [{ ...quiz, kind: 'assignment' }] } };
  await renderGradebookScreen(ScoreEntryScreen, { itemId: quiz.id }, routes);

  fireEvent.changeText(await screen.findByLabelText('Score of Pun'), '7.5');

  expect(await screen.findByText('An assignment’s score is a whole number')).toBeOnTheScreen();
});

test('saving sends only the changed cells', async () => {
  const saveScores = jest.fn(() => new Promise(() => undefined));
  const routes = { [`PATCH ${ROUTE}/scores`]: saveScores };
  await renderGradebookScreen(ScoreEntryScreen, { itemId: quiz.id }, routes);

  fireEvent.changeText(await screen.findByLabelText('Score of Pun'), '๗.๕');
  await pressButton('Save scores');

  const change = {
    itemId: quiz.id,
    studentId: missingRow.student.id,
    score: 7.5,
    isExcused: false,
    seenCell: missingRow.cells[0],
  };
  await waitFor(() => expect(saveScores).toHaveBeenCalledWith({ changes: [change] }));
});

test('the weights form shows a total other than 100', async () => {
  await renderGradebookScreen(GradeWeightsScreen);

  fireEvent.changeText(await screen.findByLabelText('Final'), '35');

  expect(await screen.findByText('Total 105 of 100')).toBeOnTheScreen();
});

test('a column needs a name', async () => {
  await renderGradebookScreen(ScoreColumnFormScreen);

  await pressButton('Add and enter scores');

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
});

test('a column titled final exam counts towards the final', async () => {
  const saveColumn = jest.fn(() => new Promise(() => undefined));
  const routes = { [`PUT ${ROUTE}/columns/:columnId`]: saveColumn };
  await renderGradebookScreen(ScoreColumnFormScreen, {}, routes);

  fireEvent.changeText(await screen.findByLabelText('Column name'), 'Final exam');
  await pressButton('Add and enter scores');

  await waitFor(() => expect(saveColumn.mock.lastCall?.[0]).toMatchObject({ part: 'final' }));
});

test('a primary row says that its grade is the year’s', async () => {
  const row = { ...scoredRow, firstTermScore: 70 };

  await renderGradebookScreen(
    GradebookScreen,
    {},
    { [`GET ${ROUTE}`]: { ...gradebook, rows: [row] } }
  );

  expect(await screen.findByText('Year grade 4')).toBeOnTheScreen();
});

test('confirming the suggestion selects ร', async () => {
  await renderGradebookScreen(StudentResultScreen, { studentId: missingRow.student.id });

  await pressButton('Give ร');

  expect(await screen.findByLabelText('Outcome: ร Incomplete')).toBeOnTheScreen();
});

describe('a result that a colleague changed', () => {
  const saveOverChangedNote = async () => {
    const refusal = createRefusal(409, 'gradebook_result_changed', null, {
      aptitudeNote: 'Draws well',
    });
    const saveResult = jest.fn(() => new Promise(() => undefined)).mockRejectedValueOnce(refusal);
    await renderGradebookScreen(
      StudentResultScreen,
      { studentId: scoredRow.student.id },
      { [`PUT ${ROUTE}/results/:studentId`]: saveResult }
    );
    fireEvent.changeText(await screen.findByLabelText('Aptitude note'), 'Sings well');
    await pressButton('Save');
    return saveResult;
  };

  test('the question shows the colleague’s value', async () => {
    await saveOverChangedNote();

    expect(await screen.findByText(/Aptitude note: Draws well/)).toBeOnTheScreen();
  });

  test('cancelling keeps the typed text', async () => {
    await saveOverChangedNote();

    await pressButton('Cancel');

    expect(await screen.findByDisplayValue('Sings well')).toBeOnTheScreen();
  });

  test('confirming saves the edit over it', async () => {
    const saveResult = await saveOverChangedNote();

    await pressButton('Keep mine');

    await waitFor(() =>
      expect(saveResult.mock.lastCall?.[0]).toMatchObject({
        aptitudeNote: 'Sings well',
        seen: { aptitudeNote: '' },
        replacesConflicts: true,
      })
    );
  });
});

test('an unsettled score disables publishing', async () => {
  await renderGradebookScreen(GradePublishingScreen);

  expect(await screen.findByRole('button', { name: 'Publish results' })).toBeDisabled();
});

test('a refused publication shows the scores that now block it', async () => {
  const loadGradebook = jest
    .fn(() => gradebook)
    .mockReturnValueOnce({ ...gradebook, rows: [scoredRow] });
  const refusal = createRefusal(409, 'gradebook_unsettled_scores');
  const routes = {
    [`GET ${ROUTE}`]: loadGradebook,
    [`POST ${ROUTE}/publication`]: () => Promise.reject(refusal),
  };
  await renderGradebookScreen(GradePublishingScreen, {}, routes);

  await pressButton('Publish results');
  await pressButton('Publish');

  expect(await screen.findByText('1 student has unsettled scores')).toBeOnTheScreen();
});

test('an import with a problem names it and offers nothing to apply', async () => {
  const problem = { kind: 'unknownStudent', lineNumber: 2, params: { name: 'Sam' } };
  const preview = { changes: [], unchangedCount: 0, ignoredHeaders: [], problems: [problem] };
  const routes = { [`POST ${ROUTE}/import-previews/text`]: preview };
  await renderGradebookScreen(ScoreImportScreen, { target: quiz.id }, routes);

  fireEvent.changeText(await screen.findByLabelText('Pasted scores'), 'Sam\t5');
  await pressButton('Preview');

  expect(await screen.findByText('“Sam” isn’t in this class')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('a correction shows the old and the new result', async () => {
  const correction = {
    id: quiz.id,
    student: scoredRow.student,
    oldMark: { score: null, flag: 'incomplete', resitScore: null },
    newMark: scoredRow.mark,
    reason: '',
    correctedBy: scoredRow.student,
    correctedAt: '2027-01-11T02:00:00Z',
  };
  const routes = { [`GET ${ROUTE}/corrections`]: buildPage([correction]) };
  await renderGradebookScreen(GradeCorrectionsScreen, {}, routes);

  expect(await screen.findByLabelText('ร → 80')).toBeOnTheScreen();
});
