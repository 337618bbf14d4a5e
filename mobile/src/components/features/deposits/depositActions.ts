import { clearedCells, minorToNextCell, type Child, type Deposit, type Intent, type Questline } from '@paintjar/core';
import type { Money } from '../../../hooks/useMoney';
import { i18n } from '../../../i18n';
import { rehearse } from '../../../stores/familyStore';
import { submitOrWarn, undoOrWarn } from '../../../stores/submitOrWarn';
import { confirm, toast } from '../../ui';

type DepositKey = Pick<Deposit, 'id' | 'questlineId'>;

function createDeleteIntent({ id, questlineId }: DepositKey, mayReopen: boolean): Intent {
  return { kind: 'deposit.delete', data: { depositId: id, questlineId, mayReopen } };
}

async function wouldReopenGoal(deposit: DepositKey): Promise<boolean> {
  const result = await rehearse(createDeleteIntent(deposit, false));
  return !result.ok && result.problem.code === 'wouldReopen';
}

/** Asks for confirmation only if the deletion reopens a completed goal. */
export async function undoDeposit(deposit: DepositKey): Promise<void> {
  const reopensGoal = await wouldReopenGoal(deposit);
  if (reopensGoal) {
    const isConfirmed = await confirm({
      title: i18n.t('questlines.deposits.reopenTitle'),
      message: i18n.t('questlines.deposits.reopenMessage'),
      confirmLabel: i18n.t('questlines.deposits.undoConfirm'),
      icon: 'arrow-undo-outline',
    });
    if (!isConfirmed) return;
  }
  await undoOrWarn(createDeleteIntent(deposit, reopensGoal));
}

/** Asks for confirmation, naming each consequence. `child` owns the Save jar that the deposit came from. */
export async function deleteDeposit(deposit: Deposit, child: Child | undefined, money: Money): Promise<void> {
  const t = i18n.getFixedT(null, 'translation', 'questlines.deposits');
  const amount = money.format(deposit.amountMinor);
  const reopensGoal = await wouldReopenGoal(deposit);
  const consequences = [
    t(deposit.isMatch ? 'deleteMatchMessage' : 'deleteMessage'),
    child && t('deleteRefund', { amount, name: child.name }),
    !deposit.isMatch && deposit.partnerId && t('deleteWithMatch'),
    reopensGoal && t('reopenMessage'),
  ];
  const isConfirmed = await confirm({
    title: t(deposit.isMatch ? 'deleteMatchTitle' : 'deleteTitle', { amount }),
    message: consequences.filter(Boolean).join(' '),
    confirmLabel: reopensGoal ? t('reopenConfirm') : i18n.t('common.delete'),
    tone: 'danger',
  });
  if (!isConfirmed) return;
  const result = await submitOrWarn(createDeleteIntent(deposit, reopensGoal));
  if (result.ok) toast({ message: t('deleted') });
}

/** The toast text for a new deposit. `questline` holds the totals from before it. */
export function describeDeposit(questline: Questline, amountMinor: number, matchedMinor: number, money: Money): string {
  const t = i18n.getFixedT(null, 'translation', 'questlines.sheet');
  const amount = money.format(amountMinor);
  const logged =
    matchedMinor > 0 ? t('loggedWithMatch', { amount, match: money.format(matchedMinor) }) : t('logged', { amount });

  const { targetMinor } = questline;
  const savedMinor = questline.savedMinor + amountMinor + matchedMinor;
  const hasClearedCell = clearedCells(savedMinor, targetMinor) > clearedCells(questline.savedMinor, targetMinor);
  const shortfallMinor = minorToNextCell(savedMinor, targetMinor);
  if (hasClearedCell || shortfallMinor === 0) return logged;
  return t('loggedWithoutPaint', { logged, amount: money.format(shortfallMinor) });
}
