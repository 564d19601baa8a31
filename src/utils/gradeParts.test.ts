import { findGradePartInTitle } from './gradeParts';

test.each([
  ['สอบกลางภาค 2/2569', 'midterm'],
  ['Maths Mid-term', 'midterm'],
  ['ข้อสอบปลายภาค', 'final'],
  ['Final exam, term 2', 'final'],
  ['สอบเก็บคะแนนก่อนกลางภาค', 'beforeMidterm'],
  ['สอบย่อยหลังกลางภาค', 'afterMidterm'],
  ['Quiz: final consonants', null],
  ['สอบย่อย: พีทาโกรัส', null],
])('the title "%s" names the part %s', (title, expected) => {
  expect(findGradePartInTitle(title)).toBe(expected);
});
