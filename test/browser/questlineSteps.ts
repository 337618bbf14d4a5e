import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** Starts on Home or Questlines, and leaves the form open and unsaved. */
export async function fillNewQuestline(phone: Phone, title: string, target: string) {
  await phone.button('New Questline').click();
  await phone.field('Title').fill(title);
  await phone.field('Target amount').fill(target);
}

/** Starts on Home or Questlines, and ends on Questline Detail. */
export async function createQuestline(phone: Phone, title: string, target: string) {
  await fillNewQuestline(phone, title, target);
  await phone.button('Save').click();
  await expect(phone.button('More actions')).toBeVisible();
}

/** Starts on Home or Questlines. The Questline must be active or archived. */
export async function openQuestline(phone: Phone, title: string) {
  await phone
    .button(/% saved/)
    .filter({ hasText: title })
    .click();
  await expect(phone.button('More actions')).toBeVisible();
}

/** Starts on any screen with the menu button, and ends on Questline Detail. */
export async function openCompletedQuestline(phone: Phone, title: string) {
  await phone.goTo('Questlines');
  await phone.button(`View ${title} full screen`).click();
  await phone.button('See the details').click();
}

/** Starts on Home or Questline Detail, and leaves the sheet open and unsaved. */
export async function fillLogCash(phone: Phone, amount: string) {
  await phone.button('Log cash').click();
  await phone.field('Amount').fill(amount);
}

export async function logCash(phone: Phone, amount: string) {
  await fillLogCash(phone, amount);
  await phone.button('Save').click();
  await expect(phone.field('Amount')).toBeHidden();
}

/** Checks the Questline that leads Home, or the one that Questline Detail shows. */
export async function expectProgress(phone: Phone, percent: number) {
  const progressBar = phone.page.getByRole('progressbar', { name: /^Progress of/ }).first();
  await expect(progressBar).toHaveAttribute('aria-valuenow', String(percent));
}

/** Scrolls Questline Detail to its deposit list and returns the rows. */
export async function showDeposits(phone: Phone) {
  await phone.page.getByRole('heading', { name: 'Deposits', exact: true }).scrollIntoViewIfNeeded();
  return phone.page.getByTestId('deposit');
}

/** Checks Home's score badge. */
export async function expectPoints(phone: Phone, points: number) {
  await expect(phone.button(new RegExp(`^Money Habits Score: \\w+, ${points} points$`))).toBeVisible();
}

export function getRadio(phone: Phone, name: string) {
  return phone.page.getByRole('radio', { name, exact: true });
}
