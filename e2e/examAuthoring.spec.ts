import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  attachFile,
  fillField,
  findText,
  openLink,
  pressButton,
  pressTab,
} from './support/actions';
import { dragOnto } from './support/dragging';
import {
  buildQuestions,
  createClassroom,
  createMathsClass,
  createPaper,
  expectScore,
  pickChoice,
  startExam,
  submitExam,
} from './support/exams';
import { expect, test } from './support/fixtures';

/** Presses "Set exam", and returns the exams that it creates. */
const pressSetExam = async (page: Page) => {
  const created = page.waitForResponse(response => response.status() === 201);
  await pressButton(page, 'Set exam');
  return (await (await created).json()) as { id: string; classId: string }[];
};

for (const extension of ['docx', 'xlsx']) {
  test(`a paper is imported from a .${extension} file`, async ({ api, openApp }) => {
    const { teacher, classId } = await createClassroom(api);
    const page = await openApp(teacher);
    await openLink(page, `classes/${classId}/exams/new`);
    await pressButton(page, 'New paper');
    await fillField(page, 'Paper name', 'Imported');
    await pressButton(page, 'Paste or import');

    await attachFile(page, /^Choose a file/, `e2e/files/questions.${extension}`);
    await pressButton(page, 'Add 2 questions');
    await pressButton(page, 'Save');

    await expect(findText(page, 'Imported · 2 questions')).toBeVisible();
    const [paper] = (await teacher.callApi('GET', '/exam-papers')).items;
    expect((await teacher.callApi('GET', `/exam-papers/${paper.id}`)).questions).toMatchObject([
      { q: 'สัตว์ใดบินได้', choices: ['แมว', 'นก'], answerIndex: 1 },
      { q: 'หนึ่งในสี่คิดเป็นร้อยละเท่าใด', choices: ['25%', '40%'], answerIndex: 0 },
    ]);
  });
}

test('a question is dragged to another position', async ({ api, openApp }) => {
  const { teacher, classId } = await createClassroom(api);
  const paperId = await createPaper(teacher, buildQuestions(3));
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}/exams/new`);
  await pressButton(page, /^Paper:/);
  await pressButton(page, 'Edit Sums');

  await dragOnto(page.getByLabel('Reorder Question 3'), findText(page, 'Sum 1'));
  await expect(page.getByRole('button', { name: /^1\s*Sum 3/ })).toBeVisible();
  await pressButton(page, 'Save');

  await expect(findText(page, 'Sums · 3 questions')).toBeVisible();
  expect((await teacher.callApi('GET', `/exam-papers/${paperId}`)).questions).toMatchObject([
    { q: 'Sum 3' },
    { q: 'Sum 1' },
    { q: 'Sum 2' },
  ]);
});

test('one exam is set for two classes', async ({ api, openApp }) => {
  const { school, teacher, classId } = await createClassroom(api);
  const otherStudent = await school.addMember('student', 'Oli Other');
  const otherClassId = await createMathsClass(teacher, 'Extra Maths', otherStudent);
  await createPaper(teacher, buildQuestions(1));
  const teacherPage = await openApp(teacher);
  await openLink(teacherPage, `classes/${classId}/exams/new`);
  await pressButton(teacherPage, /^Paper:/);
  await pressButton(teacherPage, /^Sums/);

  await pressButton(teacherPage, /^Also assign to:/);
  await teacherPage.getByRole('checkbox', { name: 'Extra Maths' }).click();
  await pressButton(teacherPage, 'Done');
  const exams = await pressSetExam(teacherPage);

  await expect(findText(teacherPage, /Sam Student/)).toBeVisible();
  const page = await openApp(otherStudent);
  await startExam(page, `class-exams/${exams.find(exam => exam.classId === otherClassId)?.id}`);
});

test('an exam is set from the catalogue’s questions', async ({ api, openApp }) => {
  const { school, teacher, student, classId } = await createClassroom(api);
  const itemId = randomUUID();
  await school.admin.callApi('PUT', `/content-items/${itemId}`, {
    kind: 'pastExam',
    title: 'Mock O-NET',
    level: 'M2',
    learningArea: 'mathematics',
    subject: 'Maths',
    timeLimitMin: 20,
  });
  await school.admin.callApi('PUT', `/past-exams/${itemId}/questions`, {
    questions: buildQuestions(1),
  });
  await school.admin.callApi('POST', `/content-items/${itemId}/publish`);
  const teacherPage = await openApp(teacher);
  await openLink(teacherPage, `classes/${classId}/exams/new`);

  await pressButton(teacherPage, /^Paper:/);
  await pressTab(teacherPage, 'Catalogue');
  await pressButton(teacherPage, /^Mock O-NET/);
  await expect(findText(teacherPage, /^Students can practise these questions/)).toBeVisible();
  const [exam] = await pressSetExam(teacherPage);

  const page = await openApp(student);
  await startExam(page, `class-exams/${exam?.id}`);
  await pickChoice(page, 'right');
  await submitExam(page);
  await expectScore(page, 100);
});
