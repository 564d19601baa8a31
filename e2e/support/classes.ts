import { randomUUID } from 'node:crypto';

import type { Api, Member } from './api';

const DAY_MS = 86_400_000;

export const getYesterday = () => new Date(Date.now() - DAY_MS).toISOString();

export const createClass = async (teacher: Member, students: Member[], name = 'Maths 4') => {
  const id = randomUUID();
  const body = { id, name, level: 'M2', learningArea: 'mathematics', subject: 'Maths' };
  await teacher.callApi('POST', '/classes', body);
  if (students.length > 0) {
    const userIds = students.map(student => student.userId);
    await teacher.callApi('POST', `/classes/${id}/students`, { userIds });
  }
  return id;
};

/** A school with one teacher, whose class has the students Anan and Nicha, in that order. */
export const createSchoolWithClass = async (api: Api) => {
  const school = await api.createOrganisation('school');
  const teacher = await school.addMember('teacher', 'Somsri Jaingam');
  const anan = await school.addMember('student', 'Anan Boonma');
  const nicha = await school.addMember('student', 'Nicha Saengthong');
  return { school, teacher, anan, nicha, classId: await createClass(teacher, [anan, nicha]) };
};

export const createAssignment = async (teacher: Member, classId: string, fields = {}) => {
  const dueAt = new Date(Date.now() + 2 * DAY_MS).toISOString();
  const body = { id: randomUUID(), title: 'Exercise 3.2', dueAt, maxScore: 10, ...fields };
  await teacher.callApi('POST', `/classes/${classId}/assignments`, body);
  return body.id;
};

export const submitWork = (student: Member, assignmentId: string, fields = {}) =>
  student.callApi('POST', `/assignments/${assignmentId}/submissions`, {
    id: randomUUID(),
    text: 'x = 13',
    ...fields,
  });
