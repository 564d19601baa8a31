import { confirmDialog, fillField, findText, openLink, pressButton } from './support/actions';
import { createConversation } from './support/chat';
import { createClass } from './support/classes';
import { expect } from './support/fixtures';
import { expectMovingVideo, JANUS_TIMEOUT_SECONDS, test } from './support/meetings';
import { isJanusInstalled } from '../dev/scripts/janus';

test.skip(!isJanusInstalled(), 'Janus is not on PATH');

const MIN_CAPTION_GAP = 12;

const manageGuest = async (host, action) => {
  await pressButton(host, 'Participants (2)');
  await pressButton(host, 'Manage Gus Guest');
  await host.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
};

const shareScreen = async page => {
  await pressButton(page, 'More');
  await pressButton(page, 'Share screen');
};

test.describe(() => {
  test.use({ hasOwnServer: true });

  test('acceptance 7: a shared screen is seen, and goes on past 60 minutes', async ({
    room,
    api,
  }) => {
    await shareScreen(room.host);
    await expectMovingVideo(room.guest.getByTestId('shared-screen'));

    await api.advanceClock(61 * 60);
    await room.guest.waitForTimeout((JANUS_TIMEOUT_SECONDS + 5) * 1000);

    await expectMovingVideo(room.guest.getByTestId('shared-screen'));
  });
});

test('after a network change there is one tile, with media both ways', async ({ room }) => {
  await expectMovingVideo(room.guestTile);

  await room.guest.context().setOffline(true);
  await findText(room.guest, 'Reconnecting…').waitFor();
  await room.guest.context().setOffline(false);
  await findText(room.guest, 'Reconnecting…').waitFor({ state: 'hidden' });

  await expect(room.host.getByTestId(/^tile-/)).toHaveCount(2);
  await expectMovingVideo(room.guestTile);
  await expectMovingVideo(room.hostTile);
  for (const page of [room.host, room.guest]) {
    await expect
      .poll(() => page.locator('audio').evaluate(audio => audio.currentTime))
      .toBeGreaterThan(0);
  }
});

test('the host mutes a guest', async ({ room }) => {
  await manageGuest(room.host, 'Mute');

  await expect(room.guest.getByRole('button', { name: 'Unmute' })).toBeVisible();
});

test('the host removes a guest', async ({ room }) => {
  await manageGuest(room.host, 'Remove from the room');
  await confirmDialog(room.host, 'Remove');

  await expect(findText(room.guest, 'The host removed you from this room')).toBeVisible();
});

test('a share that is stopped can be started again', async ({ room }) => {
  const sharedScreen = room.guest.getByTestId('shared-screen');
  await shareScreen(room.host);
  await expectMovingVideo(sharedScreen);

  await pressButton(room.host, 'Stop sharing');
  await sharedScreen.waitFor({ state: 'hidden' });
  await shareScreen(room.host);

  await expectMovingVideo(sharedScreen);
});

test('a new meeting appears for its invitee', async ({ api, openApp }) => {
  const company = await api.createOrganisation('work');
  const guest = await openApp(await company.addMember('member', 'Gus Guest'));
  const host = await openApp(company.admin);

  await pressButton(host, 'Meeting rooms');
  await pressButton(host, 'New meeting');
  await fillField(host, 'Title', 'Launch plan');
  await host.getByRole('checkbox', { name: 'Gus Guest' }).click();
  await pressButton(host, 'Save');
  await pressButton(guest, 'Meeting rooms');

  await expect(findText(guest, 'Launch plan')).toBeVisible();
});

test('control captions stay apart on a narrow phone', async ({ room: { guest } }) => {
  const getCaptionBox = (name: string) =>
    guest.getByRole('button', { name }).getByText(/\w/).boundingBox();
  await guest.setViewportSize({ width: 360, height: 640 });

  await pressButton(guest, 'Raise hand');

  const hand = await getCaptionBox('Lower hand');
  const video = await getCaptionBox('Stop video');
  expect(hand.x - (video.x + video.width)).toBeGreaterThanOrEqual(MIN_CAPTION_GAP);
});

test('a student joins a started lesson from Home', async ({ api, openApp }) => {
  const school = await api.createOrganisation('school');
  const studentMember = await school.addMember('student', 'Nicha');
  const classId = await createClass(school.admin, [studentMember]);
  const [teacher, student] = await Promise.all([openApp(school.admin), openApp(studentMember)]);

  await openLink(teacher, `classes/${classId}`);
  await pressButton(teacher, 'Start lesson');
  await pressButton(teacher, 'Join');
  await pressButton(student, /Maths 4.*Join now/);
  await pressButton(student, 'Join');

  await expectMovingVideo(student.getByTestId(`tile-${school.admin.userId}`));
});

test('a video call rings, connects and ends for both', async ({ api, openApp }) => {
  const company = await api.createOrganisation('work');
  const calleeMember = await company.addMember('member', 'Gus Guest');
  const conversationId = await createConversation(company.admin, [calleeMember]);
  const [caller, callee] = await Promise.all([openApp(company.admin), openApp(calleeMember)]);

  await openLink(caller, `chats/${conversationId}`);
  await pressButton(caller, 'Video call');
  await pressButton(callee, 'Accept');
  await expectMovingVideo(caller.getByTestId(`tile-${calleeMember.userId}`));
  await pressButton(callee, 'Hang up');

  await expect(findText(caller, 'Call ended')).toBeVisible();
});

test('a call can be answered while a sheet is open', async ({ api, openApp }) => {
  const company = await api.createOrganisation('work');
  const calleeMember = await company.addMember('member', 'Gus Guest');
  const conversationId = await createConversation(company.admin, [calleeMember]);
  const [caller, callee] = await Promise.all([openApp(company.admin), openApp(calleeMember)]);
  await pressButton(callee, 'Meeting rooms');
  await pressButton(callee, 'New meeting');
  await pressButton(callee, /^Starts \(Date\)/);
  await callee.getByRole('dialog').waitFor();

  await openLink(caller, `chats/${conversationId}`);
  await pressButton(caller, 'Voice call');
  await pressButton(callee, 'Accept');

  await expect(callee.getByTestId(`tile-${company.admin.userId}`)).toBeVisible();
  await expect(callee.getByRole('dialog')).toBeHidden();
});

test('a student who is removed from the class leaves its lesson', async ({ api, openApp }) => {
  const school = await api.createOrganisation('school');
  const studentMember = await school.addMember('student', 'Nicha');
  const classId = await createClass(school.admin, [studentMember]);
  const { meetingId } = await school.admin.callApi('POST', `/classes/${classId}/live-lesson`);
  const [teacher, student] = await Promise.all([openApp(school.admin), openApp(studentMember)]);
  for (const page of [teacher, student]) {
    await openLink(page, `meetings/${meetingId}`);
    await pressButton(page, 'Join');
    await page.getByRole('button', { name: /^Participants/ }).waitFor();
  }

  await school.admin.callApi('DELETE', `/classes/${classId}/members/${studentMember.userId}`);

  await expect(findText(student, 'The host removed you from this room')).toBeVisible();
});

test('closing the preview of a new lesson cancels it', async ({ api, openApp }) => {
  const school = await api.createOrganisation('school');
  const classId = await createClass(school.admin, [await school.addMember('student', 'Nicha')]);
  const teacher = await openApp(school.admin);
  await openLink(teacher, `classes/${classId}`);
  await pressButton(teacher, 'Start lesson');
  await findText(teacher, 'Students can come in once you join').waitFor();

  await pressButton(teacher, 'Close');

  await expect
    .poll(() => school.admin.callApi('GET', `/classes/${classId}/live-lesson`))
    .toEqual({ liveMeetingId: null });
});
