import { test } from './fixtures';
import {
  getBangkokDate,
  openLink,
  pressButton,
  pressTab,
  receiveSharedFile,
  renderPdf,
} from '../support/actions';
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

// Codes of `GeolocationPositionError`, which Playwright cannot emulate.
const POSITION_ERROR_CODES = { denied: 1, servicesOff: 2, noFix: 3 };

for (const [problem, errorCode] of Object.entries(POSITION_ERROR_CODES)) {
  test(`location problem ${problem}`, async ({ openApp, signInDemo, capture, text }) => {
    const page = await openApp(await signInDemo('member'));
    await page.evaluate(code => {
      const error = { code, PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2 };
      navigator.geolocation.getCurrentPosition = (_, reportError) => reportError(error);
    }, errorCode);
    await openLink(page, 'check-in');
    await pressButton(page, text.checkIn.checkIn);
    await page.getByText(text.checkIn.refusals[problem].title).waitFor();
    await capture(page, problem);
  });
}

test('approximate location', async ({ openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('member'), buildPhoneAt(60, 3_000));
  await openLink(page, 'check-in');
  await page.getByTestId('today-hours').waitFor();
  await pressButton(page, text.checkIn.checkIn);
  await page.getByText(text.checkIn.refusals.approximate.title).waitFor();
  await capture(page, 'approximate');
});

test('correction request', async ({ openApp, signInDemo, capture, text }) => {
  const member = await signInDemo('member');
  const day = getBangkokDate(-2);
  const { sessions } = await member.callApi('GET', `/check-in/week?day=${day}`);
  const page = await openApp(member);
  await openLink(
    page,
    `check-in/sessions/${sessions.find(({ status }) => status === 'autoClosed').id}`
  );
  await capture(page, 'correction-form');
  await pressButton(page, text.checkIn.correction.send);
  await capture(page, 'correction-form-errors');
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

test('a large team', async ({ openApp, signInDemo, capture, text }, { project }) => {
  const { attendance } = text.checkIn;
  const page = await openApp(await signInDemo('admin'));
  await openLink(page, 'attendance');
  await pressButton(page, new RegExp(attendance.absent.replace('{{total}}', '')));
  await pressButton(page, text.common.searchPeople);
  await capture(page, 'attendance-absent');
  await pressButton(page, text.common.close);
  for (const period of ['week', 'month']) {
    await pressTab(page, attendance[period]);
    await capture(page, `attendance-school-${period}`);
    await pressButton(page, attendance.export);
    const { content } = await receiveSharedFile(page, attendance.pdf);
    await renderPdf(page, content, `screenshots/${project.name}/checkIn-${period}.pdf`);
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }
});

test('empty', async ({ api, openApp, capture }) => {
  const school = await api.createOrganisation('school');
  const page = await openApp(await school.addMember('teacher', 'สมศรี ใจงาม'));
  for (const path of ['check-in/history', 'attendance', 'approvals']) {
    await openLink(page, path);
    await capture(page, `${path.split('/').pop()}-empty`);
  }
});
