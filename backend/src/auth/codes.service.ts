import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Prisma } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { KeyedHash } from './keyed-hash';
import { CODE_MINUTES, CODE_TRIES } from './sign-in-limits';

@Injectable()
export class CodesService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly hash: KeyedHash,
  ) {}

  /** Replaces any earlier code of the address. */
  async issue(address: string): Promise<string> {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const addressHash = this.hash.of(address);
    const terms = {
      codeHash: this.hash.of(address, code),
      triesLeft: CODE_TRIES,
      expiresAt: new Date(Date.now() + CODE_MINUTES * 60_000),
    };
    await this.prisma.signInCode.upsert({ where: { addressHash }, create: { addressHash, ...terms }, update: terms });
    return code;
  }

  /** Spends a try, which locks the row, and uses the code up if it is the right one. */
  async redeem(db: Prisma.TransactionClient, address: string, code: string): Promise<boolean> {
    const addressHash = this.hash.of(address);
    const tried = await db.signInCode.updateMany({
      where: { addressHash, triesLeft: { gt: 0 }, expiresAt: { gt: new Date() } },
      data: { triesLeft: { decrement: 1 } },
    });
    if (tried.count === 0) return false;
    const used = await db.signInCode.deleteMany({ where: { addressHash, codeHash: this.hash.of(address, code) } });
    return used.count === 1;
  }

  async forget(db: Prisma.TransactionClient, address: string): Promise<void> {
    await db.signInCode.deleteMany({ where: { addressHash: this.hash.of(address) } });
  }
}
