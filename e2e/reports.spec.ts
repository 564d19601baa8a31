import { randomUUID } from 'node:crypto';

import {
  confirmDialog,
  fillField,
  findText,
  openLink,
  pressButton,
  pressTab,
  receiveSharedFile,
  renderPdf,
} from './support/actions';
import { generateEmail, PASSWORD, type Api, type Member } from './support/api';
import { createAssignment, createSchoolWithClass, getYesterday } from './support/classes';
import { expect, test } from './support/fixtures';

const createSchool = async (api: Api) => {
  const school = await api.createOrganisation('school');
  const teacher = await school.addMember('teacher', 'Somsri Jaingam');
  const student = await school.addMember('student', 'Nicha Saengthong');
  return { school, teacher, student };
};

const createClass = async (teacher: Member, students: Member[], subject = 'Maths') => {
  const id = randomUUID();
  const learningArea = subject === 'Maths' ? 'mathematics' : 'science';
  const body = { id, name: `${subject} 4`, level: 'M2', learningArea, subject, credits: 1.5 };
  await teacher.callApi('POST', '/classes', body);
  const userIds = students.map(({ userId }) => userId);
  await teacher.callApi('POST', `/classes/${id}/students`, { userIds });
  return id;
};

test('acceptance 1: a new school has the three learning tiles, each with an empty state', async ({
  openApp,
}) => {
  const page = await openApp();
  await pressButton(page, 'Sign up');
  await fillField(page, 'Full name', 'Ada Admin');
  await fillField(page, 'E-mail', generateEmail());
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Create account');
  await pressTab(page, 'Create new');
  await fillField(page, 'School name', 'Riverside School');
  await pressButton(page, 'Create');

  for (const [tile, emptyTitle] of [
    ['Classes', 'No classes yet'],
    ['Lesson content', 'No lessons here yet'],
    ['Report card', 'No report cards yet'],
  ] as const) {
    await pressButton(page, tile);
    await expect(findText(page, emptyTitle)).toBeVisible();
    await openLink(page, 'home');
  }
});

test('acceptance 11: Maths 80 is a strength, Science 40 a weakness, and the PDF exports', async ({
  api,
  openApp,
}) => {
  const { teacher, student } = await createSchool(api);
  const teacherPage = await openApp(teacher);
  for (const [subject, score] of Object.entries({ Maths: '80', Science: '40' })) {
    await openLink(
      teacherPage,
      `classes/${await createClass(teacher, [student], subject)}/gradebook`
    );
    await pressButton(teacherPage, 'Enter term scores');
    await fillField(teacherPage, 'Score of Nicha Saengthong', score);
    await pressButton(teacherPage, 'Save scores');
    await pressButton(teacherPage, 'Publish');
    await pressButton(teacherPage, 'Publish results');
    await confirmDialog(teacherPage, 'Publish');
    await expect(teacherPage.getByRole('button', { name: 'Published', exact: true })).toBeVisible();
  }

  const page = await openApp(student);
  await pressButton(page, 'Report card');

  await expect(findText(page, 'Strengths (75 and up): Maths')).toBeVisible();
  await expect(findText(page, 'Weaknesses (below 50): Science')).toBeVisible();
  const { content } = await receiveSharedFile(page, 'Export PDF');
  expect(content.toString()).toContain('Weaknesses (below 50): Science');
  expect((await renderPdf(page, content)).toString('latin1')).toMatch(/^%PDF.*Sarabun/s);
});

test('graded work and a pasted column become a published card, and a correction is recorded', async ({
  api,
  openApp,
}) => {
  const { school, teacher, student } = await createSchool(api);
  const classId = await createClass(teacher, [
    student,
    await school.addMember('student', 'Pun Dee'),
  ]);
  const assignment = { id: randomUUID(), title: 'Homework', maxScore: 10, gradePart: 'final' };
  const dueAt = new Date(Date.now() - 86_400_000).toISOString();
  await teacher.callApi('POST', `/classes/${classId}/assignments`, { ...assignment, dueAt });
  await teacher.callApi('PUT', `/assignments/${assignment.id}/grades/${student.userId}`, {
    score: 8,
  });
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}/gradebook`);

  await test.step('a paper test is pasted in after a refused attempt', async () => {
    await expect(page.getByRole('button', { name: 'Nicha Saengthong, Homework: 8' })).toBeVisible();
    await pressButton(page, 'Add column');
    await fillField(page, 'Column name', 'Paper test');
    await pressButton(page, 'Add and enter scores');
    await page.getByRole('textbox', { name: 'Score of Pun Dee' }).waitFor();
    await pressButton(page, 'More');
    await pressButton(page, /^Import scores/);
    await fillField(page, 'Pasted scores', 'Nicha Saengthong\t7\nSam Stranger\t5');
    await pressButton(page, 'Preview');
    await expect(findText(page, '“Sam Stranger” isn’t in this class')).toBeVisible();
    await fillField(page, 'Pasted scores', '7\n5');
    await pressButton(page, 'Preview');
    await pressButton(page, 'Import 2 scores');
  });

  await test.step('missing work is excused before publishing', async () => {
    await pressButton(page, 'Publish');
    await expect(page.getByRole('button', { name: 'Publish results' })).toBeDisabled();
    await pressButton(page, /^Homework/);
    await pressButton(page, 'Excuse Pun Dee');
    await pressButton(page, 'Save scores');
    await pressButton(page, 'Publish results');
    await confirmDialog(page, 'Publish');
  });

  await test.step('an override is published as a correction', async () => {
    await pressButton(page, 'Nicha Saengthong: 75 · Grade 3.5');
    await fillField(page, 'Override the total', '80');
    await fillField(page, 'Aptitude note', 'Explains her reasoning clearly');
    await pressButton(page, 'Save');
    await pressButton(page, 'Publish');
    await pressButton(page, 'Publish changes');
    await confirmDialog(page, 'Publish');
    await pressButton(page, 'More');
    await pressButton(page, 'Correction history');
    await expect(page.getByLabel('75 → 80')).toBeVisible();
  });

  const studentPage = await openApp(student);
  await pressButton(studentPage, 'Report card');
  await expect(studentPage.getByRole('img', { name: 'Maths: 80 of 100' })).toBeVisible();
  await expect(findText(studentPage, 'Explains her reasoning clearly')).toBeVisible();
});

test('a score typed in the gradebook marks the assignment', async ({ api, openApp }) => {
  const { teacher, classId } = await createSchoolWithClass(api);
  const assignmentId = await createAssignment(teacher, classId, { dueAt: getYesterday() });
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}/gradebook`);
  await pressButton(page, 'Nicha Saengthong, Exercise 3.2: Missing');

  await fillField(page, 'Score of Nicha Saengthong', '7');
  await pressButton(page, 'Excuse Anan Boonma');
  await pressButton(page, 'Save scores');

  await findText(page, 'Scores saved').waitFor();
  await openLink(page, `assignments/${assignmentId}`);
  await expect(page.getByRole('button', { name: /Nicha.*7\/10/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^A?Anan Boonma\s*Excused/ })).toBeVisible();
});

test('a colleague’s score shows up, and is typed over only after a question', async ({
  api,
  openApp,
}) => {
  const { school, teacher, anan, nicha, classId } = await createSchoolWithClass(api);
  const assignmentId = await createAssignment(teacher, classId, { dueAt: getYesterday() });
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}/gradebook`);
  await pressButton(page, 'Nicha Saengthong, Exercise 3.2: Missing');
  await fillField(page, 'Score of Nicha Saengthong', '7');
  for (const { userId } of [anan, nicha]) {
    await school.admin.callApi('PUT', `/assignments/${assignmentId}/grades/${userId}`, {
      score: 4,
    });
  }

  await pressButton(page, 'Save scores');
  await expect(page.getByRole('alertdialog')).toContainText('Nicha Saengthong (4) changed');
  await expect(page.getByLabel('Score of Anan Boonma')).toHaveValue('4');
  await confirmDialog(page, 'Keep mine');

  await expect(
    page.getByRole('button', { name: 'Nicha Saengthong, Exercise 3.2: 7' })
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Anan Boonma, Exercise 3.2: 4' })).toBeVisible();
});

test('withdrawn results leave the card and are recorded', async ({ api, openApp }) => {
  const { teacher, student } = await createSchool(api);
  const path = `classes/${await createClass(teacher, [student])}/gradebook`;
  const changes = [{ itemId: null, studentId: student.userId, score: 75 }];
  await teacher.callApi('PATCH', `/${path}/scores`, { changes });
  await teacher.callApi('POST', `/${path}/publication`, {});
  const page = await openApp(teacher);
  await openLink(page, path);
  await pressButton(page, 'Published');

  await pressButton(page, /^Withdraw results/);
  await fillField(page, 'Reason for withdrawing', 'Published too early');
  await pressButton(page, 'Withdraw');

  await findText(page, 'Ready to publish').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'More');
  await pressButton(page, 'Correction history');
  await expect(page.getByLabel('75 → Withdrawn')).toBeVisible();
  expect((await student.callApi('GET', `/reports/students/${student.userId}`)).terms).toEqual([]);
});
