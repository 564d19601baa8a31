import { findText, openLink, pressButton, receiveSharedFile } from './support/actions';
import { expect, test } from './support/fixtures';

test.use({ isSeeded: true });

test('names stay in view while the gradebook scrolls sideways', async ({ api, openApp }) => {
  const page = await openApp(await api.signIn('teacher@example.com', 'rabiang-demo'));
  await openLink(page, 'report-card');
  await pressButton(page, /^คณิตศาสตร์ 4/);
  const name = page.getByRole('button', { name: /^ด\.ญ\.ณิชา แสงทอง:/ });
  const total = page.getByRole('button', { name: /^ด\.ญ\.ณิชา แสงทอง, Total/ });

  await total.scrollIntoViewIfNeeded();

  await expect(total).toBeInViewport();
  await expect(name).toBeInViewport({ ratio: 0.99 });
});

test('a homeroom teacher rates the whole room and prints its cards', async ({ api, openApp }) => {
  const page = await openApp(await api.signIn('teacher@example.com', 'rabiang-demo'));
  await openLink(page, 'report-card');
  await pressButton(page, /M2\/1.*ปพ\.6/);
  await pressButton(page, 'Ratings');
  await pressButton(page, 'Set for the whole room');
  await page
    .getByRole('radiogroup', { name: /^Reading/ })
    .getByText('Good')
    .click();
  const groups = page.getByRole('radiogroup', { name: 'All of these' });
  await groups.first().getByText('Excellent').click();
  await groups.last().getByText('Pass').click();
  await pressButton(page, /^Apply to/);

  await expect(findText(page, /^(\d+) of \1 complete$/)).toBeVisible();
  await pressButton(page, 'Back');
  const { content } = await receiveSharedFile(page, 'Print ปพ.6');
  expect(content.toString().match(/<section class="page">/g)).toHaveLength(12);
});
