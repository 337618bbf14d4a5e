import { Controller, Get, Header, Logger } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Public } from '../auth/session.guard';
import { ApiError } from '../common/api-error';
import { describeFailure } from '../common/logging';
import { PrismaService } from '../prisma/prisma.service';

@Controller('health')
export class HealthController {
  private readonly logger = new Logger(HealthController.name);

  constructor(private readonly prisma: PrismaService) {}

  @Get()
  @Public()
  @Header('Cache-Control', 'no-store')
  @ApiOperation({ summary: 'Check that the database answers and has its tables' })
  async check(): Promise<{ status: 'ok' }> {
    try {
      await this.prisma.signUpTally.findFirstOrThrow();
      return { status: 'ok' };
    } catch (error) {
      this.logger.error({ msg: 'The database is out of reach or not migrated', failure: describeFailure(error) });
      throw new ApiError('unavailable');
    }
  }
}
