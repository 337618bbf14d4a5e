import { createSecretKey } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import { settingsConfig, type Settings } from '../common/settings';
import { SessionsService, type ActiveSession, type TokenClaims } from './sessions.service';

@Injectable()
export class SessionStrategy extends PassportStrategy(Strategy) {
  constructor(
    @Inject(settingsConfig.KEY) { JWT_SECRET }: Settings,
    private readonly sessions: SessionsService,
  ) {
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      algorithms: ['HS256'],
      // jsonwebtoken takes a KeyObject, and otherwise builds one on every request. passport-jwt's types leave it out.
      secretOrKey: createSecretKey(JWT_SECRET, 'utf8') as unknown as Buffer,
    });
  }

  validate(claims: TokenClaims): Promise<ActiveSession> {
    return this.sessions.resume(claims);
  }
}
