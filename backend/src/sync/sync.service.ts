import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { ChangeResult, Intent } from '@paintjar/core';
import type { ActiveSession } from '../auth/sessions.service';
import type { Prisma } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { emptyPageJson, readPageJson } from './pull';
import { applyPush } from './push';

@Injectable()
export class SyncService {
  constructor(private readonly prisma: PrismaService) {}

  push(userId: string, changes: readonly unknown[]): Promise<ChangeResult[]> {
    return this.prisma.$transaction((db) => applyPush(db, userId, changes));
  }

  /** Lets another feature make a change without amounts, inside that feature's own transaction. */
  async pushIntent(db: Prisma.TransactionClient, userId: string, intent: Intent): Promise<ChangeResult> {
    const [result] = await applyPush(db, userId, [{ ...intent, id: randomUUID(), at: new Date().toISOString() }]);
    return result;
  }

  /** A page as JSON text. When nothing is new, the session's lookup has already said so. */
  async pullJson({ userId, head }: ActiveSession, since: string): Promise<string> {
    return since === head ? emptyPageJson(head) : readPageJson(this.prisma, userId, since);
  }
}
