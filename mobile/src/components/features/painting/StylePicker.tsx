import { customStylesOf, PRESET_STYLE_IDS, type SceneId } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SCENE_ART } from '../../../../assets/paintings';
import { useProGate } from '../../../hooks/useProGate';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { Chip, Field, ProBadge } from '../../ui';
import { presetName } from './paintingWords';
import { PictureChoices } from './PictureChoices';

interface StylePickerProps {
  sceneId: SceneId;
  value: string;
  onChange: (styleId: string) => void;
  label?: string;
  /** The style that the Questline has already, which stays its own without Pro. */
  keptStyleId?: string;
}

export function StylePicker({ sceneId, value, onChange, label, keptStyleId }: StylePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isAllowed, guard } = useProGate('customStyles');
  const ownStyles = customStylesOf(useTables('paintStyles'));
  const presets = PRESET_STYLE_IDS.map((styleId) => ({
    value: styleId,
    label: presetName(styleId),
    picture: SCENE_ART[sceneId].thumbnails[styleId],
  }));
  return (
    <View className="gap-4">
      <Field label={label ?? t('scenes.style')}>
        <PictureChoices label={label ?? t('scenes.style')} choices={presets} value={value} onChange={onChange} />
      </Field>
      {ownStyles.length > 0 && (
        <Field label={t('scenes.ownStyles')} counter={isAllowed ? undefined : <ProBadge />}>
          <View role="radiogroup" aria-label={t('scenes.ownStyles')} className="flex-row flex-wrap gap-2">
            {ownStyles.map(({ id, name }) => (
              <Chip
                key={id}
                icon="color-palette-outline"
                label={name}
                selected={id === value}
                onPress={() => (id === keptStyleId ? onChange(id) : guard(() => onChange(id)))}
              />
            ))}
          </View>
        </Field>
      )}
    </View>
  );
}
