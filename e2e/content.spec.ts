import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import type { Page } from '@playwright/test';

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

const VIDEO_PATH = resolve(__dirname, '../dev/server/seed/lessons/pythagoras.mp4');
const TAGS = { level: 'M2', learningArea: 'mathematics', subject: 'Maths' };

const publishLesson = async (editor: Member, fields: object) => {
  const itemId = randomUUID();
  await editor.callApi('PUT', `/content-items/${itemId}`, { ...TAGS, ...fields });
  await editor.callApi('POST', `/content-items/${itemId}/publish`);
  return itemId;
};

const startLesson = async (page: Page, kind: RegExp, title: string) => {
  await pressButton(page, 'New lesson');
  await page.getByRole('dialog').getByRole('button', { name: kind }).click();
  await fillField(page, 'Title', title);
};

const tagAndPublish = async (page: Page) => {
  await chooseOption(page, 'Level', 'M2');
  await chooseOption(page, 'Learning area', 'Maths');
  await fillField(page, 'Unit', 'Right triangles');
  await pressButton(page, 'Publish');
  await page.getByRole('heading', { name: 'Content workspace' }).waitFor();
};

const getPlaybackSeconds = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);

const seekVideo = async (page: Page, seconds: number) => {
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(0);
  await page
    .locator('video')
    .evaluate((video: HTMLVideoElement, time) => void (video.currentTime = time), seconds);
};

test.describe('shared catalogue', () => {
  // An approved publisher's lessons would appear in the other tests' schools.
  test.use({ hasOwnServer: true });

  test('a publisher’s lessons are studied in another school, whose teacher sees them finished', async ({
    api,
    openApp,
  }) => {
    const publisher = await api.createOrganisation('school', 'Open Press');
    await api.request('PUT', `/test/publishers?org_id=${publisher.id}`);
    const school = await api.createOrganisation('school');
    const teacher = await school.addMember('teacher', 'Tara Teacher');
    const student = await school.addMember('student', 'Sam Student');
    const classId = randomUUID();
    await teacher.callApi('POST', '/classes', { id: classId, name: 'Maths 4', ...TAGS });
    await teacher.callApi('POST', `/classes/${classId}/students`, { userIds: [student.userId] });

    const editorPage = await openApp(await publisher.addMember('editor', 'Edie Editor'));
    await openLink(editorPage, 'content-workspace');
    await startLesson(editorPage, /^Video/, 'ภาพพีทาโกรัสเคลื่อนไหว');
    await attachFile(editorPage, 'Videos', VIDEO_PATH);
    await expect(findText(editorPage, /MP4.*26 KB/)).toBeVisible();
    await tagAndPublish(editorPage);
    await startLesson(editorPage, /^Article/, 'The theorem');
    await fillField(editorPage, 'Article', '## Rule\n\nSo $c^2 = a^2 + b^2$ <b>always</b>');
    await tagAndPublish(editorPage);

    const teacherPage = await openApp(teacher);
    await openLink(teacherPage, `classes/${classId}/lessons/assign`);
    await pressButton(teacherPage, 'Add a lesson');
    await teacherPage.getByRole('checkbox', { name: /พีทาโกรัส/ }).click();
    await teacherPage.getByRole('dialog').waitFor({ state: 'hidden' });
    await pressButton(teacherPage, 'Assign');
    await expect(findText(teacherPage, 'Assigned')).toBeVisible();

    const firstPhone = await openApp(student);
    await openLink(firstPhone, 'lessons');
    await expect(firstPhone.getByRole('button', { name: 'Level: M2' })).toBeVisible();
    await fillField(firstPhone, 'Search lessons, exams or indicators', 'พีทาโกรัส');
    await expect(findText(firstPhone, 'The theorem')).toBeHidden();
    await pressButton(firstPhone, /พีทาโกรัส/);
    await pressButton(firstPhone, 'Play video');
    await seekVideo(firstPhone, 20);
    await expect.poll(() => getPlaybackSeconds(firstPhone)).toBeGreaterThan(20.5);
    await pressButton(firstPhone, 'Back');
    await expect(findText(firstPhone, /^[5-7]\d%$/)).toBeVisible();

    const secondPhone = await openApp(student);
    await openLink(secondPhone, 'lessons');
    await pressButton(secondPhone, /min left/);
    await pressButton(secondPhone, /^Resume from 0:[23]\d$/);
    await expect.poll(() => getPlaybackSeconds(secondPhone)).toBeGreaterThan(0);
    expect(await getPlaybackSeconds(secondPhone)).toBeGreaterThan(20);
    await seekVideo(secondPhone, 39.5);
    await expect(findText(secondPhone, 'Finished')).toBeVisible();
    await pressButton(secondPhone, 'Next lesson');
    await expect(secondPhone.getByRole('img', { name: 'c^2 = a^2 + b^2' })).toBeVisible();
    await expect(findText(secondPhone, /<b>always<\/b>/)).toBeVisible();

    await openLink(teacherPage, `classes/${classId}`);
    await teacherPage.getByRole('tab', { name: 'Classwork' }).click();
    await pressButton(teacherPage, /พีทาโกรัส/);
    await expect(findText(teacherPage, '1 of 1 finished')).toBeVisible();
  });
});

test('an editor’s bad input is explained, and the draft survives a restart', async ({
  api,
  openApp,
}) => {
  const page = await openApp((await api.createOrganisation('school')).admin);
  await openLink(page, 'content-workspace');
  await startLesson(page, /^Video/, 'Fractions');
  await fillField(page, 'Notes under the video', 'Half is\n$\\frac{1}{$');

  await attachFile(page, 'Files', {
    name: 'clip.avi',
    mimeType: 'video/x-msvideo',
    buffer: Buffer.from('RIFF'),
  });
  await expect(findText(page, /clip\.avi won’t play/)).toBeVisible();
  await pressButton(page, 'Preview');
  await expect(findText(page, /^Line 2: this formula has a mistake/)).toBeVisible();

  await page.reload();
  await page.getByRole('heading').first().waitFor();
  await openLink(page, 'content-workspace');
  await pressButton(page, /^Fractions/);
  await expect(page.getByRole('textbox', { name: 'Notes under the video' })).toHaveValue(
    'Half is\n$\\frac{1}{$'
  );
});

test('a downloaded video plays offline, and its progress is sent after reconnecting', async ({
  api,
  openApp,
}) => {
  const school = await api.createOrganisation('school');
  const student = await school.addMember('student', 'Sam Student');
  const video = await school.admin.uploadFile('clip.mp4', readFileSync(VIDEO_PATH));
  const fields = { kind: 'video', title: 'Squares', videoFileId: video.id };
  const itemId = await publishLesson(school.admin, fields);
  const page = await openApp(student);
  await openLink(page, `lessons/${itemId}`);
  await pressButton(page, 'Save offline');
  await expect(findText(page, 'Saved offline')).toBeVisible();
  await page.reload();
  await page.getByRole('heading').first().waitFor();

  await page.context().setOffline(true);
  await openLink(page, 'lesson-downloads');
  await pressButton(page, /Squares.*KB$/);
  await pressButton(page, 'Play video');
  await seekVideo(page, 39.5);
  await expect(findText(page, 'Finished')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await student.callApi('GET', `/lessons/${itemId}`)).isFinished)
    .toBe(true);
  await pressButton(page, 'Back');
  await pressButton(page, 'Remove all');
  await confirmDialog(page, 'Remove');
  await expect(findText(page, 'No downloads yet')).toBeVisible();
});

test('an article reopens where the reader stopped', async ({ api, openApp }) => {
  const school = await api.createOrganisation('school');
  const bodyMarkdown = Array.from({ length: 80 }, (_, index) => `Step ${index}`).join('\n\n');
  await publishLesson(school.admin, { kind: 'article', title: 'Long division', bodyMarkdown });
  const page = await openApp(await school.addMember('student', 'Sam Student'));
  await openLink(page, 'lessons');
  await pressButton(page, /^Long division/);
  await findText(page, 'Step 50').evaluate(step => step.scrollIntoView({ block: 'center' }));
  await expect(findText(page, 'Step 50')).toBeInViewport();
  await pressButton(page, 'Back');

  await pressButton(page, /min left/);

  await expect(findText(page, 'Step 50')).toBeInViewport();
});
