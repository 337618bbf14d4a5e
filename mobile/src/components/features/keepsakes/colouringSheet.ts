import escapeHtml from 'escape-html';
import { i18n } from '../../../i18n';
import { renderPrintPage } from './printPage';

const COIN_PERCENTS = [10, 20, 30, 40, 50, 60, 70, 80, 90, 100];

const CSS = `
  main { justify-content: space-between; color: #292524; font: 13pt ui-rounded, system-ui, sans-serif; }
  h1 { margin: 1mm 0; font-size: 28pt; font-weight: 800; line-height: 1.1; }
  h2 { margin-bottom: 3mm; font-size: 13pt; }
  .overline { color: #68615d; font-size: 10pt; font-weight: 600; letter-spacing: 0.18em; text-transform: uppercase; }
  figure { min-height: 0; overflow: hidden; border: 0.7mm solid; border-radius: 5mm; }
  /* Turns the sketch's cream paper white and darkens its lines. */
  img { width: 100%; filter: grayscale(1) brightness(0.88) contrast(2.3); }
  ul { display: flex; flex-wrap: wrap; justify-content: center; list-style: none; }
  .subjects li { display: flex; align-items: center; margin: 0 4mm; }
  .subjects li::before { content: ''; width: 5mm; height: 5mm; margin-right: 2mm; border: 0.45mm solid;
    border-radius: 1.2mm; }
  .coins { flex-wrap: nowrap; justify-content: space-between; }
  .coins li { width: 9%; }
  footer { display: flex; align-items: baseline; font-size: 11pt; }
  .name-line { flex: 1; margin: 0 12mm 0 3mm; border-bottom: 0.35mm dashed; }`;

interface ColouringSheet {
  title: string;
  targetAmount: string;
  subjectNames: string[];
  sketchDataUri: string;
}

function renderCoin(percent: number): string {
  return `<li><svg viewBox="0 0 60 60" fill="none" stroke="currentColor">
    <circle cx="30" cy="30" r="28.5" stroke-width="1.8"/>
    <circle cx="30" cy="30" r="23.5" stroke-width="0.8" stroke-dasharray="1.5 2.6"/>
    <text x="30" y="34.5" text-anchor="middle" font-size="13" font-weight="700" fill="currentColor" stroke="none">
      ${escapeHtml(i18n.t('keepsakes.sheet.percent', { percent }))}</text>
  </svg></li>`;
}

export function renderColouringSheet({ title, targetAmount, subjectNames, sketchDataUri }: ColouringSheet): string {
  const bodyHtml = `
    <header>
      <p class="overline">${escapeHtml(i18n.t('keepsakes.sheet.savingFor', { amount: targetAmount }))}</p>
      <h1 dir="auto">${escapeHtml(title)}</h1>
    </header>
    <figure><img src="${sketchDataUri}" alt="${escapeHtml(i18n.t('keepsakes.sheet.sketch'))}"></figure>
    <section>
      <h2>${escapeHtml(i18n.t('keepsakes.sheet.find'))}</h2>
      <ul class="subjects">${subjectNames.map((name) => `<li>${escapeHtml(name)}</li>`).join('')}</ul>
    </section>
    <section>
      <h2>${escapeHtml(i18n.t('keepsakes.sheet.coins'))}</h2>
      <ul class="coins">${COIN_PERCENTS.map(renderCoin).join('')}</ul>
    </section>
    <footer>
      ${escapeHtml(i18n.t('keepsakes.sheet.colouredBy'))}<span class="name-line"></span>
      <span class="overline">${escapeHtml(i18n.t('common.appName'))}</span>
    </footer>`;
  return renderPrintPage({ title, css: CSS, bodyHtml });
}
