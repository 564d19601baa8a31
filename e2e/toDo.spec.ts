import { findText, openLink } from './support/actions';
import { createSchoolWithClass } from './support/classes';
import { expect, test } from './support/fixtures';

test('the last to-do filter fits a small phone', async ({ api, openApp }) => {
  const { nicha } = await createSchoolWithClass(api);
  const page = await openApp(nicha, { viewport: { width: 360, height: 640 } });

  await openLink(page, 'to-do');

  await expect(findText(page, 'Done')).toBeInViewport({ ratio: 1 });
});
