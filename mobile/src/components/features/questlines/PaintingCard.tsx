import type { Questline } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Card } from '../../ui';
import { RevealedPainting } from '../painting/RevealedPainting';
import { PaintingViewer } from './PaintingViewer';
import { QuestlineHero } from './QuestlineHero';

interface PaintingCardProps {
  questline: Questline;
  isAnimated: boolean;
}

export function PaintingCard({ questline, isAnimated }: PaintingCardProps): ReactElement {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <Card className="rounded-[24px] p-0">
      <QuestlineHero questline={questline}>
        <Pressable
          needsOffscreenAlphaCompositing
          role="button"
          aria-label={t('questlines.list.view', { title: questline.title })}
          onPress={() => setIsViewerOpen(true)}
          className="active:opacity-80"
        >
          <RevealedPainting questline={questline} isAnimated={isAnimated} />
        </Pressable>
      </QuestlineHero>
      {isViewerOpen && <PaintingViewer questline={questline} onClose={() => setIsViewerOpen(false)} />}
    </Card>
  );
}
