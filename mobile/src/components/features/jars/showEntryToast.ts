import type { Patch } from '@paintjar/core';
import { i18n } from '../../../i18n';
import { services } from '../../../services/appServices';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { toast } from '../../ui';

async function undoEntry(childId: string, entryId: string): Promise<void> {
  const { ok } = await submitOrWarn({ kind: 'jar.undo', data: { childId, entryId } });
  if (ok) toast({ message: i18n.t('common.undone') });
}

/** Shows `message`, with an Undo action if `patch` contains a jar entry. */
export function showEntryToast(message: string, patch: Patch): void {
  const transaction = patch.rows.jarTransactions?.[0];
  services().device.haptics.success();
  toast({
    message,
    action: transaction && {
      label: i18n.t('common.undo'),
      onPress: () => undoEntry(transaction.childId, transaction.entryId),
    },
  });
}
