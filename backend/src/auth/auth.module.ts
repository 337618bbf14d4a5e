import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { settingsConfig, type Settings } from '../common/settings';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { CodesService } from './codes.service';
import { KeyedHash } from './keyed-hash';
import { RateLimitsService } from './rate-limits.service';
import { SessionGuard } from './session.guard';
import { SessionStrategy } from './session.strategy';
import { SessionsService } from './sessions.service';
import { SweepService } from './sweep.service';

@Module({
  imports: [
    JwtModule.registerAsync({
      inject: [settingsConfig.KEY],
      useFactory: ({ JWT_SECRET }: Settings) => ({ secret: JWT_SECRET }),
    }),
  ],
  controllers: [AuthController],
  providers: [
    AuthService,
    CodesService,
    KeyedHash,
    RateLimitsService,
    SessionsService,
    SessionStrategy,
    SweepService,
    { provide: APP_GUARD, useClass: SessionGuard },
  ],
  exports: [AuthService],
})
export class AuthModule {}
