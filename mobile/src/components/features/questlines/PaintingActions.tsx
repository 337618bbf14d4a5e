import { isPresetStyle, type Questline } from '@paintjar/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { ListRow } from '../../ui';
import { KeepsakeActions } from '../keepsakes/KeepsakeActions';
import { presetName } from '../painting/paintingWords';

export function PaintingActions({ questline }: { questline: Questline }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paintStyles } = useTables('paintStyles');
  const { styleId } = questline;
  const styleName = isPresetStyle(styleId) ? presetName(styleId) : paintStyles[styleId].name;
  return (
    <View className="gap-2">
      <KeepsakeActions questline={questline} />
      <ListRow
        icon="color-palette-outline"
        aria-label={t('questlines.detail.paintStudio')}
        title={t('questlines.detail.paintStudio')}
        detail={t('questlines.detail.currentStyle', { style: styleName })}
        onPress={() => navigation.navigate('PaintStudio', { questlineId: questline.id })}
      />
    </View>
  );
}
