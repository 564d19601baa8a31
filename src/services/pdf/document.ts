import type { Adapters } from '@/adapters';
import { fontAssets } from '@/theme/fontAssets';

import { html, type Html } from './html';

export interface PdfDocument {
  /** The file's name, without the extension. */
  name: string;
  body: Html;
  css?: string;
  isLandscape?: boolean;
}

const BASE_CSS = `
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 11pt/1.55 Sarabun, sans-serif; color: #111827; background: #fff; }
  h1 { margin: 0; font-size: 15pt; }
  table { width: 100%; border-collapse: collapse; }
  thead { display: table-header-group; }
  tr { break-inside: avoid; }
  th, td { border: 0.5pt solid #7c8594; padding: 2pt 5pt; }
  th { background: #f0f1f5; }
  .word { display: inline-block; }
  .page { break-after: page; }
  .page:last-child { break-after: auto; }
`;

/** Wraps at spaces only. The Thai line breaker would otherwise split a surname. */
export const renderName = (name: string) =>
  name.split(' ').map(word => html`<span class="word">${word}</span> `);

const buildFontFace = (weight: number, base64: string) =>
  `@font-face { font-family: Sarabun; font-weight: ${weight};
    src: url(data:font/ttf;base64,${base64}); }`;

/** Prints an A4 document with Sarabun embedded, and opens the share sheet. */
export const sharePdfDocument = async ({ fileStore, printer }: Adapters, pdf: PdfDocument) => {
  const { name, body, css = '', isLandscape = false } = pdf;
  const [regularFont, boldFont] = await Promise.all([
    fileStore.readAssetAsBase64(fontAssets.Sarabun_400Regular),
    fileStore.readAssetAsBase64(fontAssets.Sarabun_700Bold),
  ]);
  const styleSheet = [
    `@page { size: A4 ${isLandscape ? 'landscape' : 'portrait'}; margin: 36pt; }`,
    buildFontFace(400, regularFont),
    buildFontFace(700, boldFont),
    BASE_CSS,
    css,
  ].join('\n');
  const title = html`<title>${name}</title>`.markup;
  const head = `<meta charset="utf-8">${title}<style>${styleSheet}</style>`;
  const page = `<!doctype html><html lang="th"><head>${head}</head><body>${body.markup}</body></html>`;
  await printer.sharePdf({ name, html: page, isLandscape });
};
