import type { Page } from '@playwright/test';

import {
  fillField,
  findText,
  getBangkokDate,
  openLink,
  pickWallClock,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { dragDown } from './support/work';

const createCard = async (page: Page, kind: string, title: string) => {
  await openLink(page, 'cards');
  await pressButton(page, 'New card');
  await page.getByRole('radio', { name: kind }).click();
  await fillField(page, 'Card name', title);
  await pressButton(page, 'Create card');
};

const saveItem = async (page: Page) => {
  await pressButton(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
};

test('a checklist keeps its order and ticks', async ({ api, openApp }) => {
  const { admin } = await api.createOrganisation('work');
  const page = await openApp(admin);
  await createCard(page, 'Checklist', 'Monday');
  for (const text of ['Invoices', 'Payroll']) {
    await pressButton(page, 'Add item');
    await fillField(page, 'Item', text);
    await saveItem(page);
  }

  await page.getByRole('checkbox', { name: 'Invoices' }).click();
  await dragDown(page, page.getByLabel('Reorder Invoices'), 70);

  await expect(findText(page, 'Checklist · 1 of 2 done')).toBeVisible();
  await expect
    .poll(async () => (await admin.callApi('GET', '/cards'))[0].items)
    .toMatchObject([
      { text: 'Payroll', done: false },
      { text: 'Invoices', done: true },
    ]);
});

test('a follow-up dated today is on Home', async ({ api, openApp }) => {
  const page = await openApp((await api.createOrganisation('work')).admin);
  await createCard(page, 'Follow-up', 'Printer');
  await pressButton(page, 'Add item');
  await fillField(page, 'What to follow up', 'Ask for the quote');
  await pickWallClock(page, 'Date', getBangkokDate());
  await saveItem(page);

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /Ask for the quote/ })).toContainText('Printer');
});

test('a timetable shows the next entry of today', async ({ api, openApp }) => {
  const page = await openApp((await api.createOrganisation('school')).admin);
  await createCard(page, 'Timetable', 'My week');
  await pressButton(page, 'Add item');
  await fillField(page, 'What’s on', 'Astronomy');
  await pickWallClock(page, 'Time', '23:59');

  await saveItem(page);

  await expect(findText(page, 'Next today, at 23:59')).toBeVisible();
});
