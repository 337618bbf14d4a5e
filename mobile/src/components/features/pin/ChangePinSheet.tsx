import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { Sheet, toast } from '../../ui';
import { NewPin } from './NewPin';
import { PinPrompt } from './PinPrompt';

function ChangePin({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isVerified, setIsVerified] = useState(false);

  function handleChanged(): void {
    toast({ message: t('pin.changed'), tone: 'success' });
    onDone();
  }

  async function savePin(pinHash: string): Promise<void> {
    if ((await submitOrWarn({ kind: 'family.edit', data: { pinHash } })).ok) handleChanged();
  }

  if (isVerified) return <NewPin onChosen={savePin} />;
  return <PinPrompt prompt={t('pin.current')} onVerified={() => setIsVerified(true)} onReset={handleChanged} />;
}

export function ChangePinSheet({ open, onClose }: { open?: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet open={open} title={t('pin.changeTitle')} onClose={onClose}>
      <ChangePin onDone={onClose} />
    </Sheet>
  );
}
