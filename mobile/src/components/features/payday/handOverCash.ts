import { handOver, undoHandOver, type Jar, type Questline } from '@paintjar/core';
import { i18n } from '../../../i18n';
import { services } from '../../../services/appServices';
import { submitOrWarn, undoOrWarn } from '../../../stores/submitOrWarn';
import { toast } from '../../ui';

async function undoPayday(rows: readonly (Jar | Questline)[]): Promise<void> {
  await undoOrWarn(...rows.map(undoHandOver));
}

/** Marks what these jars and goals were owed, as the parent saw them, as handed over. */
export async function handOverCash(rows: readonly (Jar | Questline)[], amount: string): Promise<void> {
  if (!(await submitOrWarn(...rows.map(handOver))).ok) return;
  services().device.haptics.success();
  toast({
    message: i18n.t('kids.payday.done', { amount }),
    action: { label: i18n.t('common.undo'), onPress: () => undoPayday(rows) },
  });
}
