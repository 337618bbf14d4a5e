import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Button, IconWell, ProgressBar, Text, useAnnouncement } from '../../ui';

const TICK_MS = 80;
const TYPICAL_DURATION_MS = 3000;
const MIXING_END_MS = 1000;
const SLOW_THRESHOLD_MS = 15_000;

function getPhase(elapsedMs: number): 'mixing' | 'painting' | 'slow' {
  if (elapsedMs < MIXING_END_MS) return 'mixing';
  return elapsedMs < SLOW_THRESHOLD_MS ? 'painting' : 'slow';
}

/** The server reports no progress. This estimate is 75 at TYPICAL_DURATION_MS and never reaches 100. */
function estimatePercent(elapsedMs: number): number {
  return (100 * elapsedMs) / (elapsedMs + TYPICAL_DURATION_MS / 3);
}

export function PaintProgress({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setElapsedMs((previousMs) => previousMs + TICK_MS), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  const phase = getPhase(elapsedMs);
  const phaseText = t(`studio.progress.${phase}`);
  useAnnouncement(phaseText);

  return (
    <View className="min-h-14 flex-row items-center gap-3">
      <IconWell icon="brush" />
      <View className="flex-1 gap-1.5">
        <Text variant="strong">{phaseText}</Text>
        <ProgressBar label={t('studio.progress.label')} percent={estimatePercent(elapsedMs)} />
      </View>
      {/* It replaces the submit button, so it starts disabled to absorb a double tap. */}
      <Button
        variant="ghost"
        size="sm"
        className="-mr-2 px-2"
        label={t('common.cancel')}
        disabled={phase === 'mixing'}
        onPress={onCancel}
      />
    </View>
  );
}
