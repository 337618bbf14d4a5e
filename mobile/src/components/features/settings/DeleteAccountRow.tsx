import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { problemText } from '../../../i18n/problemText';
import { deleteAccount } from '../../../stores/sessionStore';
import { confirm, ListRow, toast } from '../../ui';
import { PinSheet } from '../pin/PinSheet';
import { RowSpinner } from './RowSpinner';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onError: (error) => toast({ tone: 'danger', message: problemText(error) }),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      tone: 'danger',
      title: t('settings.deleteAccount.confirmTitle'),
      message: t('settings.deleteAccount.message'),
      confirmLabel: t('common.delete'),
    });
    setIsPinSheetOpen(isConfirmed);
  }

  return (
    <>
      <ListRow
        icon="trash"
        tone="danger"
        title={t('settings.deleteAccount.title')}
        disabled={deletion.isPending}
        trailing={deletion.isPending ? <RowSpinner /> : undefined}
        onPress={confirmDeletion}
      />
      <PinSheet
        open={isPinSheetOpen}
        prompt={t('settings.deleteAccount.pinPrompt')}
        onVerified={() => deletion.mutate()}
        onClose={() => setIsPinSheetOpen(false)}
      />
    </>
  );
}
