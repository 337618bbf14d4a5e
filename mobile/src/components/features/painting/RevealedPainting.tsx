import { CELL_COUNT, clearedCells, percentSaved, type Painting, type Questline } from '@paintjar/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCENE_ART, type SceneSubject } from '../../../../assets/paintings';
import { usePaintingSource } from '../../../hooks/usePaintingSource';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { Deferred } from '../../layout';
import { cn } from '../../ui';
import { Brush } from './Brush';
import { PAPER } from './canvas';
import { DiscoveryBanner } from './DiscoveryBanner';
import { SketchCover } from './SketchCover';
import { useDabs, type Stroke } from './useDabs';

interface RevealedPaintingProps {
  questline: Questline;
  /** On mount, paints from these savings up to the present ones. */
  fromSavedMinor?: number;
  /** False shows new paint at once and announces no discovery, for a painting that another view covers. */
  isAnimated?: boolean;
  /** For lists: no brush and no discoveries, and hidden from screen readers. */
  isThumbnail?: boolean;
  /** It is 4:3 at its parent's width, with square corners. */
  className?: string;
}

type LayersProps = Pick<RevealedPaintingProps, 'questline' | 'fromSavedMinor' | 'isAnimated'> & { painting: Painting };

function lastSubjectFinishedBy({ from, to }: Stroke, { sceneId }: Painting): SceneSubject | undefined {
  return SCENE_ART[sceneId].subjects
    .filter(({ percent }) => from < clearedCells(percent, 100) && clearedCells(percent, 100) <= to)
    .at(-1);
}

function PaintUnderSketch({ painting, painted }: { painting: Painting; painted: number }): ReactElement {
  const source = usePaintingSource(painting);
  return (
    <View aria-hidden className="absolute inset-0">
      <Image source={source} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      {painted < CELL_COUNT && <SketchCover sceneId={painting.sceneId} seed={painting.seed} painted={painted} />}
    </View>
  );
}

function LiveLayers({
  questline,
  painting,
  fromSavedMinor = questline.savedMinor,
  isAnimated = true,
}: LayersProps): ReactElement {
  const { t } = useTranslation();
  const { title, savedMinor, targetMinor } = questline;
  const { painted, stroke, isPainting, clock } = useDabs(
    clearedCells(savedMinor, targetMinor),
    clearedCells(fromSavedMinor, targetMinor),
    isAnimated,
  );
  const found = isPainting ? undefined : lastSubjectFinishedBy(stroke, painting);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('scenes.painting', { title, percent: percentSaved(questline) })}
        className="absolute inset-0"
      >
        <PaintUnderSketch painting={painting} painted={painted} />
        {isPainting && <Brush painting={painting} stroke={stroke} clock={clock} />}
      </View>
      {found && <DiscoveryBanner key={found.key} painting={painting} subject={found} />}
    </>
  );
}

/** A Questline's painting as far as its savings have painted it. New paint goes on dab by dab. */
export function RevealedPainting({ isThumbnail, className, ...props }: RevealedPaintingProps): ReactElement {
  const { paintingId, savedMinor, targetMinor } = props.questline;
  const painting: Painting | undefined = useTables('paintings').paintings[paintingId];
  return (
    <View
      key={paintingId}
      pointerEvents="none"
      className={cn('aspect-[4/3] w-full overflow-hidden', className)}
      style={{ backgroundColor: PAPER }}
    >
      {painting && isThumbnail && (
        <Deferred>
          <PaintUnderSketch painting={painting} painted={clearedCells(savedMinor, targetMinor)} />
        </Deferred>
      )}
      {painting && !isThumbnail && <LiveLayers painting={painting} {...props} />}
    </View>
  );
}
