import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { Sheet } from '../../ui';
import { PinPrompt } from './PinPrompt';

interface PinSheetProps {
  open: boolean;
  prompt: string;
  onVerified: () => unknown;
  onClose: () => void;
}

export function PinSheet({ open, prompt, onVerified, onClose }: PinSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet open={open} title={t('pin.grownUps')} onClose={onClose}>
      <PinPrompt
        prompt={prompt}
        onVerified={() => {
          onClose();
          onVerified();
        }}
      />
    </Sheet>
  );
}
