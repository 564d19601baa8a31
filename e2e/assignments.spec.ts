import {
  attachFile,
  confirmDialog,
  fillField,
  findText,
  getBangkokDate,
  openLink,
  pickWallClock,
  pressButton,
} from './support/actions';
import {
  createAssignment,
  createClass,
  createSchoolWithClass,
  getYesterday,
  submitWork,
} from './support/classes';
import { expect, test } from './support/fixtures';

test('a draft is posted to two classes and reaches the to-do list', async ({ api, openApp }) => {
  const { teacher, nicha, classId } = await createSchoolWithClass(api);
  await createClass(teacher, [nicha], 'Extra Maths');
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}`);
  await pressButton(page, 'Create work');
  await pressButton(page, /^Assignment/);
  await fillField(page, 'Title', 'Essay');
  await pickWallClock(page, 'Due (Date)', getBangkokDate(2));
  await pressButton(page, 'Save draft');

  await pressButton(page, /^Essay.*Draft/);
  await pressButton(page, 'Edit and assign');
  await pressButton(page, /^Also assign to:/);
  await page.getByRole('checkbox', { name: 'Extra Maths' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Assign');
  await expect(findText(page, 'Student work')).toBeVisible();

  const studentPage = await openApp(nicha);
  await openLink(studentPage, 'to-do');
  await expect(studentPage.getByRole('button', { name: /^Essay/ })).toHaveCount(2);
});

test('a deleted assignment leaves an open to-do list', async ({ api, openApp }) => {
  const { teacher, nicha, classId } = await createSchoolWithClass(api);
  const assignmentId = await createAssignment(teacher, classId);
  const page = await openApp(nicha);
  await openLink(page, 'to-do');
  const row = page.getByRole('button', { name: /^Exercise 3.2/ });
  await expect(row).toBeVisible();

  await teacher.callApi('DELETE', `/assignments/${assignmentId}`);

  await expect(row).toBeHidden();
});

test('empty work is refused at the answer', async ({ api, openApp }) => {
  const { teacher, nicha, classId } = await createSchoolWithClass(api);
  const assignmentId = await createAssignment(teacher, classId);
  const page = await openApp(nicha);
  await openLink(page, `assignments/${assignmentId}`);

  await pressButton(page, 'Submit');

  await expect(findText(page, 'Type an answer or attach a file')).toBeVisible();
});

test('work survives a failed submit and a restart, and is sent once', async ({ api, openApp }) => {
  const { teacher, nicha, classId } = await createSchoolWithClass(api);
  const assignmentId = await createAssignment(teacher, classId);
  const page = await openApp(nicha);
  await openLink(page, `assignments/${assignmentId}`);

  await fillField(page, 'Your answer', 'x = 13');
  await page.route('**/files', route => route.abort(), { times: 1 });
  const file = { name: 'การบ้าน ครั้งที่ ๑.txt', mimeType: 'text/plain', buffer: Buffer.from('13') };
  await attachFile(page, 'Files', file);
  await pressButton(page, `Retry ${file.name}`);
  await page.route('**/submissions', route => route.abort(), { times: 1 });
  await pressButton(page, 'Submit');
  await expect(findText(page, 'Your work hasn’t been sent')).toBeVisible();
  await expect(findText(page, 'Not submitted')).toBeVisible();

  await page.reload();
  await page.getByRole('heading').first().waitFor();
  await openLink(page, `assignments/${assignmentId}`);
  await pressButton(page, 'Submit');
  await expect(findText(page, 'Your teacher has your work')).toBeVisible();

  const { ownSubmission } = await nicha.callApi('GET', `/assignments/${assignmentId}`);
  expect(ownSubmission.versions).toMatchObject([{ text: 'x = 13', files: [{ name: file.name }] }]);
});

test('the queue grades one student and returns the next, who revises', async ({ api, openApp }) => {
  const { teacher, anan, nicha, classId } = await createSchoolWithClass(api);
  const assignmentId = await createAssignment(teacher, classId);
  await submitWork(anan, assignmentId);
  await submitWork(nicha, assignmentId, { text: 'x = 12' });
  const page = await openApp(teacher);
  await openLink(page, `assignments/${assignmentId}`);

  await pressButton(page, 'Mark 2 submissions');
  await pressButton(page, '9');
  await pressButton(page, 'Save and next');
  await expect(findText(page, 'x = 12')).toBeVisible();
  await pressButton(page, 'Show your working.');
  await pressButton(page, 'Return');
  await expect(page.getByRole('button', { name: /Anan.*9\/10/ })).toBeVisible();

  const studentPage = await openApp(nicha);
  await openLink(studentPage, `assignments/${assignmentId}`);
  await expect(findText(studentPage, 'Your teacher asked you to revise this')).toBeVisible();
  await fillField(studentPage, 'Your answer', '25 + 144 = 169, so x = 13');
  await pressButton(studentPage, 'Submit again');
  await pressButton(studentPage, 'Withdraw');
  await confirmDialog(studentPage, 'Withdraw');
  await expect(studentPage.getByRole('textbox', { name: 'Your answer' })).toHaveValue(/169/);
  await expect(findText(studentPage, 'x = 12')).toBeVisible();
});

test('a score reaches the student who has the assignment open', async ({ api, openApp }) => {
  const { teacher, nicha, classId } = await createSchoolWithClass(api);
  const assignmentId = await createAssignment(teacher, classId);
  await submitWork(nicha, assignmentId);
  const studentPage = await openApp(nicha);
  await openLink(studentPage, `assignments/${assignmentId}`);
  await studentPage.getByRole('button', { name: 'Withdraw' }).waitFor();
  const teacherPage = await openApp(teacher);
  await openLink(teacherPage, `assignments/${assignmentId}/grades/${nicha.userId}`);

  await fillField(teacherPage, 'Score', '9');
  await fillField(teacherPage, 'Comment', 'Neat working');
  await pressButton(teacherPage, /^Save( and next)?$/);

  await expect(findText(studentPage, 'Neat working')).toBeVisible();
});

test('a colleague’s score is shown before it can be replaced', async ({ api, openApp }) => {
  const { school, teacher, nicha, classId } = await createSchoolWithClass(api);
  const assignmentId = await createAssignment(teacher, classId);
  const gradePath = `assignments/${assignmentId}/grades/${nicha.userId}`;
  const page = await openApp(teacher);
  await openLink(page, gradePath);
  await pressButton(page, '8');
  await school.admin.callApi('PUT', `/${gradePath}`, { score: 6 });

  await pressButton(page, 'Save');
  await expect(findText(page, 'Another teacher gave 6/10')).toBeVisible();
  await pressButton(page, 'Keep mine');
  await pressButton(page, 'Save');

  await expect(findText(page, /^Saved\./)).toBeVisible();
  const { ownSubmission } = await nicha.callApi('GET', `/assignments/${assignmentId}`);
  expect(ownSubmission.score).toBe(8);
});

test('an edit reaches the copy in the other class', async ({ api, openApp }) => {
  const { teacher, nicha, classId } = await createSchoolWithClass(api);
  const otherClassIds = [await createClass(teacher, [nicha], 'Extra Maths')];
  const assignmentId = await createAssignment(teacher, classId, { otherClassIds });
  const page = await openApp(teacher);
  await openLink(page, `assignments/${assignmentId}`);
  await pressButton(page, 'More');
  await pressButton(page, 'Edit');
  await expect(page.getByRole('checkbox', { name: 'Extra Maths' })).toBeChecked();

  await fillField(page, 'Title', 'Exercise 3.3');
  await pressButton(page, 'Save');

  await page.getByRole('heading', { name: 'Exercise 3.3' }).waitFor();
  const { items } = await nicha.callApi('GET', '/to-do');
  expect(items.map(item => item.title)).toEqual(['Exercise 3.3', 'Exercise 3.3']);
});

test('an extension takes one student off the missing list', async ({ api, openApp }) => {
  const { teacher, classId } = await createSchoolWithClass(api);
  const assignmentId = await createAssignment(teacher, classId, { dueAt: getYesterday() });
  const page = await openApp(teacher);
  await openLink(page, `assignments/${assignmentId}`);
  await pressButton(page, /Nicha.*Missing/);

  await pressButton(page, 'More');
  await pressButton(page, 'Extend due time');
  await pickWallClock(page, 'New due time (Date)', getBangkokDate(3));
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressButton(page, 'Close');

  await expect(
    page.getByRole('button', { name: /Nicha.*Extended to.*Not submitted/ })
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /Anan.*Missing/ })).toBeVisible();
});

test('a reminder reaches the student who has not submitted', async ({ api, openApp }) => {
  const { teacher, anan, nicha, classId } = await createSchoolWithClass(api);
  await submitWork(anan, await createAssignment(teacher, classId));
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}`);

  await pressButton(page, /^Remind those/);

  await expect(findText(page, 'Reminded 1 student')).toBeVisible();
  const studentPage = await openApp(nicha);
  await openLink(studentPage, 'notifications');
  await pressButton(studentPage, /Reminder to submit/);
  await expect(studentPage.getByRole('textbox', { name: 'Your answer' })).toBeVisible();
});

test('a private question and its deletion reach the teacher live', async ({ api, openApp }) => {
  const { teacher, nicha, classId } = await createSchoolWithClass(api);
  const path = `assignments/${await createAssignment(teacher, classId)}`;
  const [teacherPage, page] = [await openApp(teacher), await openApp(nicha)];
  await openLink(teacherPage, `${path}/comments/${nicha.userId}`);
  await findText(teacherPage, 'No messages yet').waitFor();
  await openLink(page, path);
  await pressButton(page, /^Private comments/);

  await fillField(page, 'Ask your teacher', 'Do I draw the triangle?');
  await pressButton(page, 'Send');
  await expect(findText(teacherPage, 'Do I draw the triangle?')).toBeVisible();

  await pressButton(page, 'Delete comment');
  await confirmDialog(page, 'Delete');
  await expect(findText(teacherPage, 'No messages yet')).toBeVisible();
});

test('a student who is excused in the queue has nothing to submit', async ({ api, openApp }) => {
  const { teacher, nicha, classId } = await createSchoolWithClass(api);
  const path = `assignments/${await createAssignment(teacher, classId)}`;
  const page = await openApp(teacher);
  await openLink(page, `${path}/grades/${nicha.userId}`);

  await pressButton(page, 'More');
  await pressButton(page, /^Excuse from this work/);
  await findText(page, 'Excused').waitFor();

  const studentPage = await openApp(nicha);
  await openLink(studentPage, path);
  await expect(findText(studentPage, 'You don’t need to do this work')).toBeVisible();
});

test.describe(() => {
  test.use({ hasOwnServer: true });

  test('a scheduled assignment reaches students at its time', async ({ api, openApp }) => {
    const { teacher, nicha, classId } = await createSchoolWithClass(api);
    const page = await openApp(teacher);
    await openLink(page, `classes/${classId}`);
    await pressButton(page, 'Create work');
    await pressButton(page, /^Assignment/);
    await fillField(page, 'Title', 'Essay');
    await pickWallClock(page, 'Due (Date)', getBangkokDate(5));
    await pickWallClock(page, 'Post later (Date)', getBangkokDate(1));
    await pressButton(page, 'Schedule');
    await expect(page.getByRole('button', { name: /^Essay.*Scheduled/ })).toBeVisible();
    expect((await nicha.callApi('GET', '/to-do')).items).toEqual([]);

    await api.advanceClock(2 * 86_400);

    expect((await nicha.callApi('GET', '/to-do')).items).toMatchObject([{ title: 'Essay' }]);
  });
});
