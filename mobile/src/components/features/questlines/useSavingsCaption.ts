import { dayOf, type Questline } from '@paintjar/core';
import { useFamily } from '../../../hooks/useFamily';
import { useMoney } from '../../../hooks/useMoney';
import { useTranslation } from '../../../i18n';
import { formatDay } from '../../../i18n/dates';

/** The amount saved, followed by the completion date if there is one and by the target otherwise. */
export function useSavingsCaption({ savedMinor, targetMinor, completedAt }: Questline): string {
  const { t } = useTranslation();
  const { format } = useMoney();
  const { timeZone } = useFamily();
  return completedAt
    ? t('questlines.list.caption', { amount: format(savedMinor), date: formatDay(dayOf(completedAt, timeZone)) })
    : t('questlines.progress.savedOfTarget', { saved: format(savedMinor), target: format(targetMinor) });
}
