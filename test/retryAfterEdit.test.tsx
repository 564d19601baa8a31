import { pressButton } from '@test/actions';
import { classId, gradebook, homeroom, quiz, term } from '@test/fixtures/gradebook';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ScoreColumnFormScreen } from '@/screens/gradebook/ScoreColumnFormScreen';
import { ScoreEntryScreen } from '@/screens/gradebook/ScoreEntryScreen';
import { ScoreImportScreen } from '@/screens/gradebook/ScoreImportScreen';
import { RoomAssessmentScreen } from '@/screens/reports/RoomAssessmentScreen';

test.each([
  ['a validated form', ScoreColumnFormScreen, 'Column name', 'Add and enter scores'],
  ['score entry', ScoreEntryScreen, 'Score of Pun', 'Save scores'],
  ['a score import', ScoreImportScreen, 'Pasted scores', 'Preview'],
  ['a room’s assessment', RoomAssessmentScreen, 'Homeroom teacher’s comment', /^Apply to/],
])('an edit of %s hides the Retry of its earlier values', async (_, Screen, label, submitLabel) => {
  // The write has no route, so it fails like a lost connection.
  await renderScreen(Screen, {
    organisation: { role: 'teacher', permissions: ['teach'] },
    params: { classId, itemId: quiz.id, target: quiz.id, termId: term.id, homeroomId: homeroom.id },
    routes: { 'GET /classes/:classId/gradebook': gradebook },
  });
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, '7'));
  await pressButton(submitLabel);
  await screen.findByRole('button', { name: 'Retry' });

  await act(async () => fireEvent.changeText(input, '8'));

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
