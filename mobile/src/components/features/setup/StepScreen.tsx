import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Screen } from '../../layout';
import { IconButton, Text } from '../../ui';

const STEP_COUNT = 3;
/** Below this window height, `picture` is omitted so that the controls fit. */
const COMPACT_HEIGHT = 720;

interface StepScreenProps extends PropsWithChildren {
  stepNumber: number;
  title: string;
  hint: string;
  picture: ReactNode;
  footer?: ReactNode;
  onBack?: () => void;
}

export function StepScreen({
  stepNumber,
  title,
  hint,
  picture,
  footer,
  onBack,
  children,
}: StepScreenProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isCompact = height < COMPACT_HEIGHT;

  return (
    <Screen
      narrow
      className={isCompact ? 'gap-3' : 'gap-5'}
      leading={onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      actions={
        <Text variant="label" tone="soft" className="pr-1">
          {t('setup.step', { stepNumber, stepCount: STEP_COUNT })}
        </Text>
      }
      footer={footer}
    >
      <View className="items-center gap-1.5">
        {!isCompact && <View className="mb-2">{picture}</View>}
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text tone="soft" className="max-w-80 text-center">
          {hint}
        </Text>
      </View>
      {children}
    </Screen>
  );
}
