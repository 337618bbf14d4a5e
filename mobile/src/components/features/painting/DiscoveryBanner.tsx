import { PAINTING_HEIGHT, type Painting } from '@paintjar/core';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import type { SceneSubject } from '../../../../assets/paintings';
import { useTranslation } from '../../../i18n';
import { services } from '../../../services/appServices';
import { cn, Text } from '../../ui';
import { subjectName } from './paintingWords';
import { SubjectCrop } from './SubjectCrop';

const SHOWN_MS = 7000;

interface DiscoveryBannerProps {
  painting: Painting;
  subject: SceneSubject;
}

/** Names a subject that has just been finished, from the edge of the painting that is further from it. */
export function DiscoveryBanner({ painting, subject }: DiscoveryBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(true);
  const scale = useSharedValue(0.6);
  const pop = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const message = t('scenes.found', { subject: subjectName(painting.sceneId, subject) });

  useEffect(() => {
    scale.set(withSpring(1, { duration: 450, dampingRatio: 0.55 }));
    services().device.screenReader.announceMessage(message);
    services().device.haptics.success();
    const timer = setTimeout(() => setIsShown(false), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message, scale]);

  if (!isShown) return null;
  const isLow = subject.box.y + subject.box.height / 2 > PAINTING_HEIGHT / 2;
  return (
    <View className={cn('absolute inset-x-3 items-center', isLow ? 'top-3' : 'bottom-3')}>
      <Animated.View style={[{ maxWidth: '100%' }, pop]}>
        <View className="flex-row items-center gap-2.5 rounded-full border border-line bg-card p-1 pr-4">
          <SubjectCrop painting={painting} subject={subject} className="w-10 rounded-full" />
          <Text variant="strong" maxFontSizeMultiplier={1.4} className="shrink font-bold">
            {message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
