import { LIMITS, PLAN_ALLOWS, type ProFeature } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { i18n, useTranslation } from '../../../i18n';
import type { TextTone } from '../../../theme';
import { Card, cn, Icon, Text } from '../../ui';

type Allowed = boolean | number;

const FEATURES = Object.keys(PLAN_ALLOWS.pro) as ProFeature[];

function inWords(allowed: Allowed): string {
  if (typeof allowed === 'boolean') return i18n.t(allowed ? 'pro.table.yes' : 'pro.table.no');
  return allowed === Infinity ? i18n.t('pro.table.unlimited') : String(allowed);
}

function Mark({ allowed, tone }: { allowed: Allowed; tone: TextTone }): ReactElement {
  if (typeof allowed === 'boolean') return <Icon name={allowed ? 'checkmark-circle' : 'remove'} tone={tone} />;
  if (allowed === Infinity) return <Icon name="infinite" tone={tone} size={22} />;
  return (
    <Text variant="strong" tone={tone}>
      {allowed}
    </Text>
  );
}

interface RowProps {
  feature: string;
  note?: string;
  free: Allowed;
  pro: Allowed;
  isWanted?: boolean;
}

function Row({ feature, note, free, pro, isWanted }: RowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="listitem"
      aria-label={t('pro.table.row', { feature, free: inWords(free), pro: note ?? inWords(pro) })}
      className={cn(
        'min-h-11 flex-row items-center border-t border-line py-2 pl-4 pr-1',
        isWanted && 'bg-gold-fill/10',
      )}
    >
      <View className="flex-1">
        <Text variant={isWanted ? 'strong' : 'body'}>{feature}</Text>
        {!!note && (
          <Text variant="caption" tone="soft">
            {note}
          </Text>
        )}
      </View>
      <View className="w-12 items-center">
        <Mark allowed={free} tone="soft" />
      </View>
      <View className="w-12 items-center">
        <Mark allowed={pro} tone="gold" />
      </View>
    </View>
  );
}

/** What each plan allows, led by the feature that the parent asked for. */
export function PlanTable({ wanted }: { wanted?: ProFeature }): ReactElement {
  const { t } = useTranslation();
  const features = wanted ? [wanted, ...FEATURES.filter((feature) => feature !== wanted)] : FEATURES;
  return (
    <Card className="p-0">
      <View className="flex-row items-center py-3 pl-4 pr-1">
        <Text role="heading" aria-level={2} variant="label" tone="soft" className="flex-1">
          {t('pro.table.heading')}
        </Text>
        <Text variant="label" tone="soft" maxFontSizeMultiplier={1.2} className="min-w-12 text-center">
          {t('pro.table.free')}
        </Text>
        <Text variant="label" tone="gold" maxFontSizeMultiplier={1.2} className="min-w-12 text-center">
          {t('pro.table.pro')}
        </Text>
      </View>
      <View role="list">
        {features.map((feature) => (
          <Row
            key={feature}
            feature={t(`pro.table.${feature}`)}
            note={feature === 'customStyles' ? t('pro.table.repaints', { count: LIMITS.repaintsPerMonth }) : undefined}
            free={PLAN_ALLOWS.free[feature]}
            pro={PLAN_ALLOWS.pro[feature]}
            isWanted={feature === wanted}
          />
        ))}
        <Row feature={t('pro.table.basics')} free pro />
      </View>
    </Card>
  );
}
