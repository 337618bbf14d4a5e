import { addDays, dayOf, momentOn, weekdayOf, type ChangeData } from '@paintjar/core';
import { expect, type Account, type Phone, type Seed } from './fixtures';

const hoursAfterNoon = new Date().getUTCHours() - 12;
/** The local time in this zone is about noon, so no test crosses midnight. */
const TIME_ZONE = `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;

export function getDay(offsetDays: number) {
  return addDays(dayOf(Date.now(), TIME_ZONE), offsetDays);
}

export function formatDay(offsetDays: number, options: Intl.DateTimeFormatOptions) {
  return new Date(getDay(offsetDays)).toLocaleDateString('en-US', { ...options, timeZone: 'UTC' });
}

/** Dates the following changes of `seed` on the day at `offsetDays`. */
export function setSeedDay(seed: Seed, offsetDays: number) {
  seed.at = momentOn(getDay(offsetDays), TIME_ZONE, new Date(Date.now() - 5000).toISOString());
}

/** Creates a family with one child, Ada, and returns her id. */
export function seedFamily(seed: Seed, offsetDays = 0, child: Partial<ChangeData<'child.add'>> = {}) {
  setSeedDay(seed, offsetDays);
  seed.family({ timeZone: TIME_ZONE });
  return seed.child('Ada', child);
}

/** Creates a family in which Ada's 5.00 allowance was set up at `offsetDays`, on that day's weekday. */
export function seedAllowance(seed: Seed, offsetDays: number) {
  const childId = seedFamily(seed, offsetDays);
  seed.add('allowance.set', { childId, amountMinor: 500, weekday: weekdayOf(getDay(offsetDays)) });
  return childId;
}

export function selectRadio(phone: Phone, name: string) {
  return phone.page.getByRole('radio', { name, exact: true }).click();
}

export function toggleCheckbox(phone: Phone, name: string) {
  return phone.page.getByRole('checkbox', { name }).click();
}

/** Waits until all jars on the server add up to `expectedMinor`. */
export async function expectTotalBalance(account: Account, expectedMinor: number) {
  const getTotal = async () => (await account.rows()).jars.reduce((sum, jar) => sum + jar.balanceMinor, 0);
  await expect.poll(getTotal).toBe(expectedMinor);
}
