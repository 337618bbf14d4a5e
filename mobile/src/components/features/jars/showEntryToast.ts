import type { Patch } from '@paintjar/core';
import { i18n } from '../../../i18n';
import { services } from '../../../services/appServices';
import { undoOrWarn } from '../../../stores/submitOrWarn';
import { toast } from '../../ui';

/** Shows `message`, with an Undo action if `patch` contains a jar entry. */
export function showEntryToast(message: string, patch: Patch): void {
  const transaction = patch.rows.jarTransactions?.[0];
  services().device.haptics.success();
  toast({
    message,
    action: transaction && {
      label: i18n.t('common.undo'),
      onPress: () =>
        undoOrWarn({ kind: 'jar.undo', data: { childId: transaction.childId, entryId: transaction.entryId } }),
    },
  });
}
