import type { KeyValueStore, SecretStore } from '../../device/types';

const SECRET_NAMES = ['token', 'pins'] as const;

/** Whatever is stored under such a key is erased with the account. */
export function accountKey(userId: string, name: string): string {
  return `account/${userId}/${name}`;
}

export function secretKey(userId: string, name: (typeof SECRET_NAMES)[number]): string {
  return `account.${userId}.${name}`;
}

export async function eraseAccount(userId: string, storage: KeyValueStore, secrets: SecretStore): Promise<void> {
  for (const name of SECRET_NAMES) await secrets.remove(secretKey(userId, name));
  const keys = await storage.keys();
  await storage.remove(keys.filter((key) => key.startsWith(accountKey(userId, ''))));
}
