import { createHash } from 'node:crypto';
import { v4 } from 'uuid';

/** Numbers in [0, 1) that are the same for the same seed. */
export function seededRandom(seed: number | string) {
  let block = Buffer.alloc(0);
  let drawn = 0;
  return () => {
    if (drawn % 16 === 0) block = createHash('sha512').update(`${seed}/${drawn}`).digest();
    return block.readUInt32BE((drawn++ % 16) * 4) / 2 ** 32;
  };
}

/** A change id that is the same for the same `seed`. */
export function createSeededId(seed: string) {
  return v4({ random: createHash('sha256').update(seed).digest() });
}
