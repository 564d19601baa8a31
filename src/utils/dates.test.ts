import { createDateFormatter } from './dates';

const thaiFormatter = createDateFormatter({
  language: 'th',
  timeZone: 'Asia/Bangkok',
  dayNames: { yesterday: 'เมื่อวาน', today: 'วันนี้', tomorrow: 'พรุ่งนี้' },
});

test('a Thai date shows the Buddhist year', () => {
  expect(thaiFormatter.formatDate('2027-01-10')).toBe('10 ม.ค. 2570');
});

test('the API gets a Gregorian instant in the time zone of the organisation', () => {
  expect(thaiFormatter.toInstant('2027-01-10', '23:59')).toBe('2027-01-10T16:59:00.000Z');
});

test('the day changes at midnight in the time zone of the organisation', () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-10T16:00:00Z'));

  expect(thaiFormatter.formatDayAndTime('2027-01-10T17:00:00Z')).toBe('พรุ่งนี้ 00:00');
});

test.each([
  ['2027-01-11', 'พรุ่งนี้'],
  ['2027-02-01', '1 ก.พ.'],
  ['2027-09-01', '1 ก.ย. 2570'],
])('the short day of %s is %s', (date, expectedText) => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-10T03:00:00Z'));

  expect(thaiFormatter.formatShortDay(date)).toBe(expectedText);
});
