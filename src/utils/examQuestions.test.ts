import { formatNumberRanges } from './examQuestions';

test.each([
  [[3], '3'],
  [[1, 2, 4], '1, 2, 4'],
  [[2, 4, 5, 6, 7, 9], '2, 4–7, 9'],
])('%j is formatted as %s', (numbers, expectedText) => {
  expect(formatNumberRanges(numbers)).toBe(expectedText);
});
