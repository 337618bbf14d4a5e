import { LIMITS, type Child } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useProGate } from '../../../hooks/useProGate';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { confirm, Notice, toast } from '../../ui';

/** Rendered only when `child` has a rate above 0 and the plan does not allow interest. */
export function InterestPausedNotice({ child }: { child: Child }): ReactElement | null {
  const { t } = useTranslation();
  const { isAllowed } = useProGate('interest');
  const { interestSettings } = useTables('interestSettings');
  if (isAllowed || !interestSettings[child.id]?.weeklyRateBp) return null;

  async function disableInterest(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('kids.interest.paused.confirmTitle', { name: child.name }),
      message: t('kids.interest.paused.confirmMessage'),
      confirmLabel: t('kids.interest.paused.turnOff'),
    });
    if (!isConfirmed) return;
    const { ok } = await submitOrWarn({
      kind: 'interest.set',
      data: { childId: child.id, weeklyRateBp: 0, withInterest: false },
    });
    if (ok) toast({ message: t('kids.interest.turnedOff', { name: child.name }) });
  }

  return (
    <Notice
      tone="gold"
      icon="pause-circle"
      title={t('kids.interest.paused.title')}
      message={t('kids.interest.paused.message', { weeks: LIMITS.catchUps })}
      action={{ label: t('kids.interest.paused.turnOff'), onPress: disableInterest }}
    />
  );
}
