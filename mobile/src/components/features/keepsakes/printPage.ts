import escapeHtml from 'escape-html';
import { i18n } from '../../../i18n';

// 186 x 248 mm fits inside the margins of both A4 and US Letter. Printers omit CSS backgrounds, so pages use none.
const BASE_CSS = `
  @page { margin: 12mm; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  main { display: flex; flex-direction: column; position: relative; width: 186mm; max-width: 100%; height: 248mm;
    margin: clamp(0mm, 50vh - 126mm, 11mm) auto 0; text-align: center; overflow-wrap: anywhere; break-inside: avoid; }
  img { display: block; }`;

interface PrintPage {
  title: string;
  css: string;
  /** The caller escapes all text in it. */
  bodyHtml: string;
}

export function renderPrintPage({ title, css, bodyHtml }: PrintPage): string {
  return `<!DOCTYPE html>
<html lang="${i18n.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(title)}</title>
  <style>${BASE_CSS}${css}</style>
</head>
<body><main>${bodyHtml}</main></body>
</html>`;
}
