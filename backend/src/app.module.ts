import { Module, type DynamicModule, type Type } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { LoggerModule } from 'nestjs-pino';
import type { LevelWithSilent } from 'pino';
import { AccountModule } from './account/account.module';
import { AuthModule } from './auth/auth.module';
import { SIGN_IN_LIMITS, USUAL_SIGN_IN_LIMITS, type SignInLimits } from './auth/sign-in-limits';
import { ApiErrorFilter } from './common/api-error.filter';
import { ConnectionDrain } from './common/connection-drain';
import { DtoPipe } from './common/dto.pipe';
import { loggerParams } from './common/logging';
import { settingsConfig } from './common/settings';
import { HealthModule } from './health/health.module';
import { PaintStylesModule } from './paint-styles/paint-styles.module';
import { DEFAULT_PAINT_TIMEOUT_MS, PAINT_TIMEOUT } from './paint-styles/paint-timeout';
import { PaintingsModule } from './paintings/paintings.module';
import { PrismaModule } from './prisma/prisma.module';
import { SERVICES, type Services } from './services';
import { SyncModule } from './sync/sync.module';

export interface AppOptions {
  logLevel?: LevelWithSilent;
  signInLimits?: Partial<SignInLimits>;
  paintTimeoutMs?: number;
  /** Served in addition to the API, behind the same middleware and session guard. */
  extraControllers?: Type[];
}

@Module({
  imports: [
    ScheduleModule.forRoot(),
    PrismaModule,
    AuthModule,
    AccountModule,
    SyncModule,
    PaintingsModule,
    PaintStylesModule,
    HealthModule,
  ],
  providers: [
    ConnectionDrain,
    { provide: APP_FILTER, useClass: ApiErrorFilter },
    { provide: APP_PIPE, useClass: DtoPipe },
  ],
})
export class AppModule {
  static register(services: Services, options: AppOptions): DynamicModule {
    const { logLevel = 'info', signInLimits, paintTimeoutMs = DEFAULT_PAINT_TIMEOUT_MS } = options;
    return {
      module: AppModule,
      global: true,
      imports: [
        ConfigModule.forRoot({ isGlobal: true, ignoreEnvFile: true, load: [settingsConfig] }),
        LoggerModule.forRoot(loggerParams(logLevel)),
      ],
      controllers: options.extraControllers,
      providers: [
        { provide: SERVICES, useValue: services },
        { provide: SIGN_IN_LIMITS, useValue: { ...USUAL_SIGN_IN_LIMITS, ...signInLimits } },
        { provide: PAINT_TIMEOUT, useValue: paintTimeoutMs },
      ],
      exports: [SERVICES, SIGN_IN_LIMITS, PAINT_TIMEOUT],
    };
  }
}
