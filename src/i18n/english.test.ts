import { t } from 'i18next';

import { initialiseI18n } from '.';

beforeAll(() => initialiseI18n('en'));

test.each([
  ['classes:work.due', 'Tomorrow 23:59', 'Due tomorrow 23:59'],
  ['classes:work.due', '12 Jan 23:59', 'Due 12 Jan 23:59'],
  ['assignments:sentAt', 'Today 07:12', 'Sent today 07:12'],
  ['home:agenda.assignment', 'Yesterday', 'Due yesterday'],
])('%s with “%s” capitalises no day name mid-phrase', (key, time, expected) => {
  expect(t(key, { time })).toBe(expected);
});

test('a score import’s line count reads correctly for one line', () => {
  const replace = { rowCount: '1', studentCount: '1' };

  expect(t('gradebook:importing.problems.rowCountMismatch', { replace })).not.toMatch(/1 \w+s/);
});
