import {
  Field,
  Icon,
  reportFailure,
  SegmentedControl,
  Sheet,
  SwitchRow,
  Text,
} from '@paintjar/mobile/src/components/ui';
import { PLANS_QUERY } from '@paintjar/mobile/src/components/features/pro/usePlans';
import { checkEntitlement, useEntitlementStore } from '@paintjar/mobile/src/stores/entitlementStore';
import { useKidMode } from '@paintjar/mobile/src/stores/kidModeStore';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { LocalBilling } from './LocalBilling';
import { DEFAULT_STORE, subscribedTo, type StoreSettings } from './storeSettings';

const [MONTHLY_PLAN, ANNUAL_PLAN] = DEFAULT_STORE.plans;

interface Control {
  label: string;
  selectedOption: string;
  /** The settings update for each option label. */
  updates: Record<string, Partial<StoreSettings>>;
}

function listControls({ entitlement, plans, purchases, delayMs }: StoreSettings): Control[] {
  return [
    {
      label: 'Entitlement',
      selectedOption: entitlement.inTrial ? 'trial' : entitlement.plan,
      updates: {
        none: { entitlement: DEFAULT_STORE.entitlement },
        trial: { entitlement: subscribedTo(ANNUAL_PLAN) },
        monthly: { entitlement: subscribedTo({ ...MONTHLY_PLAN, trialDays: 0 }) },
        annual: { entitlement: subscribedTo({ ...ANNUAL_PLAN, trialDays: 0 }) },
      },
    },
    {
      label: 'Plans',
      selectedOption: plans.length === 0 ? 'empty' : plans[0].trialDays > 0 ? 'with trial' : 'no trial',
      updates: {
        'with trial': { plans: DEFAULT_STORE.plans },
        'no trial': { plans: DEFAULT_STORE.plans.map((plan) => ({ ...plan, trialDays: 0 })) },
        empty: { plans: [] },
      },
    },
    {
      label: 'Purchases',
      selectedOption: purchases,
      updates: { succeed: { purchases: 'succeed' }, cancel: { purchases: 'cancel' }, fail: { purchases: 'fail' } },
    },
    {
      label: 'Latency',
      selectedOption: `${delayMs / 1000} s`,
      updates: { '0 s': { delayMs: 0 }, '3 s': { delayMs: 3000 }, '15 s': { delayMs: 15_000 } },
    },
  ];
}

/** A tab in the right gutter that opens the settings of `billing` for the signed-in account. */
export function BillingPanel({ billing }: { billing: LocalBilling }): ReactElement | null {
  const queryClient = useQueryClient();
  const isSignedIn = useEntitlementStore(({ userId }) => userId !== null);
  const isKidMode = useKidMode(({ isEnabled }) => isEnabled);
  // Undefined while the sheet is closed.
  const [settings, setSettings] = useState<StoreSettings>();

  async function loadSettings(): Promise<void> {
    setSettings(await billing.settings());
  }

  async function saveSettings(update: Partial<StoreSettings>): Promise<void> {
    await billing.change(update);
    await loadSettings();
    void queryClient.resetQueries({ queryKey: [PLANS_QUERY] });
    void checkEntitlement();
  }

  if (!isSignedIn || isKidMode) return null;
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev billing"
        hitSlop={{ left: 12 }}
        onPress={() => loadSettings().catch(reportFailure)}
        className="absolute right-0 top-1/2 h-14 w-[14px] items-center justify-center rounded-l-lg bg-soft/20 active:opacity-60"
      >
        <Icon name="diamond" tone="soft" size={9} />
      </Pressable>
      {settings && (
        <Sheet title="Dev billing" onClose={() => setSettings(undefined)}>
          <Text variant="caption" tone="soft">
            Sets what the local BillingService returns for this account. It is not in release builds.
          </Text>
          {listControls(settings).map(({ label, selectedOption, updates }) => (
            <Field key={label} label={label}>
              <SegmentedControl
                label={label}
                options={Object.keys(updates).map((option) => ({ value: option, label: option }))}
                value={selectedOption}
                onChange={(option) => saveSettings(updates[option]).catch(reportFailure)}
              />
            </Field>
          ))}
          <SwitchRow
            plain
            title="Fail every call"
            value={settings.isFailing}
            onChange={(isFailing) => saveSettings({ isFailing }).catch(reportFailure)}
          />
        </Sheet>
      )}
    </>
  );
}
