import { useRef, useState } from 'react';
import { i18n } from '../../i18n';
import { toast } from './toastStore';

/** A local save settles sooner than this, so it shows no spinner and costs no extra render. */
const BUSY_DELAY_MS = 150;

/** May return a promise. */
export type PressHandler = () => unknown;

export interface Action {
  label: string;
  onPress: PressHandler;
}

/** The last resort for a failure that its screen did not handle, so that it never looks like success. */
export function reportFailure(error: unknown): void {
  console.error(error);
  toast({ message: i18n.t('common.failed.action'), tone: 'danger' });
}

/** Ignores further taps until the promise that `onPress` returned has settled. */
export function useGuardedPress(onPress?: PressHandler): { press: () => void; busy: boolean } {
  // Two taps can land before the next render, so state alone would let both through.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function press(): void {
    if (running.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    running.current = true;
    const busyTimer = setTimeout(() => setBusy(true), BUSY_DELAY_MS);
    void result.catch(reportFailure).finally(() => {
      clearTimeout(busyTimer);
      running.current = false;
      setBusy(false);
    });
  }

  return { press, busy };
}
