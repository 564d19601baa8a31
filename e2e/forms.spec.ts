import type { Page } from '@playwright/test';

import {
  fillField,
  findText,
  openLink,
  pickWallClock,
  pressButton,
  pressTab,
  receiveSharedFile,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createCompany, dragDown } from './support/work';

const addQuestion = async (page: Page, type: string, label: string, choices?: string) => {
  await pressButton(page, type);
  await fillField(page, 'Question', label);
  if (choices) await fillField(page, 'Choices', choices);
  await pressButton(page, 'Done');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
};

const startForm = async (page: Page, title: string) => {
  await openLink(page, 'forms');
  await pressButton(page, 'New form');
  await fillField(page, 'Title', title);
};

test('acceptance 6: a form is blocked until it is signed, and the approver sees the PNG', async ({
  api,
  openApp,
}) => {
  const { manager, member } = await createCompany(api);
  const managerPage = await openApp(manager);
  await startForm(managerPage, 'Laptop loan');
  await addQuestion(managerPage, 'Signature', 'Borrower');
  await pressButton(managerPage, 'Publish form');
  await managerPage.getByRole('button', { name: /^Laptop loan/ }).waitFor();
  const page = await openApp(member);
  await openLink(page, 'forms');
  await pressButton(page, /^Laptop loan/);

  await pressButton(page, 'Submit');
  await expect(findText(page, 'Sign in the box before you submit')).toBeVisible();
  expect((await member.callApi('GET', '/form-responses')).items).toEqual([]);

  await dragDown(page, page.getByRole('img', { name: 'Borrower' }), 60);
  const submission = page.waitForRequest(/\/responses$/);
  await pressButton(page, 'Submit');
  expect((await (await submission).response())?.status()).toBe(201);
  await findText(page, 'Waiting for Mali Manager').waitFor();

  await openLink(managerPage, 'approvals');
  const download = managerPage.waitForResponse(/\/files\//);
  await pressButton(managerPage, /Laptop loan.*Anan Member/);
  expect((await download).headers()['content-type']).toBe('image/png');
  const image = managerPage
    .getByRole('button', { name: 'Signature of Anan Member' })
    .locator('img')
    .last();
  await expect(image).toHaveJSProperty('naturalWidth', 600);
  await pressButton(managerPage, 'Approve');
  await expect(findText(page, 'Approved by Mali Manager')).toBeVisible();
});

test('a form is built, reordered, previewed, answered in Thai digits and exported', async ({
  api,
  openApp,
}) => {
  const { admin } = await api.createOrganisation('work');
  const page = await openApp(admin, { viewport: { width: 390, height: 1100 } });
  await startForm(page, 'Leave');
  await addQuestion(page, 'Number', 'Days');
  await addQuestion(page, 'Text', 'Reason');
  await addQuestion(page, 'Choice', 'Kind', 'Sick\nHoliday');
  await addQuestion(page, 'Date', 'From');
  await dragDown(page, page.getByLabel('Reorder Days'), 85);
  await page.waitForTimeout(600);
  await pressTab(page, 'Preview');
  await expect(page.getByRole('textbox').first()).toHaveAccessibleName('Reason');
  await pressButton(page, 'Publish form');

  await pressButton(page, /^Leave/);
  await fillField(page, 'Reason', 'Flu');
  await fillField(page, 'Days', '๑๒');
  await page.getByRole('radio', { name: 'Sick' }).click();
  await pickWallClock(page, 'From', '2027-02-01');
  await pressButton(page, 'Submit');

  await expect(findText(page, '12')).toBeVisible();
  await expect(findText(page, '1 Feb 2027')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Manage: Leave');
  expect((await receiveSharedFile(page, 'Export to Excel')).name).toBe('Leave.xlsx');
});

test('a 100 px vertical touch stroke is drawn and does not scroll the form', async ({
  api,
  openApp,
}) => {
  const { admin } = await api.createOrganisation('work');
  const fields = ['signature', 'text', 'text', 'text', 'text', 'text', 'text'].map(type => ({
    id: crypto.randomUUID(),
    type,
    label: type,
    required: false,
    options: [],
  }));
  const form = await admin.callApi('PUT', `/forms/${crypto.randomUUID()}`, {
    title: 'Long',
    fields,
  });
  const page = await openApp(admin, { hasTouch: true });
  await openLink(page, `forms/${form.id}`);
  const pad = page.getByRole('img', { name: 'signature' });
  await pad.hover();
  const box = await pad.boundingBox();
  const devTools = await page.context().newCDPSession(page);

  for (let offset = 0; offset <= 100; offset += 10) {
    const touchPoints = [{ x: box.x + 100, y: box.y + 130 - offset }];
    await devTools.send('Input.dispatchTouchEvent', {
      type: offset ? 'touchMove' : 'touchStart',
      touchPoints,
    });
  }
  const measureInkHeight = () =>
    pad
      .locator('path')
      .first()
      .evaluate(path => path.getBoundingClientRect().height);

  await expect.poll(measureInkHeight).toBeGreaterThan(95);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  expect(await pad.boundingBox()).toEqual(box);
});
