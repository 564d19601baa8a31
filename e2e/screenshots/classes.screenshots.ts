import { test } from './fixtures';
import { confirmDialog, fillField, openLink, pressButton, pressTab } from '../support/actions';
import { createClass, createSchoolWithClass } from '../support/classes';
import { expect } from '../support/fixtures';

test('teacher', async ({ openApp, signInDemo, capture, text: { classes, common } }) => {
  const page = await openApp(await signInDemo('teacher'));
  await openLink(page, 'classes');
  await capture(page, 'list');
  await pressButton(page, /^คณิตศาสตร์ 4/);
  await capture(page, 'classwork');
  await pressButton(page, classes.createWork);
  await capture(page, 'create-work');
  await pressButton(page, common.close);
  await pressButton(page, common.more);
  await capture(page, 'menu');
  await pressButton(page, common.close);

  await pressTab(page, classes.tabs.stream);
  await capture(page, 'stream');
  await pressButton(page, classes.comments.count_other.replace('{{count}}', '2'));
  await capture(page, 'announcement');
  await pressButton(page, common.back);
  await pressButton(page, classes.announcement.create);
  await capture(page, 'announcement-form');
  await pressButton(page, common.close);
  await pressButton(page, new RegExp(`^${classes.resources.title}`));
  await capture(page, 'resources');
  await pressButton(page, classes.links.add);
  await fillField(page, classes.resources.name, 'Graphs');
  await fillField(page, classes.resources.address, 'ftp://example.com');
  await pressButton(page, common.save);
  await capture(page, 'resource-error');
  await pressButton(page, common.close);
  await capture(page, 'sheet-discard');
  await confirmDialog(page, common.discard.confirm);
  await pressButton(page, common.back);

  await pressTab(page, classes.tabs.scores);
  await capture(page, 'scores');
  await pressTab(page, classes.tabs.members);
  await capture(page, 'members');
  await pressButton(page, /ธนกร/);
  await pressButton(page, classes.people.remove);
  await capture(page, 'remove-member');
  await confirmDialog(page, common.cancel);
  await pressButton(page, classes.people.add);
  await pressButton(page, classes.people.addRole.teacher);
  await capture(page, 'add-members');
  await pressButton(page, common.close);
  await pressButton(page, classes.people.add);
  await pressButton(page, classes.people.addRole.student);
  await page.getByRole('checkbox', { disabled: false }).first().click();
  await capture(page, 'add-students');
  await pressButton(page, common.close);
  await confirmDialog(page, common.discard.confirm);
  await pressButton(page, new RegExp(`^${classes.rollCall.title}`));
  await capture(page, 'roll-calls');
  await pressButton(page, classes.rollCall.take);
  await page.getByRole('radio', { name: classes.rollCall.statuses.late }).nth(1).click();
  await page.getByRole('radio', { name: classes.rollCall.statuses.absent }).nth(3).click();
  await capture(page, 'roll-call');
});

test('new class', async ({ openApp, signInDemo, capture, text: { common } }) => {
  const page = await openApp(await signInDemo('teacher'));
  await openLink(page, 'classes/new');
  await page.getByRole('button', { name: `${common.level}:` }).click();
  await page.getByRole('radio', { name: common.levels.M2 }).click();
  await pressButton(page, `${common.levels.M2}/1`);
  await capture(page, 'form');
});

test('student', async ({ openApp, signInDemo, capture }) => {
  const page = await openApp(await signInDemo('student'));
  await openLink(page, 'classes');
  await capture(page, 'student-list');
  await pressButton(page, /^คณิตศาสตร์ 4/);
  await capture(page, 'student-classwork');
  await page.context().setOffline(true);
  await capture(page, 'offline');
});

test('editor', async ({ api, openApp, capture }) => {
  const school = await api.createOrganisation('school');
  const page = await openApp(await school.addMember('editor', 'มาลี ศรีสุข'));
  await openLink(page, 'classes');
  await capture(page, 'empty-other-role');
});

test('empty and archived', async ({ api, openApp, capture, text: { classes, common } }) => {
  const { admin } = await api.createOrganisation('school');
  const page = await openApp(admin);
  await openLink(page, 'classes');
  await capture(page, 'empty');
  await openLink(page, `classes/${await createClass(admin, [], 'คณิตศาสตร์ 3')}`);
  await capture(page, 'empty-classwork');
  await pressTab(page, classes.tabs.stream);
  await capture(page, 'empty-stream');
  const message = await page.getByText(classes.stream.emptyTeacher).boundingBox();
  const button = await page
    .getByRole('button', { name: classes.announcement.create })
    .boundingBox();
  expect(message.y + message.height).toBeLessThan(button.y);
  await pressButton(page, common.more);
  await capture(page, 'empty-menu');
  await pressButton(page, classes.deletion.action);
  await capture(page, 'delete');
  await confirmDialog(page, common.cancel);
  await pressButton(page, common.more);
  await pressButton(page, classes.archive.action);
  await page.getByRole('alertdialog').getByRole('button', { name: classes.archive.action }).click();
  await capture(page, 'archived');
  await openLink(page, 'classes/archived');
  await capture(page, 'archived-list');
});

test('a co-teacher leaves', async ({ api, openApp, capture, text: { classes } }) => {
  const { school, teacher, classId } = await createSchoolWithClass(api);
  const coTeacher = await school.addMember('teacher', 'วิภา รุ่งเรือง');
  await teacher.callApi('POST', `/classes/${classId}/teachers`, { userIds: [coTeacher.userId] });
  const page = await openApp(coTeacher);
  await openLink(page, `classes/${classId}`);
  await pressTab(page, classes.tabs.members);
  await pressButton(page, /วิภา/);
  await pressButton(page, classes.people.leave);
  await capture(page, 'leave');
});
