import { Inject, Injectable, Logger } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { describeFailure } from '../common/logging';
import type { Prisma } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { SERVICES, type Services } from '../services';
import { codeMessage } from './code-message';
import { CodesService } from './codes.service';
import type { Contact } from './dto/request-code.dto';
import type { SignedInDto } from './dto/signed-in.dto';
import { RateLimitsService, type Charge } from './rate-limits.service';
import { SessionsService } from './sessions.service';
import { callerOf } from './sign-in-limits';
import { findOrSignUp } from './sign-ups';

@Injectable()
export class AuthService {
  private readonly logger = new Logger(AuthService.name);

  constructor(
    @Inject(SERVICES) private readonly services: Services,
    private readonly prisma: PrismaService,
    private readonly codes: CodesService,
    private readonly limits: RateLimitsService,
    private readonly sessions: SessionsService,
  ) {}

  /** Never looks at the accounts, so that known and unknown addresses get the same answer. */
  async sendCode({ channel, address }: Contact, ip: string): Promise<void> {
    const sender = this.services[channel];
    if (!sender) throw new ApiError('smsUnavailable');

    await this.limits.charge(['codesPerCaller', callerOf(ip)], ['codesPerAddress', address]);
    const code = await this.codes.issue(address);
    try {
      await sender.send(codeMessage(address, code));
    } catch (error) {
      this.logger.error({ msg: 'A sign-in code could not be sent', channel, failure: describeFailure(error) });
      await this.limits.refund(['codesPerAddress', address]);
      throw new ApiError('codeNotSent');
    }
  }

  async signIn(address: string, code: string, ip: string): Promise<SignedInDto> {
    // A try counts as a failure until it proves right, so tries sent side by side cannot slip under a limit.
    const failure: Charge[] = [
      ['failuresPerCaller', callerOf(ip)],
      ['failuresPerAddress', address],
      ['dailyFailuresPerAddress', address],
    ];
    await this.limits.charge(...failure);

    const signedIn = await this.prisma.$transaction(async (db) =>
      (await this.codes.redeem(db, address, code)) ? this.sessions.open(db, await findOrSignUp(db, address)) : null,
    );
    if (!signedIn) throw new ApiError('invalidCode');
    await this.limits.refund(...failure);
    return signedIn;
  }

  async forget(db: Prisma.TransactionClient, address: string): Promise<void> {
    await this.codes.forget(db, address);
    await this.limits.forget(db, address);
  }
}
