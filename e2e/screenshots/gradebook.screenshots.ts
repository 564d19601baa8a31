import { test } from './fixtures';
import {
  confirmDialog,
  fillField,
  openLink,
  pressButton,
  pressTab,
  receiveSharedFile,
  renderPdf,
} from '../support/actions';
import {
  createAssignment,
  createClass,
  createSchoolWithClass,
  getYesterday,
} from '../support/classes';

test('teacher', async ({ openApp, signInDemo, capture, text }) => {
  const { gradebook, common } = text;
  const page = await openApp(await signInDemo('teacher'));
  const openMenuItem = async (label: string) => {
    await pressButton(page, common.more);
    await page.getByRole('dialog').getByRole('button', { name: label }).click();
  };
  await openLink(page, 'report-card');
  await pressButton(page, /^คณิตศาสตร์ 4/);
  await capture(page, 'grid');
  await page.mouse.move(250, 400);
  await page.mouse.wheel(900, 0);
  await capture(page, 'grid-scrolled');
  await pressButton(page, common.more);
  await capture(page, 'menu');
  await pressButton(page, common.close);
  await pressButton(page, /^ด\.ช\.เกษม บุญมา:/);
  await capture(page, 'student-result');
  await pressButton(page, common.back);
  await pressButton(page, gradebook.publishing.action);
  await capture(page, 'publishing-blocked');
  await pressButton(page, common.back);
  await pressButton(page, gradebook.menu.addColumn);
  await capture(page, 'column-form');
  await pressButton(page, common.close);
  await openMenuItem(gradebook.menu.weights);
  await capture(page, 'weights');
  await pressButton(page, common.close);
  await pressButton(page, /^โครงงานกลุ่ม,/);
  await page.getByRole('textbox').nth(1).fill('25');
  await capture(page, 'entry');
  await page.getByRole('textbox').nth(1).fill('');
  await openMenuItem(gradebook.menu.import);
  await page.getByRole('alertdialog').getByRole('button', { name: common.discard.confirm }).click();
  await fillField(page, gradebook.importing.pasted, '04201\t18\n04202\t25\n09999\t12');
  await pressButton(page, gradebook.importing.preview);
  await capture(page, 'import-problems');
  await fillField(page, gradebook.importing.pasted, '04201\t18\n04202\t19.5\n04203\t12');
  await pressButton(page, gradebook.importing.preview);
  await capture(page, 'import-preview');
});

test('published class', async ({ openApp, signInDemo, capture, text: { gradebook, common } }) => {
  const page = await openApp(await signInDemo('teacher'));
  await openLink(page, 'report-card');
  await pressButton(page, /^ภาษาไทย 4/);
  await pressButton(page, gradebook.status.published);
  await capture(page, 'publishing-done');
  await pressButton(page, new RegExp(`^${gradebook.withdrawal.action}`));
  await capture(page, 'withdrawal');
  await pressButton(page, common.close);
  await pressButton(page, common.back);
  await pressButton(page, common.more);
  await pressButton(page, gradebook.menu.corrections);
  await capture(page, 'corrections');
});

test('class record', async ({ openApp, signInDemo, text: { gradebook, common } }, { project }) => {
  const page = await openApp(await signInDemo('teacher'));
  await openLink(page, 'report-card');
  await pressButton(page, /^คณิตศาสตร์ 4/);
  for (const studentCount of [1, 45]) {
    await pressButton(page, common.more);
    // The demo's rows repeat, to fill a class of that size.
    await page.route('**/gradebook', async route => {
      const json = await (await route.fetch()).json();
      const rows = Array.from({ length: studentCount }, (_, index) => ({
        ...json.rows[index % json.rows.length],
        rollNumber: index + 1,
      }));
      const gradeCounts = json.gradeCounts.map((count: { grade: number | null }) => ({
        ...count,
        studentCount: rows.filter(({ outcome }) => outcome.grade === (count.grade ?? NaN)).length,
      }));
      await route.fulfill({ json: { ...json, rows, gradeCounts } });
    });
    const { content } = await receiveSharedFile(page, gradebook.menu.exportPdf);
    await renderPdf(page, content, `screenshots/${project.name}/gradebook-${studentCount}.pdf`);
  }
});

for (const login of ['teacher', 'student']) {
  test(`scores tab of a ${login}`, async ({ openApp, signInDemo, capture, text }) => {
    const page = await openApp(await signInDemo(login));
    await openLink(page, 'classes');
    await pressButton(page, /คณิตศาสตร์ 4.*2\/1/);
    await pressTab(page, text.classes.tabs.scores);
    await capture(page, `tab-${login}`);
  });
}

test('empty, loading and failed', async ({ api, openApp, capture, text }) => {
  const { teacher, nicha, classId } = await createSchoolWithClass(api);
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}/gradebook`);
  await capture(page, 'empty');
  await openLink(page, `classes/${await createClass(teacher, [])}/gradebook`);
  await capture(page, 'empty-no-students');
  await page.route('**/gradebook', () => undefined);
  await openLink(page, `classes/${await createClass(teacher, [])}/gradebook`);
  await capture(page, 'loading', { isLoading: true });
  await page.route('**/gradebook', route => route.fulfill({ status: 500 }));
  await openLink(page, `classes/${await createClass(teacher, [])}/gradebook`);
  await page.getByRole('button', { name: text.common.retry }).first().waitFor();
  await capture(page, 'failed');
  const studentPage = await openApp(nicha);
  await openLink(studentPage, `classes/${classId}`);
  await pressTab(studentPage, text.classes.tabs.scores);
  await capture(studentPage, 'tab-student-empty');
});

test('changed score and former student', async ({ api, openApp, capture, text: { gradebook } }) => {
  const { school, teacher, anan, nicha, classId } = await createSchoolWithClass(api);
  const itemId = await createAssignment(teacher, classId, { dueAt: getYesterday() });
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}/gradebook`);
  await pressButton(page, /^Nicha Saengthong, Exercise/);
  await page.getByRole('textbox').last().fill('7');
  await capture(page, 'entry-assignment');
  for (const { userId } of [anan, nicha]) {
    await school.admin.callApi('PUT', `/assignments/${itemId}/grades/${userId}`, { score: 4 });
  }
  await pressButton(page, gradebook.entry.save);
  await capture(page, 'entry-conflict');
  await teacher.callApi('POST', `/classes/${classId}/gradebook/publication`, {});
  await teacher.callApi('DELETE', `/classes/${classId}/members/${anan.userId}`);
  await confirmDialog(page, gradebook.entry.replace);
  await pressButton(page, gradebook.publishing.action);
  await page.getByText(gradebook.withdrawal.formerStudentHint).scrollIntoViewIfNeeded();
  await capture(page, 'former-student');
});

test('changed result', async ({ api, openApp, capture, text: { gradebook, common } }) => {
  const { school, teacher, nicha, classId } = await createSchoolWithClass(api);
  await createAssignment(teacher, classId, { dueAt: getYesterday() });
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}/gradebook`);
  await pressButton(page, /^Nicha Saengthong:/);
  await fillField(page, gradebook.result.termScore, '72');
  await fillField(page, gradebook.result.aptitudeNote, 'วาดภาพเก่ง');
  await school.admin.callApi('PUT', `/classes/${classId}/gradebook/results/${nicha.userId}`, {
    termScore: 68,
    flag: null,
    resitScore: null,
    aptitudeNote: 'คิดเป็นขั้นตอน อธิบายให้เพื่อนเข้าใจได้ดี',
  });
  await pressButton(page, common.save);
  await page.getByRole('alertdialog').waitFor();
  await capture(page, 'result-conflict');
  await confirmDialog(page, gradebook.conflict.keepMine);
  await page.getByText(common.saved, { exact: true }).waitFor();
});
