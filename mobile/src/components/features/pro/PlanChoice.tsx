import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import type { Plan, PlanId } from '../../../services/billing';
import { Card, cn, Icon, Text } from '../../ui';

/** How much less the annual plan costs than twelve monthly payments, rounded down. */
function percentSaved(plan: Plan, plans: Plan[]): number {
  const monthly = plans.find(({ id, currency }) => id === 'monthly' && currency === plan.currency);
  if (plan.id !== 'annual' || !monthly) return 0;
  return Math.floor(100 - (100 * plan.priceMinor) / (12 * monthly.priceMinor));
}

interface PlanChoiceProps {
  plans: Plan[];
  value: PlanId;
  onChange: (planId: PlanId) => void;
  disabled: boolean;
}

export function PlanChoice({ plans, value, onChange, disabled }: PlanChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('pro.plans.label')} className="gap-2">
      {plans.map((plan) => {
        const isChosen = plan.id === value;
        const percent = percentSaved(plan, plans);
        return (
          <Card
            key={plan.id}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(plan.id)}
            className={cn(
              'min-h-[72px] flex-row items-center gap-2.5 rounded-2xl border-2 px-3 py-2',
              isChosen && 'border-gold-fill',
            )}
          >
            <Icon
              name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
              tone={isChosen ? 'gold' : 'soft'}
              size={24}
            />
            <View className="flex-1">
              <View className="flex-row flex-wrap items-center gap-x-2">
                <Text variant="strong" className="text-[16px]">
                  {t(`pro.plans.${plan.id}.name`)}
                </Text>
                {percent > 0 && (
                  <View className="rounded-md bg-gold-fill px-1.5">
                    <Text variant="caption" tone="on-gold" className="text-[12px] font-bold leading-[18px]">
                      {t('pro.plans.saving', { percent })}
                    </Text>
                  </View>
                )}
              </View>
              {plan.trialDays > 0 && (
                <Text variant="caption" tone="soft">
                  {t('pro.plans.trial', { count: plan.trialDays })}
                </Text>
              )}
            </View>
            <View className="max-w-[55%] items-end">
              <Text variant="title" className="font-extrabold">
                {plan.price}
              </Text>
              <Text variant="caption" tone="soft">
                {t(`pro.plans.${plan.id}.period`)}
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}
