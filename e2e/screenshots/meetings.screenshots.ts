import { test as base } from './fixtures';
import { isJanusInstalled } from '../../dev/scripts/janus';
import { openLink, pressButton } from '../support/actions';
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
  await hostMember.callApi('POST', `/meetings/${meeting.id}/end`);
  await capture(guest, 'ended');
});
