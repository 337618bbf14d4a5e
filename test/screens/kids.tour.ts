import { demoHistory } from '../../dev/backend/demo/demoHistory';
import { ChildDetail } from '../browser/childDetail';
import { expect, PRO, test } from '../browser/fixtures';
import { shoot } from './shoot';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen Jnr';

test('kids: list, detail and history', async ({ account, openPhone }) => {
  await account.push(demoHistory('UTC'));
  const phone = await openPhone(account);
  await phone.goTo('Kids');
  await expect(phone.button('Edit Maya')).toBeVisible();
  await shoot(phone.page, 'kids');

  const detail = await ChildDetail.open(phone, 'Maya');
  await shoot(phone.page, 'child');

  await detail.scrollHistory(520);
  await shoot(phone.page, 'child-history');

  await phone
    .button(/^Allowance, Save, Spend, Share/)
    .first()
    .click();
  await shoot(phone.page, 'child-entry');
});

test('kids: jar sheets', async ({ account, openPhone }) => {
  await account.push(demoHistory('UTC'));
  const phone = await openPhone(account);
  const detail = await ChildDetail.open(phone, 'Maya');
  await detail.submitEntry('Spend', { amount: '80', reason: 'Toy' });
  await expect(phone.text(/^The Spend jar only has/)).toBeVisible();
  await shoot(phone.page, 'child-spend');
  await phone.button('Close').click();
  await phone.button('Discard').click();

  await phone.button('Move').click();
  await shoot(phone.page, 'child-move');
  await phone.button('Close').click();

  await phone.button(/^Pay split/).click();
  await shoot(phone.page, 'child-split');
  await phone.button('Close').click();

  await detail.enterCount('Save', '30');
  await shoot(phone.page, 'child-count');
});

test('kids: Interest Studio', async ({ account, openPhone }) => {
  await account.push(demoHistory('UTC'));
  const phone = await openPhone(account, { store: PRO });
  const detail = await ChildDetail.open(phone, 'Maya');
  await phone.button(/^Interest/).click();
  await shoot(phone.page, 'interest-off');
  await detail.selectOption('5%');
  await shoot(phone.page, 'interest');
});

test('kids: no children', async ({ account, openPhone }) => {
  await account.seed((seed) => seed.family());
  const phone = await openPhone(account);
  await phone.goTo('Kids');
  await expect(phone.text('Three jars for every child')).toBeVisible();
  await shoot(phone.page, 'kids-empty');

  await phone.button('Add a child').click();
  await phone.field('Name').fill('Ada');
  await shoot(phone.page, 'kids-add');

  await phone.button('Add child').click();
  await ChildDetail.open(phone, 'Ada');
  await expect(phone.page.getByTestId('toast')).toBeHidden();
  await shoot(phone.page, 'child-empty');
});

test('kids: long names, large amounts and lapsed Pro', async ({ account, openPhone }) => {
  await account.seed((seed) => {
    seed.family();
    const childId = seed.child(LONG_NAME);
    const note = 'Left to her by a great-aunt who kept every coin she was ever given in a very large teapot';
    seed.add('jar.add', { childId, jar: 'save', amountMinor: 100_000_000, note });
    const entryId = seed.add('jar.move', { childId, from: 'save', to: 'share', amountMinor: 12_345_678, note: 'Zoo' });
    seed.add('jar.undo', { childId, entryId });
    seed.add('interest.set', { childId, weeklyRateBp: 1000 });
  });
  const phone = await openPhone(account);
  await phone.goTo('Kids');
  await shoot(phone.page, 'kids-long');
  await phone.button(`Edit ${LONG_NAME}`).click();
  await phone.button('Remove child').click();
  await shoot(phone.page, 'kids-remove');
  await phone.button('Cancel').click();
  await phone.button('Close').click();

  const detail = await ChildDetail.open(phone, LONG_NAME);
  await shoot(phone.page, 'child-long');
  await detail.scrollHistory(520);
  await shoot(phone.page, 'child-long-history');

  await phone.setStore(account, PRO);
  await phone.page.reload();
  await ChildDetail.open(phone, LONG_NAME);
  await phone.button(/^Interest.*next/).click();
  await shoot(phone.page, 'interest-long');
});

test('kids: payday on Home', async ({ account, openPhone }) => {
  await account.push(demoHistory('UTC'));
  const phone = await openPhone(account);
  await phone.button(/^Payday/).click();
  await phone.button('Mark all as handed over').scrollIntoViewIfNeeded();
  await shoot(phone.page, 'payday');
});
