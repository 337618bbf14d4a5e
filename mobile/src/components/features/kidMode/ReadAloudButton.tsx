import type { ReactElement } from 'react';
import { useReadAloud } from '../../../hooks/useReadAloud';
import { useTranslation } from '../../../i18n';
import { IconButton } from '../../ui';

/** `subject` makes the accessibility label unique. */
export function ReadAloudButton({ text, subject }: { text: string; subject: string }): ReactElement {
  const { t } = useTranslation();
  const { isReading, toggleReading } = useReadAloud(text);
  return (
    <IconButton
      size="lg"
      tint={isReading ? 'primary' : 'soft'}
      tone="ink"
      icon={isReading ? 'stop' : 'volume-high'}
      label={isReading ? t('kidMode.stopReading') : t('kidMode.readAloud', { subject })}
      onPress={toggleReading}
    />
  );
}
