import type { ReactElement } from 'react';
import { ExportRow } from '../../src/components/features/export/ExportRow';
import { SubscriptionRow } from '../../src/components/features/pro/SubscriptionRow';
import { ReminderCard } from '../../src/components/features/reminder/ReminderCard';
import { ChildrenSection } from '../../src/components/features/settings/ChildrenSection';
import { DeleteAccountRow } from '../../src/components/features/settings/DeleteAccountRow';
import { FamilySection } from '../../src/components/features/settings/FamilySection';
import { SettingsSection } from '../../src/components/features/settings/SettingsSection';
import { SignOutRow } from '../../src/components/features/settings/SignOutRow';
import { ThemeCard } from '../../src/components/features/settings/ThemeCard';
import { SyncStatusRow } from '../../src/components/features/sync/SyncStatusRow';
import { Columns, Deferred } from '../../src/components/layout';
import { ListRow, Text } from '../../src/components/ui';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';
import type { RouteProps } from '../../src/navigation/routes';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ParentScreen title={t('nav.sections.Settings')}>
      <Columns>
        <>
          <SettingsSection title={t('settings.sections.subscription')}>
            <SubscriptionRow onPress={() => navigation.navigate('Paywall')} />
          </SettingsSection>
          <FamilySection />
          <ChildrenSection />
        </>
        <Deferred>
          <SettingsSection title={t('settings.sections.device')}>
            <ThemeCard />
            <ReminderCard />
            <SyncStatusRow onPress={() => navigation.navigate('Attention')} />
          </SettingsSection>
          <SettingsSection title={t('settings.sections.data')}>
            <ExportRow format="csv" />
            <ExportRow format="json" />
            <ListRow
              icon="shield-checkmark"
              tone="spend"
              title={t('pro.privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </SettingsSection>
          <SettingsSection title={t('settings.sections.account')}>
            <ListRow
              icon="document-text"
              tone="soft"
              title={t('pro.terms.title')}
              onPress={() => navigation.navigate('Terms')}
            />
            <SignOutRow />
            <DeleteAccountRow />
          </SettingsSection>
        </Deferred>
      </Columns>
      <Text variant="caption" tone="soft" className="max-w-80 self-center text-center">
        {t('settings.disclaimer')}
      </Text>
    </ParentScreen>
  );
}
