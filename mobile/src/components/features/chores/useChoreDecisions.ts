import { dayOf, periodOf, type Chore, type ChoreCompletion, type Intent } from '@paintjar/core';
import { useFamily } from '../../../hooks/useFamily';
import { useMoney } from '../../../hooks/useMoney';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { formatDay } from '../../../i18n/dates';
import { services } from '../../../services/appServices';
import { now } from '../../../stores/familyStore';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { confirm, toast } from '../../ui';

interface ChoreDecisions {
  approveMarks: (marks: ChoreCompletion[]) => Promise<void>;
  markAndApprove: (chore: Chore) => Promise<void>;
  rejectMark: (mark: ChoreCompletion, chore: Chore) => Promise<void>;
}

function createDecision(kind: 'chore.approve' | 'chore.reject' | 'chore.undo', mark: ChoreCompletion): Intent {
  return { kind, data: { choreId: mark.choreId, period: mark.period } };
}

export function useChoreDecisions(): ChoreDecisions {
  const { t } = useTranslation();
  const money = useMoney();
  const { timeZone } = useFamily();
  const { children } = useTables('children');

  async function undoApprovals(marks: ChoreCompletion[]): Promise<void> {
    const { ok } = await submitOrWarn(...marks.map((mark) => createDecision('chore.undo', mark)));
    if (ok) toast({ message: t('chores.queue.undone', { count: marks.length }), tone: 'primary' });
  }

  async function submitApprovals(intents: Intent[]): Promise<void> {
    const result = await submitOrWarn(...intents);
    if (!result.ok) return;
    // The patch omits marks that were already approved, so Undo reverses only this submission.
    const approvedMarks = result.patch.rows.choreCompletions ?? [];
    if (approvedMarks.length === 0) return;

    const amount = money.format(approvedMarks.reduce((sum, { rewardMinor }) => sum + rewardMinor, 0));
    services().device.haptics.success();
    toast({
      message:
        approvedMarks.length === 1
          ? t('chores.queue.approvedOne', { name: children[approvedMarks[0].childId].name, amount })
          : t('chores.queue.approvedSeveral', { count: approvedMarks.length, amount }),
      action: { label: t('common.undo'), onPress: () => undoApprovals(approvedMarks) },
    });
  }

  async function rejectMark(mark: ChoreCompletion, chore: Chore): Promise<void> {
    const { name } = children[mark.childId];
    const canMarkAgain = mark.period === periodOf(chore, dayOf(now(), timeZone));
    if (!canMarkAgain) {
      const date = formatDay(dayOf(mark.markedAt, timeZone), 'weekday');
      const isConfirmed = await confirm({
        title: t('chores.queue.confirmReject.title', { title: chore.title }),
        message: t('chores.queue.confirmReject.message', { name, date }),
        confirmLabel: t('chores.queue.confirmReject.action'),
        tone: 'danger',
        icon: 'close-circle-outline',
      });
      if (!isConfirmed) return;
    }
    const { ok } = await submitOrWarn(createDecision('chore.reject', mark));
    if (!ok) return;
    toast({
      message: t(canMarkAgain ? 'chores.queue.rejected' : 'chores.queue.rejectedPast', { name }),
      tone: 'primary',
    });
  }

  return {
    approveMarks: (marks) => submitApprovals(marks.map((mark) => createDecision('chore.approve', mark))),
    markAndApprove: ({ id, rewardMinor }) =>
      submitApprovals([{ kind: 'chore.mark', data: { choreId: id, rewardMinor, approve: true } }]),
    rejectMark,
  };
}
