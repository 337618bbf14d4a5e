import { Parser } from '@json2csv/plainjs';
import { amountText, dayOf, separatorsOf, type Instant } from '@paintjar/core';
import { i18n } from '../../../i18n';
import { slices } from '../../../sync/slices';
import type { FamilyRows } from './readAllRows';

export const CSV_TABLES = ['families', 'children', 'jars', 'questlines', 'jarTransactions', 'deposits'] as const;

type CsvRows = Pick<FamilyRows, (typeof CSV_TABLES)[number]>;

const BATCH_SIZE = 1000;
const LINE_BREAK = '\r\n';
const COLUMNS = ['date', 'type', 'child', 'jar', 'questline', 'amount', 'currency', 'note'] as const;
const FORMULA_PREFIX = /^\s*[=+\-@＝＋－＠]/;
const NUMBER_OR_DATE = /^\d[\d\s.,:/%-]*$/;

interface LedgerEntry {
  createdAt: Instant;
  type: string;
  child: string;
  jar: string;
  questline: string;
  /** In minor units. */
  amount: number;
  note: string;
}

/** Prefixes an apostrophe where a spreadsheet would evaluate `text` as a formula, a number or a date. */
function escapeUserText(text: string | null | undefined): string {
  if (!text) return '';
  return FORMULA_PREFIX.test(text) || NUMBER_OR_DATE.test(text) ? `'${text}` : text;
}

/** A deposit from a Save jar has two entries, one leaving the jar and one entering the Questline. */
function listLedgerEntries(rows: CsvRows): LedgerEntry[] {
  const typeLabels = i18n.t('settings.export.types', { returnObjects: true });
  const childNames = new Map<string | null, string>(rows.children.map(({ id, name }) => [id, name]));
  const jarNames = new Map(rows.jars.map(({ id, kind }) => [id, i18n.t(`common.jars.${kind}`)]));
  const questlineTitles = new Map(rows.questlines.map(({ id, title }) => [id, title]));

  const jarEntries = rows.jarTransactions.map(({ createdAt, kind, isReversal, childId, jarId, amountMinor, note }) => ({
    createdAt,
    type: isReversal ? i18n.t('settings.export.reversal', { type: typeLabels[kind] }) : typeLabels[kind],
    child: escapeUserText(childNames.get(childId)),
    jar: jarNames.get(jarId) ?? '',
    questline: '',
    amount: amountMinor,
    note: escapeUserText(note),
  }));
  const depositEntries = rows.deposits.map(({ createdAt, isMatch, childId, questlineId, amountMinor, note }) => ({
    createdAt,
    type: isMatch ? typeLabels.match : typeLabels.deposit,
    child: escapeUserText(childNames.get(childId)),
    jar: '',
    questline: escapeUserText(questlineTitles.get(questlineId)),
    amount: amountMinor,
    note: escapeUserText(note),
  }));
  return [...jarEntries, ...depositEntries].sort(
    (a, b) => Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt),
  );
}

/** Returns deposits and jar history, oldest first, with the separators that a spreadsheet expects in `locale`. */
export async function buildCsv(rows: CsvRows, locale: string): Promise<string> {
  const [{ currency, timeZone }] = rows.families;
  const options = {
    fields: COLUMNS.map((column) => ({ value: column, label: i18n.t(`settings.export.columns.${column}`) })),
    delimiter: separatorsOf(locale).decimal === ',' ? ';' : ',',
    eol: LINE_BREAK,
    formatters: { number: (minor: number) => amountText(minor, currency, locale) },
  };
  // Excel decodes a CSV file as UTF-8 only if it starts with a byte order mark.
  const chunks = [new Parser({ ...options, withBOM: true }).parse([])];
  const rowParser = new Parser({ ...options, header: false });

  for (const batch of slices(listLedgerEntries(rows), BATCH_SIZE)) {
    // Yields to the event loop, so that a long history does not block rendering and taps.
    await new Promise((resolve) => setTimeout(resolve));
    const records = batch.map((entry) => ({ ...entry, currency, date: dayOf(entry.createdAt, timeZone) }));
    chunks.push(rowParser.parse(records));
  }
  return chunks.join(LINE_BREAK);
}
