import { t } from 'i18next';

import type {
  ReportLine,
  ReportStudent,
  SubjectAverage,
  TermReport,
} from '@/services/api/generated/types.gen';
import { zLearnerActivity, zRatingTopic } from '@/services/api/generated/zod.gen';
import { getActivityResultName, getRatingName, isCharacteristic } from '@/utils/assessments';
import { formatLevelAndRoom } from '@/utils/classNames';
import {
  describeStanding,
  formatGpa,
  formatOriginalGrade,
  formatScore,
  PASS_SCORE,
  STRENGTH_SCORE,
} from '@/utils/grades';
import { joinDetails } from '@/utils/text';

import type { PdfDocument } from './document';
import { html } from './html';
import {
  renderFacts,
  renderLetterhead,
  renderSignatures,
  SCHOOL_DOCUMENT_CSS,
  type Letterhead,
} from './schoolDocument';

export interface ReportCardPage {
  student: ReportStudent;
  report: TermReport;
}

const CSS = `${SCHOOL_DOCUMENT_CSS}
  body { font-size: 9pt; line-height: 1.4; }
  h2 { margin: 6pt 0 2pt; font-size: 9.5pt; }
  th, td { padding: 1pt 4pt 0; }
  .facts { margin: 4pt 0 2pt; }
  .columns { display: flex; gap: 14pt; font-size: 8.5pt; break-inside: avoid; }
  .columns table { font-size: inherit; }
  .chart { flex: 1; min-width: 0; }
  .assessment { width: 215pt; }
  .assessment td:last-child { width: 48pt; }
  .bar-row { display: flex; align-items: center; gap: 5pt; }
  .bar-row .subject { width: 132pt; overflow-x: clip; white-space: nowrap; text-overflow: ellipsis; }
  .bar-row b { width: 22pt; text-align: right; }
  .track { position: relative; flex: 1; height: 8pt; border-radius: 2pt; background: #e9ebf0; }
  .track div { height: 100%; border-radius: 2pt; }
  .track i { position: absolute; top: -1pt; bottom: -1pt; border-left: 0.5pt solid #111827; }
  .strength { background: #047857; }
  .neutral { background: #7c8bb0; }
  .weakness { background: #b91c1c; }
  .standing { margin-top: 2pt; }
  .closing { break-inside: avoid; }
  .note { white-space: pre-line; }
  .writing-line { height: 17pt; border-bottom: 0.5pt dotted; }
`;

const formatGrade = ({ outcome }: ReportLine) =>
  outcome.hasResit
    ? `${outcome.grade} (${t('reports:resitFrom', { grade: formatOriginalGrade(outcome) })})`
    : formatOriginalGrade(outcome);

const listLineColumns = (isPrimary: boolean): [string, (line: ReportLine) => number | null][] =>
  isPrimary
    ? [
        [t('gradebook:record.hours'), line => line.hours],
        [t('gradebook:record.firstTerm'), line => line.firstTermScore],
        [t('reports:document.secondTerm'), line => line.secondTermScore],
        [
          t('gradebook:record.year'),
          line => (line.outcome.grade === null ? null : line.outcome.score),
        ],
      ]
    : [
        [t('gradebook:record.credits'), line => line.credits],
        [t('reports:document.score'), line => line.outcome.score],
      ];

const renderLines = ({ lines, isPrimary }: TermReport) => {
  const columns = listLineColumns(isPrimary);
  return html`
    <table>
      <thead>
        <tr>
          <th>${t('reports:document.subjectCode')}</th>
          <th>${t('gradebook:record.subject')}</th>
          ${columns.map(([header]) => html`<th>${header}</th>`)}
          <th>${t('gradebook:grade')}</th>
        </tr>
      </thead>
      <tbody>
        ${lines.map(
          line => html`
            <tr>
              <td>${line.subjectCode}</td>
              <td class="left">${line.className}</td>
              ${columns.map(([, getValue]) => html`<td>${formatScore(getValue(line))}</td>`)}
              <td><b>${formatGrade(line)}</b></td>
            </tr>
          `
        )}
      </tbody>
    </table>
  `;
};

const renderAverages = (report: TermReport) => {
  const { gpa, gpax, isPrimary, isPartial, attendancePercent } = report;
  const credits = isPrimary ? null : gpa;
  return html`
    ${renderFacts([
      [t('reports:document.creditsTaken'), credits?.creditsTaken ?? null],
      [t('reports:document.creditsEarned'), credits?.creditsEarned ?? null],
      [t('reports:averageScore'), gpa ? null : report.averageScore],
      [t('reports:gpa'), gpa && formatGpa(gpa.value)],
      [t('reports:gpax'), gpax && formatGpa(gpax.value)],
      [
        t('gradebook:record.attendance'),
        attendancePercent === null ? null : `${attendancePercent}%`,
      ],
    ])}
    <p class="muted">
      ${isPartial && t('reports:notices.partial')}
      ${!isPartial && !gpa && t('reports:notices.progress')}
      ${gpax?.isProvisional && t('reports:notices.provisional')}
    </p>
  `;
};

const renderChart = (averages: SubjectAverage[]) => html`
  <h2>${t('reports:chart.title')}</h2>
  ${averages.map(
    ({ subject, average, standing }) => html`
      <div class="bar-row">
        <span class="subject">${subject}</span>
        <div class="track">
          <div class="${standing}" style="width: ${average}%"></div>
          <i style="left: ${PASS_SCORE}%"></i><i style="left: ${STRENGTH_SCORE}%"></i>
        </div>
        <b>${average}</b>
      </div>
    `
  )}
  <p class="standing">${describeStanding(averages, 'strength')}</p>
  <p class="standing">${describeStanding(averages, 'weakness')}</p>
`;

const renderResultRow = (
  label: string,
  resultName: ReturnType<typeof getRatingName> | false
) => html`
  <tr>
    <td class="left">${label}</td>
    <td>${resultName && t(`reports:assessment.ratings.${resultName}`)}</td>
  </tr>
`;

// An unrated item keeps its row, so that the teacher can fill it in by hand.
const renderAssessment = ({ assessment }: TermReport) => {
  const renderTopicRows = (topics: typeof zRatingTopic.options) =>
    topics.map(topic => {
      const rating = assessment?.ratings[topic];
      const label = t(`reports:assessment.topics.${topic}`);
      return renderResultRow(label, rating !== undefined && getRatingName(rating));
    });
  const activityRows = zLearnerActivity.options.map(activity => {
    const isPassed = assessment?.activities[activity];
    const label = t(`reports:assessment.activityNames.${activity}`);
    return renderResultRow(label, isPassed !== undefined && getActivityResultName(isPassed));
  });
  return html`
    <div class="assessment">
      <h2>${t('reports:assessment.characteristics')}</h2>
      <table>
        ${renderTopicRows(zRatingTopic.options.filter(isCharacteristic))}
      </table>
      <table style="margin-top: 6pt">
        ${renderTopicRows(['literacy'])}
      </table>
      <h2>${t('reports:assessment.activities')}</h2>
      <table>
        ${activityRows}
      </table>
    </div>
  `;
};

const renderAptitudeNotes = ({ aptitudeNotes }: TermReport) => html`
  ${aptitudeNotes.length > 0 && html`<h2>${t('reports:aptitude')}</h2>`}
  ${aptitudeNotes.map(note => html`<p class="note"><b>${note.className}</b> ${note.text}</p>`)}
`;

/** Names the student again, because long notes push this block onto a second sheet. */
const renderClosing = ({ student, report }: ReportCardPage) => {
  const comment = report.assessment?.comment;
  const identity = joinDetails(student.displayName, formatLevelAndRoom(report), report.term.label);
  return html`
    <div class="closing">
      <h2>
        ${!report.isPartial && html`${t('reports:assessment.comment')}&emsp;`}
        <span class="muted">${identity}</span>
      </h2>
      ${comment && html`<p class="note">${comment}</p>`}
      ${!comment && !report.isPartial && html`<div class="writing-line"></div>`}
      ${renderSignatures([
        { role: t('reports:homeroomTeacher'), name: report.homeroomTeacherName },
        { role: t('gradebook:record.director') },
        { role: t('reports:document.guardian') },
      ])}
    </div>
  `;
};

const renderPage = (letterhead: Letterhead, { student, report }: ReportCardPage) => html`
  <section class="page">
    ${renderLetterhead(letterhead, {
      code: t('reports:document.code'),
      title: t('reports:document.title'),
      termLabel: report.term.label,
    })}
    ${renderFacts([
      [t('gradebook:record.name'), student.displayName],
      [t('gradebook:record.studentCode'), student.studentCode],
      [t('level'), formatLevelAndRoom(report)],
      [t('gradebook:record.rollNumber'), report.rollNumber],
    ])}
    ${renderLines(report)} ${renderAverages(report)}
    <div class="columns">
      <div class="chart">${renderChart(report.subjectAverages)}</div>
      ${!report.isPartial && renderAssessment(report)}
    </div>
    ${renderAptitudeNotes(report)} ${renderClosing({ student, report })}
  </section>
`;

/** The ปพ.6. Each of `pages` starts on a new sheet. */
export const buildReportCardDocument = (
  letterhead: Letterhead,
  name: string,
  pages: ReportCardPage[]
): PdfDocument => ({
  name,
  css: CSS,
  body: html`${pages.map(page => renderPage(letterhead, page))}`,
});
