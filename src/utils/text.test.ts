import { getGivenName, getInitial, parseTypedNumber } from './text';

test.each([
  ['ด.ช.ธนกร ใจดี', 'ธ'],
  ['เด็กชายเกษม บุญมา', 'ก'],
  ['daniel Brooks', 'D'],
])('the initial of %s is %s', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});

test('a deleted account keeps its whole name', () => {
  expect(getGivenName('Deleted account')).toBe('Deleted account');
});

test.each([
  ['๘', 8],
  [' 1,250.5 ', 1250.5],
  ['', NaN],
  ['1,5', NaN],
  ['1e3', NaN],
])('typed number "%s" is read as %d', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});
