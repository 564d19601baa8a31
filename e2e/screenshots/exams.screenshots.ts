import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { test } from './fixtures';
import { holdRequests } from './loading';
import {
  confirmDialog,
  fillField,
  getBangkokDate,
  openLink,
  pickWallClock,
  pressButton,
  pressTab,
} from '../support/actions';
import type { Member } from '../support/api';
import { createClassroom, createMathsClass, setExam } from '../support/exams';

const FINISHED_EXAM = 'สอบย่อย: พีทาโกรัส';
const OPEN_EXAM = 'สอบท้ายหน่วย: พีทาโกรัส';
const PASTED_PAPER = `แบบทดสอบกลางภาค ภาษาไทย ม.2
1. คำในข้อใดเป็นคำสมาส
ก. ผลไม้  ข. ราชการ  ค. แม่น้ำ  ง. รถไฟ
ตัวชี้วัด: ท 4.1 ม.2/1 สร้างคำในภาษาไทย และอธิบายลักษณะของคำสมาส
3. คำว่า “สามัคคี” มาจากภาษาใด
ก. บาลี  ข. เขมร  ค. จีน  ง. อังกฤษ
เฉลย: ก`;

const PASSAGE = `ป่าชายเลนเป็นแหล่งอนุบาลสัตว์น้ำวัยอ่อน รากของต้นโกงกางช่วยดักตะกอนและลดแรงคลื่น ชุมชนชายฝั่งจึงร่วมกันปลูกป่าทดแทนส่วนที่เคยเป็นนากุ้ง เพียงห้าปี ปูและปลาก็กลับมาชุกชุมอีกครั้ง`;
const PASSAGE_QUESTIONS = [
  {
    q: 'ข้อใดคือใจความสำคัญของบทอ่าน',
    choices: ['การฟื้นฟูป่าชายเลนทำให้สัตว์น้ำกลับมา', 'นากุ้งทำรายได้ให้ชุมชน', 'ต้นโกงกางโตเร็ว'],
  },
  { q: 'รากโกงกางมีประโยชน์อย่างไร', choices: ['ลดแรงคลื่น', 'เป็นอาหารของปู'] },
  { q: 'คำว่า “ชุกชุม” หมายความว่าอย่างไร', choices: ['มีมาก', 'หายาก'] },
].map(question => ({ ...question, answerIndex: 0, passage: PASSAGE }));

const findItem = async (member: Member, path: string, text: string) =>
  (await member.callApi('GET', path)).items.find((item: object) =>
    JSON.stringify(item).includes(text)
  );

const findMathsClassId = async (member: Member) =>
  (await findItem(member, '/classes', 'คณิตศาสตร์ 4')).id;

const findExamPath = async (member: Member, title: string) => {
  const path = `/classes/${await findMathsClassId(member)}/classwork?limit=100`;
  return `class-exams/${(await findItem(member, path, title)).id}`;
};

const closeSheet = async (page: Page, closeLabel: string) => {
  await page.getByRole('dialog').getByRole('button', { name: closeLabel, exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
};

test('teacher', async ({ openApp, signInDemo, capture, text: { exams, common } }) => {
  const teacher = await signInDemo('teacher');
  const page = await openApp(teacher);
  await openLink(page, await findExamPath(teacher, OPEN_EXAM));
  await capture(page, 'live');
  await page.getByRole('button').filter({ hasText: '6/20' }).click();
  await capture(page, 'extra-time');
  await closeSheet(page, common.close);
  await openLink(page, await findExamPath(teacher, FINISHED_EXAM));
  await pressButton(page, exams.late.review);
  await capture(page, 'late-answers');
  await closeSheet(page, common.close);
  await pressTab(page, exams.teacher.tabs.results);
  await capture(page, 'statistics');
  await pressTab(page, exams.teacher.tabs.questions);
  await pressButton(page, new RegExp(exams.analysis.needsReview));
  await capture(page, 'item-analysis');
  await page.getByRole('button').filter({ hasText: 'p 0.' }).first().click();
  await capture(page, 'item-detail');
  await pressButton(page, exams.key.open);
  await capture(page, 'key-correction');
  await closeSheet(page, common.close);
  await pressButton(page, common.more);
  await capture(page, 'menu');
  await pressButton(page, exams.form.editHeading);
  await page.getByRole('button', { name: exams.form.releaseRule }).scrollIntoViewIfNeeded();
  await capture(page, 'settings');
});

test('authoring', async ({ openApp, signInDemo, capture, text: { exams, common } }) => {
  const teacher = await signInDemo('teacher');
  const page = await openApp(teacher);
  await openLink(page, `classes/${await findMathsClassId(teacher)}/exams/new`);
  await capture(page, 'form');
  await fillField(page, exams.form.title, 'สอบกลางภาค');
  await page.getByText(exams.form.gradePartFromTitle).scrollIntoViewIfNeeded();
  await capture(page, 'form-midterm');
  await page.getByRole('switch', { name: exams.form.shufflesChoices }).scrollIntoViewIfNeeded();
  await capture(page, 'form-timing');
  await page.getByRole('button', { name: `${exams.source.label}:` }).click();
  await capture(page, 'sources');
  await pressButton(page, exams.source.edit.replace('{{title}}', 'พีทาโกรัสและรากที่สอง'));
  await page.waitForResponse('**/exam-papers/preview');
  await capture(page, 'editor');
  await page.getByRole('button').filter({ hasText: 'ยาว 3 และ 4' }).click();
  await capture(page, 'question-form');
  await pressButton(page, common.done);
  await pressButton(page, exams.editor.preview);
  await capture(page, 'preview');
  await pressButton(page, common.close);
  await pressButton(page, common.back);
  await pressButton(page, exams.source.newPaper);
  await capture(page, 'editor-empty');
  await pressButton(page, exams.editor.import);
  await capture(page, 'import');
  await fillField(page, exams.import.paste, PASTED_PAPER);
  await pressButton(page, exams.import.read);
  await page.getByRole('radio').first().waitFor();
  await capture(page, 'import-review');
  await pressButton(page, exams.import.remove.replace('{{number}}', '2'));
  await capture(page, 'import-undo');
  await pressButton(page, common.undo);
  await page.getByRole('radio').nth(1).click();
  await pressButton(page, exams.import.add_other.replace('{{count}}', '2'));
  await capture(page, 'editor-imported');
});

test('results', async ({ openApp, signInDemo, capture, text: { exams } }) => {
  const student = await signInDemo('student');
  const page = await openApp(student);
  await openLink(page, await findExamPath(student, FINISHED_EXAM));
  await pressButton(page, new RegExp(exams.intro.attemptNumber.replace('{{number}}', '1')));
  await capture(page, 'result');
  await pressButton(page, exams.result.reviewWrong);
  await capture(page, 'review');
});

test('sitting', async ({ openApp, signInDemo, capture, text: { exams, common } }) => {
  const [student, teacher] = [await signInDemo('student'), await signInDemo('teacher')];
  const examPath = await findExamPath(student, OPEN_EXAM);
  // An earlier project may have used the attempt on this server.
  const { ownAttempts } = await student.callApi('GET', `/${examPath}`);
  if (ownAttempts.length > 0)
    await teacher.callApi('PUT', `/${examPath}/students/${student.userId}/retake`);
  const page = await openApp(student);
  await openLink(page, examPath);
  await capture(page, 'intro');
  await pressButton(page, ownAttempts.length > 0 ? exams.intro.startAgain : exams.intro.start);
  await page.getByRole('radio').nth(1).click();
  await capture(page, 'sitting');
  await pressButton(page, exams.nextQuestion);
  await pressButton(page, exams.sitting.flag);
  await pressButton(page, exams.nextQuestion);
  await page.context().setOffline(true);
  await page.getByRole('radio').first().click();
  await capture(page, 'sitting-offline');
  await pressButton(page, exams.sitting.allQuestions);
  await capture(page, 'question-grid');
  await pressButton(page, exams.submit.action);
  await capture(page, 'submit');
  await confirmDialog(page, exams.submit.action);
  await page.getByRole('button', { name: common.retry }).waitFor();
  await capture(page, 'waiting');
  await page.context().setOffline(false);
  await page.getByText(exams.result.submitted).waitFor();
  await capture(page, 'unreleased');
});

test('a short reading exam', async ({ api, openApp, capture, text: { exams, common } }) => {
  const school = await api.createOrganisation('school');
  const student = await school.addMember('student', 'ด.ญ.พิมพ์ชนก ศรีสุวรรณวัฒนากุล');
  const classId = await createMathsClass(school.admin, 'เสริมทักษะการอ่าน', student);
  const setReadingExam = (settings: object) =>
    setExam(school.admin, classId, PASSAGE_QUESTIONS, {
      title: 'การอ่านจับใจความสำคัญและการตีความจากบทความเรื่องสิ่งแวดล้อม',
      ...settings,
    });
  const scheduledPath = await setReadingExam({ opensAt: new Date(Date.now() + 86_400_000) });
  const teacherPage = await openApp(school.admin);
  await openLink(teacherPage, scheduledPath);
  await pressTab(teacherPage, exams.teacher.tabs.results);
  await capture(teacherPage, 'no-results');

  const page = await openApp(student);
  await page.clock.install();
  await page.reload();
  await openLink(page, scheduledPath);
  await capture(page, 'not-open');
  await pressButton(page, common.back);
  await openLink(page, await setReadingExam({ durationMinutes: 6 }));
  await pressButton(page, exams.intro.start);
  await page.getByRole('radio').first().click();
  await capture(page, 'passage');
  await pressButton(page, exams.nextQuestion);
  await page.getByRole('radio').last().click();
  await page.getByText(exams.sitting.saved).waitFor();
  // A reply would set the countdown back to the server's clock, which has not moved.
  await page.route('**/exam-attempts/**', route => route.abort());
  await page.clock.fastForward('01:05');
  await capture(page, 'time-warning');
  await page.clock.fastForward('00:05');
  await page.unrouteAll();
  await pressButton(page, exams.nextQuestion);
  await pressButton(page, exams.submit.action);
  await confirmDialog(page, exams.submit.action);
  await page.getByText(exams.result.byQuestion, { exact: true }).waitFor();
  await capture(page, 'result-unanswered');
});

test('loading and failure', async ({ openApp, signInDemo, capture }) => {
  const page = await openApp(await signInDemo('student'));
  const failRequests = await holdRequests(page, /\/class-exams\//);
  await openLink(page, `class-exams/${randomUUID()}`);
  await capture(page, 'loading', { isLoading: true });
  await failRequests();
  await capture(page, 'error');
});

test('an exam that closes soon', async ({ api, openApp, capture, text: { exams } }) => {
  const { teacher, student, classId } = await createClassroom(api);
  const closesAt = new Date(Date.now() + 180_000);
  const page = await openApp(student);
  await page.clock.install();
  await page.reload();
  await openLink(page, await setExam(teacher, classId, PASSAGE_QUESTIONS, { closesAt }));
  await capture(page, 'short-time');
  await pressButton(page, exams.intro.start);
  await page.getByRole('timer').waitFor();
  await page.route('**/finish', () => undefined);
  await page.clock.fastForward('03:05');
  await page.getByText(exams.ended.savedTitle).waitFor();
  await capture(page, 'time-up');
});

test('a closed exam with an absent student', async ({ api, openApp, capture, text: { exams } }) => {
  const { teacher, classId } = await createClassroom(api);
  const page = await openApp(teacher);
  const closesAt = new Date(Date.now() + 3_000);
  const examPath = await setExam(teacher, classId, PASSAGE_QUESTIONS, { closesAt });
  await page.waitForTimeout(3_000);
  await openLink(page, examPath);
  await capture(page, 'absent');
  await pressButton(page, /Sam Student/);
  await pressButton(page, exams.teacher.allowRetake);
  await page.getByRole('button', { name: exams.teacher.revokeRetake.action }).waitFor();
  await capture(page, 'retake-allowed');
  await pressButton(page, exams.teacher.revokeRetake.action);
  await capture(page, 'retake-revocation');
  await confirmDialog(page, exams.teacher.revokeRetake.confirm);
  await page.getByRole('button', { name: exams.teacher.allowRetake, exact: true }).waitFor();
});

test('a teacher with no paper', async ({ api, openApp, capture, text: { exams } }) => {
  const { teacher, classId } = await createClassroom(api);
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}/exams/new`);
  await page.getByRole('button', { name: `${exams.source.label}:` }).click();
  await capture(page, 'sources-empty');
});

test('postponing a started exam', async ({ api, openApp, capture, text: { exams, common } }) => {
  const { teacher, student, classId } = await createClassroom(api);
  const examPath = await setExam(teacher, classId, PASSAGE_QUESTIONS);
  await student.callApi('POST', `/${examPath}/attempts`, { id: randomUUID() });
  const page = await openApp(teacher);
  await openLink(page, examPath);
  await pressButton(page, common.more);
  await pressButton(page, exams.form.editHeading);
  await pickWallClock(page, `${exams.form.opensAt} (${common.date})`, getBangkokDate(1));
  await page.getByRole('textbox', { name: exams.form.title }).scrollIntoViewIfNeeded();
  await pressButton(page, common.save);
  await page.getByText(exams.errors.exam_cannot_be_postponed).waitFor();
  await capture(page, 'postponement-refused');
});
