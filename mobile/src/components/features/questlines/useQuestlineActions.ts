import { childMoneyIn, isReached, type Questline } from '@paintjar/core';
import { useMoney } from '../../../hooks/useMoney';
import { useProGate } from '../../../hooks/useProGate';
import { useTables } from '../../../hooks/useTables';
import { i18n, useTranslation } from '../../../i18n';
import { readHistory } from '../../../stores/familyStore';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { confirm, toast } from '../../ui';

interface QuestlineActions {
  archiveQuestline: () => Promise<void>;
  /** Opens the Paywall first if the plan has no room for another active Questline. */
  restoreQuestline: () => void;
  /** Asks for confirmation. Resolves to true if the Questline was deleted. */
  deleteQuestline: () => Promise<boolean>;
}

export function useQuestlineActions(questline: Questline): QuestlineActions {
  const { t } = useTranslation('translation', { keyPrefix: 'questlines.actions' });
  const { format } = useMoney();
  const { children } = useTables('children');
  const { guard } = useProGate('activeQuestlines');
  const questlineId = questline.id;

  async function submitRestore(): Promise<void> {
    const result = await submitOrWarn({ kind: 'questline.restore', data: { questlineId } });
    if (result.ok) toast({ message: t('restored') });
  }

  function restoreQuestline(): void {
    if (isReached(questline)) void submitRestore();
    else guard(() => void submitRestore());
  }

  async function archiveQuestline(): Promise<void> {
    const result = await submitOrWarn({ kind: 'questline.archive', data: { questlineId } });
    if (result.ok)
      toast({ message: t('archived'), action: { label: i18n.t('common.undo'), onPress: restoreQuestline } });
  }

  async function describeRefunds(): Promise<string[]> {
    const totalsByChild = [...childMoneyIn(await readHistory('deposits', [questlineId]))];
    if (totalsByChild.length > 0 && isReached(questline)) return [t('noRefund')];
    return totalsByChild.map(([childId, minor]) =>
      t('refund', { name: children[childId].name, amount: format(minor) }),
    );
  }

  async function deleteQuestline(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { title: questline.title }),
      message: [t('deleteMessage'), (await describeRefunds()).join('\n')].join('\n\n').trim(),
      confirmLabel: i18n.t('common.delete'),
      tone: 'danger',
    });
    if (!isConfirmed) return false;
    const result = await submitOrWarn({
      kind: 'questline.delete',
      data: { questlineId, refund: !isReached(questline) },
    });
    if (result.ok) toast({ message: t('deleted') });
    return result.ok;
  }

  return { archiveQuestline, restoreQuestline, deleteQuestline };
}
