import { questlinesOf, type Child, type FamilyState, type Questline } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { FlatList, Pressable } from 'react-native';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { getViewedProgress } from '../../../stores/kidModeStore';
import { EmptyArt } from '../../art';
import { Card, EmptyState } from '../../ui';
import { RevealedPainting } from '../painting/RevealedPainting';
import { KidPainting } from './KidPainting';

/** Order: the active Questlines of `childId`, the other active ones, then the completed ones, newest first. */
function listQuestlines(tables: Pick<FamilyState, 'questlines'>, childId: string): Questline[] {
  const active = questlinesOf(tables, 'active');
  return [
    ...active.filter((questline) => questline.childId === childId),
    ...active.filter((questline) => questline.childId !== childId),
    ...questlinesOf(tables, 'completed').reverse(),
  ];
}

function wasCompletedSinceLastView({ id, status }: Questline, childId: string): boolean {
  const viewedProgress = getViewedProgress(childId, id);
  return status === 'completed' && viewedProgress !== undefined && viewedProgress < 1;
}

export function KidPaintings({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const questlines = listQuestlines(useTables('questlines'), child.id);
  const [selectedId, setSelectedId] = useState(
    () => questlines.find((questline) => wasCompletedSinceLastView(questline, child.id))?.id,
  );

  if (questlines.length === 0) {
    return (
      <Card className="p-0">
        <EmptyState
          picture={<EmptyArt subject="goal" size={120} />}
          title={t('kidMode.paintings.empty.title')}
          hint={t('kidMode.paintings.empty.hint')}
        />
      </Card>
    );
  }

  const selected = questlines.find(({ id }) => id === selectedId) ?? questlines[0];
  return (
    <>
      <KidPainting key={selected.id} child={child} questline={selected} />
      {questlines.length > 1 && (
        <FlatList
          horizontal
          data={questlines}
          initialNumToRender={5}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          className="grow-0"
          contentContainerClassName="gap-2"
          renderItem={({ item }) => (
            <Pressable
              needsOffscreenAlphaCompositing
              role="button"
              aria-label={item.title}
              onPress={() => setSelectedId(item.id)}
              className="w-20 rounded-button border-[3px] p-0.5 active:opacity-70"
              style={{ borderColor: item === selected ? child.colour : 'transparent' }}
            >
              <RevealedPainting isThumbnail questline={item} className="rounded-[9px]" />
            </Pressable>
          )}
        />
      )}
    </>
  );
}
