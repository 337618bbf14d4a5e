import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { Card, IconWell, LoadingState, Text } from '../../ui';
import type { PlansProblem } from './usePlans';

const ICONS = {
  failed: 'alert-circle-outline',
  offline: 'cloud-offline-outline',
  unavailable: 'storefront-outline',
} as const;

/** Holds the place of the plans, so that nothing jumps when they arrive. */
export function NoPlans({ status }: { status: 'loading' | PlansProblem }): ReactElement {
  const { t } = useTranslation();
  if (status === 'loading') {
    return (
      <Card className="min-h-[152px] p-0">
        <LoadingState label={t('pro.plans.loading')} />
      </Card>
    );
  }
  return (
    <Card role="alert" className="min-h-[152px] items-center justify-center">
      <IconWell icon={ICONS[status]} tone="soft" size="md" />
      <Text variant="strong" className="mt-3 text-center">
        {t(`pro.problems.${status}.title`)}
      </Text>
      <Text variant="caption" tone="soft" className="text-center">
        {t(`pro.problems.${status}.text`)}
      </Text>
    </Card>
  );
}
