import { suggestSubjectCode } from './subjectCodes';

test.each([
  ['mathematics', 'M2', 2, 'ค22102'],
  ['foreignLanguages', 'M4', 1, 'อ31101'],
  ['thai', 'P4', 2, 'ท14101'],
])('%s in %s, term %d, is %s', (learningArea, level, termNumber, expected) => {
  expect(suggestSubjectCode(learningArea, level, termNumber)).toBe(expected);
});
