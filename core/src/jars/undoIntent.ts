import type { Intent } from '../changes/kinds';
import type { JarTransaction } from '../model/rows';
import type { FamilyState } from '../model/state';

/** The change that undoes a line of jar history, if it can be undone. A deposit's may be refused with `wouldReopen`. */
export function undoIntent(state: Pick<FamilyState, 'questlines'>, transaction: JarTransaction): Intent | null {
  const { childId, entryId, choreId, period, questlineId, depositId } = transaction;
  if (transaction.isUndone || transaction.isReversal) return null;
  if (choreId && period) return { kind: 'chore.undo', data: { choreId, period } };
  if (!questlineId) return { kind: 'jar.undo', data: { childId, entryId } };
  if (!depositId || !state.questlines[questlineId]) return null;
  return { kind: 'deposit.delete', data: { depositId, questlineId, mayReopen: false } };
}
