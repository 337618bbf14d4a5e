import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export async function hashPin(pin: string, salt: string = randomUUID()): Promise<string> {
  return `${salt}:${await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`)}`;
}

export async function matchesPin(pin: string, pinHash: string): Promise<boolean> {
  return (await hashPin(pin, pinHash.split(':')[0])) === pinHash;
}
