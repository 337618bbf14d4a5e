import { expect } from '@playwright/test';
import type { Phone } from './phone';

export async function enterKidMode(phone: Phone) {
  await phone.goTo('Kid Mode');
  await expect(phone.button('Leave Kid Mode')).toBeVisible();
}

export async function typePin(phone: Phone, pin: string) {
  // The pad ignores keys until it has checked and cleared the previous PIN.
  await expect(phone.page.locator('input[type=password]')).toHaveValue('');
  for (const digit of pin) await phone.button(digit).click();
}

export async function exitKidMode(phone: Phone, pin: string) {
  await phone.button('Leave Kid Mode').click();
  await typePin(phone, pin);
  await expect(phone.button('Open menu')).toBeVisible();
}
