import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { confirmDialog, openLink, pressButton } from './actions';
import type { Api, Member } from './api';

export const createMathsClass = async (teacher: Member, name: string, student: Member) => {
  const id = randomUUID();
  const details = { name, level: 'M2', learningArea: 'mathematics', subject: 'Maths' };
  await teacher.callApi('POST', '/classes', { id, ...details });
  await teacher.callApi('POST', `/classes/${id}/students`, { userIds: [student.userId] });
  return id;
};

export const createClassroom = async (api: Api) => {
  const school = await api.createOrganisation('school');
  const teacher = await school.addMember('teacher', 'Tida Teacher');
  const student = await school.addMember('student', 'Sam Student');
  return { school, teacher, student, classId: await createMathsClass(teacher, 'Maths 4', student) };
};

/** Each question's choices are "right" and "wrong". */
export const buildQuestions = (questionCount: number) =>
  Array.from({ length: questionCount }, (_, index) => ({
    q: `Sum ${index + 1}`,
    choices: ['right', 'wrong'],
    answerIndex: 0,
  }));

export const createPaper = async (teacher: Member, questions: object[]) => {
  const paperId = randomUUID();
  await teacher.callApi('PUT', `/exam-papers/${paperId}`, { title: 'Sums', questions });
  return paperId;
};

/** Returns the exam's path. */
export const setExam = async (
  teacher: Member,
  classId: string,
  questions: object[],
  settings = {}
) => {
  const sourceId = await createPaper(teacher, questions);
  const [exam] = await teacher.callApi('POST', '/class-exams', {
    id: randomUUID(),
    classIds: [classId],
    sourceKind: 'paper',
    sourceId,
    title: 'Sums',
    durationMinutes: 30,
    ...settings,
  });
  return `class-exams/${exam.id}`;
};

export const startExam = async (page: Page, examPath: string) => {
  await openLink(page, examPath);
  await pressButton(page, 'Start exam');
  await expect(page.getByRole('timer')).toBeVisible();
};

export const pickChoice = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name }).click();

export const answerQuestions = async (page: Page, count: number, choice = 'right') => {
  for (let index = 0; index < count; index += 1) {
    await pickChoice(page, choice);
    await pressButton(page, 'Next');
  }
};

export const submitExam = async (page: Page) => {
  await pressButton(page, 'Submit');
  await confirmDialog(page, 'Submit');
};

export const expectScore = (page: Page, score: number) =>
  expect(page.getByRole('img', { name: `Score ${score} out of 100` })).toBeVisible();
