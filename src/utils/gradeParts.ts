import type { GradePart } from '@/services/api/generated/types.gen';

// In order of precedence: "ก่อนกลางภาค" also contains "กลางภาค".
const TITLE_PATTERNS: [GradePart, RegExp][] = [
  ['beforeMidterm', /ก่อน(สอบ)?กลางภาค|\b(before( the)?|pre)[ -]?mid[ -]?term/i],
  ['afterMidterm', /หลัง(สอบ)?กลางภาค|ก่อน(สอบ)?ปลายภาค|\b(after( the)?|post)[ -]?mid[ -]?term/i],
  ['midterm', /กลางภาค|\bmid[ -]?term/i],
  ['final', /ปลายภาค|ปลายปี|\bfinal (exam|test)|\bfinals?$/i],
];

/** The gradebook part that `title` names, or null if it names none. */
export const findGradePartInTitle = (title: string) =>
  TITLE_PATTERNS.find(([, pattern]) => pattern.test(title.trim()))?.[0] ?? null;
