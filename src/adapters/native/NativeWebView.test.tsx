import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createOnShouldStartLoadWithRequest } from 'react-native-webview/lib/WebViewShared';

import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => {
  const { View } = jest.requireActual('react-native');
  return { WebView: props => <View testID="webView" {...props} /> };
});

test('the library asks about an intent address, and does not hand it to the system', () => {
  const shouldLoad = jest.fn(() => false);
  const finishRequest = jest.fn();
  render(<NativeWebView ref={null} initialUrl="https://example.com/" shouldLoad={shouldLoad} />);
  const { originWhitelist, onShouldStartLoadWithRequest } = screen.getByTestId('webView').props;
  const handleRequest = createOnShouldStartLoadWithRequest(
    finishRequest,
    originWhitelist,
    onShouldStartLoadWithRequest
  );

  handleRequest({ nativeEvent: { url: 'intent://scan', lockIdentifier: 1 } });

  expect(shouldLoad).toHaveBeenCalledWith('intent://scan', true);
  expect(finishRequest).toHaveBeenCalledWith(false, 'intent://scan', 1);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});
