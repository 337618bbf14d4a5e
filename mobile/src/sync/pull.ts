import { findAppliedIds, type Verdicts } from './attention';
import type { Clock } from './clock';
import { ApiError } from './errors';
import type { Transport } from './ports';
import type { Replica } from './replica';
import type { SnapshotDraft } from './storage/snapshot';

/** Fetches what is new, page by page, and commits it when the last page is in. */
export class Puller {
  /** Outlives a failed call, so that a long download goes on where the network cut it off. */
  private draft?: SnapshotDraft;
  /** This phone's changes whose rows are in `draft`. */
  private readonly appliedIds = new Set<string>();
  private isReload = false;

  constructor(
    private readonly transport: Transport,
    private readonly replica: Replica,
    private readonly clock: Clock,
  ) {}

  /** Makes the next pull fetch the whole family. The old rows stay on screen until it is in. */
  async startOver(): Promise<void> {
    this.isReload = true;
    await this.dropDraft();
  }

  async pullAll(verdicts: Verdicts, onProgress: (progress: number) => void): Promise<void> {
    const { storage } = this.replica;
    const draft = (this.draft ??= storage.startDraft({ fromScratch: this.isReload }));
    try {
      await this.fill(draft, onProgress);
      const hasNews = this.isReload || verdicts.size > 0 || draft.cursor !== storage.snapshot.cursor;
      if (hasNews)
        await this.replica.confirm(draft, verdicts, { isReload: this.isReload, appliedIds: this.appliedIds });
      else await this.replica.dropDraft();
      this.draft = undefined;
      this.appliedIds.clear();
      this.isReload = false;
    } catch (error) {
      if (!(error instanceof ApiError)) await this.dropDraft();
      throw error;
    }
  }

  private async fill(draft: SnapshotDraft, onProgress: (progress: number) => void): Promise<void> {
    for (;;) {
      const askedAtMs = this.clock.nowMs();
      const page = await this.transport.pull(draft.cursor);
      await this.clock.correct(page.now, askedAtMs);
      await draft.add(page);
      const { outbox, refused } = this.replica.storage;
      for (const id of findAppliedIds([...outbox.entries, ...refused], page)) this.appliedIds.add(id);
      if (!page.more) return;
      if (page.progress !== undefined) onProgress(page.progress);
    }
  }

  private dropDraft(): Promise<void> {
    this.draft = undefined;
    this.appliedIds.clear();
    return this.replica.dropDraft();
  }
}
