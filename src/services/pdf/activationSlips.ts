import { t } from 'i18next';

import type { ActivationSlip, ActivationSlipBatch } from '@/services/api/generated/types.gen';
import { lightPalette } from '@/theme/tokens';
import { formatLevelAndRoom } from '@/utils/classNames';
import { joinDetails } from '@/utils/text';

import type { PdfDocument } from './document';
import { html } from './html';

const SLIPS_PER_PAGE = 8;

const CSS = `
  .page { display: grid; grid-template-columns: 1fr 1fr; }
  .slip { min-height: 180pt; padding: 8pt 12pt; border: 0.5pt dashed ${lightPalette.inputBorder};
    break-inside: avoid; overflow-wrap: anywhere; line-height: 1.45; }
  .name { font-size: 12pt; font-weight: 700; }
  .note { font-size: 8.5pt; color: ${lightPalette.mutedText}; }
  .slip table { margin: 4pt 0; }
  .slip td { padding: 1pt 6pt; font-size: 9.5pt; border-color: ${lightPalette.border}; }
  .slip .code { font-size: 13pt; font-weight: 700; letter-spacing: 1.5pt; text-align: right; }
`;

export const formatActivationCode = (code: string) => `${code.slice(0, 4)}-${code.slice(4)}`;

/** Each homeroom starts a page, so that its teacher gets whole sheets. */
const splitIntoPages = (slips: ActivationSlip[]) => {
  const pages: ActivationSlip[][] = [];
  for (const slip of slips) {
    const page = pages[pages.length - 1];
    if (page && page.length < SLIPS_PER_PAGE && page[0]?.homeroom?.id === slip.homeroom?.id) {
      page.push(slip);
    } else {
      pages.push([slip]);
    }
  }
  return pages;
};

interface SlipDocumentOptions {
  /** What the file covers: a homeroom, a student or the school. */
  scopeName: string;
  schoolName: string;
  expiryDate: string;
}

export const buildSlipDocument = (
  { schoolCode, slips }: ActivationSlipBatch,
  { scopeName, schoolName, expiryDate }: SlipDocumentOptions
): PdfDocument => {
  const renderRow = (label: string, code: string) =>
    html`<tr>
      <td>${label}</td>
      <td class="code">${code}</td>
    </tr>`;

  const renderSlip = (slip: ActivationSlip) => {
    const placement = joinDetails(
      schoolName,
      slip.homeroom && formatLevelAndRoom(slip.homeroom),
      slip.rollNumber !== null && t('rollNumber', { number: slip.rollNumber })
    );
    return html`<div class="slip">
      <div class="note">${placement}</div>
      <div class="name">${slip.displayName}</div>
      <table>
        ${renderRow(t('accounts:schoolCode'), schoolCode)}
        ${renderRow(t('accounts:studentCode'), slip.studentCode)}
        ${renderRow(t('accounts:activationCode'), formatActivationCode(slip.activationCode))}
      </table>
      <div class="note">${t('schools:slips.instructions', { date: expiryDate })}</div>
    </div>`;
  };

  const pages = splitIntoPages(slips).map(
    page => html`<section class="page">${page.map(renderSlip)}</section>`
  );
  return { name: t('schools:slips.fileName', { name: scopeName }), body: html`${pages}`, css: CSS };
};
