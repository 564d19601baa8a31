import { changeAppState } from '@test/actions';
import { createFakeAdapters, createFakeRealtime } from '@test/fakeServices';
import { buildId, buildPage, currentPerson } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { MeetingOverlay } from '@/components/meetings/MeetingOverlay';
import { RefusalError } from '@/services/api/errors';
import { useActiveMeeting } from '@/store/activeMeeting';

import { EditMeetingScreen } from './EditMeetingScreen';
import { MeetingListScreen } from './MeetingListScreen';
import { MeetingScreen } from './MeetingScreen';
import { NewMeetingScreen } from './NewMeetingScreen';

const meeting = {
  id: buildId(10),
  kind: 'meeting',
  title: 'Weekly review',
  status: 'live',
  isVideo: true,
  startAt: '2027-01-11T02:00:00Z',
  host: currentPerson,
  classId: null,
  level: null,
  roomNumber: null,
  presentCount: 2,
  allowedActions: ['join'],
  inviteeIds: [],
  partner: null,
  isCancelled: false,
};
const cancelledMeeting = { ...meeting, status: 'ended', isCancelled: true, allowedActions: [] };
const params = { meetingId: meeting.id };
const routes = {
  'GET /meetings': buildPage([meeting]),
  'GET /meetings/:id': meeting,
  'GET /members': buildPage([]),
};

const createFakeRtc = () => ({
  captureMicrophone: async () => ({ kind: 'audio' }),
  captureCamera: async () => ({ kind: 'video' }),
  releaseTrack: jest.fn(),
  TrackView: View,
  ScreenCaptureHost: View,
});

const renderPreJoin = (rtcOverrides = {}) => {
  const rtc = { ...createFakeRtc(), ...rtcOverrides };
  return renderScreen(MeetingScreen, { params, routes, adapters: createFakeAdapters({ rtc }) });
};

beforeEach(() => useActiveMeeting.setState({ meetingId: null }));

test('the list shows how many people are in a live room', async () => {
  await renderScreen(MeetingListScreen, { routes });

  expect(await screen.findByText(/2 people in the room/)).toBeOnTheScreen();
});

test('the list shows no count for a live room that is still empty', async () => {
  const page = buildPage([{ ...meeting, presentCount: 0 }]);

  await renderScreen(MeetingListScreen, { routes: { 'GET /meetings': page } });

  expect(await screen.findByText(currentPerson.displayName)).toBeOnTheScreen();
});

test('a lesson is titled in the app’s language', async () => {
  const lesson = { ...meeting, kind: 'lesson', title: 'Maths 4', level: 'M2', roomNumber: 1 };

  await renderScreen(MeetingListScreen, { routes: { 'GET /meetings': buildPage([lesson]) } });

  expect(await screen.findByText('Maths 4 · M2/1')).toBeOnTheScreen();
});

test('a new meeting needs a title', async () => {
  await renderScreen(NewMeetingScreen, { routes });

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill this in');
});

test('the edit form starts with the saved title', async () => {
  await renderScreen(EditMeetingScreen, { params, routes });

  expect(await screen.findByDisplayValue('Weekly review')).toBeOnTheScreen();
});

test('the preview of a new lesson says when students can come in', async () => {
  await renderScreen(MeetingScreen, {
    params,
    routes: {
      'GET /meetings/:id': { ...meeting, kind: 'lesson', presentCount: 0 },
      'DELETE /meetings/:id': undefined,
    },
    adapters: createFakeAdapters({ rtc: createFakeRtc() }),
  });

  expect(await screen.findByText('Students can come in once you join')).toBeOnTheScreen();
});

test('a refused camera is explained', async () => {
  await renderPreJoin({ captureCamera: () => Promise.reject(new Error('denied')) });

  expect(await screen.findByText('The camera isn’t allowed')).toBeOnTheScreen();
});

test('stopping the video releases the camera', async () => {
  const { adapters } = await renderPreJoin();

  fireEvent.press(await screen.findByRole('button', { name: 'Stop video' }));

  await screen.findByRole('button', { name: 'Start video' });
  expect(adapters.rtc.releaseTrack).toHaveBeenCalledWith({ kind: 'video' });
});

test('the camera is released in the background', async () => {
  const { adapters } = await renderPreJoin();
  await screen.findByRole('button', { name: 'Stop video' });

  await changeAppState('background');

  expect(adapters.rtc.releaseTrack).toHaveBeenCalledWith({ kind: 'video' });
});

test('with the media server down, joining explains and offers a retry', async () => {
  const { realtime } = await renderPreJoin();
  realtime.sendEvent.mockRejectedValue(new RefusalError(409, { code: 'media_unavailable' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Join' }));

  expect(await screen.findByText(/meeting service isn’t answering/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a call that the media server cannot connect says so', async () => {
  const realtime = createFakeRealtime();
  realtime.sendEvent.mockRejectedValue(new RefusalError(409, { code: 'call_failed' }));

  await renderScreen(MeetingScreen, {
    params,
    realtime,
    routes: {
      'GET /meetings/:id': { ...meeting, kind: 'directCall' },
      'POST /meetings/:id/decline': undefined,
    },
    adapters: createFakeAdapters({ rtc: createFakeRtc() }),
  });

  expect(await screen.findByText('The call couldn’t be connected')).toBeOnTheScreen();
});

test('a second room does not open while the phone is in one', async () => {
  await renderPreJoin();
  await screen.findByRole('button', { name: 'Stop video' });

  await act(async () => useActiveMeeting.setState({ meetingId: buildId(11) }));

  expect(screen.getByText('You’re in another room')).toBeOnTheScreen();
});

test('a cancelled meeting says so', async () => {
  await renderScreen(MeetingScreen, { params, routes: { 'GET /meetings/:id': cancelledMeeting } });

  expect(await screen.findByText('This meeting was cancelled')).toBeOnTheScreen();
});

describe('when the host cancels during the camera preview', () => {
  const MeetingScreenWithOverlay = props => (
    <>
      <MeetingScreen {...props} />
      <MeetingOverlay />
    </>
  );

  const cancelDuringPreview = async () => {
    const getMeeting = jest.fn().mockReturnValue({ ...meeting, status: 'scheduled' });
    const { adapters, realtime } = await renderScreen(MeetingScreenWithOverlay, {
      params,
      routes: { 'GET /meetings/:id': getMeeting },
      adapters: createFakeAdapters({ rtc: createFakeRtc() }),
    });
    await screen.findByRole('button', { name: 'Stop video' });
    getMeeting.mockReturnValue(cancelledMeeting);
    await act(async () =>
      realtime.receiveEvent('meeting:listChanged', { ...params, status: 'ended' })
    );
    return adapters.rtc;
  };

  test('the invitee is told', async () => {
    await cancelDuringPreview();

    expect(await screen.findByText('This meeting was cancelled')).toBeOnTheScreen();
  });

  test('the camera is released', async () => {
    const rtc = await cancelDuringPreview();

    await waitFor(() => expect(rtc.releaseTrack).toHaveBeenCalledWith({ kind: 'video' }));
  });
});

describe('closing the camera preview', () => {
  const CANCEL_ROUTE = 'DELETE /meetings/:id';

  const closePreview = async overrides => {
    const { calls } = await renderScreen(MeetingScreen, {
      params,
      routes: { 'GET /meetings/:id': { ...meeting, ...overrides }, [CANCEL_ROUTE]: undefined },
      adapters: createFakeAdapters({ rtc: createFakeRtc() }),
    });
    await screen.findByRole('button', { name: 'Join' });
    await screen.unmountAsync();
    return calls.map(call => call.route);
  };

  test('cancels the lesson that this teacher started', async () => {
    expect(await closePreview({ kind: 'lesson' })).toContain(CANCEL_ROUTE);
  });

  test('keeps a lesson that another teacher started', async () => {
    const host = { ...currentPerson, id: buildId(12) };

    expect(await closePreview({ kind: 'lesson', host })).not.toContain(CANCEL_ROUTE);
  });

  test('keeps the host’s scheduled meeting', async () => {
    expect(await closePreview({ status: 'scheduled' })).not.toContain(CANCEL_ROUTE);
  });
});
