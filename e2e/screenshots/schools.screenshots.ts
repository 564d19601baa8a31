import { test } from './fixtures';
import {
  confirmDialog,
  fillField,
  openLink,
  pressButton,
  pressTab,
  receiveSharedFile,
} from '../support/actions';
import { generateEmail } from '../support/api';

const A4_VIEWPORT = { width: 698, height: 1027 };
const STUDENT = {
  studentCode: '04201',
  namePrefix: 'เด็กชาย',
  firstName: 'ธนกร',
  lastName: 'ใจดี',
  level: 'M2',
  roomNumber: 1,
  rollNumber: 1,
};
const ROSTER = `ชั้น ม.2 ห้องที่ 1
เลขที่\tเลขประจำตัว\tชื่อ-สกุล
1\t04201\tด.ช.ธนกร ใจดี
2\t04202\tด.ช.กฤตภาส วงศ์ประเสริฐสกุลชัย ณ อยุธยา
3\t04203\tด.ญ.น้ำฝน แก้วใส
4\t04203\tด.ญ.ญาดา สุขเกษม
5\t04205\tด.ญ.ไอริน จันทร์เพ็ญ
6\t04206\tด.ญ.พิมพ์ชนก ทองดี
7\t04207\tด.ญ.ขวัญข้าว นาคสวัสดิ์
8\t04208\tด.ญ.ณิชา แสงทอง`;

test('people and settings', async ({ openApp, signInDemo, capture, text }) => {
  const { organisations, schools, common } = text;
  const page = await openApp(await signInDemo('admin'));
  await openLink(page, 'people');
  await capture(page, 'people');
  await pressButton(page, organisations.people.add);
  await capture(page, 'people-add');
  await pressButton(page, common.close);
  await pressButton(page, common.roles.teacher);
  await pressButton(page, /สมศรี/);
  await capture(page, 'person');
  await pressButton(page, organisations.person.remove.action);
  await capture(page, 'remove-member');
  await confirmDialog(page, common.cancel);
  await pressButton(page, new RegExp(organisations.person.changeRole));
  await capture(page, 'change-role');
  await pressButton(page, common.close);
  await openLink(page, 'organisation-settings');
  await capture(page, 'organisation-settings');
  await pressButton(page, new RegExp(organisations.settings.details));
  await capture(page, 'organisation-form');
  await pressButton(page, common.close);
  await openLink(page, 'terms');
  await capture(page, 'terms');
  await pressButton(page, schools.rollover.title);
  await capture(page, 'rollover');
  await pressButton(page, new RegExp(schools.rollover.start.replace('{{label}}', '\\d')));
  await capture(page, 'rollover-confirmation');
  await confirmDialog(page, common.cancel);
  await pressButton(page, /^\S+2\/1/);
  await capture(page, 'rollover-homeroom');
});

test('homerooms', async ({ openApp, signInDemo, capture, text }) => {
  const { schools, common } = text;
  const page = await openApp(await signInDemo('admin'));
  await openLink(page, 'homerooms');
  await capture(page, 'homerooms');
  await pressButton(page, schools.homerooms.add);
  await pressButton(page, common.save);
  await capture(page, 'homeroom-form-errors');
  await pressButton(page, common.close);
  await pressButton(page, /วิภา/);
  await capture(page, 'homeroom');
  await pressButton(page, common.more);
  await capture(page, 'homeroom-menu');
  await pressButton(page, common.close);
  await pressButton(page, /วิภา/);
  await capture(page, 'homeroom-teacher');
  await pressButton(page, common.close);
  await pressButton(page, /ชยพล/);
  await capture(page, 'student');
  await pressButton(page, new RegExp(schools.student.edit));
  await capture(page, 'student-form');
});

test('a new school', async ({ openApp, api, capture, text }) => {
  const { organisations, schools } = text;
  const school = await api.createOrganisation('school', 'โรงเรียนบ้านหนองบัว');
  const page = await openApp(school.admin);
  await capture(page, 'checklist');
  await openLink(page, 'homerooms');
  await capture(page, 'homerooms-empty');
  await pressButton(page, schools.roster.start);
  await capture(page, 'import');
  await pressTab(page, schools.roster.sources.text);
  await fillField(page, schools.roster.pasteLabel, '04201\tด.ช.ธนกร ใจดี');
  await pressButton(page, schools.roster.preview);
  await page.getByRole('alert').waitFor();
  await capture(page, 'import-refused');
  await fillField(page, schools.roster.pasteLabel, ROSTER);
  await pressButton(page, schools.roster.preview);
  await page.getByText(schools.roster.notSavedYet).waitFor();
  await capture(page, 'import-preview');
  await pressButton(page, schools.roster.save_other.replace('{{count}}', '7'));
  await page.getByText(schools.roster.doneTitle).waitFor();
  await capture(page, 'import-done');
  await pressButton(page, schools.roster.openHomerooms);

  await pressButton(page, schools.slips.printAll);
  const slips = await receiveSharedFile(page, schools.slips.confirm);
  const slipPage = await page.context().newPage();
  await slipPage.setViewportSize(A4_VIEWPORT);
  await slipPage.setContent(`<meta name="viewport" content="width=device-width">${slips.content}`);
  await capture(slipPage, 'slips');
  await slipPage.close();

  await pressButton(page, /^\S+2\/1/);
  await pressButton(page, /ธนกร/);
  await pressButton(page, schools.login.issue);
  await confirmDialog(page, schools.login.issue);
  await page.getByTestId('activation-code').waitFor();
  await capture(page, 'new-code');

  await school.addMember('student', 'ปุณณ์ รัตนวงศ์', 'invited');
  await school.addMember('student', 'อนันต์ พรหมมา', 'invited');
  await openLink(page, 'joiners');
  await capture(page, 'joiners');
  const email = generateEmail();
  await openLink(page, 'invitations');
  await fillField(page, organisations.invitations.addresses, email);
  await pressButton(page, organisations.invitations.send);
  await page.getByRole('button', { name: email }).waitFor();
  await capture(page, 'invitations');
  const [mail] = await api.listMails(email);
  await openLink(page, mail.body.match(/invitation\?\S+/)[0]);
  await capture(page, 'accept-invitation');
});

test('former students', async ({ api, openApp, capture, text }) => {
  const { organisations, schools, common } = text;
  const { admin } = await api.createOrganisation('school');
  const page = await openApp(admin);
  await openLink(page, 'people');
  await page.getByRole('button', { name: common.roles.teacher, exact: true }).waitFor();
  await pressButton(page, organisations.people.former);
  await capture(page, 'former-students-empty');
  await admin.callApi('POST', '/roster-imports', { students: [STUDENT] });
  await pressButton(page, common.roles.student);
  await pressButton(page, /ธนกร/);
  await pressButton(page, organisations.person.remove.action);
  await confirmDialog(page, organisations.person.remove.action);
  await pressButton(page, organisations.people.former);
  await capture(page, 'former-students');
  await pressButton(page, /ธนกร/);
  await capture(page, 'former-student');
  await pressButton(page, new RegExp(schools.student.restore));
  await capture(page, 'former-student-form');
  await pressButton(page, common.save);
  await page.getByText(schools.student.editDescription).waitFor();
  await capture(page, 'former-student-restored');
});

test('people that cannot load', async ({ openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('admin'));
  await page.route('**/directory?*', route => route.abort());
  await openLink(page, 'people');
  await page.getByText(text.common.loadFailed).waitFor();
  await capture(page, 'people-error');
  await page.context().setOffline(true);
  await openLink(page, 'rollover');
  await capture(page, 'rollover-offline');
});
