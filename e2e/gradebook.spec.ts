import {
  confirmDialog,
  fillField,
  findText,
  openLink,
  pressButton,
  receiveSharedFile,
  renderPdf,
} from './support/actions';
import { createAssignment, createSchoolWithClass } from './support/classes';
import { expect, test } from './support/fixtures';

test.use({ isSeeded: true });

const LONG_NAME = 'เด็กหญิงกัญญาภัทรวรรณ ศรีสุวรรณวัฒนากุล ณ อยุธยา';

const repeatItems = <Item>(items: Item[], length: number) =>
  Array.from({ length }, (_, index) => items[index % items.length]);

const countPdfPages = (pdf: Buffer) => pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;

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

test('a colleague’s result is replaced only where the teacher confirms', async ({
  api,
  openApp,
}) => {
  const { school, teacher, nicha, classId } = await createSchoolWithClass(api);
  await createAssignment(teacher, classId, {});
  const path = `classes/${classId}/gradebook`;
  const page = await openApp(teacher);
  await openLink(page, path);
  await pressButton(page, /^Nicha Saengthong:/);
  await fillField(page, 'Aptitude note', 'Sings well');
  const result = { termScore: 68, flag: null, resitScore: null, aptitudeNote: 'Draws well' };
  await school.admin.callApi('PUT', `/${path}/results/${nicha.userId}`, result);

  await pressButton(page, 'Save');
  await confirmDialog(page, 'Cancel');
  // The screen has loaded the colleague's result, which must not count as consent to replace it.
  await expect(findText(page, /^68$/).first()).toBeVisible();
  await pressButton(page, 'Save');
  await confirmDialog(page, 'Keep mine');
  await expect(findText(page, 'Saved')).toBeVisible();

  const { rows } = await teacher.callApi('GET', `/${path}`);
  expect(rows).toContainEqual(
    expect.objectContaining({ termScore: 68, aptitudeNote: 'Sings well' })
  );
});

test('a homeroom teacher rates the whole room', async ({ api, openApp }) => {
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
});

test('a room’s cards of 16 subjects print on one sheet each', async ({ api, openApp }) => {
  const page = await openApp(await api.signIn('teacher@example.com', 'rabiang-demo'));
  await page.route('**/cards', async route => {
    const cards = await (await route.fetch()).json();
    for (const { terms } of cards) {
      terms[0].lines = repeatItems(terms[0].lines, 16);
      terms[0].subjectAverages = repeatItems(terms[0].subjectAverages, 16);
    }
    await route.fulfill({ json: cards });
  });
  await openLink(page, 'report-card');
  await pressButton(page, /M2\/1.*ปพ\.6/);

  const { content } = await receiveSharedFile(page, 'Print ปพ.6');

  expect(countPdfPages(await renderPdf(page, content))).toBe(12);
});

test('each table of a ปพ.5 holds 45 long names on one sheet', async ({ api, openApp }) => {
  const page = await openApp(await api.signIn('teacher@example.com', 'rabiang-demo'));
  await openLink(page, 'report-card');
  await pressButton(page, /^คณิตศาสตร์ 4/);
  await page.getByRole('button', { name: 'Add column' }).waitFor();
  await page.route('**/gradebook', async route => {
    const json = await (await route.fetch()).json();
    json.rows[0].student.displayName = LONG_NAME;
    await route.fulfill({ json: { ...json, rows: repeatItems([json.rows[0]], 45) } });
  });
  await pressButton(page, 'More');

  const { content } = await receiveSharedFile(page, 'Class record (ปพ.5) PDF');

  const sectionCount = content.toString().split('<section').length - 1;
  expect(countPdfPages(await renderPdf(page, content))).toBe(sectionCount);
});
