import { randomUUID } from 'node:crypto';

import {
  confirmDialog,
  fillField,
  findText,
  openLink,
  pickWallClock,
  pressButton,
  pressTab,
  receiveSharedFile,
  renderPdf,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { buildPhoneAt, createCompany, OFFICE } from './support/work';

const HOUR_SECONDS = 3_600;
const DAY_SECONDS = 24 * HOUR_SECONDS;
const ZONE = { ...OFFICE, radiusM: 200 };

// 02:00 UTC is 09:00 in Bangkok.
const getSecondsUntilMorning = () =>
  DAY_SECONDS - ((Date.now() / 1000 - 2 * HOUR_SECONDS) % DAY_SECONDS);

test('acceptance 2: without location permission, check-in explains and creates no session', async ({
  api,
  openApp,
}) => {
  const { admin } = await api.createOrganisation('work');
  const page = await openApp(admin, { permissions: [] });
  await openLink(page, 'check-in');

  await pressButton(page, 'Check in');

  await expect(findText(page, 'Allow location to check in')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  expect((await admin.callApi('GET', '/check-in/week')).sessions).toEqual([]);
});

test('acceptance 4: check-in 500 m outside a 200 m zone is refused', async ({ api, openApp }) => {
  const { admin, member } = await createCompany(api);
  const adminPage = await openApp(admin, buildPhoneAt(0));
  await openLink(adminPage, 'check-in/zone');
  await pressButton(adminPage, 'Use my location');
  await pressButton(adminPage, 'Save');
  await findText(adminPage, 'Saved').waitFor();
  const page = await openApp(member, buildPhoneAt(700));
  await openLink(page, 'check-in');

  await pressButton(page, 'Check in');

  await expect(page.getByRole('alert')).toContainText('Outside allowed area');
  expect((await member.callApi('GET', '/check-in/week')).sessions).toEqual([]);
});

test('a long name stays inside its cell of the attendance PDF', async ({ api, openApp }) => {
  const company = await api.createOrganisation('work');
  const longName = 'Wolfeschlegelsteinhausenbergerdorff'.repeat(2);
  await company.addMember('member', longName);
  const page = await openApp(company.admin);
  await openLink(page, 'attendance');
  await pressButton(page, 'Export');
  const printout = await receiveSharedFile(page, 'PDF');
  const printPage = await page.context().newPage();

  await printPage.setContent(printout.content.toString());

  const nameCell = printPage.getByRole('cell', { name: longName });
  expect(await nameCell.evaluate(cell => cell.scrollWidth - cell.clientWidth)).toBe(0);
});

test.describe('with a moving clock', () => {
  test.use({ hasOwnServer: true });
  test.beforeEach(({ api }) => api.advanceClock(getSecondsUntilMorning()));

  test('acceptance 3: two hours inside the zone show as 2:00', async ({ api, openApp }) => {
    const { admin, member } = await createCompany(api);
    await admin.callApi('PUT', '/check-in/zone', ZONE);
    const page = await openApp(member, buildPhoneAt(50));
    const recordingIndicator = page.getByRole('status').filter({ hasText: 'Recording location' });
    await openLink(page, 'check-in');
    await pressButton(page, 'Check in');
    await expect(recordingIndicator).toBeVisible();

    await api.advanceClock(2 * HOUR_SECONDS);
    await pressButton(page, 'Check out');
    await confirmDialog(page, 'Check out');

    await expect(recordingIndicator).toBeHidden();
    await expect(page.getByTestId('today-hours')).toHaveText('2:00');
  });

  test('a correction’s error is in view on a 360 × 640 screen', async ({ api, openApp }) => {
    const { admin } = await api.createOrganisation('work');
    const fix = { ...OFFICE, id: randomUUID(), accuracyM: 10 };
    const { openSession } = await admin.callApi('POST', '/check-in/sessions', fix);
    await api.advanceClock(13 * HOUR_SECONDS);
    const page = await openApp(admin, { viewport: { width: 360, height: 640 } });
    await openLink(page, `check-in/sessions/${openSession.id}`);

    await pressButton(page, 'Send request');

    await expect(findText(page, 'Fill this in')).toBeInViewport({ ratio: 1 });
  });

  test('a corrected check-out reaches the attendance table and its exports', async ({
    api,
    openApp,
  }, testInfo) => {
    const { manager, member } = await createCompany(api);
    const fix = { ...OFFICE, id: randomUUID(), accuracyM: 10 };
    const { openSession } = await member.callApi('POST', '/check-in/sessions', fix);
    await api.advanceClock(13 * HOUR_SECONDS);
    const memberPage = await openApp(member);
    await openLink(memberPage, `check-in/sessions/${openSession.id}`);
    await pickWallClock(memberPage, 'Actual finish (Time)', '17:30');
    await fillField(memberPage, 'Reason', 'My phone died');
    await pressButton(memberPage, 'Send request');
    await findText(memberPage, 'Waiting for approval').waitFor();

    const page = await openApp(manager);
    await openLink(page, 'attendance');
    await pressButton(page, '1 time correction to review');
    await pressButton(page, /My phone died/);
    await pressButton(page, 'Approve');
    await findText(page, 'Approved by Mali Manager').waitFor();
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await pressTab(page, 'Month');

    await expect(page.getByTestId(`month-row-${member.userId}`)).toContainText('8:30 h');
    await pressButton(page, 'Export');
    const workbook = await receiveSharedFile(page, 'Excel (.xlsx)');
    expect(workbook.content.subarray(0, 2).toString()).toBe('PK');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await pressButton(page, 'Export');
    const printout = await receiveSharedFile(page, 'PDF');
    expect(printout.content.toString()).toMatch(/Anan<.*>Member[\s\S]*8:30/);
    await renderPdf(page, printout.content, testInfo.outputPath('attendance.pdf'));
  });
});
