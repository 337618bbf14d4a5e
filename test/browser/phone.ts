import { expect, type Page } from '@playwright/test';
import { DEFAULT_STORE, storeKey, subscribedTo, type StoreSettings } from '../../dev/mobile/billing/storeSettings';
import type { Account } from './account';

export const PHONE = { width: 390, height: 844 };
export const PRO = { entitlement: subscribedTo({ ...DEFAULT_STORE.plans[1], trialDays: 0 }) };

/** The app in a browser context of its own, which stands for one device. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(label: string | RegExp) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Screens lower in the stack stay in the page, so this looks at visible text only. */
  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async signIn({ email, server }: Pick<Account, 'email' | 'server'>) {
    await this.field('E-mail address').fill(email);
    await this.button('Send code').click();
    await this.field('Six-digit code').fill(await server.codeFor(email));
    await expect(this.field('Six-digit code')).toBeHidden();
  }

  /** Opens a drawer item. A phone must be on a screen that has the menu button. */
  async goTo(item: string) {
    if (this.page.viewportSize()!.width < 768) await this.button('Open menu').click();
    await this.page
      .getByRole('navigation')
      .getByRole('button', { name: new RegExp(`^${item}\\b`) })
      .click();
  }

  async expectSynced() {
    await expect(this.button('Synced')).toBeVisible();
  }

  setAirplaneMode(isOn: boolean) {
    return this.page.context().setOffline(isOn);
  }

  /** Unlike airplane mode, this still lets the page reload. */
  async setServerReachable(isReachable: boolean) {
    const pattern = `${this.apiUrl}/**`;
    await (isReachable
      ? this.page.context().unroute(pattern)
      : this.page.context().route(pattern, (route) => route.abort()));
  }

  /** Sets what the pretend app store answers for an account. */
  setStore({ userId }: Account, settings: Partial<StoreSettings>) {
    return this.write('secrets', storeKey(userId), JSON.stringify(settings));
  }

  async write(area: 'storage' | 'secrets', key: string, value: string) {
    await this.page.evaluate(
      ([name, key, value]) =>
        new Promise((resolve, reject) => {
          const opening = indexedDB.open(name);
          opening.onupgradeneeded = () => opening.result.createObjectStore('values');
          opening.onerror = reject;
          opening.onsuccess = () => {
            const transaction = opening.result.transaction('values', 'readwrite');
            transaction.objectStore('values').put(value, key);
            transaction.oncomplete = () => resolve(opening.result.close());
          };
        }),
      [`paintjar-${area}`, key, value],
    );
  }
}
