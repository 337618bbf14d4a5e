import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { services } from '../../../services/appServices';
import { LevelBadge } from '../../art';
import { Button, Confetti, DialogTitle, Layer, Text } from '../../ui';
import { useLayers } from '../../ui/Layer';
import { useScore } from './useScore';

/** Lets the paint animation of the same deposit finish first. */
const DELAY_MS = 2000;

/** Shows a dialog for a new level once no sheet or dialog is open. */
export function LevelUp(): ReactElement | null {
  const { t } = useTranslation();
  const { level } = useScore();
  const [lastShownLevel, setLastShownLevel] = useState(level);
  const [isShown, setIsShown] = useState(false);
  const isDue = useLayers((layers) => layers.length === 0 && level.points > lastShownLevel.points);

  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(() => {
      setLastShownLevel(level);
      setIsShown(true);
      services().device.haptics.success();
    }, DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDue, level]);

  if (!isShown) return null;
  const title = t('score.levelUp.title', { level: t(`score.levels.${lastShownLevel.id}`) });
  return (
    <Layer onDismiss={() => setIsShown(false)}>
      <View pointerEvents="box-none" className="flex-1 items-center justify-center px-5">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="w-full max-w-[340px] items-center gap-2 rounded-hero border border-line bg-card p-6"
        >
          <LevelBadge level={lastShownLevel.id} size={148} />
          <DialogTitle variant="title" className="text-center">
            {title}
          </DialogTitle>
          <Text tone="soft" className="text-center">
            {t('score.levelUp.message')}
          </Text>
          <Button label={t('score.levelUp.close')} onPress={() => setIsShown(false)} className="mt-3 self-stretch" />
        </View>
      </View>
      <Confetti />
    </Layer>
  );
}
