import { getHost, getNavigationAction, guessMediaType } from './addresses';

test.each([
  'javascript:alert(1)',
  'JAVASCRIPT:x',
  ' javascript:x',
  'data:text/html,x',
  'file:///a',
  'intent://a',
  'rabiang://chats',
])('%s is refused in the page and in its frames', url => {
  expect([getNavigationAction(url, true), getNavigationAction(url, false)]).toEqual([
    'refuse',
    'refuse',
  ]);
});

test.each([
  ['https://example.com', 'load'],
  ['mailto:a@example.com', 'openExternally'],
  ['line://chat', 'confirmApp'],
])('%s leads to %s', (url, expectedAction) => {
  expect(getNavigationAction(url, true)).toBe(expectedAction);
});

test('a frame cannot open another app', () => {
  expect(getNavigationAction('tel:021234567', false)).toBe('refuse');
});

test('a user name is not shown as the host', () => {
  expect(getHost('https://bank.example@other.example/a')).toBe('other.example');
});

test('the media type comes from the extension before the query', () => {
  expect(guessMediaType('https://example.com/a.MP3?v=1.pdf')).toBe('audio');
});
