import { randomUUID } from 'node:crypto';

import { fillField, findText, openLink, pressButton } from './support/actions';
import { answerQuestions, expectScore, pickChoice, startExam, submitExam } from './support/exams';
import { expect, test } from './support/fixtures';

test('an editor writes a past exam, and a student practises it', async ({ api, openApp }) => {
  const school = await api.createOrganisation('school');
  const editor = await school.addMember('editor', 'Eve Editor');
  const itemId = randomUUID();
  const item = {
    kind: 'pastExam',
    title: 'Mock',
    level: 'M3',
    learningArea: 'science',
    subject: 'Science',
    timeLimitMin: 20,
  };
  await editor.callApi('PUT', `/content-items/${itemId}`, item);
  const editorPage = await openApp(editor);
  await openLink(editorPage, `past-exams/${itemId}/questions`);
  await pressButton(editorPage, 'Write a question');
  await fillField(editorPage, 'Question', 'Which is a gas?');
  await pressButton(editorPage, 'Remove choice ง');
  await pressButton(editorPage, 'Remove choice ค');
  await fillField(editorPage, 'Choice ก', 'Iron');
  await fillField(editorPage, 'Choice ข', 'Oxygen');
  await pickChoice(editorPage, 'ข is the right answer');
  await pressButton(editorPage, 'Done');
  await pressButton(editorPage, 'Options for question 1');
  await pressButton(editorPage, 'Duplicate');
  await expect(findText(editorPage, '2 questions')).toBeVisible();

  await editorPage.reload();
  await openLink(editorPage, `past-exams/${itemId}/questions`);
  await pressButton(editorPage, 'Save');
  await expect(findText(editorPage, 'Saved')).toBeVisible();
  await editor.callApi('POST', `/content-items/${itemId}/publish`);

  const page = await openApp(await school.addMember('student', 'Sam Student'));
  await startExam(page, `lessons/${itemId}`);
  await answerQuestions(page, 1, 'Oxygen');
  await submitExam(page);
  await expectScore(page, 50);
  await pressButton(page, 'Close');
  await expect(page.getByRole('button', { name: /Attempt 1/ })).toContainText('50');
});
