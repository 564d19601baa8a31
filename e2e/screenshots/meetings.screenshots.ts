import { test as base } from './fixtures';
import { isJanusInstalled } from '../../dev/scripts/janus';
import { findText, openLink, pressButton } from '../support/actions';
import { createConversation } from '../support/chat';
import { createClass } from '../support/classes';
import { expectMovingVideo, provideJanus, scheduleMeeting } from '../support/meetings';

const test = base.extend({ serverEnv: [provideJanus, { scope: 'worker' }] });

test('list and form', async ({ api, openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('manager'));
  await openLink(page, 'meetings');
  await capture(page, 'list');
  await pressButton(page, text.meetings.create);
  await capture(page, 'form');
  const emptyPage = await openApp((await api.createOrganisation('work')).admin);
  await openLink(emptyPage, 'meetings');
  await capture(emptyPage, 'empty');
});

test('live lesson', async ({ api, openApp, capture, text }) => {
  test.skip(!isJanusInstalled(), 'Janus is not on PATH');
  const school = await api.createOrganisation('school');
  const teacher = await school.addMember('teacher', 'สมศรี ใจงาม');
  const student = await school.addMember('student', 'ณิชา แสงทอง');
  const classId = await createClass(teacher, [student], 'คณิตศาสตร์ 4');
  const teacherPage = await openApp(teacher);
  await openLink(teacherPage, `classes/${classId}`);
  await pressButton(teacherPage, text.meetings.lesson.start);
  await findText(teacherPage, text.meetings.lesson.opensOnJoin).waitFor();
  await capture(teacherPage, 'lesson-preview');
  await pressButton(teacherPage, text.meetings.join);
  await teacherPage.getByTestId(`tile-${teacher.userId}`).waitFor();
  const page = await openApp(student);
  await openLink(page, 'meetings');
  await capture(page, 'live-lesson');
});

test('cancelled meeting', async ({ api, openApp, capture, text }) => {
  const company = await api.createOrganisation('work');
  const invitee = await company.addMember('member', 'ปวีณา คงเจริญ');
  const meeting = await scheduleMeeting(company.admin, [invitee], 'ประชุมทีมประจำสัปดาห์');
  const page = await openApp(invitee);
  await openLink(page, `meetings/${meeting.id}`);
  await findText(page, text.meetings.nobodyPresent).waitFor();
  await company.admin.callApi('DELETE', `/meetings/${meeting.id}`);
  await findText(page, text.meetings.closed.cancelled).waitFor();
  await capture(page, 'cancelled');
});

test('room', async ({ openApp, signInDemo, capture, text }) => {
  test.skip(!isJanusInstalled(), 'Janus is not on PATH');
  const { controls } = text.meetings;
  const [hostMember, ...guestMembers] = await Promise.all(
    ['teacher', 'student', 'student2'].map(signInDemo)
  );
  const meeting = await scheduleMeeting(hostMember, guestMembers, 'ติวก่อนสอบกลางภาค');
  const [host, guest, otherGuest] = await Promise.all(
    [hostMember, ...guestMembers].map(member => openApp(member))
  );
  for (const page of [host, guest, otherGuest]) {
    await openLink(page, `meetings/${meeting.id}`);
    await pressButton(page, controls.cameraOff);
    if (page === guest) await capture(page, 'pre-join');
    await pressButton(page, text.meetings.join);
  }
  await pressButton(otherGuest, controls.raiseHand);
  await capture(host, 'room');
  await pressButton(host, text.common.more);
  await capture(host, 'more');
  await pressButton(host, controls.shareScreen);
  await expectMovingVideo(guest.getByTestId('shared-screen'));
  await capture(guest, 'shared-screen');
  await pressButton(host, /\(3\)/);
  await capture(host, 'participants');
  await otherGuest.context().setOffline(true);
  await findText(otherGuest, text.meetings.reconnecting).waitFor();
  await capture(otherGuest, 'reconnecting');
  await hostMember.callApi('POST', `/meetings/${meeting.id}/end`);
  await capture(guest, 'ended');
});

test('call', async ({ openApp, signInDemo, capture, text }) => {
  test.skip(!isJanusInstalled(), 'Janus is not on PATH');
  const { call, controls } = text.meetings;
  const [callerMember, calleeMember] = await Promise.all(['manager', 'member'].map(signInDemo));
  const [caller, callee] = await Promise.all([openApp(callerMember), openApp(calleeMember)]);
  await openLink(caller, `chats/${await createConversation(callerMember, [calleeMember])}`);
  await pressButton(caller, call.voice);
  await findText(caller, call.ringing).waitFor();
  await capture(caller, 'ringing');
  await capture(callee, 'incoming-call');
  await pressButton(callee, call.accept);
  await caller.getByTestId(`tile-${calleeMember.userId}`).waitFor();
  await capture(caller, 'voice-call');
  for (const page of [caller, callee]) await pressButton(page, controls.cameraOn);
  await expectMovingVideo(caller.getByTestId(`tile-${calleeMember.userId}`));
  await capture(caller, 'video-call');
  await pressButton(callee, call.hangUp);
  await capture(caller, 'call-ended');
  await pressButton(caller, text.common.done);
  await pressButton(caller, call.video);
  await pressButton(callee, call.decline);
  await pressButton(caller, text.common.done);
  await capture(caller, 'call-entries');
});

test('refusals', async ({ api, openApp, capture, text }) => {
  const company = await api.createOrganisation('work');
  const guest = await company.addMember('member', 'ปวีณา คงเจริญ');
  const title = 'ประชุมทบทวนแผนงานประจำไตรมาสของฝ่ายขายและการตลาด';
  const meeting = await scheduleMeeting(company.admin, [guest], title);
  const page = await openApp(guest);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('denied'));
  });
  await openLink(page, `meetings/${meeting.id}`);
  await findText(page, text.meetings.denied.message).waitFor();
  await capture(page, 'permissions-denied');
  await page.context().setOffline(true);
  await pressButton(page, text.meetings.join);
  await findText(page, text.meetings.joinFailed).waitFor();
  await capture(page, 'join-failed');

  const startAt = new Date(Date.now() + 86_400_000).toISOString();
  const body = { title, startAt, inviteeIds: [guest.userId] };
  await company.admin.callApi('PUT', `/meetings/${meeting.id}`, body);
  const earlyPage = await openApp(guest);
  await openLink(earlyPage, `meetings/${meeting.id}`);
  await capture(earlyPage, 'not-started');
});

base('call without a media server', async ({ api, openApp, capture, text }) => {
  const company = await api.createOrganisation('work');
  const callee = await company.addMember('member', 'ปวีณา คงเจริญ');
  const page = await openApp(company.admin);
  await openLink(page, `chats/${await createConversation(company.admin, [callee])}`);
  await pressButton(page, text.meetings.call.voice);
  await findText(page, text.meetings.errors.media_unavailable).waitFor();
  await capture(page, 'call-failed');
  await pressButton(page, text.common.done);
  await capture(page, 'call-failed-entry');
});
