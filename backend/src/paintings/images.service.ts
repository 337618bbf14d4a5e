import { hash } from 'node:crypto';
import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { deriveId, LIMITS } from '@paintjar/core';
import { ApiError } from '../common/api-error';
import { describeFailure } from '../common/logging';
import { Prisma } from '../generated/prisma/client';
import { lockAccount } from '../prisma/lock-account';
import { PrismaService } from '../prisma/prisma.service';
import type { ImageFile } from './validate-image';

/** Covers a device that goes offline between an upload and the `painting.set` that refers to it. */
const UPLOAD_TTL_MS = 7 * 86_400_000;

const IS_EXPIRED = Prisma.sql`(
  images."expiresAt" < now() AND NOT EXISTS (
    SELECT FROM paintings
    WHERE paintings."userId" = images."userId" AND paintings."imageRemotePath" = '/paintings/' || images.id))`;

export function getImagePath(imageId: string): string {
  return `/paintings/${imageId}`;
}

@Injectable()
export class ImagesService {
  private readonly logger = new Logger(ImagesService.name);

  constructor(private readonly prisma: PrismaService) {}

  /** Returns the image's id. It derives from the content, so a retried upload is stored once. */
  async saveUpload(userId: string, file: ImageFile): Promise<string> {
    const id = deriveId(userId, hash('sha256', file.bytes));
    await this.prisma.$transaction(async (db) => {
      await lockAccount(db, userId);
      await this.saveImage(db, userId, { ...file, id, ttlMs: UPLOAD_TTL_MS });
    });
    return id;
  }

  /** `db` must hold the account lock, which serialises the quota check. An existing `id` only gets a new expiry. */
  async saveImage(
    db: Prisma.TransactionClient,
    userId: string,
    { id, contentType, bytes, ttlMs }: ImageFile & { id: string; ttlMs: number },
  ): Promise<void> {
    const expiresAt = new Date(Date.now() + ttlMs);
    const { count: renewedCount } = await db.image.updateMany({ where: { userId, id }, data: { expiresAt } });
    if (renewedCount > 0) return;

    const [{ storedBytes }] = await db.$queryRaw<{ storedBytes: bigint }[]>`
      SELECT coalesce(sum(octet_length(bytes)), 0) AS "storedBytes"
      FROM images WHERE "userId" = ${userId}::uuid AND NOT ${IS_EXPIRED}`;
    if (Number(storedBytes) + bytes.length > LIMITS.familyImageBytes) throw new ApiError('imageStorageFull');

    await db.image.create({
      data: { userId, id, contentType, bytes: new Uint8Array(bytes), expiresAt },
      select: { id: true },
    });
  }

  async findImage(userId: string, id: string): Promise<ImageFile | undefined> {
    const images = await this.prisma.$queryRaw<ImageFile[]>`
      SELECT "contentType", bytes FROM images WHERE "userId" = ${userId}::uuid AND id = ${id}::uuid AND NOT ${IS_EXPIRED}`;
    return images.at(0);
  }

  async hasImage(db: Prisma.TransactionClient, userId: string, id: string): Promise<boolean> {
    const images = await db.$queryRaw<unknown[]>`
      SELECT id FROM images WHERE "userId" = ${userId}::uuid AND id = ${id}::uuid AND NOT ${IS_EXPIRED}`;
    return images.length > 0;
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredImages(): Promise<void> {
    try {
      await this.prisma.$executeRaw`DELETE FROM images WHERE ${IS_EXPIRED}`;
    } catch (error) {
      this.logger.error({ msg: 'Deleting expired images failed', failure: describeFailure(error) });
    }
  }
}
