import { isWeekend, parseISO } from 'date-fns';
import type { TFunction } from 'i18next';

import type { PersonWorkHours, WorkHoursReport } from '@/services/api/generated/types.gen';
import type { DateFormatter } from '@/utils/dates';
import { formatHours, formatPeriod, formatWeekday, isMonth, sumSeconds } from '@/utils/workHours';

import { renderName, type PdfDocument } from './document';
import { html } from './html';

// The table is 1pt narrower than the page, which would otherwise clip its right border.
const PAGE_CSS = `
  table { table-layout: fixed; width: calc(100% - 1pt); }
  th, td { text-align: center; }
  td.title { padding: 0 0 8pt; border: none; text-align: left; font-size: 11pt; }
  .name { padding-left: 4pt; text-align: left; overflow-wrap: anywhere; }
  .weekend { background: #f0f1f5; }
`;
const WEEK_CSS = `
  th, td { padding: 2pt; }
  .number-column { width: 30pt; }
  .name-column { width: 170pt; }
`;
const MONTH_CSS = `
  th, td { font-size: 7pt; padding: 2pt 0; }
  .number-column { width: 18pt; }
  .name-column { width: 100pt; }
  .total-column { width: 28pt; }
`;

const formatName = ({ person, autoClosedCount }: PersonWorkHours) =>
  `${person.displayName}${autoClosedCount > 0 ? '\u00a0*' : ''}`;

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
    (hours, rowIndex) =>
      html`<tr>
        <td>${rowIndex + 1}</td>
        <td class="name">${renderName(formatName(hours))}</td>
        ${hours.secondsByDay.map((seconds, index) => html`<td class="${dayClasses[index]}">${seconds > 0 && formatHours(seconds)}</td>`)}
        <th>${formatHours(sumSeconds(hours.secondsByDay))}</th>
      </tr>`
  );

  return {
    name,
    isLandscape,
    css: PAGE_CSS + (isLandscape ? MONTH_CSS : WEEK_CSS),
    // The title is in the table's head, so that each page repeats it.
    body: html`<table>
      <colgroup>
        <col class="number-column" />
        <col class="name-column" />
        <col span="${report.days.length}" />
        <col class="total-column" />
      </colgroup>
      <thead>
        <tr>
          <td class="title" colspan="${report.days.length + 3}">
            <h1>${name}</h1>
            ${organisationName}<br /><small>${t('attendance.footnote')}</small>
          </td>
        </tr>
        <tr>
          <th>${t('attendance.rowNumber')}</th>
          <th class="name">${t('attendance.name')}</th>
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
