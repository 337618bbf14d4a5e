import { PAINTING_HEIGHT, PAINTING_WIDTH, type Painting } from '@paintjar/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SceneSubject } from '../../../../assets/paintings';
import { usePaintingSource } from '../../../hooks/usePaintingSource';
import { cn } from '../../ui';

const ROOM_AROUND = 1.12;

interface SubjectCropProps {
  painting: Painting;
  subject: SceneSubject;
  /** Gives it a width and corners. */
  className?: string;
}

/** A square cut from the finished painting round one of its subjects. */
export function SubjectCrop({ painting, subject: { box }, className }: SubjectCropProps): ReactElement {
  const source = usePaintingSource(painting);
  const side = Math.min(PAINTING_HEIGHT, Math.max(box.width, box.height) * ROOM_AROUND);
  const start = (middle: number, limit: number): number => Math.min(limit - side, Math.max(0, middle - side / 2));
  const share = (length: number): `${number}%` => `${(length * 100) / side}%`;
  return (
    <View aria-hidden className={cn('aspect-square overflow-hidden bg-input', className)}>
      <Image
        source={source}
        style={{
          position: 'absolute',
          width: share(PAINTING_WIDTH),
          height: share(PAINTING_HEIGHT),
          left: share(-start(box.x + box.width / 2, PAINTING_WIDTH)),
          top: share(-start(box.y + box.height / 2, PAINTING_HEIGHT)),
        }}
      />
    </View>
  );
}
