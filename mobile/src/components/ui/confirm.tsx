import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { i18n, useTranslation } from '../../i18n';
import { Button } from './Button';
import { DialogTitle } from './DialogTitle';
import { IconWell, type IconName } from './Icon';
import { Layer } from './Layer';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: 'primary' | 'danger' | 'gold';
  icon?: IconName;
}

const useQuestion = create<(ConfirmOptions & { resolve: (confirmed: boolean) => void }) | null>(() => null);

export function answerQuestion(confirmed: boolean): void {
  useQuestion.getState()?.resolve(confirmed);
  useQuestion.setState(null, true);
}

/** Resolves to false when the dialog is cancelled, dismissed or replaced by another. */
export function confirm(options: ConfirmOptions): Promise<boolean> {
  answerQuestion(false);
  return new Promise((resolve) => useQuestion.setState({ ...options, resolve }, true));
}

/** Asks before a form's unsaved entries are thrown away. */
export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('common.unsaved.title'),
    message: i18n.t('common.unsaved.message'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.unsaved.keep'),
    tone: 'danger',
    icon: 'create-outline',
  });
}

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useQuestion();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, tone = 'primary', icon } = question;
  return (
    <Layer onDismiss={() => answerQuestion(false)}>
      <View pointerEvents="box-none" className="flex-1 items-center justify-center px-5 py-16">
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          className="w-full max-w-[340px] shrink gap-6 rounded-card border border-line bg-card p-6"
        >
          <ScrollView alwaysBounceVertical={false}>
            <IconWell
              size="md"
              tone={tone}
              icon={icon ?? (tone === 'danger' ? 'trash-outline' : 'help-circle-outline')}
            />
            <DialogTitle className="mb-1.5 mt-4">{title}</DialogTitle>
            <Text tone="soft">{message}</Text>
          </ScrollView>
          <View className="flex-row flex-wrap-reverse gap-2">
            <Button
              size="sm"
              variant="secondary"
              className="min-h-12 min-w-[48%] max-w-full grow"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => answerQuestion(false)}
            />
            <Button
              size="sm"
              variant={tone}
              className="min-h-12 min-w-[48%] max-w-full grow"
              label={confirmLabel}
              onPress={() => answerQuestion(true)}
            />
          </View>
        </View>
      </View>
    </Layer>
  );
}
