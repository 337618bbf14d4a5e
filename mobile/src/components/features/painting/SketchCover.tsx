import { coverPath, PAINTING_HEIGHT, PAINTING_WIDTH, type SceneId } from '@paintjar/core';
import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Image, Path } from 'react-native-svg';
import { SCENE_ART } from '../../../../assets/paintings';
import { PAPER } from './canvas';

interface SketchCoverProps {
  sceneId: SceneId;
  seed: number;
  painted: number;
}

/** The pencil sketch over every unpainted cell. Plain paper lies under it, and hides the painting while it loads. */
export const SketchCover = memo(function SketchCover({ sceneId, seed, painted }: SketchCoverProps): ReactElement {
  const clipId = useId();
  const { sketch, layout } = SCENE_ART[sceneId];
  const unpainted = coverPath(layout(), seed, painted);
  // It overhangs by a hair, or rounding would leave a line of paint along the edges.
  return (
    <View className="absolute -inset-[0.5px]">
      <Svg width="100%" height="100%" viewBox={`0 0 ${PAINTING_WIDTH} ${PAINTING_HEIGHT}`} preserveAspectRatio="none">
        <Defs>
          {/* Android caches a ClipPath's shape and ignores a new `d`, so `key` remounts it. */}
          <ClipPath key={unpainted} id={clipId}>
            <Path d={unpainted} />
          </ClipPath>
        </Defs>
        <Path d={unpainted} fill={PAPER} />
        <Image href={sketch} width={PAINTING_WIDTH} height={PAINTING_HEIGHT} clipPath={`url(#${clipId})`} />
      </Svg>
    </View>
  );
});
