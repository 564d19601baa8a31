import { splitLinks } from './textLinks';

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['ดูที่https://example.com/aนะ', ['https://example.com/a']],
  ['(www.example.com)', ['https://www.example.com']],
  ['javascript:alert(1) file:///notes', []],
])('finds the links in %s', (text, expectedUrls) => {
  const segments = splitLinks(text);

  expect(segments.flatMap(segment => segment.url ?? [])).toEqual(expectedUrls);
  expect(segments.map(segment => segment.text).join('')).toBe(text);
});
