import escapeHtml from 'escape-html';
import { i18n } from '../../../i18n';
import { renderPrintPage } from './printPage';

const GOLD = '#b8862b';
const NAVY = '#1f3352';
const SEAL_POINT_COUNT = 56;

const CSS = `
  main { align-items: center; justify-content: space-between; padding: 15mm 17mm 11mm; border: 1.4mm solid ${NAVY};
    color: ${NAVY}; font: 13pt Georgia, 'Noto Serif', serif; }
  main::before { content: ''; position: absolute; top: 2mm; right: 2mm; bottom: 2mm; left: 2mm;
    border: 0.4mm solid ${GOLD}; }
  h1 { font-size: 40pt; font-weight: 400; line-height: 1.1; }
  h1 small { display: block; margin-top: 1mm; color: #8a5906; font-size: 12pt; letter-spacing: 0.42em;
    text-transform: uppercase; }
  img { width: 124mm; max-width: 100%; min-height: 0; margin: 4mm 0; padding: 2mm; object-fit: cover;
    border: 1.2mm solid ${GOLD}; }
  .lead-in { color: #57534e; font-style: italic; }
  .savers { margin: 1.5mm 0 2.5mm; line-height: 1.15; }
  .goal { margin-top: 1.5mm; color: #8a5906; font-size: 21pt; font-weight: 700; line-height: 1.15; }
  footer { display: flex; align-items: center; justify-content: space-between; width: 100%; margin-top: 3mm; }
  footer div { width: 36%; }
  footer p { min-height: 8mm; padding: 1.5mm 0; border-bottom: 0.3mm solid; font-size: 12pt; line-height: 5mm; }
  footer small { color: #57534e; font-size: 8pt; letter-spacing: 0.2em; text-transform: uppercase; }
  .seal { width: 27mm; }
  .corner { position: absolute; width: 24mm; margin: 4mm; }`;

const CORNER_STYLES = [
  'top: 0; left: 0',
  'top: 0; right: 0; transform: scaleX(-1)',
  'bottom: 0; left: 0; transform: scaleY(-1)',
  'bottom: 0; right: 0; transform: scale(-1)',
];

interface Certificate {
  title: string;
  saverNames: string[];
  savedAmount: string;
  completionDate: string;
  paintingDataUri: string;
}

function renderCorner(style: string): string {
  const vine = `
    <path d="M20 7C36 0 44 13 60 8S84 4 97 5" fill="none" stroke="${GOLD}" stroke-width="1.5" stroke-linecap="round"/>
    <path d="M30 5Q32 16 44 19Q42 8 30 5M54 9Q61 18 72 16Q65 8 54 9M74 5Q80 13 89 12Q84 5 74 5"/>`;
  return `<svg class="corner" style="${style}" viewBox="0 0 100 100" fill="${GOLD}" aria-hidden="true">
    <path d="M11 0L14 8L22 11L14 14L11 22L8 14L0 11L8 8Z"/><circle cx="24" cy="24" r="2.4"/>
    ${vine}<g transform="matrix(0 1 1 0 0 0)">${vine}</g>
  </svg>`;
}

function renderSeal(): string {
  const edgePoints = Array.from({ length: SEAL_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / SEAL_POINT_COUNT;
    const radius = index % 2 === 0 ? 48 : 43;
    return `${(50 + radius * Math.cos(angle)).toFixed(1)},${(50 + radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `<svg class="seal" viewBox="0 0 100 122" aria-hidden="true">
    <path d="M30 76L14 114L29 109L37 122L52 84ZM70 76L86 114L71 109L63 122L48 84Z" fill="#b5372f"/>
    <polygon points="${edgePoints.join(' ')}" fill="#dcae4a"/>
    <circle cx="50" cy="50" r="37" fill="${NAVY}"/>
    <g fill="none" stroke="#f3d78c" stroke-linejoin="round">
      <circle cx="50" cy="50" r="33.5" stroke-width="0.8"/>
      <path d="M40 28H60V34H40ZM42 34Q34 38 34 46V65Q34 71 40 71H60Q66 71 66 65V46Q66 38 58 34" stroke-width="2.4"/>
    </g>
    <path d="M50 43L53.2 50L61 51L55.2 56.2L56.8 64L50 60L43.2 64L44.8 56.2L39 51L46.8 50Z" fill="#f3d78c"/>
  </svg>`;
}

/** Hermes has no Intl.ListFormat. */
function joinNames(names: string[]): string {
  if (names.length === 1) return names[0];
  return `${names.slice(0, -1).join(', ')} ${i18n.t('keepsakes.certificate.and')} ${names[names.length - 1]}`;
}

/** Returns a size in points at which `names` fits the page, up to 20 names of the maximum length. */
function chooseNamesFontSize(names: string): number {
  if (names.length <= 34) return 26;
  return names.length <= 120 ? 18 : 11;
}

export function renderCertificate(certificate: Certificate): string {
  const { title, saverNames, savedAmount, completionDate, paintingDataUri } = certificate;
  const names = joinNames(saverNames);
  const bodyHtml = `
    ${CORNER_STYLES.map(renderCorner).join('')}
    <h1>
      ${escapeHtml(i18n.t('keepsakes.certificate.heading'))}
      <small>${escapeHtml(i18n.t('keepsakes.certificate.subheading'))}</small>
    </h1>
    <img src="${paintingDataUri}" alt="${escapeHtml(i18n.t('keepsakes.certificate.painting'))}">
    <section>
      <p class="lead-in">${escapeHtml(i18n.t('keepsakes.certificate.awardedTo'))}</p>
      <p class="savers" dir="auto" style="font-size: ${chooseNamesFontSize(names)}pt">${escapeHtml(names)}</p>
      <p class="lead-in">${escapeHtml(i18n.t('keepsakes.certificate.forSaving', { amount: savedAmount }))}</p>
      <p class="goal" dir="auto">${escapeHtml(title)}</p>
    </section>
    <footer>
      <div><p>${escapeHtml(completionDate)}</p><small>${escapeHtml(i18n.t('keepsakes.certificate.date'))}</small></div>
      ${renderSeal()}
      <div><p></p><small>${escapeHtml(i18n.t('keepsakes.certificate.signature'))}</small></div>
    </footer>`;
  return renderPrintPage({ title, css: CSS, bodyHtml });
}
