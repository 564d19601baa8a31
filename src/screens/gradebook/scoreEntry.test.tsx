import AsyncStorage from '@react-native-async-storage/async-storage';
import { pressButton } from '@test/actions';
import { createRefusal } from '@test/fakeApi';
import { classId, gradebook, missingRow, quiz, scoredRow } from '@test/fixtures/gradebook';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SIGNED_OUT, useSessionStore } from '@/store/session';

import { ScoreEntryScreen } from './ScoreEntryScreen';

const ROUTE = '/classes/:classId/gradebook';

const renderScoreEntry = async (routes = {}) => {
  await renderScreen(ScoreEntryScreen, {
    organisation: { role: 'teacher', permissions: ['teach'] },
    params: { classId, itemId: quiz.id },
    routes: { [`GET ${ROUTE}`]: gradebook, ...routes },
  });
  await screen.findByLabelText('Score of Pun');
  // The form stores edits only after it has read the previous draft.
  await act(async () => undefined);
};

const listDraftKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter(key => key.includes('draft'));

const typeScore = async (name: string, text: string) => {
  const input = await screen.findByLabelText(`Score of ${name}`);
  await act(async () => fireEvent.changeText(input, text));
};

test('a save leaves out the score of a student who has left the class', async () => {
  const loadGradebook = jest
    .fn(() => ({ ...gradebook, rows: [missingRow] }))
    .mockReturnValueOnce(gradebook);
  const saveScores = jest
    .fn(() => new Promise(() => undefined))
    .mockRejectedValueOnce(createRefusal(409, 'gradebook_entry_unavailable'));
  await renderScoreEntry({
    [`GET ${ROUTE}`]: loadGradebook,
    [`PATCH ${ROUTE}/scores`]: saveScores,
  });
  await typeScore(scoredRow.student.displayName, '9');
  await typeScore('Pun', '7');
  await pressButton('Save scores');
  await waitFor(() => expect(screen.queryByText(scoredRow.student.displayName)).toBeNull());

  await pressButton('Save scores');

  await waitFor(() => expect(saveScores).toHaveBeenCalledTimes(2));
  expect(saveScores.mock.lastCall?.[0].changes).toMatchObject([
    { studentId: missingRow.student.id },
  ]);
});

test('typed scores are restored after the session expires', async () => {
  await renderScoreEntry();
  await typeScore('Pun', '7');
  await act(async () => useSessionStore.setState(SIGNED_OUT));
  await screen.unmountAsync();

  await renderScoreEntry();

  expect(await screen.findByDisplayValue('7')).toBeOnTheScreen();
});

test('closing the screen erases its draft', async () => {
  await renderScoreEntry();
  await typeScore('Pun', '7');
  await waitFor(async () => expect(await listDraftKeys()).toHaveLength(1));

  await screen.unmountAsync();

  expect(await listDraftKeys()).toEqual([]);
});
