import { buildCsv } from '../buildCsv';
import type { FamilyRows } from '../readAllRows';

const CREATED_AT = '2027-01-09T23:30:00.000Z';

function createRows({ currency = 'USD', timeZone = 'UTC', childName = 'Zoë', title = 'Bike' } = {}) {
  return {
    families: [{ currency, timeZone }],
    children: [{ id: 'child', name: childName }],
    jars: [{ id: 'jar', kind: 'spend' }],
    questlines: [{ id: 'questline', title }],
    deposits: [],
    jarTransactions: [],
  } as unknown as FamilyRows;
}

async function buildTransactionLine(transaction: object, rows = createRows(), locale = 'en-US') {
  const defaults = { createdAt: CREATED_AT, kind: 'spend', childId: 'child', jarId: 'jar', amountMinor: -1275 };
  const csv = await buildCsv({ ...rows, jarTransactions: [{ ...defaults, ...transaction }] } as FamilyRows, locale);
  return csv.split('\r\n')[1];
}

test('a family without history gets a byte order mark and the header', async () => {
  expect(await buildCsv(createRows(), 'en-US')).toBe(
    '\ufeff"Date","Type","Child","Jar","Questline","Amount","Currency","Note"',
  );
});

test.each([
  ['USD', '-12.75'],
  ['JPY', '-1275'],
  ['JOD', '-1.275'],
])('an amount in %s is the unquoted number %s', async (currency, expectedAmount) => {
  expect(await buildTransactionLine({}, createRows({ currency }))).toContain(`,${expectedAmount},"${currency}",`);
});

test('a decimal-comma locale gets semicolons between columns', async () => {
  expect(await buildTransactionLine({}, createRows({ currency: 'EUR' }), 'de-DE')).toBe(
    '"2027-01-09";"Spent";"Zoë";"Spend";"";-12,75;"EUR";""',
  );
});

test("the date is in the family's time zone", async () => {
  expect(await buildTransactionLine({}, createRows({ timeZone: 'Asia/Tokyo' }))).toMatch(/^"2027-01-10"/);
});

test('a reversal is labelled', async () => {
  expect(await buildTransactionLine({ isReversal: true })).toContain('"Spent (reversal)"');
});

test.each(['=1+1', '+A1', '-A1', '@SUM(A1)', '\t=1+1', '＝1+1', '1/2', '007'])(
  'the note %j stays text',
  async (note) => {
    expect(await buildTransactionLine({ note })).toContain(`,"'${note}"`);
  },
);

test('quotes, commas and line breaks stay inside their cell', async () => {
  expect(await buildTransactionLine({ note: 'Crêpe, "big"\none' })).toContain(',"Crêpe, ""big""\none"');
});

test("a deposit's child name and Questline title stay text", async () => {
  const deposit = { createdAt: CREATED_AT, childId: 'child', questlineId: 'questline', amountMinor: 500 };
  const rows = { ...createRows({ childName: '@Max', title: '=Bike' }), deposits: [deposit] } as FamilyRows;
  expect(await buildCsv(rows, 'en-US')).toContain(`"Deposit","'@Max","","'=Bike",5.00`);
});

test('a history of several batches has one line for each entry, in order', async () => {
  const expectedAmounts = Array.from({ length: 2500 }, (_, index) => index + 1);
  const deposits = expectedAmounts.map((amountMinor) => ({ createdAt: CREATED_AT, amountMinor }));
  const csv = await buildCsv({ ...createRows({ currency: 'JPY' }), deposits } as FamilyRows, 'en-US');

  const [, ...lines] = csv.split('\r\n');
  expect(lines).toEqual(expectedAmounts.map((amount) => `"2027-01-09","Deposit","","","",${amount},"JPY",""`));
});
