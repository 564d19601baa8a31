import { randomUUID } from 'node:crypto';

import { test } from './fixtures';
import { holdRequests, waitForPdf } from './loading';
import { fillField, openLink, pressButton } from '../support/actions';

test('student', async ({ openApp, signInDemo, capture, text: { library, common } }) => {
  const page = await openApp(await signInDemo('student'));
  await openLink(page, 'library');
  await capture(page, 'home');
  await pressButton(page, library.saved.open);
  await capture(page, 'saved-empty');
  await pressButton(page, common.back);
  await pressButton(page, /^ผังจุดรวมพล/);
  await waitForPdf(page);
  await capture(page, 'pdf');
  await pressButton(page, common.back);
  await fillField(page, library.search, 'zzz');
  await capture(page, 'search-empty');
  await fillField(page, library.search, 'ลาป่วย');
  await capture(page, 'search');
  await pressButton(page, /^ระเบียบการลาป่วย/);
  await capture(page, 'article');
  await pressButton(page, common.back);
  await page.context().setOffline(true);
  await pressButton(page, library.saved.open);
  await capture(page, 'saved-offline');
});

test('editor', async ({ openApp, signInDemo, capture, text: { library, common } }) => {
  const page = await openApp(await signInDemo('editor'));
  await openLink(page, 'library');
  await pressButton(page, library.add);
  await capture(page, 'add');
  await pressButton(page, new RegExp(`^${library.addTitles.pdf}`));
  await pressButton(page, common.save);
  await capture(page, 'form-pdf');
  await pressButton(page, common.close);
  await pressButton(page, /^คู่มือ\s*2/);
  await capture(page, 'category');
  await pressButton(page, common.more);
  await pressButton(page, library.category.delete);
  await capture(page, 'category-deletion');
  await pressButton(page, common.close);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressButton(page, /^คู่มือเรียนออนไลน์/);
  await pressButton(page, common.more);
  await capture(page, 'document-options');
  await pressButton(page, common.edit);
  await capture(page, 'form-article');
});

test('empty', async ({ api, openApp, capture, text: { library } }) => {
  const page = await openApp((await api.createOrganisation('work')).admin);
  await openLink(page, 'library');
  await capture(page, 'empty');
  await pressButton(page, library.category.add);
  await capture(page, 'form-category');
});

test('the only category', async ({ api, openApp, capture, text: { library, common } }) => {
  const { admin } = await api.createOrganisation('work');
  const categoryId = randomUUID();
  await admin.callApi('POST', '/library/categories', { id: categoryId, name: 'ระเบียบ' });
  const article = { kind: 'article', title: 'การลาพักร้อน', body: 'ยื่นล่วงหน้า 3 วัน', categoryId };
  await admin.callApi('POST', '/library/documents', { id: randomUUID(), ...article });
  const page = await openApp(admin);
  await openLink(page, 'library');
  await pressButton(page, /^ระเบียบ\s*1/);
  await pressButton(page, common.more);
  await pressButton(page, library.category.delete);
  await page.getByText(library.category.noOtherCategory).waitFor();
  await capture(page, 'only-category');
});

test('loading and failure', async ({ openApp, signInDemo, capture }) => {
  const page = await openApp(await signInDemo('teacher'));
  const failRequests = await holdRequests(page, /\/library\//);
  await openLink(page, 'library');
  await capture(page, 'loading', { isLoading: true });
  await failRequests();
  await capture(page, 'error');
});
