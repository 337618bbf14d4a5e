import { ChildDetail } from '../browser/childDetail';
import { expect, test, type Account } from '../browser/fixtures';

/** Returns the id of Ada, who has 10.00 in Save and 2.50 in Spend. */
function seedAda(account: Account) {
  return account.seed((seed) => {
    seed.family();
    const childId = seed.child('Ada');
    seed.add('jar.add', { childId, jar: 'save', amountMinor: 1000, note: 'Gift' });
    seed.add('jar.add', { childId, jar: 'spend', amountMinor: 250, note: 'Gift' });
    return childId;
  });
}

async function getServerChildren(account: Account) {
  return (await account.rows()).children;
}

test('adds a child', async ({ account, openPhone }) => {
  await account.seed((seed) => seed.family());
  const phone = await openPhone(account);
  await phone.goTo('Kids');
  await expect(phone.text('Three jars for every child')).toBeVisible();
  await phone.button('Add a child').click();
  await phone.field('Name').fill(' Zoë ');
  await phone.field('Birth year').fill('٢٠١٩');
  await phone.button('Add child').click();

  await expect(phone.button('Zoë, $0.00 in total')).toBeVisible();
  await expect.poll(() => getServerChildren(account)).toMatchObject([{ name: 'Zoë', birthYear: 2019 }]);
});

test('renames a child', async ({ account, openPhone }) => {
  await seedAda(account);
  const phone = await openPhone(account);
  await phone.goTo('Kids');
  await phone.button('Edit Ada').click();
  await phone.field('Name').fill('Adaline');
  await phone.button('Save').click();

  await expect(phone.button('Adaline, $12.50 in total')).toBeVisible();
});

test('removes a child after a confirmation that names the balances', async ({ account, openPhone }) => {
  await seedAda(account);
  const phone = await openPhone(account);
  await ChildDetail.open(phone, 'Ada');
  await phone.button('Edit Ada').click();
  await phone.button('Remove child').click();
  await expect(phone.page.getByRole('alertdialog')).toContainText(
    'Ada has $10.00 in Save, $2.50 in Spend and $0.00 in Share.',
  );

  await phone.button('Remove').click();
  await expect(phone.text('Three jars for every child')).toBeVisible();
  await expect.poll(() => account.rows()).toMatchObject({ children: [], jars: [], jarTransactions: [] });
});

test('Child Detail reports a removal made on another device', async ({ account, openPhone }) => {
  const childId = await seedAda(account);
  const phone = await openPhone(account);
  const detail = await ChildDetail.open(phone, 'Ada');
  await detail.selectOption('Spend');
  await detail.enterCount('Save', '3');
  await account.seed((seed) => seed.add('child.remove', { childId }));

  await expect(phone.text('This child has been removed')).toBeVisible();
});

test('the split divides later pay and leaves odd cents in Save', async ({ account, openPhone }) => {
  const childId = await seedAda(account);
  const phone = await openPhone(account);
  const detail = await ChildDetail.open(phone, 'Ada');
  await phone.button(/^Pay split/).click();
  for (const label of ['Increase Spend', 'Increase Spend', 'Increase Share']) await phone.button(label).click();
  await phone.button('Save split').click();
  await expect(phone.text('Save 85%, Spend 10%, Share 5%')).toBeVisible();
  await expect.poll(() => getServerChildren(account)).toMatchObject([{ spendPercent: 10, sharePercent: 5 }]);

  await account.seed((seed) => {
    const choreId = seed.add('chore.create', { childId, title: 'Dishes', rewardMinor: 199, repeat: 'none' });
    seed.add('chore.mark', { choreId, rewardMinor: 199, approve: true });
  });
  await detail.expectBalance('Save', '$11.71');
  await detail.expectBalance('Spend', '$2.69');
  await detail.expectBalance('Share', '$0.09');
});
