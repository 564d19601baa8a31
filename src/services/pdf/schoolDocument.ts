import { t } from 'i18next';

import { renderName } from './document';
import { html } from './html';

export interface Letterhead {
  schoolName: string;
  logoDataUrl: string | null;
}

export const SCHOOL_DOCUMENT_CSS = `
  body { font-size: 10pt; line-height: 1.5; overflow-wrap: anywhere; }
  h1 { margin-bottom: 3pt; font-size: 14pt; }
  h2 { margin: 9pt 0 3pt; font-size: 10.5pt; break-after: avoid; }
  p { margin: 0; }
  table { width: calc(100% - 1pt); }
  th, td { padding: 1pt 4pt; text-align: center; }
  .left { text-align: left; }
  .muted { color: #4b5563; font-size: 9pt; font-weight: 400; }
  .letterhead { position: relative; margin-bottom: 8pt; padding: 0 56pt; text-align: center; }
  .letterhead img { position: absolute; top: 0; left: 0; width: 52pt; height: 52pt; object-fit: contain; }
  .letterhead .code { position: absolute; top: 0; right: 0; font-weight: 700; }
  .facts { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 14pt; margin: 5pt 0; }
  .signatures { display: flex; flex-wrap: wrap; justify-content: center; gap: 40pt 14pt;
    padding-top: 22pt; break-inside: avoid; }
  .signatures div { width: calc((100% - 29pt) / 3); text-align: center; }
  .signatures .line { display: flex; gap: 4pt; }
  .signatures .line::after { content: ''; flex: 1; margin-bottom: 4pt; border-bottom: 0.5pt dotted; }
`;

const BLANK_NAME = '.'.repeat(44);

export const renderLetterhead = (
  { schoolName, logoDataUrl }: Letterhead,
  { code, title, termLabel }: { code: string; title: string; termLabel: string }
) => html`
  <header class="letterhead">
    ${logoDataUrl && html`<img src="${logoDataUrl}" alt="" />`}
    <span class="code">${code}</span>
    <h1>${title}</h1>
    <p><b>${renderName(schoolName)}</b></p>
    <p>${t('term', { label: termLabel })}</p>
  </header>
`;

/** Skips each fact whose value is null. */
export const renderFacts = (facts: [label: string, value: string | number | null][]) => html`
  <div class="facts">
    ${facts.map(([label, value]) => value !== null && html`<span>${label} <b>${value}</b></span>`)}
  </div>
`;

export const renderSignatures = (signers: { role: string; name?: string | null }[]) => html`
  <footer class="signatures">
    ${signers.map(
      ({ role, name }) => html`
        <div>
          <p class="line">${t('gradebook:record.signature')}</p>
          <p>${renderName(`(${name || BLANK_NAME})`)}</p>
          <p>${role}</p>
        </div>
      `
    )}
  </footer>
`;

/** Joins `parts` into a file name, in which a slash would be a directory. */
export const buildDocumentName = (...parts: (string | false)[]) =>
  parts.filter(Boolean).join(' ').replace(/\//g, '-');
