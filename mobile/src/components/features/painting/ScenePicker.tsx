import { isPresetStyle, SCENE_IDS, type SceneId } from '@paintjar/core';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCENE_ART } from '../../../../assets/paintings';
import { useTranslation } from '../../../i18n';
import { Field, ListRow, Sheet, Text } from '../../ui';
import { sceneName } from './paintingWords';
import { PictureChoices } from './PictureChoices';

interface ScenePickerProps {
  value: SceneId;
  onChange: (sceneId: SceneId) => void;
  /** The style of the thumbnails. A custom style has none bundled, so it shows watercolour. */
  styleId: string;
  isSuggested: boolean;
}

export function ScenePicker({ value, onChange, styleId, isSuggested }: ScenePickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const thumbnailStyleId = isPresetStyle(styleId) ? styleId : 'watercolour';
  const choices = SCENE_IDS.map((sceneId) => ({
    value: sceneId,
    label: sceneName(sceneId),
    picture: SCENE_ART[sceneId].thumbnails[thumbnailStyleId],
  }));

  function selectScene(sceneId: SceneId): void {
    onChange(sceneId);
    setIsOpen(false);
  }

  return (
    <Field label={t('questlines.form.scene')}>
      <ListRow
        aria-label={t('questlines.form.changeScene', { scene: sceneName(value) })}
        title={sceneName(value)}
        detail={isSuggested ? t('questlines.form.sceneSuggested') : undefined}
        leading={
          <View aria-hidden className="aspect-[4/3] w-20 overflow-hidden rounded-[10px] bg-input">
            <Image source={SCENE_ART[value].thumbnails[thumbnailStyleId]} style={StyleSheet.absoluteFill} />
          </View>
        }
        trailing={
          <Text variant="strong" tone="primary">
            {t('questlines.form.change')}
          </Text>
        }
        onPress={() => setIsOpen(true)}
        className="py-1.5 pl-1.5"
      />
      <Sheet open={isOpen} title={t('questlines.form.chooseScene')} onClose={() => setIsOpen(false)}>
        <PictureChoices label={t('questlines.form.scene')} choices={choices} value={value} onChange={selectScene} />
      </Sheet>
    </Field>
  );
}
