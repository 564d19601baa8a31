import { test } from './fixtures';
import { openLink, pressButton, pressTab } from '../support/actions';
import { buildPhoneAt } from '../support/work';

test('checked in', async ({ openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('member3'), buildPhoneAt(60));
  await capture(page, 'home');
  await openLink(page, 'check-in');
  await capture(page, 'checked-in');
  await pressButton(page, text.checkIn.history.title);
  await capture(page, 'history');
});

test('refusals', async ({ openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('member'), buildPhoneAt(700));
  const context = page.context();
  const captureRefusal = async (name: string) => {
    await pressButton(page, text.checkIn.checkIn);
    await capture(page, name);
  };
  await openLink(page, 'check-in');
  await page.getByTestId('today-hours').waitFor();
  await captureRefusal('outside');
  await context.setGeolocation(buildPhoneAt(60, 450).geolocation);
  await captureRefusal('inaccurate');
  await context.setOffline(true);
  await captureRefusal('offline');
});

test('location unavailable', async ({ openApp, signInDemo, capture, text }) => {
  const member = await signInDemo('member');
  for (const [name, options] of [
    ['denied', { permissions: [] }],
    ['location-off', buildPhoneAt(0)],
  ]) {
    const page = await openApp(member, options);
    await page.context().setGeolocation(null);
    await openLink(page, 'check-in');
    await page.getByTestId('today-hours').waitFor();
    await pressButton(page, text.checkIn.checkIn);
    await capture(page, name);
  }
});

test('correction request', async ({ openApp, signInDemo, capture }) => {
  const member = await signInDemo('member');
  const day = new Date(Date.now() - 2 * 86_400_000).toLocaleDateString('en-CA', {
    timeZone: 'Asia/Bangkok',
  });
  const { sessions } = await member.callApi('GET', `/check-in/week?day=${day}`);
  const page = await openApp(member);
  await openLink(
    page,
    `check-in/sessions/${sessions.find(({ status }) => status === 'autoClosed').id}`
  );
  await capture(page, 'correction-form');
});

test('admin', async ({ openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('owner'), buildPhoneAt(60));
  await openLink(page, 'check-in/zone');
  await capture(page, 'zone');
  await openLink(page, 'attendance');
  await capture(page, 'attendance-week');
  await pressTab(page, text.checkIn.attendance.month);
  await capture(page, 'attendance-month');
  await openLink(page, 'approvals');
  await capture(page, 'approvals');
  await pressButton(page, /แบตโทรศัพท์หมด/);
  await capture(page, 'correction-review');
});

test('empty', async ({ api, openApp, capture }) => {
  const school = await api.createOrganisation('school');
  const page = await openApp(await school.addMember('teacher', 'สมศรี ใจงาม'));
  for (const path of ['check-in/history', 'attendance', 'approvals']) {
    await openLink(page, path);
    await capture(page, `${path.split('/').pop()}-empty`);
  }
});
