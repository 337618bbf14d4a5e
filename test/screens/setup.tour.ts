import { PIN, test } from '../browser/fixtures';
import { addChild, answerPinPrompt } from '../browser/settingsActions';
import { shoot } from './shoot';

test('Family Setup', async ({ account, openPhone }) => {
  const phone = await openPhone(account, { locale: 'en-GB', timezoneId: 'Europe/London' });
  await phone.field('Family name').fill('The Okafors');
  await shoot(phone.page, 'setup-family');

  await phone.button('Continue').click();
  await shoot(phone.page, 'setup-pin');

  await answerPinPrompt(phone, 'Choose a 4-digit parent PIN', PIN);
  await answerPinPrompt(phone, 'Enter it once more', PIN);
  await addChild(phone, 'Ada', '2018');
  await addChild(phone, 'Maximilian-Alexander Chukwuemeka');
  await shoot(phone.page, 'setup-children');
});
