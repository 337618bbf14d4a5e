import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyArt } from '../../src/components/art';
import { ArchivedRow } from '../../src/components/features/questlines/ArchivedRow';
import { GalleryTile } from '../../src/components/features/questlines/GalleryTile';
import { PaintingViewer } from '../../src/components/features/questlines/PaintingViewer';
import {
  COLUMN_COUNT,
  createQuestlineListItems,
  type QuestlineListItem,
} from '../../src/components/features/questlines/questlineListItems';
import { QuestlineRow } from '../../src/components/features/questlines/QuestlineRow';
import { Button, Card, EmptyState, SectionHeader, Text } from '../../src/components/ui';
import { useTables } from '../../src/hooks/useTables';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';
import type { RouteProps } from '../../src/navigation/routes';

function EmptyGallery(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center gap-4">
      <EmptyArt subject="gallery" size={72} />
      <Text tone="soft" className="flex-1">
        {t('questlines.list.emptyGallery')}
      </Text>
    </Card>
  );
}

export function QuestlinesScreen({ navigation }: RouteProps<'Questlines'>): ReactElement {
  const { t } = useTranslation();
  const tables = useTables('questlines');
  const items = useMemo(() => createQuestlineListItems(tables), [tables]);
  const [viewedId, setViewedId] = useState<string | null>(null);
  const viewed = viewedId ? tables.questlines[viewedId] : undefined;

  function openDetails(questlineId: string): void {
    setViewedId(null);
    navigation.navigate('QuestlineDetail', { questlineId });
  }

  function renderItemContent(item: QuestlineListItem): ReactElement {
    switch (item.type) {
      case 'header':
        return <SectionHeader title={t(`questlines.statuses.${item.status}`)} />;
      case 'active':
        return <QuestlineRow questline={item.questline} />;
      case 'completed':
        return <GalleryTile questline={item.questline} onPress={() => setViewedId(item.questline.id)} />;
      case 'emptyGallery':
        return <EmptyGallery />;
      case 'archived':
        return <ArchivedRow questline={item.questline} />;
    }
  }

  return (
    <ParentScreen
      title={t('nav.sections.Questlines')}
      footer={<Button icon="add" label={t('questlines.new')} onPress={() => navigation.navigate('QuestlineForm')} />}
      scroll={items.length === 0}
      className="px-2.5"
    >
      {items.length > 0 ? (
        <FlashList
          data={items}
          numColumns={COLUMN_COUNT}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          overrideItemLayout={(layout, { span }) => {
            layout.span = span;
          }}
          renderItem={({ item }) => <View className="grow px-1.5 pb-3">{renderItemContent(item)}</View>}
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
        />
      ) : (
        <EmptyState
          picture={<EmptyArt subject="goal" size={140} />}
          title={t('questlines.list.emptyTitle')}
          hint={t('questlines.list.emptyHint')}
        />
      )}
      {viewed && (
        <PaintingViewer
          questline={viewed}
          onClose={() => setViewedId(null)}
          onOpenDetails={() => openDetails(viewed.id)}
        />
      )}
    </ParentScreen>
  );
}
