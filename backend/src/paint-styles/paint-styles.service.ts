import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import {
  deriveId,
  isPresetStyle,
  type PreviewRequest,
  type PreviewResponse,
  type RepaintQuota,
  type SceneId,
} from '@paintjar/core';
import { ApiError } from '../common/api-error';
import type { Prisma } from '../generated/prisma/client';
import type { ParsedDescription } from './painter.interface';
import { getImagePath, ImagesService } from '../paintings/images.service';
import { lockAccount } from '../prisma/lock-account';
import { PrismaService } from '../prisma/prisma.service';
import { SERVICES, type Services } from '../services';
import { SyncService } from '../sync/sync.service';
import { runUntilAborted } from './paint-timeout';
import { assertRepaintsLeft, consumeRepaint, loadQuota } from './repaint-quota';

const PREVIEW_TTL_MS = 86_400_000;

interface ResolvedStyle extends ParsedDescription {
  id: string;
  /** The description, for a style that has no `paintStyles` row yet. */
  newPromptText?: string;
}

@Injectable()
export class PaintStylesService {
  constructor(
    @Inject(SERVICES) private readonly services: Services,
    private readonly prisma: PrismaService,
    private readonly images: ImagesService,
    private readonly sync: SyncService,
  ) {}

  async getQuota(userId: string): Promise<RepaintQuota> {
    const { repaintsLeft, resetsOn } = await loadQuota(this.prisma, userId);
    return { repaintsLeft, resetsOn };
  }

  /** Reuses an unexpired preview of the same style and scene, so that a retry or a second device costs no repaint. */
  async createPreview(userId: string, request: PreviewRequest, signal: AbortSignal): Promise<PreviewResponse> {
    const sceneId = await this.resolveScene(userId, request);
    const style = await runUntilAborted(signal, () => this.resolveStyle(userId, request));
    const previewId = deriveId(userId, `preview/${style.id}/${sceneId}`);

    if (!(await this.images.hasImage(this.prisma, userId, previewId))) {
      // Fails fast, before painting. consumeRepaint repeats the check under the account lock.
      if (!isPresetStyle(style.id)) assertRepaintsLeft(await loadQuota(this.prisma, userId));
      const bytes = await runUntilAborted(signal, () =>
        this.services.painter.paintScene(sceneId, style.recipe, signal),
      );
      await this.prisma.$transaction(async (db) => {
        await this.savePreview(db, userId, style, { id: previewId, bytes });
        signal.throwIfAborted();
      });
    }

    return {
      style: { id: style.id, name: style.styleName, recipe: style.recipe },
      understood: style.understoodWords,
      previewPath: getImagePath(previewId),
      repaintsLeft: (await this.getQuota(userId)).repaintsLeft,
    };
  }

  private async resolveScene(userId: string, { questlineId, sceneId }: PreviewRequest): Promise<SceneId> {
    const painting = await this.prisma.painting.findFirst({ where: { userId, questlineId } });
    if (!painting) throw new ApiError('questlineNotFound');
    return sceneId ?? (painting.sceneId as SceneId);
  }

  private async resolveStyle(userId: string, request: PreviewRequest): Promise<ResolvedStyle> {
    if ('description' in request) {
      const { description } = request;
      return { ...(await this.parseDescription(description)), id: randomUUID(), newPromptText: description };
    }
    const id = request.styleId;
    if (isPresetStyle(id)) {
      return { id, styleName: id, recipe: await this.services.painter.getPresetRecipe(id), understoodWords: [] };
    }
    const style = await this.prisma.paintStyle.findUnique({ where: { userId_id: { userId, id } } });
    if (!style) throw new ApiError('styleNotFound');
    // A client can push any promptText, so a stored description passes the child-safe check too.
    return { ...(await this.parseDescription(style.promptText)), id, styleName: style.name };
  }

  private async parseDescription(description: string): Promise<ParsedDescription> {
    const result = await this.services.painter.parseDescription(description);
    if (typeof result === 'string') throw new ApiError(result);
    return result;
  }

  private async savePreview(
    db: Prisma.TransactionClient,
    userId: string,
    style: ResolvedStyle,
    preview: { id: string; bytes: Uint8Array },
  ): Promise<void> {
    await lockAccount(db, userId);
    // A concurrent request for the same style and scene may have finished first.
    if (await this.images.hasImage(db, userId, preview.id)) return;

    if (!isPresetStyle(style.id)) await consumeRepaint(db, userId);
    await this.images.saveImage(db, userId, { ...preview, contentType: 'image/webp', ttlMs: PREVIEW_TTL_MS });
    if (!style.newPromptText) return;

    const data = { styleId: style.id, name: style.styleName, promptText: style.newPromptText };
    const { code } = await this.sync.pushIntent(db, userId, { kind: 'paintStyle.add', data });
    if (code) throw new Error(`paintStyle.add was refused with code ${code}`);
  }
}
