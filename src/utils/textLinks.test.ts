import { splitLinks } from './textLinks';

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['ดูที่https://example.com/aนะ', ['https://example.com/a']],
  ['(www.example.com)', ['https://www.example.com']],
  ['javascript:alert(1) file:///notes', []],
  ['โทร081-234-5678นะ', ['tel:0812345678']],
  ['0812345678, 02 123 4567 or 053-123456.', ['tel:0812345678', 'tel:021234567', 'tel:053123456']],
  ['+66 81 234 5678', ['tel:+66812345678']],
  ['08-1234-5678 0-2123-4567', ['tel:0812345678', 'tel:021234567']],
  ['https://example.com/0812345678', ['https://example.com/0812345678']],
  ['081-2-34567-8 INV-0812345678 1081234567890 08123456789', []],
])('finds the links in %s', (text, expectedUrls) => {
  const segments = splitLinks(text);

  expect(segments.flatMap(segment => segment.url ?? [])).toEqual(expectedUrls);
  expect(segments.map(segment => segment.text).join('')).toBe(text);
});
