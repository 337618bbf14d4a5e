import { expect, type Locator } from '@playwright/test';
import type { Account } from './account';
import type { Phone } from './phone';

/** Starts on Paint Studio. */
export async function submitDescription(phone: Phone, description: string) {
  await phone.field('Describe a look').fill(description);
  await phone.button('Paint a preview').click();
}

/** Allows for the first request to a server, which compiles the painter from source. */
export async function paintPreview(phone: Phone, description: string) {
  await submitDescription(phone, description);
  await expect(phone.button('Apply')).toBeVisible({ timeout: 60_000 });
}

export function fetchAsAccount({ server, token }: Account, path: string) {
  return fetch(`${server.url}${path}`, { headers: { authorization: `Bearer ${token}` } });
}

/** Waits until the server has a painting with these fields and an uploaded image, and returns the image. */
export async function waitForUpload(account: Account, expectedFields: Record<string, unknown> = {}) {
  const expectedPainting = expect.objectContaining({ ...expectedFields, imageRemotePath: expect.any(String) });
  await expect.poll(async () => (await account.rows()).paintings, { timeout: 60_000 }).toContainEqual(expectedPainting);
  const painting = (await account.rows()).paintings.find((row) => expectedPainting.asymmetricMatch(row))!;
  return Buffer.from(await (await fetchAsAccount(account, painting.imageRemotePath!)).arrayBuffer());
}

/** Compares the bytes of the first image inside `container`. */
export async function expectImageBytes(container: Locator, expectedBytes: Buffer) {
  await expect(async () => {
    const bytes = await container
      .locator('img')
      .first()
      .evaluate(async (image: HTMLImageElement) => new Uint8Array(await (await fetch(image.src)).arrayBuffer()));
    expect(expectedBytes.equals(bytes), 'the displayed image has the expected bytes').toBe(true);
  }).toPass({ timeout: 30_000 });
}

/** The frame in which the browser's print service renders a page. */
export function getPrintFrame(phone: Phone) {
  return phone.page.locator('#print-frame');
}

/** Opens the page that the app printed last in a tab of its own. */
export async function openPrintedPage(phone: Phone) {
  const html = await getPrintFrame(phone).getAttribute('srcdoc');
  const page = await phone.page.context().newPage();
  await page.setContent(html!);
  return page;
}
