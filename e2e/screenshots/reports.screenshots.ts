import type { Locator } from '@playwright/test';

import { test } from './fixtures';
import { holdRequests } from './loading';
import {
  fillField,
  openLink,
  pressButton,
  pressTab,
  receiveSharedFile,
  renderPdf,
} from '../support/actions';

const scrollToTop = (locator: Locator) =>
  locator.filter({ visible: true }).evaluate(element => element.scrollIntoView());

test('student', async ({ openApp, signInDemo, capture, text: { reports } }, { project }) => {
  const page = await openApp(await signInDemo('student'));
  await openLink(page, 'report-card');
  await capture(page, 'card-latest');
  await scrollToTop(page.getByText(reports.trend.gpa));
  await capture(page, 'card-trend');
  await scrollToTop(page.getByText(reports.mastery.title));
  await capture(page, 'card-mastery');
  await scrollToTop(page.getByText(reports.assessment.comment));
  await capture(page, 'card-ratings');
  await page
    .getByRole('button', { name: /^\d\/\d{4}$/ })
    .nth(1)
    .click();
  await capture(page, 'card');
  const { content } = await receiveSharedFile(page, reports.exportPdf);
  await renderPdf(page, content, `screenshots/${project.name}/reports-card.pdf`);
  await pressButton(page, reports.allTerms);
  await capture(page, 'card-all-terms');
});

test('homeroom teacher', async ({ openApp, signInDemo, capture, text }, { project }) => {
  const { reports, common } = text;
  const page = await openApp(await signInDemo('teacher'));
  await openLink(page, 'report-card');
  await capture(page, 'directory');
  await pressButton(page, /2\/1.*ปพ\.6/);
  await capture(page, 'room');
  // The demo's cards repeat, to fill a room of 45.
  await page.route('**/cards', async route => {
    const cards = await (await route.fetch()).json();
    const json = Array.from({ length: 45 }, (_, index) => cards[index % cards.length]);
    await route.fulfill({ json });
  });
  const { content } = await receiveSharedFile(page, reports.overview.printRoom);
  await renderPdf(page, content, `screenshots/${project.name}/reports-room.pdf`);
  await pressTab(page, reports.overview.tabs.atRisk);
  await capture(page, 'room-risks');
  await pressTab(page, reports.overview.tabs.subjects);
  await capture(page, 'room-subjects');
  await pressButton(page, reports.overview.assess);
  await capture(page, 'assessments');
  await pressButton(page, /ณิชา/);
  await capture(page, 'assessment');
  await pressButton(page, common.back);
  await pressButton(page, reports.assessment.setAll);
  await capture(page, 'assessment-room');
});

test('changed assessment', async ({ openApp, signInDemo, capture, text: { reports, common } }) => {
  const page = await openApp(await signInDemo('teacher'));
  // A real edit would change the demo's assessment for the other screenshots.
  const params = { literacy: '1', club: 'false', comment: 'ตั้งใจเรียน ควรส่งงานให้ตรงเวลา' };
  const json = { code: 'report_assessment_changed', detail: '', field: null, params };
  await page.route('**/assessments/*', route => route.fulfill({ status: 409, json }));
  await openLink(page, 'report-card');
  await pressButton(page, /2\/1.*ปพ\.6/);
  await pressButton(page, reports.overview.assess);
  await pressButton(page, /ณิชา/);
  await fillField(page, reports.assessment.comment, 'ร่าเริง');
  await pressButton(page, common.save);
  await page.getByRole('alertdialog').waitFor();
  await capture(page, 'assessment-conflict');
});

test('admin', async ({ openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('admin'));
  await openLink(page, 'report-card');
  await capture(page, 'directory-admin');
  await pressButton(page, text.common.levels.M2);
  await capture(page, 'level');
});

test('empty', async ({ api, openApp, capture }) => {
  const school = await api.createOrganisation('school');
  const members = {
    admin: school.admin,
    student: await school.addMember('student', 'ด.ญ.ณิชา แสงทอง', 'invited'),
    editor: await school.addMember('editor', 'อรุณี เขียนดี'),
  };
  for (const [role, member] of Object.entries(members)) {
    await api.updateMembership(member, role, 'active');
    const page = await openApp(member);
    await openLink(page, 'report-card');
    await capture(page, `empty-${role}`);
  }
});

test('loading and failure', async ({ openApp, signInDemo, capture }) => {
  const page = await openApp(await signInDemo('student'));
  const failRequests = await holdRequests(page, /\/reports\/students\//);
  await openLink(page, 'report-card');
  await capture(page, 'loading', { isLoading: true });
  await failRequests();
  await capture(page, 'error');
});
