import {
  attachFile,
  chooseOption,
  fillField,
  findText,
  getBangkokDate,
  openLink,
  pickWallClock,
  pressButton,
  pressTab,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createCompany, createTask } from './support/work';

test('acceptance 5: a high-priority task is submitted with a file and approved', async ({
  api,
  openApp,
}) => {
  const { manager, member } = await createCompany(api);
  const managerPage = await openApp(manager);
  await pressTab(managerPage, 'Tasks');
  await pressButton(managerPage, 'New task');
  await fillField(managerPage, 'Title', 'January price list');
  await chooseOption(managerPage, 'Assignee', 'Anan Member');
  await pressTab(managerPage, 'High');
  await pickWallClock(managerPage, 'Due (Date)', getBangkokDate());
  await pressButton(managerPage, 'Create task');
  await findText(managerPage, 'Mali Manager created the task').waitFor();

  const memberPage = await openApp(member);
  await pressButton(memberPage, /January price list/);
  await expect(findText(memberPage, 'High')).toBeVisible();
  await pressButton(memberPage, 'Submit');
  await attachFile(memberPage, 'Files', {
    name: 'prices.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('12 baht'),
  });
  await findText(memberPage, /^TXT/).waitFor();
  await pressButton(memberPage, 'Send for approval');
  await expect(managerPage.getByTestId('pending-submission')).toContainText('prices.txt');
  await pressButton(managerPage, 'Approve');

  await expect(findText(managerPage, 'Approved')).toBeVisible();
  await expect(findText(memberPage, 'Approved')).toBeVisible();
});

test('a task is returned only with a reason, which its assignee sees', async ({ api, openApp }) => {
  const { manager, member } = await createCompany(api);
  const task = await createTask(manager, member, 'Supplier contract');
  await member.callApi('POST', `/tasks/${task.id}/actions`, {
    id: crypto.randomUUID(),
    action: 'submit',
  });
  const page = await openApp(manager);
  await openLink(page, 'approvals');
  await pressButton(page, /Supplier contract/);
  await pressButton(page, 'Return');

  await pressButton(page, 'Return task');
  await expect(findText(page, 'Fill this in')).toBeVisible();
  await fillField(page, 'What needs to change?', 'Add the payment terms');
  await pressButton(page, 'Return task');
  await findText(page, 'Returned').waitFor();

  const memberPage = await openApp(member);
  await openLink(memberPage, `tasks/${task.id}`);
  await expect(
    memberPage.getByRole('status').filter({ hasText: 'Returned for changes' })
  ).toContainText('Add the payment terms');
});

test('in a school, a student keeps a task of their own and comments on it', async ({
  api,
  openApp,
}) => {
  const school = await api.createOrganisation('school');
  const page = await openApp(await school.addMember('student', 'Nicha Student'));
  await openLink(page, 'tasks');
  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Science poster');
  await pressButton(page, 'Create task');

  await fillField(page, 'Add a comment', 'Buy A2 paper');
  await pressButton(page, 'Send comment');

  await expect(findText(page, 'Buy A2 paper')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Science poster/ })).toContainText('To do');
});

test('a manager finds one person’s tasks by name', async ({ api, openApp }) => {
  const { admin, manager, member } = await createCompany(api);
  await createTask(manager, admin, 'Budget');
  await createTask(manager, member, 'Price list');
  const page = await openApp(manager);
  await openLink(page, 'tasks');
  await pressTab(page, 'Assigned by me');
  await findText(page, 'Budget').waitFor();

  await pressButton(page, 'Search tasks');
  await fillField(page, 'Search by title or assignee', 'anan');

  await expect(findText(page, 'Budget')).toBeHidden();
  await expect(findText(page, 'Price list')).toBeVisible();
});
