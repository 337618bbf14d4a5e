import { expect } from '@playwright/test';
import { typePin } from './kidModeSteps';
import type { Phone } from './phone';

export async function answerPinPrompt(phone: Phone, prompt: string, pin: string) {
  await expect(phone.text(prompt)).toBeVisible();
  await typePin(phone, pin);
}

export async function addChild(phone: Phone, name: string, birthYear = '') {
  await phone.button('Add a child').click();
  await phone.field('Name').fill(name);
  await phone.field('Birth year').fill(birthYear);
  await phone.button('Add child').click();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

export async function renameFamily(phone: Phone, name: string) {
  await phone.button(/^Family name/).click();
  await phone.field('Family name').fill(name);
  await phone.button('Save').click();
  await expect(phone.button(`Family name ${name}`)).toBeVisible();
}

export async function selectFirstMatch(phone: Phone, setting: 'Currency' | 'Time zone', query: string) {
  await phone.button(new RegExp(`^${setting}`)).click();
  await phone.field('Search').fill(query);
  await phone.page.getByRole('dialog').getByRole('radio').first().click();
}

export function pressDialogButton(phone: Phone, name: string) {
  return phone.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

/** Lists the keys of the device's storage and secret store that contain `userId`. */
export function listAccountKeys(phone: Phone, userId: string) {
  return phone.page.evaluate(async (userId) => {
    const awaitRequest = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys: IDBValidKey[] = [];
    for (const name of ['paintjar-storage', 'paintjar-secrets']) {
      const database = await awaitRequest(indexedDB.open(name));
      keys.push(...(await awaitRequest(database.transaction('values').objectStore('values').getAllKeys())));
    }
    return keys.map(String).filter((key) => key.includes(userId));
  }, userId);
}
