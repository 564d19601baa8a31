import type { Route } from '@playwright/test';

import { test } from './fixtures';
import { fillField, openLink, pressButton, pressTab } from '../support/actions';
import { createCompany, createTask } from '../support/work';

test('member', async ({ openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('member'));
  await openLink(page, 'tasks');
  await capture(page, 'list');
  await pressButton(page, /ตรวจสัญญา/);
  await capture(page, 'returned');
  await pressButton(page, text.tasks.submit.action);
  await capture(page, 'submission');
  await openLink(page, 'tasks');
  await pressButton(page, /INV-1042/);
  await capture(page, 'synced');
  await page.context().setOffline(true);
  await pressButton(page, text.common.back);
  await capture(page, 'offline');
});

test('manager', async ({ openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('manager'));
  await openLink(page, 'tasks');
  await pressTab(page, text.tasks.scopes.assignedByMe);
  await capture(page, 'assigned');
  await pressButton(page, text.tasks.search.open);
  await fillField(page, text.tasks.search.team, 'อนุชา');
  await capture(page, 'search');
  await pressButton(page, /ใบราคา/);
  await capture(page, 'review');
  await pressButton(page, text.tasks.return.action);
  await capture(page, 'return');
  await pressButton(page, text.common.close);
  await openLink(page, 'tasks/new');
  await capture(page, 'form');
  await page.getByRole('button', { name: `${text.tasks.assignee}:` }).click();
  await capture(page, 'assignee');
});

test('personal and unassigned', async ({ api, openApp, capture, text }) => {
  const { admin, manager, member } = await createCompany(api);
  await createTask(manager, manager, 'เตรียมวาระประชุมทีม');
  await createTask(manager, member, 'สรุปยอดขายประจำเดือน');
  await admin.callApi('DELETE', `/members/${member.userId}`);
  const page = await openApp(manager);
  await openLink(page, 'tasks');
  await capture(page, 'unassigned-list');
  await pressButton(page, /สรุปยอดขาย/);
  await capture(page, 'unassigned');
  await openLink(page, 'tasks');
  await pressButton(page, /เตรียมวาระ/);
  await capture(page, 'personal');
  await pressButton(page, text.tasks.complete);
  await page.getByRole('button', { name: text.tasks.reopen }).waitFor();
  await capture(page, 'personal-done');
  await openLink(page, 'tasks/new');
  await page.getByText(text.tasks.form.visibilityHint).scrollIntoViewIfNeeded();
  await capture(page, 'personal-hint');
});

test('empty, loading and failed', async ({ api, openApp, capture, text }) => {
  const page = await openApp((await api.createOrganisation('work')).admin);
  await openLink(page, 'tasks');
  await capture(page, 'empty');
  const heldRoute = new Promise<Route>(resolve =>
    page.route(/tasks\?.*status=todo/, resolve, { times: 1 })
  );
  await pressButton(page, text.tasks.statuses.todo);
  await capture(page, 'loading', { isLoading: true });
  await (await heldRoute).abort();
  await capture(page, 'failed');
  await pressButton(page, text.common.retry);
  await capture(page, 'no-matches');
});
