import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { hashPin } from '../../../services/pinHash';
import { PinPad, Text, useAnnouncement } from '../../ui';

/** Asks for a PIN twice, and calls `onChosen` with its hash when both entries match. */
export function NewPin({ onChosen }: { onChosen: (pinHash: string) => unknown }): ReactElement {
  const { t } = useTranslation();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const prompt = t(firstEntry === null ? 'pin.choose' : 'pin.repeat');
  useAnnouncement(prompt);

  async function submitEntry(pin: string): Promise<boolean> {
    const isMismatch = firstEntry !== null && firstEntry !== pin;
    setHasMismatch(isMismatch);
    if (firstEntry === pin) await onChosen(await hashPin(pin));
    setFirstEntry(firstEntry === null ? pin : null);
    return !isMismatch;
  }

  return (
    <View className="gap-1">
      <Text role="status" variant="strong" className="text-center">
        {prompt}
      </Text>
      <PinPad label={prompt} error={hasMismatch ? t('pin.differ') : undefined} onComplete={submitEntry} />
    </View>
  );
}
