import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { ApiError } from '../common/api-error';
import type { Prisma, User } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import type { SignedInDto } from './dto/signed-in.dto';
import { SESSION_IDLE_MS } from './sign-in-limits';
import { wasDeleted } from './sign-ups';

/** Renewing more often would make every poll a write. */
const RENEW_AFTER_MS = 3600 * 1000;

export interface TokenClaims {
  sid: string;
  signUpNumber: number;
  signedUpAt: number;
}

export interface ActiveSession {
  sessionId: string;
  userId: string;
  /** The account's newest sync cursor when the request came in. */
  head: string;
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly jwt: JwtService,
  ) {}

  async open(db: Prisma.TransactionClient, user: User): Promise<SignedInDto> {
    const session = await db.session.create({ data: { userId: user.id, lastUsedAt: new Date() } });
    const claims: TokenClaims = { sid: session.id, signUpNumber: user.number, signedUpAt: user.createdAt.getTime() };
    return { token: this.jwt.sign(claims), userId: user.id };
  }

  async resume({ sid, signUpNumber, signedUpAt }: TokenClaims): Promise<ActiveSession> {
    const [session] = await this.prisma.$queryRaw<{ userId: string; head: string; lastUsedAt: Date }[]>`
      SELECT s."userId", s."lastUsedAt", (SELECT head FROM users WHERE id = s."userId")
      FROM sessions s WHERE s.id = ${sid}::uuid`;
    if (!session) {
      const isDeleted = await wasDeleted(this.prisma, { number: signUpNumber, createdAt: new Date(signedUpAt) });
      throw new ApiError(isDeleted ? 'accountDeleted' : 'sessionEnded');
    }

    const idleMs = Date.now() - session.lastUsedAt.getTime();
    if (idleMs > SESSION_IDLE_MS) throw new ApiError('sessionEnded');
    if (idleMs > RENEW_AFTER_MS) {
      await this.prisma.session.updateMany({ where: { id: sid }, data: { lastUsedAt: new Date() } });
    }
    return { sessionId: sid, userId: session.userId, head: session.head };
  }

  async end(sessionId: string): Promise<void> {
    await this.prisma.session.deleteMany({ where: { id: sessionId } });
  }
}
