import { readFile } from 'node:fs/promises';
import { expect, test as base, type Phone } from '../browser/fixtures';
import { pressDialogButton, renameFamily, selectFirstMatch } from '../browser/settingsActions';

/** Each test starts in Settings, with $12.00 in Zoë's Save jar and a $30.00 deposit. */
const test = base.extend<{ phone: Phone }>({
  phone: async ({ account, openPhone }, provide) => {
    await account.seed((seed) => {
      seed.at = '2024-03-01T12:00:00.000Z';
      seed.family();
      seed.add('jar.add', {
        childId: seed.child('Zoë'),
        jar: 'save',
        amountMinor: 1200,
        note: 'From "Nan", with love',
      });
      seed.add('deposit.log', { questlineId: seed.questline('Bike', 10_000), amountMinor: 3000, note: '=1+1' });
    });
    const phone = await openPhone(account);
    await phone.goTo('Settings');
    await provide(phone);
  },
});

async function downloadExport(phone: Phone, rowName: RegExp) {
  const download = phone.page.waitForEvent('download');
  await phone.button(rowName).click();
  return readFile(await (await download).path(), 'utf8');
}

test('a new family name reaches the server', async ({ account, phone }) => {
  await renameFamily(phone, 'The Okafors');
  await expect.poll(() => account.rows()).toMatchObject({ families: [{ name: 'The Okafors' }] });
});

test('a new time zone reaches the server', async ({ account, phone }) => {
  await selectFirstMatch(phone, 'Time zone', 'São Paulo');
  await expect.poll(() => account.rows()).toMatchObject({ families: [{ timeZone: 'America/Sao_Paulo' }] });
});

test('the theme survives a restart', async ({ phone }) => {
  await phone.page.getByRole('radio', { name: 'Dark' }).click();
  await expect(phone.page.getByRole('main')).toHaveCSS('background-color', 'rgb(10, 10, 15)');
  await phone.page.reload();
  await phone.expectSynced();
  await expect(phone.page.getByRole('main')).toHaveCSS('background-color', 'rgb(10, 10, 15)');
});

test('a currency with the same decimals can be selected offline', async ({ account, phone }) => {
  await phone.setAirplaneMode(true);
  await selectFirstMatch(phone, 'Currency', 'eur');
  await expect(phone.text(/\$25\.00 becomes €25\.00\. No exchange rate/)).toBeVisible();
  await pressDialogButton(phone, 'Change');
  await expect(phone.button('Currency Euro (EUR)')).toBeVisible();

  await phone.setAirplaneMode(false);
  await expect
    .poll(() => account.rows())
    .toMatchObject({ families: [{ currency: 'EUR' }], deposits: [{ amountMinor: 3000 }] });
});

test('a currency with other decimals keeps face values', async ({ account, phone }) => {
  await selectFirstMatch(phone, 'Currency', 'yen');
  await expect(phone.text(/\$25\.00 becomes ¥25\./)).toBeVisible();
  await pressDialogButton(phone, 'Change');
  await expect
    .poll(() => account.rows())
    .toMatchObject({
      families: [{ currency: 'JPY' }],
      questlines: [{ targetMinor: 100, savedMinor: 30 }],
      jarTransactions: [{ amountMinor: 12 }],
    });
});

test('a currency with other decimals is refused while the server is unreachable', async ({ phone }) => {
  await phone.setServerReachable(false);
  await selectFirstMatch(phone, 'Currency', 'yen');
  await pressDialogButton(phone, 'Change');
  await expect(phone.text(/everything must be synced first/)).toBeVisible();
  await phone.button('Close').click();
  await expect(phone.button('Currency US Dollar (USD)')).toBeVisible();
});

test('a currency that would lose a fraction is refused with the reason', async ({ account, phone }) => {
  const [{ id: childId }] = (await account.rows()).children;
  await account.seed((seed) => {
    seed.add('jar.add', { childId, jar: 'spend', amountMinor: 50, note: 'Found' });
    seed.child('Max');
  });
  await expect(phone.button('Max')).toBeVisible();

  await selectFirstMatch(phone, 'Currency', 'yen');
  await expect(phone.text(/would lose a fraction/)).toBeVisible();
});

test('the CSV export lists jar history and deposits', async ({ phone }) => {
  expect((await downloadExport(phone, /^Export a spreadsheet/)).split('\r\n')).toEqual([
    '\ufeff"Date","Type","Child","Jar","Questline","Amount","Currency","Note"',
    '"2024-03-01","Added","Zoë","Save","",12.00,"USD","From ""Nan"", with love"',
    `"2024-03-01","Deposit","","","Bike",30.00,"USD","'=1+1"`,
  ]);
});

test('the JSON export equals the rows on the server, without the PIN hash', async ({ account, phone }) => {
  const [{ id: childId }] = (await account.rows()).children;
  await account.seed((seed) => {
    for (const approve of [true, false]) {
      const choreId = seed.add('chore.create', { childId, title: 'Dishes', rewardMinor: 100, repeat: 'none' });
      seed.add('chore.mark', { choreId, rewardMinor: 100, approve });
    }
    seed.child('Max');
  });
  await expect(phone.button('Max')).toBeVisible();

  const exported = JSON.parse(await downloadExport(phone, /^Export everything/));
  const { families, ...tables } = await account.rows();
  expect(exported.family).toEqual({ ...families[0], pinHash: undefined });
  for (const [table, rows] of Object.entries(tables)) {
    expect(new Set(exported[table]), table).toEqual(new Set<unknown>(rows));
  }
});
