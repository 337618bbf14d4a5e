import { jarsOf, nextInterestOn, type Child } from '@paintjar/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { formatRate } from '../../src/components/features/interest/formatRate';
import { InterestPausedNotice } from '../../src/components/features/interest/InterestPausedNotice';
import { ProjectionCard } from '../../src/components/features/interest/ProjectionCard';
import { RateCard } from '../../src/components/features/interest/RateCard';
import { Button, ProBadge, toast } from '../../src/components/ui';
import { useProGate } from '../../src/hooks/useProGate';
import { useTables } from '../../src/hooks/useTables';
import { useToday } from '../../src/hooks/useToday';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';
import type { RouteProps } from '../../src/navigation/routes';
import { useDiscardGuard } from '../../src/navigation/useDiscardGuard';
import { submitOrWarn } from '../../src/stores/submitOrWarn';
import { RemovedChildScreen } from './RemovedChildScreen';

function InterestStudio({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { isAllowed, guard } = useProGate('interest');
  const tables = useTables('jars', 'interestSettings');
  const { balanceMinor } = jarsOf(tables, child.id).save;
  const setting = tables.interestSettings[child.id];
  const savedRateBp = setting?.weeklyRateBp ?? 0;
  const [draftRateBp, setDraftRateBp] = useState<number>();
  const rateBp = draftRateBp ?? savedRateBp;
  const isDirty = rateBp !== savedRateBp;
  const markSaved = useDiscardGuard(isDirty);

  async function saveRate(): Promise<void> {
    // Pro can lapse while this screen is open; `guard` then opens the Paywall.
    if (!isAllowed) return guard();
    const { ok } = await submitOrWarn({ kind: 'interest.set', data: { childId: child.id, weeklyRateBp: rateBp } });
    if (!ok) return;
    const messageKey = rateBp > 0 ? 'kids.interest.saved' : 'kids.interest.turnedOff';
    toast({ message: t(messageKey, { name: child.name, rate: formatRate(rateBp) }) });
    markSaved();
    navigation.goBack();
  }

  return (
    <ParentScreen
      narrow
      title={t('kids.interest.title')}
      actions={<ProBadge />}
      footer={<Button label={t('kids.interest.submit')} disabled={!isDirty} onPress={saveRate} />}
    >
      <InterestPausedNotice child={child} />
      <RateCard childName={child.name} balanceMinor={balanceMinor} rateBp={rateBp} onChange={setDraftRateBp} />
      <ProjectionCard balanceMinor={balanceMinor} rateBp={rateBp} nextPaymentDay={nextInterestOn(setting, today)} />
    </ParentScreen>
  );
}

export function InterestStudioScreen({ route }: RouteProps<'InterestStudio'>): ReactElement {
  const child = useTables('children').children[route.params.childId];
  return child ? <InterestStudio child={child} /> : <RemovedChildScreen />;
}
