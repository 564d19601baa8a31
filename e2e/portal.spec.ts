import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  attachFile,
  fillField,
  findText,
  openLink,
  pressButton,
  pressTab,
} from './support/actions';
import { dragOnto } from './support/dragging';
import { expect, test } from './support/fixtures';
import {
  createPortalItem,
  failExampleSites,
  holdButton,
  serveExampleSites,
} from './support/portal';

const VIDEO = readFileSync('dev/server/seed/lessons/pythagoras.mp4');

test('an admin adds a link for teachers, which a student never gets', async ({ api, openApp }) => {
  const school = await api.createOrganisation('school');
  const student = await school.addMember('student', 'Nicha');
  const page = await openApp(school.admin);
  await pressTab(page, 'Portal');
  await pressButton(page, 'Add a link');
  await fillField(page, 'Name', 'Answer keys');
  await fillField(page, 'Web address', 'javascript:alert(1)');
  await pressButton(page, 'Save');
  await expect(
    findText(page, 'Enter a web address, such as https://example.com').first()
  ).toBeVisible();
  await fillField(page, 'Web address', '  keys.example.com ');
  await pressButton(page, /^Who sees it/);
  await pressButton(page, 'Teacher');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Answer keys' })).toBeVisible();

  await pressButton(page, 'Manage');
  await pressButton(page, 'View as');
  await expect(findText(page, 'They see nothing yet')).toBeVisible();
  await pressButton(page, 'Teacher');
  await expect(page.getByRole('button', { name: 'Answer keys', exact: true })).toBeVisible();

  const [item] = (await school.admin.callApi('GET', '/portal')).items;
  const studentPage = await openApp(student);
  await pressTab(studentPage, 'Portal');
  await expect(findText(studentPage, 'Nothing in the Portal yet')).toBeVisible();
  await openLink(studentPage, `portal/items/${item.id}`);
  await expect(findText(studentPage, 'This isn’t available')).toBeVisible();
  expect(await student.callApi('GET', '/portal')).toEqual({ sections: [], items: [] });
});

test('a member finds, opens, favourites and reports a link', async ({ api, openApp }) => {
  const company = await api.createOrganisation('work');
  const member = await company.addMember('member', 'Anucha');
  await createPortalItem(company.admin, 'แบบฟอร์มลางาน', { url: 'leave.example.com' });
  await createPortalItem(company.admin, 'Payroll');
  const page = await openApp(member);
  const requests = await serveExampleSites(page);
  await pressTab(page, 'Portal');

  await fillField(page, 'Search links, apps and media', 'เเบบฟอร์ม');
  await expect(findText(page, 'Payroll')).toHaveCount(0);
  await pressButton(page, /^แบบฟอร์มลางาน/);
  await expect(page.frameLocator('iframe').getByText('Example page')).toBeVisible();
  await expect(findText(page, 'leave.example.com')).toBeVisible();
  expect(JSON.stringify(requests)).not.toContain(member.token);
  await pressButton(page, 'Add to favourites');
  await failExampleSites(page);
  await pressButton(page, 'Reload');
  await pressButton(page, 'Report a broken link');
  await expect(findText(page, 'Thanks. The admins have been told.')).toBeVisible();
  await pressButton(page, 'Close');
  await pressButton(page, 'Clear');
  await expect(findText(page, 'Favourites')).toBeVisible();

  const adminPage = await openApp(company.admin);
  await openLink(adminPage, 'portal/manage');
  await pressButton(adminPage, 'Review');
  await expect(findText(adminPage, '1 report · 1 open in all')).toBeVisible();
});

test('an admin pastes links, drags one, and undoes a delete', async ({ api, openApp }) => {
  const { admin } = await api.createOrganisation('work');
  const listTitles = async () =>
    (await admin.callApi('GET', '/portal')).items.map(({ title }: { title: string }) => title);
  const page = await openApp(admin);
  await openLink(page, 'portal/manage');
  await pressTab(page, 'Sections');
  await pressButton(page, 'Add a section');
  await fillField(page, 'Section name', 'Tools');
  await pressButton(page, 'Save');
  await expect(findText(page, '0 items')).toBeVisible();
  await pressTab(page, 'Items');
  await pressButton(page, 'Add an item');
  await pressButton(page, /^Paste a list of links/);
  await fillField(
    page,
    'Links',
    'Mail mail.example.com\nfile:///notes\nWiki https://wiki.example.com'
  );
  await pressButton(page, 'Check the links');
  await expect(findText(page, 'Line 2 has no web address')).toBeVisible();
  await pressButton(page, 'Add 2 links');
  await expect(findText(page, '2 items')).toBeVisible();

  await dragOnto(page.getByLabel('Reorder Wiki'), findText(page, 'Mail'));
  await expect.poll(listTitles).toEqual(['Wiki', 'Mail']);

  await pressButton(page, /^Wiki/);
  await pressButton(page, 'Delete');
  await expect.poll(listTitles).toEqual(['Mail']);
  await pressButton(page, 'Undo');
  await expect(findText(page, '2 items')).toBeVisible();
  expect(await listTitles()).toEqual(['Wiki', 'Mail']);
});

test('an admin drags an item into another section', async ({ api, openApp }) => {
  const { admin } = await api.createOrganisation('work');
  const sectionId = randomUUID();
  await admin.callApi('POST', '/portal/sections', { id: sectionId, title: 'Tools' });
  await createPortalItem(admin, 'Mail', { sectionId });
  await createPortalItem(admin, 'Wiki');
  const page = await openApp(admin);
  await openLink(page, 'portal/manage');

  await dragOnto(page.getByLabel('Reorder Wiki'), findText(page, 'Mail'));

  await expect(page.getByRole('button', { name: /^Tools\s*2 items/ })).toBeVisible();
  await expect
    .poll(async () => (await admin.callApi('GET', '/portal')).items)
    .toMatchObject([
      { title: 'Wiki', sectionId },
      { title: 'Mail', sectionId },
    ]);
});

test('an uploaded video resumes where it stopped', async ({ api, openApp }) => {
  const page = await openApp((await api.createOrganisation('work')).admin);
  const getPosition = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await openLink(page, 'portal/manage');
  await pressButton(page, 'Add an item');
  await pressButton(page, /^Media/);
  await fillField(page, 'Name', 'Welcome');
  await attachFile(page, 'Files', { name: 'welcome.mp4', mimeType: 'video/mp4', buffer: VIDEO });
  await expect(findText(page, /^MP4/)).toBeVisible();
  await pressButton(page, 'Save');
  await expect(findText(page, 'Saved')).toBeVisible();
  await openLink(page, 'portal');
  await pressButton(page, 'Welcome');
  await expect.poll(getPosition).toBeGreaterThan(2.5);
  await pressButton(page, 'Close');

  const firstSeekTarget = page.evaluate(
    () =>
      new Promise<number>(resolve => {
        const reportTarget = ({ target }: Event) =>
          resolve((target as HTMLVideoElement).currentTime);
        document.addEventListener('seeking', reportTarget, { capture: true });
      })
  );
  await page.getByRole('button', { name: 'Welcome' }).first().click();

  expect(await firstSeekTarget).toBeGreaterThan(1.9);
});

test('a missing app falls back to its store page, and the Portal shows offline', async ({
  api,
  openApp,
}) => {
  const { admin } = await api.createOrganisation('work');
  await createPortalItem(admin, 'Notes', {
    kind: 'app',
    appUrl: 'notes://',
    androidStoreUrl: 'store.example.com/notes',
  });
  const page = await openApp(admin);
  await serveExampleSites(page);
  await pressTab(page, 'Portal');

  const opened = page.context().waitForEvent('page');
  await pressButton(page, 'Notes');
  await expect(await opened).toHaveURL('https://store.example.com/notes');

  await page.bringToFront();
  await holdButton(page, 'Notes');
  await pressButton(page, 'Add to favourites');
  await page.waitForFunction(() =>
    Object.values(localStorage).some(value => /"favouritedAt":"/.test(value))
  );
  await page.route('**/orgs/**', route => route.abort());
  await page.reload();
  await pressTab(page, 'Portal');
  await expect(findText(page, 'Favourites')).toBeVisible();
});

test('500 items load in one request, and only those on screen are drawn', async ({
  api,
  openApp,
}) => {
  const { admin } = await api.createOrganisation('work');
  for (let first = 0; first < 500; first += 100) {
    const links = Array.from({ length: 100 }, (_, index) => ({
      id: randomUUID(),
      title: `Site ${first + index}`,
      url: 'example.com',
    }));
    await admin.callApi('POST', '/portal/links', { links });
  }
  const page = await openApp(admin);
  const portalUrls: string[] = [];
  page.on(
    'request',
    request => request.url().includes('/portal') && portalUrls.push(request.url())
  );

  await pressTab(page, 'Portal');

  await expect(findText(page, 'Site 0')).toBeVisible();
  expect(await findText(page, /^Site \d+$/).count()).toBeLessThan(100);
  expect(portalUrls).toHaveLength(1);
});
