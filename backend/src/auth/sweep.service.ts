import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { describeFailure } from '../common/logging';
import { PrismaService } from '../prisma/prisma.service';
import { SESSION_IDLE_MS } from './sign-in-limits';

@Injectable()
export class SweepService {
  private readonly logger = new Logger(SweepService.name);

  constructor(private readonly prisma: PrismaService) {}

  @Cron(CronExpression.EVERY_HOUR)
  async sweep(): Promise<void> {
    const now = Date.now();
    try {
      await this.prisma.signInCode.deleteMany({ where: { expiresAt: { lt: new Date(now) } } });
      await this.prisma.session.deleteMany({ where: { lastUsedAt: { lt: new Date(now - SESSION_IDLE_MS) } } });
      await this.prisma.rateCounter.deleteMany({ where: { expire: { lt: now } } });
    } catch (error) {
      this.logger.error({ msg: 'The sweep failed', failure: describeFailure(error) });
    }
  }
}
