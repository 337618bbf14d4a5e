import { expect, test as base, type Phone } from '../browser/fixtures';
import { fillNewQuestline } from '../browser/questlineSteps';
import { pressDialogButton } from '../browser/settingsActions';

/** `tablet` has the permanent drawer beside an unsaved New Questline form. */
const test = base.extend<{ tablet: Phone }>({
  tablet: async ({ account, openPhone }, provide) => {
    await account.seed((seed) => [seed.family(), seed.child('Ada')]);
    const tablet = await openPhone(account, { viewport: { width: 1180, height: 820 } });
    await fillNewQuestline(tablet, 'Kite', '20');
    await provide(tablet);
  },
});

test('a drawer item opens after the form is discarded', async ({ tablet }) => {
  await tablet.goTo('Kids');
  await pressDialogButton(tablet, 'Discard');

  await expect(tablet.page.getByRole('alertdialog')).toBeHidden();
  await expect(tablet.button('Edit Ada')).toBeVisible();
});

test('Keep editing cancels a drawer item', async ({ tablet }) => {
  await tablet.goTo('Kids');
  await pressDialogButton(tablet, 'Keep editing');

  await expect(tablet.field('Title')).toHaveValue('Kite');
});

test('Kid Mode starts after the form is discarded', async ({ tablet }) => {
  await tablet.goTo('Kid Mode');
  await pressDialogButton(tablet, 'Discard');

  await expect(tablet.button('Leave Kid Mode')).toBeVisible();
});

test('Keep editing cancels Kid Mode', async ({ tablet }) => {
  await tablet.goTo('Kid Mode');
  await pressDialogButton(tablet, 'Keep editing');

  await expect(tablet.field('Title')).toHaveValue('Kite');
});
