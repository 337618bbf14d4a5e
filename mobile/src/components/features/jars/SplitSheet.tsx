import { allowanceOf, JAR_KINDS, splitAmount, type Child } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '../../../hooks/useMoney';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { Button, Sheet, Stepper, Text, toast } from '../../ui';
import { canPayInterest } from '../allowance/settlePayments';
import { formatPercent, getJarName } from './formatting';
import { JarShares } from './JarShares';

const STEP_PERCENT = 5;
/** The example payment for a child who has no allowance. */
const DEFAULT_EXAMPLE_MINOR = 1000;

type Split = Pick<Child, 'spendPercent' | 'sharePercent'>;

function SplitPreview({ childId, split }: { childId: string; split: Split }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const exampleMinor = allowanceOf(useTables('allowances'), childId)?.amountMinor ?? DEFAULT_EXAMPLE_MINOR;
  const percents = splitAmount(100, split);
  const amounts = splitAmount(exampleMinor, split);
  return (
    <View className="gap-2.5 rounded-row bg-input p-4">
      <Text variant="label" tone="soft">
        {t('kids.split.example', { amount: money.format(exampleMinor) })}
      </Text>
      <JarShares shares={JAR_KINDS.map((jar) => percents[jar])} className="h-3" />
      <View className="flex-row flex-wrap justify-between gap-2">
        {JAR_KINDS.map((jar) => (
          <View key={jar} accessible>
            <Text variant="caption" tone={jar} className="font-bold">
              {t('kids.jarAmount', { jar: getJarName(jar), amount: formatPercent(percents[jar]) })}
            </Text>
            <Text variant="heading">{money.format(amounts[jar])}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function SplitSheet({ child, onClose }: { child: Child; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [spendPercent, setSpendPercent] = useState(child.spendPercent);
  const [sharePercent, setSharePercent] = useState(child.sharePercent);
  const split = { spendPercent, sharePercent };

  async function saveSplit(): Promise<void> {
    const { ok } = await submitOrWarn({
      kind: 'split.set',
      data: { childId: child.id, ...split, withInterest: canPayInterest() },
    });
    if (!ok) return;
    onClose();
    toast({ message: t('kids.split.done', { name: child.name }) });
  }

  return (
    <Sheet
      title={t('kids.split.sheetTitle', { name: child.name })}
      dirty={spendPercent !== child.spendPercent || sharePercent !== child.sharePercent}
      onClose={onClose}
      footer={<Button label={t('kids.split.submit')} onPress={saveSplit} />}
    >
      <Text tone="soft">{t('kids.split.hint')}</Text>
      <SplitPreview childId={child.id} split={split} />
      <Stepper
        label={getJarName('spend')}
        value={spendPercent}
        onChange={setSpendPercent}
        min={0}
        max={100 - sharePercent}
        step={STEP_PERCENT}
        format={formatPercent}
      />
      <Stepper
        label={getJarName('share')}
        value={sharePercent}
        onChange={setSharePercent}
        min={0}
        max={100 - spendPercent}
        step={STEP_PERCENT}
        format={formatPercent}
      />
    </Sheet>
  );
}
