import { dayOf } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useFamily } from '../../../hooks/useFamily';
import { useTranslation } from '../../../i18n';
import { formatDay } from '../../../i18n/dates';
import { useEntitlementStore } from '../../../stores/entitlementStore';
import { ListRow } from '../../ui';

function useSubscriptionWords(): { title: string; detail: string } {
  const { t } = useTranslation();
  const { timeZone } = useFamily();
  const { tier, entitlement } = useEntitlementStore();
  if (tier === 'free' || !entitlement) {
    return t(entitlement?.hasHadPro ? 'pro.status.lapsed' : 'pro.status.free', { returnObjects: true });
  }
  const { plan, inTrial, expiresAt } = entitlement;
  return {
    title: t(`pro.status.${inTrial ? 'trial' : plan}`),
    detail: expiresAt
      ? t(inTrial ? 'pro.status.trialEnds' : 'pro.status.renews', { date: formatDay(dayOf(expiresAt, timeZone)) })
      : t('pro.status.active'),
  };
}

export function SubscriptionRow({ onPress }: { onPress?: () => void }): ReactElement {
  return <ListRow icon="diamond" tone="gold" {...useSubscriptionWords()} onPress={onPress} />;
}
