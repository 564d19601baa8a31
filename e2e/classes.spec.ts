import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  chooseOption,
  confirmDialog,
  fillField,
  findText,
  openLink,
  pressButton,
  pressTab,
} from './support/actions';
import { createAssignment, createClass, createSchoolWithClass } from './support/classes';
import { expect, test } from './support/fixtures';

test('a student reads an announcement and comments on it', async ({ api, openApp }) => {
  const { teacher, nicha, classId } = await createSchoolWithClass(api);
  const teacherPage = await openApp(teacher);
  await openLink(teacherPage, `classes/${classId}`);
  await pressTab(teacherPage, 'Stream');
  await pressButton(teacherPage, 'Announce');
  await fillField(teacherPage, 'Message', 'Bring a ruler tomorrow');
  await pressButton(teacherPage, 'Add link');
  await fillField(teacherPage, 'Link 1', 'example.com/rulers');
  await pressButton(teacherPage, 'Post');
  await expect(findText(teacherPage, 'example.com/rulers')).toBeVisible();

  const studentPage = await openApp(nicha);
  await openLink(studentPage, `classes/${classId}`);
  await pressTab(studentPage, 'Stream');
  await expect(findText(studentPage, 'Bring a ruler tomorrow')).toBeVisible();
  await pressButton(studentPage, 'Comment');
  await fillField(studentPage, 'Comment to the class', 'How long?');
  await pressButton(studentPage, 'Send');
  await expect(studentPage.getByRole('button', { name: 'Delete comment' })).toBeVisible();
  await pressButton(studentPage, 'Back');
  await expect(findText(studentPage, '1 comment')).toBeVisible();
});

test('a link that is not a web address is refused on the form', async ({ api, openApp }) => {
  const { teacher, classId } = await createSchoolWithClass(api);
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}`);
  await pressTab(page, 'Stream');
  await pressButton(page, 'Announce');
  await pressButton(page, 'Add link');
  await fillField(page, 'Link 1', 'ftp://example.com');

  await pressButton(page, 'Post');

  await expect(findText(page, /^Enter a web address/)).toBeVisible();
});

test('an announcement is also posted in another class', async ({ api, openApp }) => {
  const { teacher, classId } = await createSchoolWithClass(api);
  const otherClassId = await createClass(teacher, [], 'Science 4');
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}`);
  await pressTab(page, 'Stream');
  await pressButton(page, 'Announce');
  await fillField(page, 'Message', 'No lesson on Friday');

  await pressButton(page, /^Also post in:/);
  await page.getByRole('checkbox', { name: 'Science 4' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Post');

  await page.getByRole('button', { name: 'Announce', exact: true }).waitFor();
  const stream = await teacher.callApi('GET', `/classes/${otherClassId}/stream`);
  expect(JSON.stringify(stream)).toContain('No lesson on Friday');
});

test('a roll call warns about the absent student', async ({ api, openApp }) => {
  const { teacher, classId } = await createSchoolWithClass(api);
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}`);
  await pressTab(page, 'People');

  await pressButton(page, 'Take roll');
  await page
    .getByRole('radiogroup', { name: 'Anan' })
    .getByRole('radio', { name: 'Absent' })
    .click();
  await pressButton(page, 'Save roll call');

  await expect(page.getByRole('button', { name: /Anan.*Below 80%/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Nicha.*100%/ })).toBeVisible();
});

test('an archived class is read-only until it is restored', async ({ api, openApp }) => {
  const { teacher, classId } = await createSchoolWithClass(api);
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}`);
  const createButton = page.getByRole('button', { name: 'Create work' });

  await pressButton(page, 'More');
  await pressButton(page, 'Archive class');
  await confirmDialog(page, 'Archive class');
  await expect(findText(page, 'This class is archived and read-only')).toBeVisible();
  await expect(createButton).toBeHidden();

  await pressButton(page, 'More');
  await pressButton(page, 'Restore class');
  await expect(createButton).toBeVisible();
});

test('an empty class list links to the archived classes', async ({ api, openApp }) => {
  const { teacher, nicha, classId } = await createSchoolWithClass(api);
  await teacher.callApi('POST', `/classes/${classId}/archive`);
  const page = await openApp(nicha);
  await pressTab(page, 'Classes');

  await pressButton(page, 'See earlier classes');

  await expect(page.getByRole('button', { name: /Maths 4/ })).toBeVisible();
});

test('a second roll call on one date asks first', async ({ api, openApp }) => {
  const { teacher, classId } = await createSchoolWithClass(api);
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}`);
  await pressTab(page, 'People');
  await pressButton(page, 'Take roll');
  await pressButton(page, 'Save roll call');

  await pressButton(page, 'Take roll');
  await pressButton(page, 'Save roll call');
  await confirmDialog(page, 'Add another period');

  await expect(page.getByRole('button', { name: /Anan.*2\/2 periods/ })).toBeVisible();
});

test('one form creates a class for each homeroom', async ({ api, openApp }) => {
  const { admin } = await api.createOrganisation('school');
  for (const roomNumber of [1, 2]) {
    const homeroomId = randomUUID();
    await admin.callApi('PUT', `/homerooms/${homeroomId}`, {
      level: 'M2',
      roomNumber,
      teacherId: null,
    });
    const student = { displayName: 'Nicha', studentCode: `0420${roomNumber}`, rollNumber: 1 };
    await admin.callApi('PUT', `/student-records/${randomUUID()}`, {
      ...student,
      homeroomId,
      joinsClasses: true,
    });
  }
  const page = await openApp(admin);
  await openLink(page, 'classes/new');

  await fillField(page, 'Class name', 'Maths 4');
  await chooseOption(page, 'Level', 'M2');
  await pressButton(page, 'M2/1');
  await pressButton(page, 'M2/2');
  await chooseOption(page, 'Learning area', 'Math');
  await fillField(page, 'Subject', 'Maths');
  await pressButton(page, 'Create 2 classes');

  await page.getByRole('button', { name: 'Create 2 classes' }).waitFor({ state: 'hidden' });
  await openLink(page, 'classes');
  await expect(page.getByRole('button', { name: /Maths 4.*M2\/[12].*1 student/ })).toHaveCount(2);
});

test('the class chat opens from the class', async ({ api, openApp }) => {
  const { nicha, classId } = await createSchoolWithClass(api);
  const page = await openApp(nicha);
  await openLink(page, `classes/${classId}`);

  await pressButton(page, 'More');
  await pressButton(page, 'Class chat');

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('a class that was made by mistake is deleted', async ({ api, openApp }) => {
  const { teacher } = await createSchoolWithClass(api);
  await createClass(teacher, [], 'Science 4');
  const page = await openApp(teacher);
  await pressTab(page, 'Classes');
  await findText(page, 'Science 4').click();

  await pressButton(page, 'More');
  await pressButton(page, 'Delete class');
  await confirmDialog(page, 'Delete class');

  await expect(page.getByRole('tab', { name: 'Classes', selected: true })).toBeVisible();
  await expect(findText(page, 'Science 4')).toBeHidden();
});

test('a student’s open class list follows the roster', async ({ api, openApp }) => {
  const { teacher, nicha, classId } = await createSchoolWithClass(api);
  const page = await openApp(nicha);
  await pressTab(page, 'Classes');
  const classCard = page.getByRole('button', { name: /Maths 4/ });
  await classCard.waitFor();
  // The socket joins the member's room after the first render, and misses earlier events.
  await expect(async () => {
    await teacher.callApi('DELETE', `/classes/${classId}/members/${nicha.userId}`);
    await expect(findText(page, 'No classes yet')).toBeVisible({ timeout: 2_000 });
  }).toPass();

  await teacher.callApi('POST', `/classes/${classId}/students`, { userIds: [nicha.userId] });

  await expect(classCard).toBeVisible();
});

test('a co-teacher who leaves a class returns to the class list', async ({ api, openApp }) => {
  const { school, teacher, classId } = await createSchoolWithClass(api);
  const coTeacher = await school.addMember('teacher', 'Wipa Rungrueang');
  await teacher.callApi('POST', `/classes/${classId}/teachers`, { userIds: [coTeacher.userId] });
  const page = await openApp(coTeacher);
  await pressTab(page, 'Classes');
  await pressButton(page, /Maths 4/);
  await pressTab(page, 'People');

  await pressButton(page, /Wipa/);
  await pressButton(page, 'Leave class');
  await confirmDialog(page, 'Leave class');

  await expect(findText(page, 'No classes yet')).toBeVisible();
});

test('a teacher’s open classwork shows a colleague’s assignment', async ({ api, openApp }) => {
  const { school, teacher, classId } = await createSchoolWithClass(api);
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}`);
  await pressTab(page, 'Classwork');
  await findText(page, 'No work yet').waitFor();

  await createAssignment(school.admin, classId);

  await expect(findText(page, 'Exercise 3.2')).toBeVisible({ timeout: 60_000 });
});

for (const reducedMotion of ['reduce', 'no-preference'] as const)
  test.describe(`with reducedMotion=${reducedMotion}`, () => {
    let page: Page;

    test.beforeEach(async ({ api, openApp }) => {
      const { teacher, classId } = await createSchoolWithClass(api);
      page = await openApp(teacher);
      await page.emulateMedia({ reducedMotion });
      await page.reload();
      await openLink(page, `classes/${classId}`);
      await pressTab(page, 'Classwork');
    });

    test('a sheet that is still opening does not cover the next screen', async () => {
      // Follows the link as soon as the sheet is mounted, which is before it is measured.
      await page.evaluate(() => {
        const observer = new MutationObserver(() => {
          if (!document.querySelector('[role=dialog]')) return;
          observer.disconnect();
          location.hash = 'notifications';
        });
        observer.observe(document.body, { childList: true, subtree: true });
      });

      await pressButton(page, 'Create work');
      await page.getByRole('heading', { name: 'Notifications', exact: true }).waitFor();

      await expect(page.getByRole('dialog')).toHaveCount(0);
    });

    test('Close dismisses a sheet', async () => {
      await pressButton(page, 'Create work');

      await pressButton(page, 'Close');

      await expect(page.getByRole('dialog')).toHaveCount(0);
    });
  });
