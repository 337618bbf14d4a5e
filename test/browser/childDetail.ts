import { expect } from '@playwright/test';
import type { Phone } from './phone';

type JarName = 'Save' | 'Spend' | 'Share';

const SUBMIT_LABELS = { Add: 'Add money', Move: 'Move money', Spend: 'Record spending', Give: 'Record giving' };

interface EntryInput {
  amount: string;
  reason: string;
  from?: JarName;
  to?: JarName;
}

/** Page object for the Child Detail screen. */
export class ChildDetail {
  private constructor(readonly phone: Phone) {}

  static async open(phone: Phone, childName: string) {
    await phone.goTo('Kids');
    await expect(phone.button(`Edit ${childName}`)).toBeVisible();
    await phone.button(new RegExp(`^${childName}, .* in total`)).click();
    await expect(phone.button('Count a jar')).toBeVisible();
    return new ChildDetail(phone);
  }

  async expectBalance(jar: JarName, amount: string) {
    await expect(this.phone.page.getByRole('img', { name: `${jar} jar, ${amount}`, exact: true })).toBeVisible();
  }

  async selectJar(label: string, jar: JarName) {
    await this.phone.page.getByRole('combobox', { name: label, exact: true }).selectOption({ label: jar });
  }

  async selectOption(name: string) {
    await this.phone.page.getByRole('radio', { name, exact: true }).click();
  }

  async submitEntry(action: keyof typeof SUBMIT_LABELS, { amount, reason, from, to }: EntryInput) {
    await this.phone.button(action).click();
    await this.phone.field('Amount').fill(amount);
    if (from) await this.selectJar('From', from);
    if (to) await this.selectJar('To', to);
    await this.phone.field('Reason').fill(reason);
    await this.phone.button(SUBMIT_LABELS[action]).click();
  }

  async enterCount(jar: JarName, amount: string) {
    await this.phone.button('Count a jar').click();
    await this.selectJar('Jar', jar);
    await this.phone.field('Counted').fill(amount);
  }

  async scrollHistory(offset: number) {
    await this.phone.page.getByTestId('jar-history').hover();
    await this.phone.page.mouse.wheel(0, offset);
  }
}
