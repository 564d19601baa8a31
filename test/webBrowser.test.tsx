// Runs react-native-webview's JavaScript over a stand-in for its native view. The events are those
// that RNCWebViewImpl.m and RNCWebViewClient.java send.
import { createFakeAdapters } from '@test/fakeServices';
import { calendarLink } from '@test/fixtures/portal';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';

import { NativeWebView } from '@/adapters/native/NativeWebView';
import { PortalItemScreen } from '@/screens/portal/PortalItemScreen';

jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => {
  const { createElement } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: props => createElement(View, { ...props, testID: 'nativeView' }),
    Commands: {
      goBack: jest.fn(),
      goForward: jest.fn(),
      reload: jest.fn(),
      injectJavaScript: jest.fn(),
    },
  };
});

const mockDeleteAllData = jest.fn();
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: name =>
    name === 'WebStorage' ? { deleteAllData: mockDeleteAllData } : null,
}));

const OTHER_URL = 'https://other.example/page';
const testOnIos = Platform.OS === 'ios' ? test : test.skip;
const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

const sendNativeEvent = (handlerName, fields) =>
  act(async () =>
    screen.getByTestId('nativeView').props[handlerName]({
      nativeEvent: { canGoBack: false, canGoForward: false, ...fields },
      persist: jest.fn(),
      preventDefault: jest.fn(),
      isDefaultPrevented: () => true,
    })
  );

const requestUrl = url =>
  sendNativeEvent('onShouldStartLoadWithRequest', { url, lockIdentifier: 1 });

const loadPage = async page => {
  await sendNativeEvent('onLoadingStart', page);
  await sendNativeEvent('onLoadingFinish', page);
};

const failLoad = async url => {
  await sendNativeEvent('onLoadingStart', { url });
  await sendNativeEvent('onLoadingError', { url: calendarLink.url });
};

const pressButton = name => act(async () => fireEvent.press(screen.getByRole('button', { name })));

const openBrowser = async () => {
  const openUrl = jest.fn(async () => true);
  await renderScreen(PortalItemScreen, {
    params: { itemId: calendarLink.id },
    routes: {
      'GET /portal': { sections: [], items: [calendarLink] },
      'POST /portal/items/:id/opens': undefined,
    },
    adapters: createFakeAdapters({ WebView: NativeWebView, externalApps: { openUrl } }),
  });
  await screen.findByTestId('nativeView');
  await loadPage({ url: calendarLink.url });
  return { openUrl };
};

beforeEach(() => jest.clearAllMocks());

test('a visit starts without the local storage of the last one', async () => {
  await openBrowser();

  expect(mockDeleteAllData).toHaveBeenCalledTimes(1);
});

test('a blocked address is explained', async () => {
  await openBrowser();

  await requestUrl('intent://scan#Intent;end');

  expect(screen.getByText('That link was blocked because it isn’t safe')).toBeOnTheScreen();
});

test('an intent address is not handed to the system', async () => {
  const { openUrl } = await openBrowser();

  await requestUrl('intent://scan#Intent;end');

  expect(openUrl).not.toHaveBeenCalled();
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('a phone number goes to the dialler', async () => {
  const { openUrl } = await openBrowser();

  await requestUrl('tel:021234567');

  expect(openUrl).toHaveBeenCalledWith('tel:021234567');
});

test('the header follows the page to another host', async () => {
  await openBrowser();

  await loadPage({ url: 'http://other.example/' });

  expect(screen.getByText('Not secure · other.example')).toBeOnTheScreen();
});

test('a new window loads in the same view', async () => {
  await openBrowser();

  await sendNativeEvent('onOpenWindow', { targetUrl: OTHER_URL });

  expect(Commands.injectJavaScript.mock.calls[0][1]).toContain(`location.assign("${OTHER_URL}")`);
});

test('a new window with a javascript address is not loaded', async () => {
  await openBrowser();

  await sendNativeEvent('onOpenWindow', { targetUrl: 'javascript:void(0)' });

  expect(Commands.injectJavaScript).not.toHaveBeenCalled();
});

test.each([
  ['Previous page', 'canGoBack', 'goBack'],
  ['Next page', 'canGoForward', 'goForward'],
])('"%s" works once the page reports %s', async (buttonName, flagName, commandName) => {
  await openBrowser();
  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  await loadPage({ url: OTHER_URL, [flagName]: true });

  await pressButton(buttonName);

  expect(Commands[commandName]).toHaveBeenCalledTimes(1);
});

testOnAndroid('a retry reloads the same view, which keeps its cookies', async () => {
  await openBrowser();
  await failLoad(OTHER_URL);

  await pressButton('Reload');

  expect(Commands.reload).toHaveBeenCalledTimes(1);
});

test('a retry after the page’s process ends mounts a new view at the same page', async () => {
  await openBrowser();
  await loadPage({ url: OTHER_URL });
  await sendNativeEvent(
    Platform.select({ ios: 'onContentProcessDidTerminate', android: 'onRenderProcessGone' })
  );

  await pressButton('Reload');

  expect(screen.getByTestId('nativeView').props.newSource.uri).toBe(OTHER_URL);
});

testOnIos('a confirmed download opens in the phone’s browser', async () => {
  const { openUrl } = await openBrowser();
  await sendNativeEvent('onFileDownload', { downloadUrl: OTHER_URL });

  await pressButton('Open');

  expect(openUrl).toHaveBeenCalledWith(OTHER_URL);
});

testOnIos('a download leaves the header on the page that stays in view', async () => {
  await openBrowser();
  await sendNativeEvent('onLoadingStart', { url: OTHER_URL });

  await sendNativeEvent('onFileDownload', { downloadUrl: OTHER_URL });

  expect(screen.getByText(calendarLink.host, { includeHiddenElements: true })).toBeOnTheScreen();
});

testOnIos('going back from a link that failed uncovers the page that held it', async () => {
  await openBrowser();
  await failLoad(OTHER_URL);

  await pressButton('Previous page');

  expect(screen.getByText(calendarLink.host)).toBeOnTheScreen();
  expect(Commands.goBack).not.toHaveBeenCalled();
});

testOnIos('a retry of a link that failed loads that link', async () => {
  await openBrowser();
  await failLoad(OTHER_URL);

  await pressButton('Reload');

  expect(Commands.injectJavaScript.mock.calls[0][1]).toContain(OTHER_URL);
});

testOnAndroid('the download toast is in the app’s own words', async () => {
  await openBrowser();

  expect(screen.getByTestId('nativeView').props.downloadingMessage).toBe('Saving to Downloads');
});
