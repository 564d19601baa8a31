import type { TFunction } from 'i18next';

import type { WorkHoursReport } from '@/services/api/generated/types.gen';
import type { DateFormatter } from '@/utils/dates';
import { formatHours, formatPeriod, formatWeekday, sumSeconds } from '@/utils/workHours';

import type { PdfDocument } from './document';
import { html } from './html';

interface WorkHoursPdfOptions {
  report: WorkHoursReport;
  organisationName: string;
  formatter: DateFormatter;
  t: TFunction<'checkIn'>;
}

export const buildWorkHoursPdf = (options: WorkHoursPdfOptions): PdfDocument => {
  const { report, organisationName, formatter, t } = options;
  const name = `${t('attendance.title')} ${formatPeriod(formatter, report.days)}`;
  const isMonth = report.days.length > 7;
  const dayHeadings = report.days.map(
    day => html`<th>${formatWeekday(formatter, day)}<br />${formatter.formatPattern(day, 'd')}</th>`
  );
  const rows = report.people.map(
    ({ person, secondsByDay, autoClosedCount }) =>
      html`<tr>
        <td>${person.displayName}${autoClosedCount > 0 && ' *'}</td>
        ${secondsByDay.map(seconds => html`<td>${seconds > 0 && formatHours(seconds)}</td>`)}
        <th>${formatHours(sumSeconds(secondsByDay))}</th>
      </tr>`
  );

  return {
    name,
    isLandscape: isMonth,
    css: `th, td { text-align: center; ${isMonth ? 'font-size: 7pt; padding: 2pt 1pt;' : ''} }
      td:first-child { text-align: left; }`,
    body: html`<h1>${name}</h1>
      <p>${organisationName}</p>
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
      </table>
      <p>${t('attendance.footnote')}</p>`,
  };
};
