import { pressButton } from '@test/actions';
import {
  classRoster,
  classStudent,
  emptySubmission,
  exercise,
  mathsClass,
  TEACHER_ROLE,
} from '@test/fixtures/classes';
import { classId, gradebook, homeroom, quiz, term } from '@test/fixtures/gradebook';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { CommentComposer } from '@/components/classes/CommentComposer';
import { AssignmentScreen } from '@/screens/assignments/AssignmentScreen';
import { GradingScreen } from '@/screens/assignments/GradingScreen';
import { NewRollCallScreen } from '@/screens/classes/NewRollCallScreen';
import { ScoreColumnFormScreen } from '@/screens/gradebook/ScoreColumnFormScreen';
import { ScoreEntryScreen } from '@/screens/gradebook/ScoreEntryScreen';
import { ScoreImportScreen } from '@/screens/gradebook/ScoreImportScreen';
import { RoomAssessmentScreen } from '@/screens/reports/RoomAssessmentScreen';
import { getErrorMessage } from '@/services/api/errors';

const assignment = {
  ...exercise,
  ownSubmission: emptySubmission,
  allowedActions: [...exercise.allowedActions, 'submit'],
};

const CommentBox = () => (
  <CommentComposer placeholder="Comment" sendComment={() => Promise.reject(new Error('timeout'))} />
);

/** A write has no route by default, so it fails like a lost connection. */
const renderEditor = (Screen, routes = {}) =>
  renderScreen(Screen, {
    organisation: TEACHER_ROLE,
    params: {
      classId,
      itemId: quiz.id,
      target: quiz.id,
      termId: term.id,
      homeroomId: homeroom.id,
      assignmentId: exercise.id,
      studentId: classStudent.id,
    },
    routes: {
      'GET /classes/:classId': mathsClass,
      'GET /classes/:classId/members': classRoster,
      'GET /classes/:classId/gradebook': gradebook,
      'GET /assignments/:id': assignment,
      'GET /assignments/:id/queue': {
        studentIds: [classStudent.id],
        firstSubmission: emptySubmission,
      },
      ...routes,
    },
  });

const typeText = async (label: string, text: string) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};

const submitAndFail = async (submitLabel: string | RegExp) => {
  await pressButton(submitLabel);
  await screen.findByRole('button', { name: 'Retry' });
};

const queryRetry = () => screen.queryByRole('button', { name: 'Retry' });

test.each([
  ['a validated form', ScoreColumnFormScreen, 'Column name', 'Add and enter scores'],
  ['score entry', ScoreEntryScreen, 'Score of Pun', 'Save scores'],
  ['a score import', ScoreImportScreen, 'Pasted scores', 'Preview'],
  ['a room’s assessment', RoomAssessmentScreen, 'Homeroom teacher’s comment', /^Apply to/],
  ['the grading queue', GradingScreen, 'Score', 'Save'],
  ['a submission', AssignmentScreen, 'Your answer', 'Submit'],
  ['a comment box', CommentBox, 'Comment', /^Send/],
])('an edit of %s hides the Retry of its earlier values', async (_, Screen, label, submitLabel) => {
  await renderEditor(Screen);
  await typeText(label, '7');
  await submitAndFail(submitLabel);

  await typeText(label, '8');

  expect(queryRetry()).toBeNull();
});

test('a pressed choice hides Retry', async () => {
  await renderEditor(NewRollCallScreen);
  await submitAndFail('Save roll call');

  fireEvent.press(screen.getByRole('radio', { name: 'Late' }));

  expect(queryRetry()).toBeNull();
});

test('a changed switch hides Retry', async () => {
  await renderEditor(RoomAssessmentScreen);
  await typeText('Homeroom teacher’s comment', 'Attentive');
  await submitAndFail(/^Apply to/);

  fireEvent(screen.getByRole('switch'), 'valueChange', false);

  expect(queryRetry()).toBeNull();
});

test('a write that fails after a later edit offers no Retry', async () => {
  let rejectRequest;
  const request = new Promise((_, reject) => (rejectRequest = reject));
  await renderEditor(AssignmentScreen, { 'POST /assignments/:id/submissions': () => request });
  await typeText('Your answer', '7');
  await pressButton('Submit');
  await act(async () => undefined);
  await typeText('Your answer', '8');

  await act(async () => rejectRequest(new Error('timeout')));

  await screen.findByText(getErrorMessage(new Error('timeout')));
  expect(queryRetry()).toBeNull();
});

test('a Retry that fails offers Retry again', async () => {
  await renderEditor(NewRollCallScreen);
  await submitAndFail('Save roll call');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
