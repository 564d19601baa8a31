import type { Page } from '@playwright/test';

import { test } from './fixtures';
import { attachFile, fillField, openLink, pressButton, pressTab } from '../support/actions';
import {
  createAssignment,
  createClass,
  createSchoolWithClass,
  submitWork,
} from '../support/classes';

const HOMEWORK_PHOTO = 'dev/server/seed/homework/page-1.webp';

const openMathsClass = async (page: Page) => {
  await openLink(page, 'classes');
  await pressButton(page, /^คณิตศาสตร์ 4/);
};

test('tracking and grading', async ({
  openApp,
  signInDemo,
  capture,
  text: { assignments, common },
}) => {
  const page = await openApp(await signInDemo('teacher'));
  await openMathsClass(page);
  await pressButton(page, /^แบบฝึกหัด 3.2/);
  await capture(page, 'tracking');
  await pressButton(page, `${assignments.filters.questions} 1`);
  await pressButton(page, new RegExp(`^${assignments.questions.from.replace('{{name}}', '')}`));
  await capture(page, 'private-comments');
  await pressButton(page, common.back);
  await pressButton(page, assignments.grading.start_other.replace('{{count}}', '3'));
  await pressButton(page, '8');
  await capture(page, 'grading');
  await pressButton(page, assignments.grading.fullScreen);
  await capture(page, 'file-viewer');
  await pressButton(page, common.close);
  await fillField(page, assignments.grading.score, '12');
  await pressButton(page, assignments.grading.saveAndNext);
  await capture(page, 'grading-error');
  await pressButton(page, common.more);
  await pressButton(page, assignments.extension.title);
  await capture(page, 'extension');
});

test('setting work', async ({
  openApp,
  signInDemo,
  capture,
  text: { assignments, classes, common },
}) => {
  const page = await openApp(await signInDemo('teacher'));
  await openMathsClass(page);
  await pressButton(page, /^ชิ้นงาน/);
  await capture(page, 'draft');
  await pressButton(page, common.back);
  await pressButton(page, /^แบบฝึกหัด 3.3/);
  await pressTab(page, assignments.tabs.brief);
  await capture(page, 'instructions');
  await pressButton(page, common.back);
  await pressButton(page, classes.createWork);
  await pressButton(page, new RegExp(`^${classes.reuse}`));
  await capture(page, 'reuse');
  await pressButton(page, /^แบบฝึกหัด 3.3/);
  await capture(page, 'form');
  await page.getByRole('button', { name: `${assignments.form.dueAt} (${common.time}):` }).click();
  await capture(page, 'time-picker');
  await pressButton(page, common.done);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await capture(page, 'form-due');
  await pressButton(page, new RegExp(`^${classes.otherClasses}:`));
  await page.getByRole('checkbox').last().click();
  await capture(page, 'class-picker');
  await pressButton(page, common.done);
  await capture(page, 'form-options');
});

test('student', async ({ openApp, signInDemo, capture, text: { assignments, common, files } }) => {
  const page = await openApp(await signInDemo('student'));
  await openLink(page, 'to-do');
  await capture(page, 'to-do');
  await pressButton(page, /^แบบฝึกหัด 3.3/);
  await capture(page, 'submit');
  await attachFile(page, files.sources.camera, HOMEWORK_PHOTO);
  await page.waitForResponse('**/files');
  await page.context().setOffline(true);
  await attachFile(page, files.sources.camera, HOMEWORK_PHOTO);
  await page.getByText(assignments.work.fileFailed).scrollIntoViewIfNeeded();
  await capture(page, 'submit-offline');
  await page.context().setOffline(false);
  await pressButton(page, common.back);
  await pressTab(page, assignments.toDo.sections.done);
  await capture(page, 'to-do-done');
  await pressButton(page, /^แบบฝึกหัด 3.2/);
  await capture(page, 'graded');
});

test('submitted, returned and changed', async ({
  api,
  openApp,
  capture,
  text: { assignments },
}) => {
  const { school, teacher, anan, nicha, classId } = await createSchoolWithClass(api);
  const assignmentId = await createAssignment(teacher, classId, { title: 'แบบฝึกหัด 3.2' });
  const url = `/assignments/${assignmentId}`;
  await submitWork(nicha, assignmentId);
  await submitWork(anan, assignmentId);
  await teacher.callApi('PUT', `${url}/returns/${anan.userId}`, { comment: 'แสดงวิธีทำด้วย' });
  for (const [student, name] of [
    [nicha, 'submitted'],
    [anan, 'returned'],
  ] as const) {
    const page = await openApp(student);
    await openLink(page, `assignments/${assignmentId}`);
    await capture(page, name);
  }
  const page = await openApp(teacher);
  await openLink(page, `assignments/${assignmentId}/grades/${nicha.userId}`);
  await pressButton(page, '8');
  await school.admin.callApi('PUT', `${url}/grades/${nicha.userId}`, { score: 6 });
  await page.getByRole('button').last().click();
  await page.getByRole('button', { name: assignments.grading.continue }).waitFor();
  await capture(page, 'grading-conflict');
});

test('excused, zero and copies', async ({ api, openApp, capture, text: { common } }) => {
  const { teacher, anan, nicha, classId } = await createSchoolWithClass(api);
  const otherClassIds = [await createClass(teacher, [], 'คณิตศาสตร์เพิ่มเติม 4')];
  const itemId = await createAssignment(teacher, classId, { title: 'แบบฝึกหัด 3.2', otherClassIds });
  const changes = [
    { itemId, studentId: anan.userId, score: 0 },
    { itemId, studentId: nicha.userId, score: null, isExcused: true },
  ];
  await teacher.callApi('PATCH', `/classes/${classId}/gradebook/scores`, { changes });
  for (const [student, name] of [
    [nicha, 'excused'],
    [anan, 'zero-for-missing'],
  ] as const) {
    const page = await openApp(student);
    await openLink(page, `assignments/${itemId}`);
    await capture(page, name);
  }
  const page = await openApp(teacher);
  await openLink(page, `assignments/${itemId}`);
  await pressButton(page, common.more);
  await pressButton(page, common.edit);
  await capture(page, 'form-copies');
});

test('archived while typing', async ({ api, openApp, capture, text: { assignments, classes } }) => {
  const { teacher, anan, classId } = await createSchoolWithClass(api);
  const assignmentId = await createAssignment(teacher, classId, { title: 'แบบฝึกหัด 3.2' });
  const page = await openApp(anan);
  await openLink(page, `assignments/${assignmentId}`);
  await fillField(page, assignments.work.answer, 'ด้านตรงข้ามมุมฉากยาว 13 เซนติเมตร');
  await teacher.callApi('POST', `/classes/${classId}/archive`);
  await page.getByText(classes.archive.banner).waitFor();
  await capture(page, 'class-archived');
});

test('a next page fails', async ({ api, openApp, capture, text: { common } }) => {
  const { teacher, anan, classId } = await createSchoolWithClass(api);
  for (let number = 1; number <= 21; number++) {
    await createAssignment(teacher, classId, { title: `แบบฝึกหัด ${number}` });
  }
  const page = await openApp(anan);
  await page.route(/\/to-do\?.*cursor=/, route => route.abort());
  await openLink(page, 'to-do');
  await page
    .getByRole('button', { name: /^แบบฝึกหัด/ })
    .first()
    .hover();
  await page.mouse.wheel(0, 10_000);
  await page.getByText(common.loadMoreFailed).scrollIntoViewIfNeeded();
  await capture(page, 'to-do-next-page-failed');
});

test('an unchecked copy', async ({ api, openApp, capture, text }) => {
  const { teacher, classId } = await createSchoolWithClass(api);
  const otherClassIds = [await createClass(teacher, [], 'คณิตศาสตร์เพิ่มเติม 4')];
  const fields = { title: 'แบบฝึกหัด 3.2', otherClassIds, isDraft: true };
  const assignmentId = await createAssignment(teacher, classId, fields);
  const page = await openApp(teacher);
  await openLink(page, `assignments/${assignmentId}`);
  await pressButton(page, text.common.more);
  await pressButton(page, text.common.edit);
  await pressButton(page, new RegExp(`^${text.classes.otherClasses}:`));
  await page.getByRole('checkbox', { checked: true }).click();
  await pressButton(page, text.common.done);
  await capture(page, 'form-unchecked-copy');
});
