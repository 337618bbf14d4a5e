import type { FamilyState, Patch } from '../model/state';
import { applyChange, type Sender } from './applyChange';
import { Books } from './books';
import { Refused, type Refusal } from './refusal';
import { NotLoaded, Shelf, type RowLoader, type RowQuery } from './shelf';

export type Outcome = { ok: true; patch: Patch } | { ok: false; refusal: Refusal };

export interface BatchResult {
  /** One for each change, in order. */
  outcomes: Outcome[];
  /** The last value of every row that the batch touched. */
  patch: Patch;
}

/**
 * Runs changes in order against a state that holds at least the working rows.
 *
 * Rules read as if every row were at hand. One that reaches a row outside the state stops; when the pass is over, all
 * that was missed is loaded in one call and the batch runs again. Most batches need a single pass.
 */
export async function applyChanges(
  state: FamilyState,
  changes: readonly unknown[],
  { load, ...sender }: Sender & { load: RowLoader },
): Promise<BatchResult> {
  const shelf = new Shelf(state);
  for (;;) {
    const books = new Books(shelf);
    const outcomes: Outcome[] = [];
    const missed: RowQuery[] = [];
    for (const change of changes) {
      try {
        applyChange(books, change, sender);
        outcomes.push({ ok: true, patch: books.keepDraft() });
      } catch (error) {
        books.dropDraft();
        if (error instanceof Refused) outcomes.push({ ok: false, refusal: error.refusal });
        else if (error instanceof NotLoaded) missed.push(...error.queries);
        else throw error;
      }
    }
    if (missed.length === 0) return { outcomes, patch: books.keptPatch() };
    await shelf.load(missed, load);
  }
}
