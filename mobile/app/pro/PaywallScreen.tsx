import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Checkout } from '../../src/components/features/pro/Checkout';
import { NoPlans } from '../../src/components/features/pro/NoPlans';
import { PaintingFan } from '../../src/components/features/pro/PaintingFan';
import { PlanChoice } from '../../src/components/features/pro/PlanChoice';
import { PlanTable } from '../../src/components/features/pro/PlanTable';
import { SubscriptionRow } from '../../src/components/features/pro/SubscriptionRow';
import { usePlans } from '../../src/components/features/pro/usePlans';
import { usePurchase } from '../../src/components/features/pro/usePurchase';
import { useResumeWithPro } from '../../src/components/features/pro/useResumeWithPro';
import { Columns } from '../../src/components/layout';
import { Button, Notice, Text } from '../../src/components/ui';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';
import type { RouteProps } from '../../src/navigation/routes';
import type { PlanId } from '../../src/services/billing';
import { useTier } from '../../src/stores/entitlementStore';

const LINK = { variant: 'ghost', size: 'sm', className: 'px-2' } as const;

export function PaywallScreen({ navigation, route }: RouteProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const isPro = useTier() === 'pro';
  const { status, plans, reload } = usePlans();
  const { buy, restore, isBusy, outcome } = usePurchase();
  const [chosenId, setChosenId] = useState<PlanId>();
  useResumeWithPro();

  const wanted = route.params?.feature;
  const pitch = isPro ? 'subscribed' : (wanted ?? 'general');
  const plan = plans.find(({ id }) => id === chosenId) ?? plans[0];
  const isForSale = !isPro && status !== 'unavailable';

  const offer =
    status === 'ready' ? (
      <PlanChoice plans={plans} value={plan.id} onChange={setChosenId} disabled={isBusy} />
    ) : (
      <NoPlans status={status} />
    );
  const footer = isForSale && (status !== 'loading' || outcome) && (
    <>
      {outcome && (
        <Notice
          isAnnounced
          tone={outcome.endsWith('Failed') ? 'danger' : 'soft'}
          message={t(`pro.outcomes.${outcome}`)}
        />
      )}
      {status === 'ready' ? (
        <Checkout plan={plan} isBusy={isBusy} onBuy={() => buy(plan.id)} />
      ) : (
        <Button icon="refresh" label={t('common.tryAgain')} loading={status === 'loading'} onPress={reload} />
      )}
    </>
  );

  return (
    <ParentScreen title={t('pro.title')} footer={footer}>
      <PaintingFan />
      <View className="mb-1 gap-1 px-2">
        <Text role="heading" aria-level={2} variant="title" className="text-center">
          {t(`pro.pitch.${pitch}.title`)}
        </Text>
        <Text tone="soft" className="text-center">
          {t(`pro.pitch.${pitch}.text`)}
        </Text>
      </View>
      <Columns>
        {isPro ? <SubscriptionRow /> : offer}
        <PlanTable wanted={wanted} />
      </Columns>
      {status !== 'unavailable' && (
        <Text variant="caption" tone="soft" className="max-w-[520px] self-center px-2 text-center">
          {t('pro.smallPrint')}
        </Text>
      )}
      <View className="flex-row flex-wrap justify-center gap-x-1">
        {isForSale && <Button {...LINK} label={t('pro.restore')} disabled={isBusy} onPress={restore} />}
        <Button {...LINK} label={t('pro.privacy.link')} onPress={() => navigation.navigate('Privacy')} />
        <Button {...LINK} label={t('pro.terms.link')} onPress={() => navigation.navigate('Terms')} />
      </View>
    </ParentScreen>
  );
}
