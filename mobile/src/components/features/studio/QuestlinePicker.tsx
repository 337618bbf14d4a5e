import type { Painting, Questline } from '@paintjar/core';
import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePaintingSource } from '../../../hooks/usePaintingSource';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { useIsWide } from '../../layout';
import { Card, cn, Icon, Sheet, Text, type IconName } from '../../ui';
import { getStyleName } from './styleName';

function PaintingImage({ painting }: { painting: Painting }): ReactElement {
  return <Image source={usePaintingSource(painting)} recyclingKey={painting.id} style={StyleSheet.absoluteFill} />;
}

interface QuestlineCardProps {
  questline: Questline;
  /** Puts the painting above the text, at full width. */
  isStacked?: boolean;
  icon?: IconName;
  onPress?: () => void;
}

function QuestlineCard({ questline, isStacked, icon, onPress }: QuestlineCardProps): ReactElement {
  const { t } = useTranslation();
  const state = useTables('paintings', 'paintStyles');
  const painting: Painting | undefined = state.paintings[questline.paintingId];
  const styleName = getStyleName(state, questline.styleId);
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={t('studio.currentPainting', { title: questline.title, style: styleName })}
      onPress={onPress}
      className={cn('p-0', !isStacked && 'flex-row')}
    >
      <View aria-hidden className={cn('bg-input', isStacked ? 'aspect-[4/3] w-full' : 'min-h-28 w-[42%]')}>
        {painting && <PaintingImage painting={painting} />}
      </View>
      <View className={cn('flex-row items-center gap-1 px-3.5 py-3', !isStacked && 'flex-1')}>
        <View className="flex-1 gap-0.5">
          <Text variant="heading" numberOfLines={3}>
            {questline.title}
          </Text>
          <Text variant="caption" tone="soft">
            {styleName}
          </Text>
        </View>
        {icon && <Icon name={icon} tone="primary" />}
      </View>
    </Card>
  );
}

interface QuestlinePickerProps {
  questlines: Questline[];
  value: Questline;
  onChange: (questlineId: string) => void;
}

export function QuestlinePicker({ questlines, value, onChange }: QuestlinePickerProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [isOpen, setIsOpen] = useState(false);
  if (questlines.length === 1) return <QuestlineCard questline={value} isStacked={isWide} />;

  function selectQuestline(questlineId: string): void {
    setIsOpen(false);
    if (questlineId !== value.id) onChange(questlineId);
  }

  return (
    <>
      <QuestlineCard questline={value} isStacked={isWide} icon="chevron-down" onPress={() => setIsOpen(true)} />
      <Sheet open={isOpen} scroll={false} title={t('studio.chooseQuestline')} onClose={() => setIsOpen(false)}>
        <FlashList
          data={questlines}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View className="pb-3">
              <QuestlineCard
                questline={item}
                icon={item.id === value.id ? 'checkmark-circle' : undefined}
                onPress={() => selectQuestline(item.id)}
              />
            </View>
          )}
        />
      </Sheet>
    </>
  );
}
