import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { BackHandler, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Screen } from '../../layout';
import { IconButton, Text } from '../../ui';

const STEP_COUNT = 3;

interface StepScreenProps extends PropsWithChildren {
  stepNumber: number;
  title: string;
  hint: string;
  picture?: ReactNode;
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

  // There is no navigator here to handle Android's Back button.
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Screen
      narrow
      className="gap-5"
      leading={onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      actions={
        <Text variant="label" tone="soft" className="pr-1">
          {t('setup.step', { stepNumber, stepCount: STEP_COUNT })}
        </Text>
      }
      footer={footer}
    >
      <View className="items-center gap-1.5">
        {picture}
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
