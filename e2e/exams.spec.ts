import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  confirmDialog,
  fillField,
  findText,
  getBangkokDate,
  openLink,
  pickWallClock,
  pressButton,
  pressTab,
  receiveSharedFile,
} from './support/actions';
import {
  answerQuestions,
  buildQuestions,
  createClassroom,
  expectScore,
  pickChoice,
  setExam,
  startExam,
  submitExam,
} from './support/exams';
import { expect, test } from './support/fixtures';

const MINUTE_MS = 60_000;
const DIAGRAM = readFileSync('dev/server/seed/lessons/right-triangle.png');

// The second question has no key, and the third has a wrong one.
const PASTED_PAPER = `1. เมืองหลวงของไทยคือเมืองใด
ก. เชียงใหม่  ข. กรุงเทพ  ค. ขอนแก่น  ง. ภูเก็ต
เฉลย: ข
2. สัตว์ชนิดใดบินได้
ก. ค้างคาว
ข. เต่า
ค. ช้าง
3. หนึ่งสัปดาห์มีกี่วัน
ก. หกวัน
ข. เจ็ดวัน
ตอบ ก`;

test('acceptance 10: 7 correct answers of 10 score 70', async ({ api, openApp }) => {
  const { teacher, student, classId } = await createClassroom(api);
  const page = await openApp(student);
  const shuffles = { shufflesQuestions: true, shufflesChoices: true };
  await startExam(page, await setExam(teacher, classId, buildQuestions(10), shuffles));

  await answerQuestions(page, 7);
  await answerQuestions(page, 2, 'wrong');
  await pressButton(page, 'Submit');
  await expect(page.getByRole('alertdialog')).toContainText('1 question is unanswered: 10');
  await confirmDialog(page, 'Submit');

  await expectScore(page, 70);
  await expect(findText(page, '2 wrong')).toBeVisible();
  await expect(findText(page, '1 not answered')).toBeVisible();
  await pressButton(page, 'Review missed questions');
  await expect(findText(page, 'Question 8 of 10')).toBeVisible();
  await expect(findText(page, 'Your answer')).toBeVisible();
});

test('a pasted paper is fixed, set, sat through a dropped connection and a restart, and analysed', async ({
  api,
  openApp,
}) => {
  const { school, teacher, student, classId } = await createClassroom(api);
  const teacherPage = await openApp(teacher);
  await openLink(teacherPage, `classes/${classId}/exams/new`);
  await pressButton(teacherPage, 'New paper');
  await fillField(teacherPage, 'Paper name', 'General knowledge');
  await pressButton(teacherPage, 'Paste or import');
  await fillField(teacherPage, 'Or paste the paper', PASTED_PAPER);
  await pressButton(teacherPage, 'Read questions');
  await expect(findText(teacherPage, 'Line 4: No key')).toBeVisible();
  await pickChoice(teacherPage, 'ค้างคาว');
  await expect(findText(teacherPage, /No key/)).toBeHidden();
  await pressButton(teacherPage, 'Add 3 questions');
  await pressButton(teacherPage, 'Save');
  await expect(teacherPage.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'General knowledge'
  );
  await teacherPage.getByRole('switch', { name: 'Shuffle questions' }).click();
  const created = teacherPage.waitForResponse(response => response.status() === 201);
  await pressButton(teacherPage, 'Set exam');
  const examPath = `class-exams/${(await (await created).json())[0].id}`;

  const page = await openApp(student);
  await startExam(page, examPath);
  await answerQuestions(page, 1, 'กรุงเทพ');
  await expect(teacherPage.getByRole('progressbar', { name: 'Answered 1 of 3' })).toBeVisible();
  await page.context().setOffline(true);
  await answerQuestions(page, 1, 'ค้างคาว');
  await expect(findText(page, '1 answer not sent')).toBeVisible();
  // The preview's bundle comes from the server, so only the API stays unreachable for the restart.
  await page.route('**/orgs/**', route => route.abort());
  await page.context().setOffline(false);
  await page.goto(new URL(page.url()).origin);
  await expect(findText(page, 'Question 3 of 3')).toBeVisible();
  await pickChoice(page, 'เจ็ดวัน');
  await expect(findText(page, '2 answers not sent')).toBeVisible();
  await page.unrouteAll();
  await expect(findText(page, 'Answers saved')).toBeVisible();
  await submitExam(page);
  await expectScore(page, 67);

  const guesser = await school.addMember('student', 'Gus Guesser');
  await teacher.callApi('POST', `/classes/${classId}/students`, { userIds: [guesser.userId] });
  const { attemptId } = await guesser.callApi('POST', `/${examPath}/attempts`, {
    id: randomUUID(),
  });
  const changes = [{ questionIndex: 2, choiceIndex: 0, sequence: 1 }];
  await guesser.callApi('POST', `/exam-attempts/${attemptId}/finish`, { changes });
  await pressTab(teacherPage, 'Questions');
  await pressButton(teacherPage, /Check the key/);
  await pressButton(teacherPage, 'Correct the key or void');
  await pickChoice(teacherPage, 'เจ็ดวัน');
  await pressButton(teacherPage, 'Save and rescore');
  await expect(
    findText(teacherPage, /changed the key from ก to ข · 2 scores changed/)
  ).toBeVisible();
  await teacherPage.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await pressTab(teacherPage, 'Results');
  await expect(findText(teacherPage, /Lowest 0 · Highest 100/)).toBeVisible();
  expect((await receiveSharedFile(teacherPage, 'Export to Excel')).name).toMatch(/\.xlsx$/);
});

test('an exam opens and counts down by the server, whatever the phone’s clock', async ({
  api,
  openApp,
}) => {
  const { teacher, student, classId } = await createClassroom(api);
  const opensAt = new Date(Date.now() - MINUTE_MS).toISOString();
  const examPath = await setExam(teacher, classId, buildQuestions(2), { opensAt });
  const page = await openApp(student);
  await page.clock.setFixedTime(Date.now() - 5 * MINUTE_MS);
  await startExam(page, examPath);

  await page.clock.setFixedTime(Date.now() - 65 * MINUTE_MS);
  await teacher.callApi('PUT', `/${examPath}/students/${student.userId}/extra-time`, {
    extraMinutes: 10,
  });

  await expect(page.getByRole('timer')).toHaveText(/^39:/);
});

test('a teacher allows a retake, and the better score counts', async ({ api, openApp }) => {
  const { teacher, student, classId } = await createClassroom(api);
  const examPath = await setExam(teacher, classId, buildQuestions(2));
  const page = await openApp(student);
  await startExam(page, examPath);
  await answerQuestions(page, 1);
  await submitExam(page);
  await expectScore(page, 50);
  await pressButton(page, 'Close');
  await expect(findText(page, 'Attempts used: 1 of 1')).toBeVisible();

  const teacherPage = await openApp(teacher);
  await openLink(teacherPage, examPath);
  await pressButton(teacherPage, /Sam Student/);
  await pressButton(teacherPage, 'Allow a retake');
  await expect(findText(teacherPage, 'Retake allowed')).toBeVisible();

  await page.reload();
  await openLink(page, examPath);
  await pressButton(page, 'Try again');
  await answerQuestions(page, 1);
  await pickChoice(page, 'right');
  await submitExam(page);
  await expectScore(page, 100);
  await expect(findText(teacherPage, 'Score 100 out of 100')).toBeVisible();
});

test('an image of a later question shows after a restart with no connection', async ({
  api,
  openApp,
}) => {
  const { teacher, student, classId } = await createClassroom(api);
  const image = await teacher.uploadFile('triangle.png', DIAGRAM);
  const [first, second] = buildQuestions(2);
  const questions = [first!, { ...second, q: `![Triangle](image:${image.id})` }];
  const page = await openApp(student);
  const imageDownload = page.waitForResponse(`**/files/${image.id}*`);
  await startExam(page, await setExam(teacher, classId, questions));
  await (await imageDownload).finished();
  await pickChoice(page, 'right');
  await expect(findText(page, 'Answers saved')).toBeVisible();

  await page.route(/\/(orgs|files)\//, route => route.abort());
  await page.goto(new URL(page.url()).origin);
  await pressButton(page, 'Next');

  const diagram = page
    .getByRole('button', { name: /Triangle/ })
    .locator('img')
    .last();
  await expect(diagram).toBeVisible();
  await expect(diagram).not.toHaveJSProperty('naturalWidth', 0);
});

test('the start button is enabled when the opening time comes', async ({ api, openApp }) => {
  const { teacher, student, classId } = await createClassroom(api);
  const page = await openApp(student);
  const opensAt = new Date(Date.now() + 8_000).toISOString();
  await openLink(page, await setExam(teacher, classId, buildQuestions(1), { opensAt }));

  await expect(page.getByRole('button', { name: 'Not open yet' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Start exam' })).toBeEnabled();
});

test.describe('with a server clock that moves', () => {
  test.use({ hasOwnServer: true });

  test('answers given offline until the timer ends wait for the teacher', async ({
    api,
    openApp,
  }) => {
    const { teacher, student, classId } = await createClassroom(api);
    const examPath = await setExam(teacher, classId, buildQuestions(10));
    const page = await openApp(student);
    await page.clock.install();
    await page.reload();
    await startExam(page, examPath);
    await answerQuestions(page, 7);
    await expect(findText(page, 'Answers saved')).toBeVisible();
    await page.context().setOffline(true);
    await answerQuestions(page, 1);
    await pressButton(page, 'Close');
    await expect(page.getByRole('alertdialog')).toBeVisible();

    await page.clock.fastForward(31 * MINUTE_MS);
    await expect(findText(page, 'Waiting for a connection')).toBeVisible();
    await expect(page.getByRole('alertdialog')).toBeHidden();
    await api.advanceClock(32 * 60);
    await page.context().setOffline(false);

    await expectScore(page, 70);
    const teacherPage = await openApp(teacher);
    await openLink(teacherPage, examPath);
    await pressButton(teacherPage, 'Review');
    await pressButton(teacherPage, 'Accept');
    await expect(findText(teacherPage, 'Score 80 out of 100')).toBeVisible();
  });
});

test('a refused closing time is scrolled into view', async ({ api, openApp }) => {
  const { teacher, classId } = await createClassroom(api);
  const page = await openApp(teacher);
  await page.setViewportSize({ width: 360, height: 500 });
  await openLink(page, await setExam(teacher, classId, buildQuestions(1)));
  await pressButton(page, 'More');
  await pressButton(page, 'Exam settings');
  await pickWallClock(page, 'Closes (Date)', getBangkokDate(-2));
  await page.getByRole('textbox', { name: 'Title' }).scrollIntoViewIfNeeded();

  await pressButton(page, 'Save');

  await expect(findText(page, 'The closing time must be after the opening time')).toBeInViewport();
});
