import { test } from './fixtures';
import { holdRequests, waitForPdf } from './loading';
import { fillField, openLink, pressButton, pressTab } from '../support/actions';
import {
  createPortalItem,
  failExampleSites,
  holdButton,
  serveExampleSites,
} from '../support/portal';

test('student', async ({ openApp, signInDemo, capture, text: { portal, common } }) => {
  const page = await openApp(await signInDemo('student'));
  const pressTile = (name: string) =>
    page.getByRole('button', { name, exact: true }).first().click();
  await serveExampleSites(page);
  await openLink(page, 'portal');
  await capture(page, 'grid');
  await holdButton(page, 'ห้องสมุด');
  await capture(page, 'item-options');
  await pressButton(page, common.close);
  await pressTile('ปฏิทินโรงเรียน');
  await capture(page, 'browser');
  await failExampleSites(page);
  await pressButton(page, portal.browser.reload);
  await capture(page, 'browser-error');
  await pressButton(page, common.close);
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 560);
  await capture(page, 'grid-media');
  await page.mouse.wheel(0, -560);
  const media = { video: 'ทบทวน', audio: 'เสียงระฆัง', image: 'แผนผัง', pdf: 'ผังห้องสอบ' };
  for (const [name, title] of Object.entries(media)) {
    await fillField(page, portal.search, title);
    await pressButton(page, new RegExp(`^${title}`));
    if (name === 'pdf') await waitForPdf(page);
    await capture(page, name);
    await pressButton(page, common.close);
  }
  await fillField(page, portal.search, 'ห้อง');
  await capture(page, 'search');
  await fillField(page, portal.search, 'zzz');
  await capture(page, 'search-empty');
  await pressButton(page, common.clear);
  await page.context().setOffline(true);
  await capture(page, 'offline');
});

test('admin', async ({ openApp, signInDemo, capture, text: { portal, common } }) => {
  const page = await openApp(await signInDemo('admin'));
  await openLink(page, 'portal/manage');
  await capture(page, 'manage');
  await pressButton(page, /^รถรับส่ง/);
  await capture(page, 'form-link');
  await pressButton(page, new RegExp(`^${portal.form.icon}:`));
  await capture(page, 'form-icons');
  await page.getByRole('radio', { name: portal.icons.bus }).click();
  await page.getByRole('switch', { name: portal.form.isFeatured }).scrollIntoViewIfNeeded();
  await capture(page, 'form-visibility');
  await pressButton(page, new RegExp(`^${portal.audience.label}:`));
  await capture(page, 'form-audience');
  await pressButton(page, common.done);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressButton(page, common.close);
  await pressTab(page, portal.manage.tabs.sections);
  await capture(page, 'sections');
  await pressButton(page, portal.sections.add);
  await capture(page, 'section-form');
  await pressButton(page, common.close);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressTab(page, portal.manage.tabs.usage);
  await capture(page, 'usage');
  await pressButton(page, portal.viewAs.title);
  await capture(page, 'view-as');
});

test('adding', async ({ api, openApp, capture, text: { portal, common } }) => {
  const { admin } = await api.createOrganisation('school');
  const page = await openApp(admin);
  const chooseAddition = async (name: string) => {
    await pressButton(page, portal.manage.addItem);
    await pressButton(page, new RegExp(`^${name}`));
  };
  await openLink(page, 'portal');
  await capture(page, 'empty');
  await pressButton(page, portal.manage.open);
  await pressButton(page, portal.manage.addItem);
  await capture(page, 'add');
  await pressButton(page, new RegExp(`^${portal.kinds.media}`));
  await pressButton(page, common.save);
  await capture(page, 'form-media');
  await pressButton(page, common.close);
  await chooseAddition(portal.kinds.app);
  await pressButton(page, 'LINE');
  await capture(page, 'form-app');
  await pressButton(page, common.save);
  await page.getByText(common.saved, { exact: true }).waitFor();
  await page.getByText(common.saved, { exact: true }).waitFor({ state: 'hidden' });
  await chooseAddition(portal.paste.title);
  await capture(page, 'paste');
  await fillField(
    page,
    portal.paste.label,
    'ปฏิทิน calendar.example\nline.me\nลิงก์สำคัญ\nlunch.example'
  );
  await pressButton(page, portal.paste.check);
  await capture(page, 'paste-review');
  await openLink(
    page,
    `portal/items/${await createPortalItem(admin, 'LINE', { kind: 'app', appUrl: 'line://', icon: 'chat', tone: 'green' })}`
  );
  await capture(page, 'app-launcher');
});

test('loading and failure', async ({ openApp, signInDemo, capture }) => {
  const page = await openApp(await signInDemo('teacher'));
  const failRequests = await holdRequests(page, /\/portal$/);
  await openLink(page, 'portal');
  await capture(page, 'loading', { isLoading: true });
  await failRequests();
  await capture(page, 'error');
});
