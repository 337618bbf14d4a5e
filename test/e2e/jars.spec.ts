import { ChildDetail } from '../browser/childDetail';
import { expect, test, type Account, type Seed } from '../browser/fixtures';

/** Seeds Ada with 10.00 in Save, 5.00 in Spend and 3.00 in Share, then runs `extend`. */
function seedAda(account: Account, extend?: (seed: Seed, childId: string) => void) {
  return account.seed((seed) => {
    seed.family();
    const childId = seed.child('Ada');
    seed.add('jar.add', { childId, jar: 'save', amountMinor: 1000, note: 'Piggy bank' });
    seed.add('jar.add', { childId, jar: 'spend', amountMinor: 500, note: 'From Gran' });
    seed.add('jar.add', { childId, jar: 'share', amountMinor: 300, note: 'Cake sale' });
    extend?.(seed, childId);
  });
}

function addApprovedChore(seed: Seed, childId: string) {
  const rewardMinor = 200;
  const choreId = seed.add('chore.create', { childId, title: 'Dishes', rewardMinor, repeat: 'none' });
  seed.add('chore.mark', { choreId, rewardMinor, approve: true });
}

async function getServerBalances(account: Account) {
  const { jars } = await account.rows();
  return Object.fromEntries(jars.map(({ kind, balanceMinor }) => [kind, balanceMinor]));
}

test.describe('jar entries', () => {
  test.beforeEach(({ account }) => seedAda(account));

  test('Acceptance check 5: Spend cap', async ({ account, openPhone }) => {
    const phone = await openPhone(account);
    const detail = await ChildDetail.open(phone, 'Ada');
    await detail.submitEntry('Spend', { amount: '8.00', reason: 'Toy' });
    await expect(phone.text('The Spend jar only has $5.00.')).toBeVisible();

    await phone.button('Close').click();
    await phone.button('Discard').click();
    await detail.expectBalance('Spend', '$5.00');
    expect(await getServerBalances(account)).toMatchObject({ spend: 500 });
  });

  test('adds money with the keypad and a suggested reason', async ({ account, openPhone }) => {
    const phone = await openPhone(account);
    const detail = await ChildDetail.open(phone, 'Ada');
    for (const label of ['Add', '2', 'Decimal point', '5']) await phone.button(label).click();
    await detail.selectOption('Birthday');
    await phone.button('Add money').click();

    await detail.expectBalance('Save', '$12.50');
    await expect(phone.button('Birthday, Added · Save, +$2.50')).toBeVisible();
    await expect.poll(() => getServerBalances(account)).toEqual({ save: 1250, spend: 500, share: 300 });
  });

  test('moves money between jars', async ({ account, openPhone }) => {
    const phone = await openPhone(account);
    const detail = await ChildDetail.open(phone, 'Ada');
    await detail.submitEntry('Move', { amount: '7,25', reason: 'Fair', from: 'Save', to: 'Share' });

    await detail.expectBalance('Save', '$2.75');
    await detail.expectBalance('Share', '$10.25');
    await expect(phone.button('Fair, Moved · Save to Share, $7.25')).toBeVisible();
  });

  test('spends the whole Spend jar', async ({ account, openPhone }) => {
    const phone = await openPhone(account);
    const detail = await ChildDetail.open(phone, 'Ada');
    await detail.submitEntry('Spend', { amount: '5', reason: 'Comic' });

    await detail.expectBalance('Spend', '$0.00');
    await expect(phone.button('Comic, Spent · Spend, −$5.00')).toBeVisible();
  });

  test('gives from the Share jar', async ({ account, openPhone }) => {
    const phone = await openPhone(account);
    const detail = await ChildDetail.open(phone, 'Ada');
    await detail.submitEntry('Give', { amount: '1', reason: 'Shelter' });

    await detail.expectBalance('Share', '$2.00');
    await expect(phone.button('Shelter, Given · Share, −$1.00')).toBeVisible();
  });

  test('accepts a corrected amount after a refusal', async ({ account, openPhone }) => {
    const phone = await openPhone(account);
    const detail = await ChildDetail.open(phone, 'Ada');
    await detail.submitEntry('Move', { amount: '45', reason: 'Bike' });
    await expect(phone.text('The Spend jar only has $5.00.')).toBeVisible();
    await phone.button('Delete last digit').click();
    await phone.button('Move money').click();

    await detail.expectBalance('Spend', '$1.00');
  });

  test('requires a reason and preserves the typed amount', async ({ account, openPhone }) => {
    const phone = await openPhone(account);
    const detail = await ChildDetail.open(phone, 'Ada');
    await detail.submitEntry('Add', { amount: '4', reason: '  ' });

    await expect(phone.text('Pick or type a reason.')).toBeVisible();
    await expect(phone.field('Amount')).toHaveValue('4');
  });
});

test.describe('history', () => {
  test("the jar filter lists only that jar's part of each entry", async ({ account, openPhone }) => {
    await seedAda(account, (seed, childId) => {
      seed.add('split.set', { childId, spendPercent: 30, sharePercent: 10 });
      addApprovedChore(seed, childId);
    });
    const phone = await openPhone(account);
    const detail = await ChildDetail.open(phone, 'Ada');
    await expect(phone.button('Dishes, Chore · Save, Spend, Share, +$2.00')).toBeVisible();

    await detail.selectOption('Spend');
    await expect(phone.button('Dishes, Chore · Spend, +$0.60')).toBeVisible();
    await expect(phone.button(/^Piggy bank/)).toBeHidden();
  });

  test('loads older pages on scroll', async ({ account, openPhone }) => {
    await seedAda(account, (seed, childId) => {
      for (let index = 0; index < 80; index++) {
        seed.add('jar.move', { childId, from: 'save', to: 'spend', amountMinor: 1, note: `Move ${index}` });
      }
    });
    const phone = await openPhone(account);
    const detail = await ChildDetail.open(phone, 'Ada');

    await expect(async () => {
      await detail.scrollHistory(5000);
      expect(await phone.button(/^Piggy bank/).isVisible()).toBe(true);
    }).toPass();
  });
});

test.describe('undo', () => {
  test('undoes an entry from its toast', async ({ account, openPhone }) => {
    await seedAda(account);
    const phone = await openPhone(account);
    const detail = await ChildDetail.open(phone, 'Ada');
    await detail.submitEntry('Move', { amount: '2', reason: 'Fair' });
    await phone.button('Undo').click();

    await expect(phone.button('Undo: Fair, Save to Spend, $2.00')).toBeVisible();
    await detail.expectBalance('Save', '$10.00');
    await detail.expectBalance('Spend', '$5.00');
  });

  test('reverses an entry from the history without erasing it', async ({ account, openPhone }) => {
    await seedAda(account);
    const phone = await openPhone(account);
    await ChildDetail.open(phone, 'Ada');
    await phone.button(/^From Gran/).click();
    await phone.button('Undo this entry').click();

    await expect(phone.button('From Gran, Undone · Spend, +$5.00')).toBeVisible();
    await expect(phone.button('Undo: From Gran, Spend, −$5.00')).toBeVisible();
    await expect.poll(() => getServerBalances(account)).toMatchObject({ spend: 0 });
  });

  test('refuses an undo that would overdraw the jar', async ({ account, openPhone }) => {
    await seedAda(account, (seed, childId) => {
      seed.add('jar.spend', { childId, jar: 'spend', amountMinor: 400, note: 'Comic' });
    });
    const phone = await openPhone(account);
    await ChildDetail.open(phone, 'Ada');
    await phone.button(/^From Gran/).click();
    await phone.button('Undo this entry').click();

    await expect(phone.text("This can't be undone now. The Spend jar only has $1.00.")).toBeVisible();
  });

  test('undoing chore pay returns the chore to pending', async ({ account, openPhone }) => {
    await seedAda(account, addApprovedChore);
    const phone = await openPhone(account);
    const detail = await ChildDetail.open(phone, 'Ada');
    await phone.button(/^Dishes/).click();
    await phone.button('Undo this entry').click();

    await detail.expectBalance('Save', '$10.00');
    await expect.poll(async () => (await account.rows()).choreCompletions[0].state).toBe('pending');
  });

  test('asks before an undone deposit reopens its Questline', async ({ account, openPhone }) => {
    await seedAda(account, (seed, childId) => {
      seed.add('deposit.log', { questlineId: seed.questline('Kite', 600), amountMinor: 600, childId });
    });
    const phone = await openPhone(account);
    const detail = await ChildDetail.open(phone, 'Ada');
    await phone.button('Kite, Questline · Save, −$6.00').click();
    await phone.button('Undo this entry').click();
    await phone.button('Undo and reopen').click();

    await detail.expectBalance('Save', '$10.00');
    await expect.poll(async () => (await account.rows()).questlines[0].status).toBe('active');
  });
});

test.describe('counting a jar', () => {
  test('records the difference from the cash that was handed over', async ({ account, openPhone }) => {
    await seedAda(account, addApprovedChore);
    const phone = await openPhone(account);
    const detail = await ChildDetail.open(phone, 'Ada');
    await detail.enterCount('Save', '9.50');
    await expect(phone.text("That leaves out $2.00 you haven't handed over yet.")).toBeVisible();
    await expect(phone.text('$0.50 less than expected')).toBeVisible();

    await phone.button('Correct by −$0.50').click();
    await detail.expectBalance('Save', '$11.50');
    await expect(phone.button('Count correction, Save, −$0.50')).toBeVisible();
  });

  test('a matching count records no correction', async ({ account, openPhone }) => {
    await seedAda(account);
    const phone = await openPhone(account);
    const detail = await ChildDetail.open(phone, 'Ada');
    await detail.enterCount('Share', '3');
    await phone.button('Done').click();

    await expect(phone.text('The Share jar adds up')).toBeVisible();
    await expect(phone.button(/^Count correction/)).toBeHidden();
  });

  test('two phones counting the same jar correct it once', async ({ account, openPhone }) => {
    await seedAda(account);
    const phones = [await openPhone(account), await openPhone(account)];
    for (const phone of phones) {
      const detail = await ChildDetail.open(phone, 'Ada');
      await phone.setAirplaneMode(true);
      await detail.enterCount('Spend', '4');
      await phone.button('Correct by −$1.00').click();
      await detail.expectBalance('Spend', '$4.00');
      await phone.button('Back').click();
    }
    for (const phone of phones) {
      await phone.setAirplaneMode(false);
      await phone.expectSynced();
    }

    const { jarTransactions } = await account.rows();
    expect(jarTransactions.filter(({ kind }) => kind === 'correction')).toMatchObject([{ amountMinor: -100 }]);
    for (const phone of phones) await expect(phone.button('Ada, $17.00 in total')).toBeVisible();
  });
});
