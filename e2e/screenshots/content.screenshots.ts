import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { test } from './fixtures';
import { holdRequests } from './loading';
import {
  attachFile,
  fillField,
  findText,
  openLink,
  pressButton,
  pressTab,
} from '../support/actions';

const VIDEO_TITLE = /เห็นภาพพีทาโกรัส/;
const ARTICLE_TITLE = /ทฤษฎีบทพีทาโกรัสและการนำไปใช้/;

const scrollTo = (page: Page, text: string | RegExp) =>
  findText(page, text)
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));

const closeSheet = async (page: Page, closeLabel: string) => {
  await page.getByRole('dialog').getByRole('button', { name: closeLabel, exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
};

test('catalogue', async ({ openApp, signInDemo, capture, text: { content, common } }) => {
  const page = await openApp(await signInDemo('student'));
  await openLink(page, 'lessons');
  await capture(page, 'catalogue');
  await pressButton(page, new RegExp(`^${common.level}:`));
  await capture(page, 'level-sheet');
  await closeSheet(page, common.close);
  await fillField(page, content.search, 'พีทา');
  await capture(page, 'search');
  await fillField(page, content.search, 'ไดโนเสาร์');
  await findText(page, common.noResults).waitFor();
  await capture(page, 'search-empty');
  await pressButton(page, common.clear);
  await pressButton(page, common.learningAreas.mathematics);
  await capture(page, 'browse');
  await pressButton(page, /ข้อสอบเก่า คณิตศาสตร์/);
  await capture(page, 'past-exam');
  await openLink(page, 'lesson-suggestions');
  await capture(page, 'suggestions');
  await openLink(page, 'my-lessons');
  await pressTab(page, content.studyLists.bookmarked);
  await capture(page, 'bookmarks');
});

test('study', async ({ openApp, signInDemo, capture, text: { content, common } }) => {
  const page = await openApp(await signInDemo('student'));
  const downloadLesson = async () => {
    await pressButton(page, content.downloads.start);
    await findText(page, content.downloads.complete).waitFor();
    await findText(page, content.downloads.complete).waitFor({ state: 'hidden' });
  };
  await openLink(page, 'lesson-downloads');
  await capture(page, 'downloads-empty');
  await pressButton(page, content.browse);
  await pressButton(page, common.learningAreas.mathematics);
  await pressButton(page, VIDEO_TITLE);
  await capture(page, 'video');
  await pressButton(page, /0:\d\d$/);
  await capture(page, 'video-playing');
  await downloadLesson();
  await pressButton(page, content.nextLesson);
  await findText(page, 'ทฤษฎีบท').waitFor();
  await capture(page, 'article');
  await scrollTo(page, 'ทฤษฎีบท');
  await capture(page, 'article-formulas');
  await scrollTo(page, 'ชุดตัวเลขที่พบบ่อย');
  await capture(page, 'article-table');
  await pressButton(page, /ด้าน c คือ/);
  await capture(page, 'image-zoom');
  await pressButton(page, common.close);
  await pressButton(page, content.textSize);
  await capture(page, 'text-size');
  await closeSheet(page, common.close);
  await pressButton(page, content.report.title);
  await capture(page, 'report');
  await closeSheet(page, common.close);
  await downloadLesson();
  await page.context().setOffline(true);
  await openLink(page, 'lesson-downloads');
  await capture(page, 'downloads');
});

test('editor', async ({ openApp, signInDemo, capture, text: { content, common, richText } }) => {
  const page = await openApp(await signInDemo('editor'));
  await openLink(page, 'content-workspace');
  await capture(page, 'workspace');
  await openLink(page, 'content-workspace/reports');
  await capture(page, 'reports');
  await pressButton(page, common.back);
  await fillField(page, content.workspace.search, 'การนำไปใช้');
  const menuLabel = content.workspace.itemMenu.replace('{{title}}', ARTICLE_TITLE.source);
  await pressButton(page, menuLabel);
  await capture(page, 'workspace-menu');
  await pressButton(page, new RegExp(content.unitOrder.title));
  await capture(page, 'unit-order');
  await pressButton(page, common.back);
  await pressButton(page, new RegExp(`^${ARTICLE_TITLE.source}`));
  await capture(page, 'editor');
  await scrollTo(page, content.editor.tags);
  await capture(page, 'editor-tags');
  await pressButton(page, new RegExp(`^${content.standards}:`));
  await capture(page, 'standards');
  await closeSheet(page, common.close);
  await pressButton(page, richText.tools.formula);
  await capture(page, 'formula-sheet');
  await closeSheet(page, common.close);
  await fillField(page, content.editor.body, 'ครึ่งหนึ่งคือ $\\frac{1}{2}$\nหนึ่งในสามคือ $\\frac{1}{$');
  await pressButton(page, richText.preview);
  await capture(page, 'editor-preview');
  await pressButton(page, common.close);
  await pressButton(page, content.workspace.create);
  await capture(page, 'workspace-create');
  await pressButton(page, new RegExp(content.workspace.kindHints.video));
  const file = { name: 'clip.avi', mimeType: 'video/x-msvideo', buffer: Buffer.from('RIFF') };
  await attachFile(page, /^(Files|ไฟล์)$/, file);
  await pressButton(page, content.itemActions.publish.label);
  await capture(page, 'editor-errors');
});

test('teacher', async ({ openApp, signInDemo, capture, text: { content, common } }) => {
  const teacher = await signInDemo('teacher');
  const { items: classes } = await teacher.callApi('GET', '/classes');
  const classId = classes.find(({ name }: { name: string }) => name === 'คณิตศาสตร์ 4').id;
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}/lessons/assign`);
  await pressButton(page, content.picker.add);
  await capture(page, 'picker');
  await page.getByRole('checkbox', { name: ARTICLE_TITLE }).click();
  await capture(page, 'assign');
  const classwork = await teacher.callApi('GET', `/classes/${classId}/classwork`);
  const entry = classwork.items.find(({ kind }: { kind: string }) => kind === 'lesson');
  await openLink(page, `lesson-assignments/${entry.id}`);
  await capture(page, 'tracker');
  await pressButton(page, common.edit);
  await capture(page, 'tracker-edit');
});

test('a teacher’s footer', async ({ openApp, signInDemo, capture }) => {
  const teacher = await signInDemo('teacher');
  const page = await openApp(teacher);
  for (const [kind, name] of Object.entries({ article: 'article', pastExam: 'past-exam' })) {
    const { items } = await teacher.callApi('GET', `/lessons?kind=${kind}`);
    await openLink(page, `lessons/${items[0].id}`);
    await capture(page, `${name}-teacher`);
  }
});

test('withdrawn and empty', async ({ api, openApp, capture }) => {
  const school = await api.createOrganisation('school');
  const editorPage = await openApp(school.admin);
  await openLink(editorPage, 'content-workspace');
  await capture(editorPage, 'workspace-empty');

  const itemId = randomUUID();
  await school.admin.callApi('PUT', `/content-items/${itemId}`, {
    kind: 'article',
    title: 'วัฏจักรของน้ำ',
    level: 'P5',
    learningArea: 'science',
    subject: 'วิทยาศาสตร์',
    bodyMarkdown: 'น้ำระเหยเป็นไอ',
  });
  await school.admin.callApi('POST', `/content-items/${itemId}/publish`);
  await school.admin.callApi('POST', `/content-items/${itemId}/unpublish`);
  const page = await openApp(await school.addMember('student', 'Sam Student'));
  await openLink(page, `lessons/${itemId}`);
  await capture(page, 'withdrawn');
  await page.context().setOffline(true);
  await openLink(page, 'lessons');
  await capture(page, 'offline');
});

test('empty catalogue', async ({ openApp, signInDemo, capture, text: { common } }) => {
  const page = await openApp(await signInDemo('student'));
  await openLink(page, 'lessons');
  await pressButton(page, new RegExp(`^${common.level}:`));
  await pressButton(page, common.levels.P1);
  await pressButton(page, common.learningAreas.arts);
  await capture(page, 'empty');
});

test('loading and failure', async ({ openApp, signInDemo, capture }) => {
  const page = await openApp(await signInDemo('student'));
  const failRequests = await holdRequests(page, /\/orgs\/.*\/lesson/);
  await openLink(page, 'lessons');
  await capture(page, 'loading', { isLoading: true });
  await failRequests();
  await capture(page, 'error');
});
