import { test } from './fixtures';
import { getBangkokDate, openLink, pressButton } from '../support/actions';
import { createAssignment, createSchoolWithClass } from '../support/classes';

for (const login of ['student', 'teacher', 'admin', 'manager']) {
  test(`home of ${login}`, async ({ openApp, signInDemo, capture }) => {
    await capture(await openApp(await signInDemo(login)), login);
  });
}

test('work due tomorrow', async ({ api, openApp, capture }) => {
  const { teacher, nicha, classId } = await createSchoolWithClass(api);
  const dueAt = `${getBangkokDate(1)}T16:00:00+07:00`;
  await createAssignment(teacher, classId, { title: 'แบบฝึกหัด 3.4', dueAt });
  await capture(await openApp(nicha), 'tomorrow');
});

test('organisation switcher', async ({ openApp, signInDemo, capture }) => {
  const page = await openApp(await signInDemo('student'));
  await pressButton(page, /โรงเรียนริมน้ำวิทยา/);
  await capture(page, 'switcher');
});

test('waiting for approval', async ({ api, openApp, capture, text }) => {
  const school = await api.createOrganisation('school', 'โรงเรียนบ้านสวน');
  const page = await openApp(await school.addMember('student', 'ธนา', 'invited'));
  await capture(page, 'waiting');
  await pressButton(page, text.organisations.waiting.cancel);
  await capture(page, 'waiting-cancel');
});

test('states of a query', async ({ openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('teacher'));
  const classListUrl = /\/classes(\?|$)/;
  await page.route(classListUrl, () => undefined);
  await openLink(page, 'classes');
  await capture(page, 'state-loading', { isLoading: true });
  await page.getByText(text.common.loadFailed).waitFor();
  await capture(page, 'state-error');
  await page.unroute(classListUrl);
  await pressButton(page, text.common.retry);
  await page.getByRole('button', { name: /^คณิตศาสตร์ 4/ }).waitFor();
  await page.context().setOffline(true);
  await capture(page, 'state-offline');
  await page.context().setOffline(false);
  await openLink(page, 'classes/00000000-0000-4000-8000-000000000000');
  await capture(page, 'state-not-found');
});
