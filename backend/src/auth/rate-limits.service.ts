import { Inject, Injectable } from '@nestjs/common';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../common/api-error';
import type { Prisma } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { KeyedHash } from './keyed-hash';
import { SIGN_IN_LIMITS, type SignInLimits } from './sign-in-limits';

export type Charge = [limit: keyof SignInLimits, subject: string];

@Injectable()
export class RateLimitsService {
  private readonly limiters: Record<string, RateLimiterPostgres> = {};

  constructor(
    @Inject(SIGN_IN_LIMITS) limits: SignInLimits,
    { pool }: PrismaService,
    private readonly hash: KeyedHash,
  ) {
    for (const [name, limit] of Object.entries(limits)) {
      this.limiters[name] = new RateLimiterPostgres({
        ...limit,
        keyPrefix: name,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rateCounters',
        tableCreated: true,
        clearExpiredByTimeout: false,
      });
    }
  }

  /** Stops at the first limit that is used up, so that a blocked caller cannot use up an address's too. */
  async charge(...charges: Charge[]): Promise<void> {
    try {
      for (const [limit, subject] of charges) await this.limiters[limit].consume(this.hash.of(subject));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new ApiError('tooManyRequests', Math.max(1, Math.ceil(error.msBeforeNext / 1000)));
    }
  }

  async refund(...charges: Charge[]): Promise<void> {
    for (const [limit, subject] of charges) await this.limiters[limit].reward(this.hash.of(subject));
  }

  async forget(db: Prisma.TransactionClient, subject: string): Promise<void> {
    const keys = Object.values(this.limiters).map((limiter) => limiter.getKey(this.hash.of(subject)));
    await db.rateCounter.deleteMany({ where: { key: { in: keys } } });
  }
}
