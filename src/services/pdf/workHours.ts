import { isWeekend, parseISO } from 'date-fns';
import type { TFunction } from 'i18next';

import type { WorkHoursReport } from '@/services/api/generated/types.gen';
import type { DateFormatter } from '@/utils/dates';
import { formatHours, formatPeriod, formatWeekday, isMonth, sumSeconds } from '@/utils/workHours';

import type { PdfDocument } from './document';
import { html } from './html';

const PAGE_CSS = `
  p { margin: 0 0 8pt; }
  table { table-layout: fixed; }
  th, td { text-align: center; }
  tr > :first-child { text-align: left; padding-left: 4pt; }
  .weekend { background: #f0f1f5; }
`;
const WEEK_CSS = 'tr > :first-child { width: 34%; }';
const MONTH_CSS = `
  th, td { font-size: 7pt; padding: 2pt 0; }
  tr > :first-child { width: 110pt; }
  tr > :last-child { width: 30pt; }
`;

interface WorkHoursPdfOptions {
  report: WorkHoursReport;
  organisationName: string;
  formatter: DateFormatter;
  t: TFunction<'checkIn'>;
}

export const buildWorkHoursPdf = (options: WorkHoursPdfOptions): PdfDocument => {
  const { report, organisationName, formatter, t } = options;
  const name = `${t('attendance.title')} ${formatPeriod(formatter, report.days)}`;
  const isLandscape = isMonth(report.days);
  const dayClasses = report.days.map(day => (isWeekend(parseISO(day)) ? 'weekend' : 'weekday'));
  const dayHeadings = report.days.map(
    day => html`<th>${formatWeekday(formatter, day)}<br />${formatter.formatPattern(day, 'd')}</th>`
  );
  const rows = report.people.map(
    ({ person, secondsByDay, autoClosedCount }) =>
      html`<tr>
        <td>${person.displayName}${autoClosedCount > 0 && ' *'}</td>
        ${secondsByDay.map((seconds, index) => html`<td class="${dayClasses[index]}">${seconds > 0 && formatHours(seconds)}</td>`)}
        <th>${formatHours(sumSeconds(secondsByDay))}</th>
      </tr>`
  );

  return {
    name,
    isLandscape,
    css: PAGE_CSS + (isLandscape ? MONTH_CSS : WEEK_CSS),
    body: html`<h1>${name}</h1>
      <p>${organisationName}<br /><small>${t('attendance.footnote')}</small></p>
      <table>
        <thead>
          <tr>
            <th>${t('attendance.name')}</th>
            ${dayHeadings}
            <th>${t('total')}</th>
          </tr>
        </thead>
        <tbody>
          ${rows}
        </tbody>
      </table>`,
  };
};
