import { gradebook, missingRow, scoredRow } from '@test/fixtures/gradebook';

import { initialiseI18n } from '@/i18n';
import type { Gradebook } from '@/services/api/generated/types.gen';

import { buildClassRecordDocument } from './classRecord';

const renderRecord = (changes: Partial<Gradebook>) => {
  const letterhead = { schoolName: 'Riverside', logoDataUrl: null };
  return buildClassRecordDocument(letterhead, { ...gradebook, ...changes }, []).body.markup;
};

beforeAll(() => initialiseI18n('en'));

test('the record of a primary first term shows a student’s ร', () => {
  const outcome = { ...missingRow.outcome, flag: 'incomplete', originalGrade: null } as const;

  expect(renderRecord({ isGraded: false, rows: [{ ...missingRow, outcome }] })).toContain('>ร<');
});

test('the 51st student starts a page that repeats the heading', () => {
  const markup = renderRecord({ rows: Array(51).fill(scoredRow) });

  expect(markup.match(/Results · Maths 4/g)).toHaveLength(2);
});

test('each teacher has a signature line', () => {
  const markup = renderRecord({ teacherNames: ['Somsri', 'Tida'] });

  expect(markup.match(/<p>Teacher<\/p>/g)).toHaveLength(2);
});
