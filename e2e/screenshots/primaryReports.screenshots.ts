import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { test } from './fixtures';
import { openLink, pressButton, receiveSharedFile, renderPdf } from '../support/actions';
import type { Member } from '../support/api';

const STUDENT_COUNT = 45;
const NAMES = ['ด.ญ.น้ำฝน แก้วใส', 'ด.ช.ปั้นสิบ ซื่อตรง', 'ด.ญ.กัญญาภัทรวรรณ ศรีสุวรรณวัฒนากุล ณ อยุธยา'];
// Subject, learning area, subject code and hours.
const SUBJECTS = [
  ['ภาษาไทย', 'thai', 'ท14101', 160],
  ['คณิตศาสตร์', 'mathematics', 'ค14101', 160],
  ['วิทยาศาสตร์และเทคโนโลยี', 'science', 'ว14101', 120],
  ['สังคมศึกษา ศาสนา และวัฒนธรรม', 'socialStudies', 'ส14101', 80],
  ['ประวัติศาสตร์', 'socialStudies', 'ส14102', 40],
  ['สุขศึกษาและพลศึกษา', 'health', 'พ14101', 80],
  ['ศิลปะ', 'arts', 'ศ14101', 80],
  ['การงานอาชีพ', 'occupations', 'ง14101', 40],
  ['ภาษาอังกฤษ', 'foreignLanguages', 'อ14101', 80],
] as const;

const createRoom = async (admin: Member) => {
  const homeroomId = randomUUID();
  await admin.callApi('PUT', `/homerooms/${homeroomId}`, {
    level: 'P4',
    roomNumber: 1,
    teacherId: admin.userId,
  });
  for (let index = 0; index < STUDENT_COUNT; index++) {
    await admin.callApi('PUT', `/student-records/${randomUUID()}`, {
      displayName: NAMES[index % NAMES.length],
      studentCode: String(7_001 + index),
      homeroomId,
      rollNumber: null,
      joinsClasses: true,
    });
  }
  return homeroomId;
};

/** Returns the path of the last gradebook. */
const publishTerm = async (
  admin: Member,
  homeroomId: string,
  term: { id: string; number: number }
) => {
  let path = '';
  for (const [subjectIndex, [name, learningArea, subjectCode, hours]] of SUBJECTS.entries()) {
    const fields = { name, subject: name, level: 'P4', learningArea, subjectCode, hours };
    const placement = { id: randomUUID(), termId: term.id, homeroomIds: [homeroomId] };
    path = `classes/${(await admin.callApi('POST', '/classes', { ...fields, ...placement })).id}/gradebook`;
    const { rows } = await admin.callApi('GET', `/${path}`);
    const changes = rows.map(({ student }, index: number) => ({
      itemId: null,
      studentId: student.id,
      score: 42 + ((index * 7 + subjectIndex * 17) % 50) + 3 * term.number,
    }));
    await admin.callApi('PATCH', `/${path}/scores`, { changes });
    await admin.callApi('POST', `/${path}/publication`, {});
  }
  return path;
};

// The logo and the new room would show in the other screenshots of the demo school.
test.use({ hasOwnServer: true });

test('a primary room of 45, with a logo', async ({ openApp, signInDemo, capture, text }, {
  project,
}) => {
  const { common, gradebook, reports } = text;
  const admin = await signInDemo('admin');
  const logo = new FormData();
  logo.set('file', new Blob([await readFile('assets/icon.png')]), 'logo.png');
  await admin.callApi('POST', '/logo', logo);
  const homeroomId = await createRoom(admin);
  const terms = await admin.callApi('GET', '/terms');
  let gradebookPath = '';
  for (const term of terms.filter(row => row.academicYear === terms[0].academicYear).reverse()) {
    gradebookPath = await publishTerm(admin, homeroomId, term);
  }
  const page = await openApp(admin);
  const savePdf = async (buttonName: string, name: string) => {
    const { content } = await receiveSharedFile(page, buttonName);
    await renderPdf(page, content, `screenshots/${project.name}/primaryReports-${name}.pdf`);
  };

  await openLink(page, gradebookPath);
  await capture(page, 'gradebook');
  await pressButton(page, common.more);
  await savePdf(gradebook.menu.exportPdf, 'class-record');
  await openLink(page, 'report-card');
  await pressButton(page, `${common.levels.P4}/1`);
  await capture(page, 'room');
  await savePdf(reports.overview.printRoom, 'room');
  await page.getByRole('button', { name: NAMES[2] }).first().click();
  await capture(page, 'card');
  await savePdf(reports.exportPdf, 'card');
  await page
    .getByText(/^ท14101/)
    .filter({ visible: true })
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await capture(page, 'card-subjects');
  await openLink(page, 'report-card');
  await pressButton(page, `1/${terms[0].academicYear}`);
  await pressButton(page, `${common.levels.P4}/1`);
  await capture(page, 'room-first-term');
});
