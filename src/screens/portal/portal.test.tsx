import { pressAndroidBack } from '@test/actions';
import { createFakeAdapters } from '@test/fakeServices';
import { calendarLink, managedCalendarLink } from '@test/fixtures/portal';
import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import { PortalItemFormScreen } from './PortalItemFormScreen';
import { PortalItemScreen } from './PortalItemScreen';
import { PortalManageScreen } from './PortalManageScreen';
import { PortalPasteLinksScreen } from './PortalPasteLinksScreen';
import { PortalScreen } from './PortalScreen';
import { PortalViewAsScreen } from './PortalViewAsScreen';

const renderAsMember = (Screen, item, openUrl = async () => true) =>
  renderScreen(Screen, {
    params: { itemId: item.id },
    routes: {
      'GET /portal': { sections: [], items: [item] },
      'POST /portal/items/:id/opens': undefined,
    },
    adapters: createFakeAdapters({
      VideoPlayer: props => <View testID="player" {...props} />,
      externalApps: { storeName: 'appStore', openUrl: jest.fn(openUrl), canOpenUrl: jest.fn() },
    }),
  });

const renderAsAdmin = (Screen, params = {}, routes = {}) =>
  renderScreen(Screen, {
    params,
    organisation: { role: 'admin', permissions: ['managePortal'] },
    routes: {
      'GET /portal/management': { sections: [], items: [managedCalendarLink] },
      'GET /homerooms': [],
      ...routes,
    },
    adapters: createFakeAdapters({ externalApps: {} }),
  });

test('an app that is not installed falls back to this platform’s store', async () => {
  const app = {
    ...calendarLink,
    kind: 'app',
    appUrl: 'notes://',
    iosStoreUrl: 'https://ios.example/',
    androidStoreUrl: 'https://android.example/',
  };
  const { adapters } = await renderAsMember(PortalScreen, app, async url => url !== 'notes://');

  fireEvent.press(await screen.findByRole('button', { name: 'Calendar' }));

  await waitFor(() =>
    expect(adapters.externalApps.openUrl.mock.calls).toEqual([
      ['notes://'],
      ['https://ios.example/'],
    ])
  );
});

test('media on another host is not sent the session token', async () => {
  await renderAsMember(PortalItemScreen, { ...calendarLink, kind: 'media', mediaType: 'video' });

  const { uri, headers } = (await screen.findByTestId('player')).props;

  expect({ uri, headers }).toEqual({ uri: calendarLink.url, headers: undefined });
});

test('the usage tab shows counts', async () => {
  await renderAsAdmin(PortalManageScreen);

  fireEvent.press(await screen.findByRole('tab', { name: 'Usage' }));

  expect(await screen.findByText('12 opens in all')).toBeOnTheScreen();
});

test('the form’s preview follows the name as it is typed', async () => {
  await renderAsAdmin(PortalItemFormScreen, { itemId: calendarLink.id });

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Term dates');

  expect(await screen.findByText('Term dates')).toBeOnTheScreen();
});

const pasteDuplicateLink = async () => {
  const link = {
    lineNumber: 1,
    title: 'Calendar',
    url: calendarLink.url,
    host: calendarLink.host,
    status: 'duplicate',
  };
  await renderAsAdmin(PortalPasteLinksScreen, {}, { 'POST /portal/links/preview': [link] });

  fireEvent.changeText(await screen.findByLabelText('Links'), calendarLink.url);
  fireEvent.press(screen.getByRole('button', { name: 'Check the links' }));
};

test('a pasted duplicate starts unticked', async () => {
  await pasteDuplicateLink();

  expect(await screen.findByRole('checkbox')).not.toBeChecked();
});

if (Platform.OS === 'android') {
  test('Back returns from the found links to the pasted text', async () => {
    await pasteDuplicateLink();
    await screen.findByRole('checkbox');

    await pressAndroidBack();

    expect(await screen.findByDisplayValue(calendarLink.url)).toBeOnTheScreen();
  });
}

test('view as says when a group sees nothing', async () => {
  await renderAsAdmin(
    PortalViewAsScreen,
    {},
    { 'GET /portal/preview': { sections: [], items: [] } }
  );

  expect(await screen.findByText('They see nothing yet')).toBeOnTheScreen();
});
