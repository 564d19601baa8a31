import { t } from 'i18next';

import type {
  Gradebook,
  GradebookCell,
  GradebookPeriod,
  GradebookRow,
} from '@/services/api/generated/types.gen';
import { zGradePart } from '@/services/api/generated/zod.gen';
import { formatLevelAndRoom } from '@/utils/classNames';
import { splitIntoChunks } from '@/utils/collections';
import { formatGradeOrFlag, formatOriginalGrade, formatScore, FULL_SCORE } from '@/utils/grades';
import { joinDetails } from '@/utils/text';

import { renderName, type PdfDocument } from './document';
import { html, type Html } from './html';
import {
  buildDocumentName,
  renderFacts,
  renderLetterhead,
  renderSignatures,
  SCHOOL_DOCUMENT_CSS,
  type Letterhead,
} from './schoolDocument';

const PERIODS_PER_TABLE = 20;
const ITEMS_PER_TABLE = 10;
const STUDENTS_PER_PAGE = 50;
// A longer name is set smaller, so that its row keeps one line.
const MAX_FULL_SIZE_NAME_LENGTH = 34;

const CSS = `${SCHOOL_DOCUMENT_CSS}
  .cover { padding-top: 60pt; font-size: 11.5pt; }
  .cover .facts { margin: 14pt 0; }
  .cover .letterhead img { position: static; width: 80pt; height: 80pt; }
  .cover h1 { font-size: 18pt; }
  .cover h2 { margin-top: 28pt; font-size: 12pt; }
  .cover th, .cover td { padding: 5pt 3pt; white-space: nowrap; }
  .cover .signatures { padding-top: 90pt; font-size: 10pt; }
  .roster { table-layout: fixed; font-size: 8.5pt; line-height: 11pt; }
  .roster th, .roster td { padding: 1.2pt 1pt 0; }
  .roster th { font-size: 7.5pt; vertical-align: bottom; }
  .roster .number { width: 24pt; }
  .roster .student-code { width: 46pt; }
  .roster .name { width: 160pt; padding-left: 4pt; }
  .roster .name.long { font-size: 6.5pt; line-height: 8.5pt; }
  .roster .sum { width: 36pt; }
  .roster .part { width: 37pt; }
  .roster .grade { width: 42pt; }
  .rotated { display: inline-block; vertical-align: bottom; writing-mode: vertical-rl;
    transform: rotate(180deg); text-align: left; line-height: 8.5pt; }
  .date { padding: 2pt 0; white-space: nowrap; }
  .item-title { height: 76pt; max-width: 25.5pt; overflow: hidden; font-size: 6.5pt; }
`;

interface RosterColumn {
  header: Html | string;
  className?: string;
  getValue: (row: GradebookRow) => string;
}

interface Roster {
  title: string;
  legend: string;
  columns: RosterColumn[];
}

const renderRosterRow = (row: GradebookRow, columns: RosterColumn[]) => {
  const name = row.student.displayName;
  const isLongName = name.length > MAX_FULL_SIZE_NAME_LENGTH;
  return html`
    <tr>
      <td>${row.rollNumber}</td>
      <td>${row.studentCode}</td>
      <td class="name left ${isLongName && 'long'}">${renderName(name)}</td>
      ${columns.map(column => html`<td>${column.getValue(row)}</td>`)}
    </tr>
  `;
};

const renderRosterPages = (gradebook: Gradebook, { title, legend, columns }: Roster) => {
  const { className, termLabel } = gradebook;
  return splitIntoChunks(gradebook.rows, STUDENTS_PER_PAGE).map(
    rows => html`
      <section class="page">
        <h2>
          ${joinDetails(title, className, formatLevelAndRoom(gradebook), termLabel)}
          <span class="muted">&emsp;${legend}</span>
        </h2>
        <table class="roster">
          <thead>
            <tr>
              <th class="number">${t('gradebook:record.rollNumber')}</th>
              <th class="student-code">${t('gradebook:record.studentCode')}</th>
              <th class="name">${t('gradebook:record.name')}</th>
              ${columns.map(column => html`<th class="${column.className}">${column.header}</th>`)}
            </tr>
          </thead>
          <tbody>
            ${rows.map(row => renderRosterRow(row, columns))}
          </tbody>
        </table>
      </section>
    `
  );
};

const renderGradeSummary = ({ gradeCounts, rows }: Gradebook) => html`
  <h2>${t('gradebook:record.summary')}</h2>
  <table>
    <tr>
      <th>${t('gradebook:grade')}</th>
      ${gradeCounts.map(count => html`<th>${formatGradeOrFlag(count)}</th>`)}
    </tr>
    <tr>
      <th>${t('gradebook:record.students')}</th>
      ${gradeCounts.map(count => html`<td>${count.studentCount}</td>`)}
    </tr>
    <tr>
      <th>${t('gradebook:record.percent')}</th>
      ${gradeCounts.map(
        count => html`<td>${((100 * count.studentCount) / (rows.length || 1)).toFixed(1)}</td>`
      )}
    </tr>
  </table>
`;

const renderCover = (letterhead: Letterhead, gradebook: Gradebook) => html`
  <section class="page cover">
    ${renderLetterhead(letterhead, {
      code: t('gradebook:record.code'),
      title: t('gradebook:record.title'),
      termLabel: gradebook.termLabel,
    })}
    ${renderFacts([
      [t('gradebook:record.subject'), `${gradebook.subjectCode} ${gradebook.className}`],
      [t('level'), formatLevelAndRoom(gradebook)],
      [t('gradebook:record.credits'), gradebook.credits],
      [t('gradebook:record.hours'), gradebook.hours],
    ])}
    ${renderFacts([
      [t('learningArea'), t(`learningAreas.${gradebook.learningArea}`)],
      [t('gradebook:record.students'), gradebook.rows.length],
      [t('gradebook:summary.average'), gradebook.averageScore],
    ])}
    ${renderFacts([[t('gradebook:record.teacher'), gradebook.teacherNames.join(', ')]])}
    ${gradebook.isGraded && renderGradeSummary(gradebook)}
    ${renderSignatures([
      ...gradebook.teacherNames.map(name => ({ role: t('gradebook:record.teacher'), name })),
      { role: t('gradebook:record.departmentHead') },
      { role: t('gradebook:record.director') },
    ])}
  </section>
`;

const renderAttendancePages = (gradebook: Gradebook, periods: GradebookPeriod[]) => {
  const periodColumns = periods.map(({ heldOn, statusByStudentId }): RosterColumn => {
    const [, month, day] = heldOn.split('-').map(Number);
    return {
      header: html`<div class="rotated date">${day}/${month}</div>`,
      getValue: ({ student }) => {
        const status = statusByStudentId[student.id];
        return status ? t(`gradebook:record.attendanceMarks.${status}`) : '';
      },
    };
  });
  const sumColumns: RosterColumn[] = [
    {
      header: t('gradebook:record.attended'),
      className: 'sum',
      getValue: ({ attendance }) => `${attendance.attended}/${attendance.total}`,
    },
    { header: '%', className: 'number', getValue: row => formatScore(row.attendance.percent) },
  ];
  return splitIntoChunks(periodColumns, PERIODS_PER_TABLE).map((columns, index, chunks) =>
    renderRosterPages(gradebook, {
      title: t('gradebook:record.attendance'),
      legend: t('gradebook:record.attendanceLegend'),
      columns: index === chunks.length - 1 ? [...columns, ...sumColumns] : columns,
    })
  );
};

const formatCell = (cell?: GradebookCell) =>
  cell?.state === 'excused' ? t('gradebook:record.excusedMark') : formatScore(cell?.score);

const renderScorePages = (gradebook: Gradebook) => {
  const itemColumns = gradebook.items.map(({ title, maxScore }, index): RosterColumn => ({
    header: html`<div class="rotated item-title">${title}</div>
      <br />
      (${maxScore})`,
    getValue: row => formatCell(row.cells[index]),
  }));
  return splitIntoChunks(itemColumns, ITEMS_PER_TABLE).map(columns =>
    renderRosterPages(gradebook, {
      title: t('gradebook:record.scores'),
      legend: t('gradebook:record.scoresLegend'),
      columns,
    })
  );
};

const renderResultPages = (gradebook: Gradebook) => {
  const { rows, weights, isGraded } = gradebook;
  const partColumns = zGradePart.options.map((part, index): RosterColumn => ({
    header: html`${t(`gradeParts.${part}`)}<br />(${weights[part]})`,
    className: 'part',
    getValue: row => formatScore(row.parts[index]?.points),
  }));
  const totalColumn: RosterColumn = {
    header: html`${t('gradebook:total')}<br />(${FULL_SCORE})`,
    getValue: row => formatScore(row.mark.score) + (row.termScore === null ? '' : '*'),
  };
  const yearColumns: RosterColumn[] = [
    { header: t('gradebook:record.firstTerm'), getValue: row => formatScore(row.firstTermScore) },
    { header: t('gradebook:record.year'), getValue: row => formatScore(row.outcome.score) },
  ];
  const gradeColumn: RosterColumn = {
    header: t('gradebook:grade'),
    className: 'grade',
    getValue: row => formatOriginalGrade(row.outcome),
  };
  const resitColumn: RosterColumn = {
    header: t('gradebook:record.resit'),
    getValue: ({ outcome }) => (outcome.hasResit ? formatScore(outcome.grade) : ''),
  };
  return renderRosterPages(gradebook, {
    title: t('gradebook:record.results'),
    legend: rows.some(row => row.termScore !== null) ? t('gradebook:record.overridden') : '',
    columns: [
      ...(gradebook.items.length > 0 ? partColumns : []),
      totalColumn,
      ...(rows.some(row => row.firstTermScore !== null) ? yearColumns : []),
      ...(isGraded || rows.some(row => row.outcome.flag) ? [gradeColumn] : []),
      ...(isGraded ? [resitColumn] : []),
    ],
  });
};

/** The ปพ.5: a cover, attendance, each item's scores, and the results by part. */
export const buildClassRecordDocument = (
  letterhead: Letterhead,
  gradebook: Gradebook,
  periods: GradebookPeriod[]
): PdfDocument => ({
  name: buildDocumentName(
    t('gradebook:record.code'),
    gradebook.className,
    formatLevelAndRoom(gradebook)
  ),
  css: CSS,
  body: html`
    ${renderCover(letterhead, gradebook)} ${renderAttendancePages(gradebook, periods)}
    ${renderScorePages(gradebook)} ${renderResultPages(gradebook)}
  `,
});
