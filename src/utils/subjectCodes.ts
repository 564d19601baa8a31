const AREA_LETTERS = {
  mathematics: 'ค',
  science: 'ว',
  thai: 'ท',
  foreignLanguages: 'อ',
  socialStudies: 'ส',
  health: 'พ',
  arts: 'ศ',
  occupations: 'ง',
};
const BASIC_SUBJECT_DIGIT = 1;
const LOWER_SECONDARY_YEAR_COUNT = 3;

/** The usual code of a basic subject, such as ค22102 for Maths in M2, term 2. */
export const suggestSubjectCode = (
  learningArea: keyof typeof AREA_LETTERS,
  level: string,
  termNumber: number
) => {
  const letter = AREA_LETTERS[learningArea];
  const year = Number(level.slice(1));
  if (level.startsWith('P')) return `${letter}1${year}${BASIC_SUBJECT_DIGIT}01`;
  const stageAndYear =
    year > LOWER_SECONDARY_YEAR_COUNT ? `3${year - LOWER_SECONDARY_YEAR_COUNT}` : `2${year}`;
  return `${letter}${stageAndYear}${BASIC_SUBJECT_DIGIT}0${termNumber}`;
};

/** `className` without its course number, such as "คณิตศาสตร์" for "คณิตศาสตร์ 4". */
export const suggestSubject = (className: string) => className.replace(/\s+[0-9๐-๙]+\s*$/, '');
