import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  attachFile,
  chooseOption,
  confirmDialog,
  fillField,
  findText,
  openLink,
  pressButton,
  pressTab,
  receiveSharedFile,
  renderPdf,
} from './support/actions';
import { generateEmail, PASSWORD, type Member } from './support/api';
import { expect, test } from './support/fixtures';

const ROSTER = `รายชื่อนักเรียน ปีการศึกษา 2569
ชั้น ม.2 ห้องที่ 1
เลขที่;เลขประจำตัว;ชื่อ-สกุล
๑;04201;ด.ช.ธนกร ใจดี
๒;04202;ด.ญ.ณิชา แสงทอง
๓;04202;ด.ญ.น้ำฝน แก้วใส
รวม 3 คน

ชั้น ม.3 ห้องที่ 1
เลขที่;เลขประจำตัว;ชื่อ-สกุล
๑;04101;นายเกษม บุญมา
`;

const activateLogin = async (page: Page, [schoolCode, studentCode, activationCode]: string[]) => {
  await pressTab(page, 'Student ID');
  await pressButton(page, 'Use my slip');
  await fillField(page, 'School code', schoolCode);
  await fillField(page, 'Student ID', studentCode);
  await fillField(page, 'Activation code', activationCode);
  await fillField(page, 'New password', PASSWORD);
  await pressButton(page, 'Save and sign in');
};

const createHomeroom = async (admin: Member, roomNumber: number, teacherId = null) => {
  const homeroomId = randomUUID();
  await admin.callApi('PUT', `/homerooms/${homeroomId}`, { level: 'M2', roomNumber, teacherId });
  return homeroomId;
};

const createStudent = (admin: Member, homeroomId: string) =>
  admin.callApi('PUT', `/student-records/${randomUUID()}`, {
    displayName: 'Nicha Saengthong',
    studentCode: '04202',
    homeroomId,
    rollNumber: 7,
    joinsClasses: true,
  });

test('a school imports its roster, hands out slips and moves to the next year', async ({
  api,
  openApp,
}) => {
  const { admin } = await api.createOrganisation('school');
  const page = await openApp(admin);
  const student = await openApp();

  await test.step('the admin checks the roster and imports it', async () => {
    await openLink(page, 'roster-import');
    const file = { name: 'roster.csv', mimeType: 'text/csv', buffer: Buffer.from(ROSTER) };
    await attachFile(page, 'Choose file', file);
    await expect(findText(page, /^Line 6 · /)).toBeVisible();
    await pressButton(page, 'Import 3 students');
    await pressButton(page, 'Go to homerooms');
  });

  const codes = await test.step('the admin prints the slips of a homeroom', async () => {
    await pressButton(page, /M2\/1.*2 students/);
    await pressButton(page, 'Print sign-in slips');
    const { content } = await receiveSharedFile(page, 'Create PDF');
    expect((await renderPdf(page, content)).toString('latin1')).toContain('/Count 1');
    const cells = [...content.toString().matchAll(/class="code">\s*([\w-]+)/g)];
    expect(cells).toHaveLength(6);
    return cells.map(cell => cell[1]);
  });

  await test.step('a student signs in with the first slip', async () => {
    await activateLogin(student, codes);
    await expect(findText(student, 'Hello ธนกร')).toBeVisible();
  });

  await test.step('the admin starts the next year, and one student repeats', async () => {
    const [{ number, academicYear }] = await admin.callApi('GET', '/terms');
    if (number === 1) {
      const { currentTerm } = await admin.callApi('GET', '/rollover');
      await admin.callApi('POST', '/rollover', { currentTermId: currentTerm.id });
    }
    await openLink(page, 'rollover');
    await pressButton(page, /Moves up to M3\/1/);
    await page.getByRole('group', { name: 'ณิชา' }).getByRole('tab', { name: 'Repeat' }).click();
    await pressButton(page, 'Close');
    await pressButton(page, `Start term 1/${academicYear + 1}`);
    await confirmDialog(page, 'Start term');
    await findText(page, /has started/).waitFor();
    await openLink(page, 'people');
    await expect(page.getByRole('button', { name: /ธนกร.*M3\/1/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /ณิชา.*M2\/1/ })).toBeVisible();
    await expect(findText(page, /เกษม/)).toHaveCount(0);
  });

  await test.step('the student signs in again with the same login', async () => {
    await pressTab(student, 'Profile');
    await pressButton(student, 'Sign out');
    await confirmDialog(student, 'Sign out');
    await fillField(student, 'Student ID', '04201');
    await fillField(student, 'Password', PASSWORD);
    await pressButton(student, 'Sign in');
    await pressTab(student, 'Profile');
    await expect(findText(student, 'M3/1')).toBeVisible();
  });
});

test('a homeroom teacher issues a new code that signs the student in', async ({ api, openApp }) => {
  const school = await api.createOrganisation('school');
  const teacher = await school.addMember('teacher', 'Somsri Jaingam');
  await createStudent(school.admin, await createHomeroom(school.admin, 1, teacher.userId));
  const { schoolCode } = await school.admin.callApi('GET', '/organisation-settings');
  const page = await openApp(teacher);
  await pressTab(page, 'Profile');
  await pressButton(page, 'Homerooms');
  await pressButton(page, /M2\/1/);
  await pressButton(page, /Nicha/);
  await pressButton(page, 'Issue a new code');
  await confirmDialog(page, 'Issue a new code');
  const activationCode = await page.getByTestId('activation-code').innerText();
  const student = await openApp();

  await activateLogin(student, [schoolCode, '04202', activationCode]);

  await expect(findText(student, 'Hello Nicha')).toBeVisible();
});

test('an admin finds a student by ID and moves them to another homeroom', async ({
  api,
  openApp,
}) => {
  const { admin } = await api.createOrganisation('school');
  await createStudent(admin, await createHomeroom(admin, 1));
  await createHomeroom(admin, 2);
  const page = await openApp(admin);
  await openLink(page, 'people');
  await fillField(page, 'Search by name, ID or e-mail', '๔๒๐๒');
  await expect(findText(page, 'Ada Admin')).toHaveCount(0);

  await pressButton(page, /Nicha/);
  await pressButton(page, /Edit or move student/);
  await chooseOption(page, 'Homeroom', 'M2/2');
  await pressButton(page, 'Save');

  await expect(findText(page, 'No. 1')).toBeVisible();
  await expect(findText(page, 'M2/2')).toBeVisible();
});

test('an admin brings back a removed student', async ({ api, openApp }) => {
  const { admin } = await api.createOrganisation('school');
  await createStudent(admin, await createHomeroom(admin, 1));
  const { items } = await admin.callApi('GET', '/directory?role=student');
  await admin.callApi('DELETE', `/members/${items[0].id}`);
  const page = await openApp(admin);
  await openLink(page, 'people');

  await pressButton(page, 'Former students');
  await pressButton(page, /Nicha/);
  await pressButton(page, /Bring student back/);
  await pressButton(page, 'Save');

  await expect(findText(page, 'Edit or move student')).toBeVisible();
});

test('an e-mailed invitation makes a new person a teacher', async ({ api, openApp }) => {
  const { admin } = await api.createOrganisation('school');
  const email = generateEmail();
  const page = await openApp(admin);
  await openLink(page, 'invitations');
  await fillField(page, 'E-mail addresses', `${email}, ${generateEmail()}`);
  await pressButton(page, 'Send invitations');
  await findText(page, email).waitFor();
  const [mail] = await api.listMails(email);
  const invitee = await openApp();

  await openLink(invitee, mail.body.match(/invitation\?\S+/)[0]);
  await pressButton(invitee, 'Sign up');
  await fillField(invitee, 'Full name', 'Wipa Rungrueang');
  await fillField(invitee, 'E-mail', email);
  await fillField(invitee, 'Password', PASSWORD);
  await pressButton(invitee, 'Create account');
  await pressButton(invitee, 'Accept invitation');

  await pressTab(invitee, 'Profile');
  await expect(findText(invitee, 'Teacher')).toBeVisible();
});

test('a join request arrives live, and opens bulk approval', async ({ api, openApp }) => {
  const school = await api.createOrganisation('school');
  const page = await openApp(school.admin);
  await openLink(page, 'notifications');
  await findText(page, 'You’re all caught up').waitFor();

  await school.addMember('student', 'Nicha', 'invited');
  await school.addMember('student', 'Thanakon', 'invited');
  await pressButton(page, /New join request/);
  await pressButton(page, 'Approve all 2');
  await confirmDialog(page, 'Approve');

  await expect(findText(page, 'Nobody is waiting')).toBeVisible();
});

test('the open list of join requests shows a second one', async ({ api, openApp }) => {
  const school = await api.createOrganisation('school');
  await school.addMember('student', 'Nicha', 'invited');
  const page = await openApp(school.admin);
  await openLink(page, 'joiners');
  await findText(page, 'Nicha').waitFor();

  await school.addMember('student', 'Thanakon', 'invited');

  await expect(findText(page, 'Thanakon')).toBeVisible();
});

test('a joiner who cancels their request can enter another code', async ({ api, openApp }) => {
  const school = await api.createOrganisation('school');
  const page = await openApp(await school.addMember('student', 'Nicha', 'invited'));

  await pressButton(page, 'Cancel request');
  await confirmDialog(page, 'Cancel request');

  await expect(page.getByRole('textbox', { name: 'Invite code' })).toBeVisible();
});
