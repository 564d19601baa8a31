import { createRefusal } from '@test/fakeApi';
import {
  autoClosedSession,
  checkedInState,
  checkedOutState,
  checkInWeek,
  createLocationAdapters,
  officeFix,
} from '@test/fixtures/checkIn';
import { buildId, currentPerson } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { RecordingIndicator } from '@/components/checkIn/RecordingIndicator';
import { FixedColumnGrid } from '@/components/ui';
import { POSITION_INTERVAL_MS } from '@/hooks/checkIn/usePositionRecording';

import { CheckInHistoryScreen } from './CheckInHistoryScreen';
import { CheckInScreen } from './CheckInScreen';
import { CheckInSessionScreen } from './CheckInSessionScreen';
import { CheckInZoneScreen } from './CheckInZoneScreen';
import { WorkHoursScreen } from './WorkHoursScreen';

const routes = {
  'GET /check-in': checkedOutState,
  'GET /check-in/rules': { zone: null, maxAccuracyM: 100 },
  'GET /check-in/week': checkInWeek,
  'POST /check-in/sessions': checkedInState,

  'PUT /check-in/position': checkedInState,
};

const pressButton = async (name: string) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};
const listBodies = (calls, route) =>
  calls.filter(call => call.route === route).map(call => call.body);

afterEach(() => jest.useRealTimers());

test.each([
  ['denied', 'Allow location to check in'],
  ['servicesOff', 'Location is turned off'],
  ['approximate', 'Turn on precise location'],
])('access=%s explains itself and sends no check-in', async (access, expectedTitle) => {
  const { calls } = await renderScreen(CheckInScreen, {
    routes,
    adapters: createLocationAdapters(access),
  });

  await pressButton('Check in');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(listBodies(calls, 'POST /check-in/sessions')).toEqual([]);
});

test('a poor fix shows the accuracy refusal', async () => {
  const refuseRequest = () => Promise.reject(createRefusal(409, 'location_inaccurate'));
  await renderScreen(CheckInScreen, {
    routes: { ...routes, 'POST /check-in/sessions': refuseRequest },
    adapters: createLocationAdapters(),
  });

  await pressButton('Check in');

  expect(await screen.findByText('Your location isn’t accurate enough')).toBeOnTheScreen();
});

test('a double tap sends one check-in', async () => {
  const { calls } = await renderScreen(CheckInScreen, {
    routes,
    adapters: createLocationAdapters(),
  });
  const button = await screen.findByRole('button', { name: 'Check in' });

  fireEvent.press(button);
  fireEvent.press(button);

  await waitFor(() =>
    expect(listBodies(calls, 'POST /check-in/sessions')).toMatchObject([officeFix])
  );
});

test('an open session sends the position at once and again after 5 minutes', async () => {
  jest.useFakeTimers();
  const { calls } = await renderScreen(RecordingIndicator, {
    routes: { ...routes, 'GET /check-in': checkedInState },
    adapters: createLocationAdapters(),
  });
  await screen.findByText('Recording location');

  await act(() => jest.advanceTimersByTimeAsync(POSITION_INTERVAL_MS + 1_000));

  expect(listBodies(calls, 'PUT /check-in/position')).toHaveLength(2);
});

test('without an open session, the location is never read', async () => {
  jest.useFakeTimers();
  const { adapters } = await renderScreen(RecordingIndicator, {
    routes,
    adapters: createLocationAdapters(),
  });

  await act(() => jest.advanceTimersByTimeAsync(POSITION_INTERVAL_MS + 1_000));

  expect(adapters.locationProvider.getFix).not.toHaveBeenCalled();
});

test('history shows a session in the organisation’s time zone', async () => {
  await renderScreen(CheckInHistoryScreen, { routes });

  expect(await screen.findByText('09:00 – 12:30')).toBeOnTheScreen();
});

test('a correction needs a reason', async () => {
  await renderScreen(CheckInSessionScreen, {
    params: { sessionId: autoClosedSession.id },
    routes: { 'GET /check-in/sessions/:sessionId': autoClosedSession },
  });

  await pressButton('Send request');

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
});

test('withdrawing a pending correction brings back the form', async () => {
  const { endAt } = autoClosedSession;
  const correction = {
    originalEndAt: endAt,
    endAt,
    reason: 'Typo',
    status: 'pending',
    decidedBy: null,
  };
  let session = { ...autoClosedSession, correction, allowedActions: ['withdrawCorrection'] };
  await renderScreen(CheckInSessionScreen, {
    params: { sessionId: session.id },
    routes: {
      'GET /check-in/sessions/:sessionId': () => session,
      'DELETE /check-in/sessions/:sessionId/correction': () => void (session = autoClosedSession),
    },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Withdraw request' }));
  await pressButton('Withdraw');

  expect(await screen.findByRole('button', { name: 'Send request' })).toBeOnTheScreen();
});

test('an admin centres the zone on their own position', async () => {
  const { calls } = await renderScreen(CheckInZoneScreen, {
    routes: { ...routes, 'PUT /check-in/zone': () => new Promise(() => undefined) },
    adapters: createLocationAdapters(),
  });

  await pressButton('Use my location');
  await pressButton('Save');

  const expectedZone = { lat: officeFix.lat, lng: officeFix.lng, radiusM: 200 };
  await waitFor(() => expect(listBodies(calls, 'PUT /check-in/zone')).toEqual([expectedZone]));
});

test('the attendance PDF keeps markup in a name as text', async () => {
  const person = { ...currentPerson, displayName: '<b>Anan</b>' };
  const people = [
    { person, secondsByDay: checkInWeek.secondsByDay, checkedInAt: null, autoClosedCount: 0 },
  ];
  const report = { ...checkInWeek, people, pendingCorrectionCount: 0 };
  const { adapters } = await renderScreen(WorkHoursScreen, {
    routes: { 'GET /check-in/attendance': report },
  });
  await screen.findByText(person.displayName);

  await pressButton('Export');
  await pressButton('PDF');

  await waitFor(() => expect(adapters.printer.sharePdf).toHaveBeenCalled());
  expect(adapters.printer.sharePdf.mock.calls[0][0].html).toContain('&#60;b&#62;Anan');
});

const buildHours = (idNumber, displayName, secondsByDay) => ({
  person: { ...currentPerson, id: buildId(idNumber), displayName },
  secondsByDay,
  checkedInAt: null,
  autoClosedCount: 0,
});

test('“Not in today” lists only the people without hours today', async () => {
  const people = [buildHours(1, 'Anan', [60, 0]), buildHours(2, 'Mali', [0, 60])];
  await renderScreen(WorkHoursScreen, {
    routes: { 'GET /check-in/attendance': { ...checkInWeek, people, pendingCorrectionCount: 0 } },
  });

  await pressButton('Not in today · 1');

  expect(screen.getAllByText(/Anan|Mali/).map(name => name.props.children)).toEqual(['Anan']);
});

test('a month has a cell for each person and day', async () => {
  const days = Array.from({ length: 19 }, (_, index) => `2027-01-${index + 10}`);
  const people = [buildHours(1, 'Anan', [0, 12_600])];
  await renderScreen(WorkHoursScreen, {
    routes: {
      'GET /check-in/attendance': { ...checkInWeek, days, people, pendingCorrectionCount: 0 },
    },
  });

  expect(await screen.findByRole('button', { name: 'Anan, 11 Jan: 3:30' })).toBeOnTheScreen();
});

test('a month opens scrolled to today', async () => {
  const days = Array.from(
    { length: 31 },
    (_, index) => `2027-01-${String(index + 1).padStart(2, '0')}`
  );
  const people = [buildHours(1, 'Anan', [])];
  const report = { ...checkInWeek, days, today: '2027-01-31', people, pendingCorrectionCount: 0 };
  await renderScreen(WorkHoursScreen, { routes: { 'GET /check-in/attendance': report } });
  await screen.findByTestId(`month-row-${people[0].person.id}`);

  const { initialScrollX, scrollingWidth } = screen.UNSAFE_getByType(FixedColumnGrid).props;

  expect(scrollingWidth - initialScrollX).toBeLessThan(Dimensions.get('window').width);
});

test('without a fix, the screen says so and sends no check-in', async () => {
  const adapters = createLocationAdapters();
  adapters.locationProvider.getFix.mockRejectedValue(new Error('timeout'));
  const { calls } = await renderScreen(CheckInScreen, { routes, adapters });

  await pressButton('Check in');

  expect(await screen.findByText('Couldn’t find your location')).toBeOnTheScreen();
  expect(listBodies(calls, 'POST /check-in/sessions')).toEqual([]);
});
