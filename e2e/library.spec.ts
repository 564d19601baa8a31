import { randomUUID } from 'node:crypto';

import {
  attachFile,
  chooseOption,
  confirmDialog,
  fillField,
  findText,
  openLink,
  pressButton,
} from './support/actions';
import type { Member } from './support/api';
import { expect, test } from './support/fixtures';

const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');

const createCategory = async (editor: Member, name: string) => {
  const category = { id: randomUUID(), name };
  await editor.callApi('POST', '/library/categories', category);
  return category.id;
};

const createDocument = (editor: Member, categoryId: string, title: string, fields: object) =>
  editor.callApi('POST', '/library/documents', {
    id: randomUUID(),
    kind: 'article',
    title,
    categoryId,
    ...fields,
  });

test('an editor writes an article, and a student finds it by a Thai substring', async ({
  api,
  openApp,
}) => {
  const school = await api.createOrganisation('school');
  const page = await openApp(await school.addMember('editor', 'Arunee'));
  await openLink(page, 'library');
  await pressButton(page, 'Add a category');
  await fillField(page, 'Category name', 'Regulations');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add a document');
  await pressButton(page, /^Write an article/);
  await fillField(page, 'Title', 'ระเบียบการลาป่วยของครู');
  await chooseOption(page, 'Category', 'Regulations');
  await fillField(page, 'Article', 'ลาเกินสามวันให้แนบใบรับรองแพทย์ด้วย');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'ระเบียบการลาป่วยของครู' })).toBeVisible();

  const studentPage = await openApp(await school.addMember('student', 'Nicha'));
  await openLink(studentPage, 'library');
  await fillField(studentPage, 'Search titles and articles', 'ลาป่วย');
  await expect(findText(studentPage, 'ลาป่วย')).toBeVisible();
  await fillField(studentPage, 'Search titles and articles', 'รับรอง');
  await expect(findText(studentPage, 'รับรอง')).toBeVisible();
  await expect(studentPage.getByRole('button', { name: 'Add a document' })).toHaveCount(0);
  await findText(studentPage, 'รับรอง').click();
  await expect(studentPage.getByRole('heading', { name: 'ระเบียบการลาป่วยของครู' })).toBeVisible();
  await expect(studentPage.getByRole('button', { name: 'More' })).toHaveCount(0);
});

test('an admin uploads a PDF, moves it, and undoes a delete', async ({ api, openApp }) => {
  const { admin } = await api.createOrganisation('work');
  await createCategory(admin, 'Manuals');
  await createCategory(admin, 'Policies');
  const page = await openApp(admin);
  await openLink(page, 'library');
  await pressButton(page, /^Manuals/);
  await pressButton(page, 'Add a document');
  await pressButton(page, /^Upload a PDF/);
  await attachFile(page, 'Files', {
    name: 'Handbook.pdf',
    mimeType: 'application/pdf',
    buffer: PDF,
  });
  await expect(findText(page, 'PDF · 1 KB')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(page.getByTitle('PDF')).toBeVisible();

  await pressButton(page, 'More');
  await pressButton(page, 'Move to another category');
  await page.getByRole('radio', { name: 'Policies' }).click();
  await expect(findText(page, /^Policies · Updated/)).toBeVisible();
  await pressButton(page, 'More');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Handbook/ })).toBeVisible();
});

test('an edit replaces a colleague’s newer one only after a question', async ({ api, openApp }) => {
  const { admin } = await api.createOrganisation('work');
  const document = await createDocument(admin, await createCategory(admin, 'Policies'), 'Leave', {
    body: 'First',
  });
  const page = await openApp(admin);
  await openLink(page, `library/documents/${document.id}`);
  await pressButton(page, 'More');
  await pressButton(page, 'Edit');
  await fillField(page, 'Article', 'Mine');
  await admin.callApi('PUT', `/library/documents/${document.id}`, { ...document, body: 'Theirs' });

  await pressButton(page, 'Save');
  await confirmDialog(page, 'Replace');

  await expect(page.getByRole('heading', { name: 'Leave' })).toBeVisible();
  expect((await admin.callApi('GET', `/library/documents/${document.id}`)).body).toBe('Mine');
});

test('opened documents open again after a restart with no connection', async ({ api, openApp }) => {
  const company = await api.createOrganisation('work');
  const categoryId = await createCategory(company.admin, 'Policies');
  const file = await company.admin.uploadFile('plan.pdf', PDF);
  await createDocument(company.admin, categoryId, 'Leave', { body: 'Ask a week ahead.' });
  await createDocument(company.admin, categoryId, 'Floor plan', { kind: 'pdf', fileId: file.id });
  const page = await openApp(await company.addMember('member', 'Anucha'));
  await openLink(page, 'library');
  await pressButton(page, /^Leave/);
  await expect(findText(page, 'Ask a week ahead.')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /^Floor plan/);
  await expect(page.getByTitle('PDF')).toBeVisible();

  await page.route(/\/(orgs|files)\//, route => route.abort());
  await page.reload();
  await page.getByRole('heading').first().waitFor();
  await page.context().setOffline(true);
  await openLink(page, 'library');
  await pressButton(page, 'Saved');

  await pressButton(page, /^Leave/);
  await expect(findText(page, 'Ask a week ahead.')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /^Floor plan/);
  await expect(page.getByTitle('PDF')).toBeVisible();
});
