import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Follows `rabiang://<path>`. */
export const openLink = (page: Page, path: string) =>
  page.evaluate(hash => void (location.hash = hash), path);

/** Text on the visible screen. The screens below it in the stack stay in the DOM. */
export const findText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** A string must be the whole label. Use a pattern for a row, whose label is all of its text. */
export const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

export const pressTab = (page: Page, name: string | RegExp) =>
  page.getByRole('tab', { name, exact: true }).click();

export const fillField = (page: Page, name: string, value: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(value);

export const confirmDialog = (page: Page, name: string) =>
  page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();

export const chooseOption = async (page: Page, fieldLabel: string, option: string) => {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
};

/** `value` is `yyyy-MM-dd` or `HH:mm`. A `DateTimeField`'s labels end in "(Date)" and "(Time)". */
export const pickWallClock = async (page: Page, label: string, value: string) => {
  await page.getByRole('button', { name: `${label}:` }).click();
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.locator('input').fill(value);
  await sheet.getByRole('button').last().click();
  await sheet.waitFor({ state: 'hidden' });
};

export const attachFile = async (
  page: Page,
  buttonName: string | RegExp,
  file: string | { name: string; mimeType: string; buffer: Buffer }
) => {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles(file);
};

/** Presses a button that opens the share sheet, and returns the shared file. */
export const receiveSharedFile = async (page: Page, buttonName: string | RegExp) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
};

/** Prints the HTML that the preview's printer shares, as a phone's web view would. */
export const renderPdf = async (page: Page, html: Buffer, path?: string) => {
  const printPage = await page.context().newPage();
  await printPage.setContent(html.toString());
  await printPage.evaluate(() => document.fonts.ready);
  const pdf = await printPage.pdf({ path, preferCSSPageSize: true });
  await printPage.close();
  return pdf;
};

/** The calendar date in Bangkok, `dayOffset` days from today. */
export const getBangkokDate = (dayOffset = 0) =>
  new Date(Date.now() + dayOffset * 86_400_000).toLocaleDateString('en-CA', {
    timeZone: 'Asia/Bangkok',
  });
