import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import type { Tone } from '../../../theme';
import { ActionTile } from '../../ui';
import { ENTRY_ICONS } from './HistoryRow';
import { JAR_ACTIONS, type JarAction } from './useJarEntryForm';

const ACTION_TONES: Record<JarAction, Tone> = { add: 'save', move: 'primary', spend: 'spend', give: 'share' };

export const JarActionBar = memo(function JarActionBar({
  onSelect,
}: {
  onSelect: (action: JarAction) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      {JAR_ACTIONS.map((action) => (
        <ActionTile
          key={action}
          label={t(`kids.entry.${action}.action`)}
          icon={ENTRY_ICONS[action]}
          tone={ACTION_TONES[action]}
          onPress={() => onSelect(action)}
          className="gap-0.5 py-2"
        />
      ))}
    </View>
  );
});
