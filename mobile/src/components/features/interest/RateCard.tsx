import { LIMITS } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '../../../hooks/useMoney';
import { useTranslation } from '../../../i18n';
import { usePalette } from '../../../theme';
import { JarArt } from '../../art';
import { Card, SegmentedControl, Stepper, Text } from '../../ui';
import { formatRate } from './formatRate';

const RATE_STEP_BP = 25;
const PRESET_RATES_BP = [0, 100, 200, 500, 1000];

interface RateCardProps {
  childName: string;
  balanceMinor: number;
  rateBp: number;
  onChange: (rateBp: number) => void;
}

export function RateCard({ childName, balanceMinor, rateBp, onChange }: RateCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const money = useMoney();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <JarArt kind="save" colour={palette.save} fill={balanceMinor > 0 ? 0.5 : 0} size={48} />
        <View accessible className="flex-1">
          <Text variant="caption" tone="soft">
            {t('kids.interest.saveJar', { name: childName })}
          </Text>
          <Text variant="title">{money.format(balanceMinor)}</Text>
        </View>
      </View>
      <Stepper
        label={t('kids.interest.rate')}
        value={rateBp}
        onChange={onChange}
        min={0}
        max={LIMITS.weeklyRateBp}
        step={RATE_STEP_BP}
        format={(value) => t('kids.interest.weeklyRate', { rate: formatRate(value) })}
      />
      <SegmentedControl
        label={t('kids.interest.presets')}
        options={PRESET_RATES_BP.map((value) => ({ value, label: value ? formatRate(value) : t('kids.interest.off') }))}
        value={rateBp}
        onChange={onChange}
      />
    </Card>
  );
}
