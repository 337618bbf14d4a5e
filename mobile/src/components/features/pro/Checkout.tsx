import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import type { Plan } from '../../../services/billing';
import { Button, Text } from '../../ui';

interface CheckoutProps {
  plan: Plan;
  isBusy: boolean;
  onBuy: () => Promise<unknown>;
}

export function Checkout({ plan, isBusy, onBuy }: CheckoutProps): ReactElement {
  const { t } = useTranslation();
  const terms = { price: plan.price, period: t(`pro.plans.${plan.id}.period`), count: plan.trialDays };
  const hasTrial = plan.trialDays > 0;
  return (
    <>
      <Button
        variant="gold"
        label={t(hasTrial ? 'pro.startTrial' : 'pro.subscribe')}
        loading={isBusy}
        onPress={onBuy}
      />
      <Text variant="caption" tone="soft" className="text-center">
        {t(hasTrial ? 'pro.summaryWithTrial' : 'pro.summary', terms)}
      </Text>
    </>
  );
}
