import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AttentionCard } from '../../src/components/features/sync/AttentionCard';
import { SyncStatusCard } from '../../src/components/features/sync/SyncStatusCard';
import { Button, Text, toast } from '../../src/components/ui';
import { i18n, useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';
import { syncNow, useSyncStore } from '../../src/stores/syncStore';

async function syncAndReport(): Promise<void> {
  if (await syncNow()) return toast({ message: i18n.t('sync.done') });
  const hasStorageFailed = useSyncStore.getState().status === 'storageFailed';
  toast({ tone: 'danger', message: i18n.t(hasStorageFailed ? 'errors.storageFailed' : 'sync.failed') });
}

export function AttentionScreen(): ReactElement {
  const { t } = useTranslation();
  const items = useSyncStore(({ attention }) => attention);

  if (items.length === 0) {
    return (
      <ParentScreen
        narrow
        title={t('sync.title')}
        footer={<Button icon="sync" label={t('sync.now')} onPress={syncAndReport} />}
      >
        <SyncStatusCard />
      </ParentScreen>
    );
  }
  return (
    <ParentScreen narrow scroll={false} title={t('sync.states.attention')}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        // The key keeps a recycled cell from inheriting another item's busy and expanded state.
        renderItem={({ item }) => <AttentionCard key={item.id} item={item} />}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={
          <Text tone="soft" className="pb-4">
            {t('sync.attention.intro')}
          </Text>
        }
        ListFooterComponent={
          <View className="pb-6">
            <SyncStatusCard />
          </View>
        }
      />
    </ParentScreen>
  );
}
