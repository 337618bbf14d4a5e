import { dayOf, nextMidnight, type Day } from '@paintjar/core';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { now, useFamilyStore } from '../stores/familyStore';
import { useFamily } from './useFamily';

function watchDay(timeZone: string, onTurn: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function awaitMidnight(): void {
    const moment = now();
    timer = setTimeout(check, Date.parse(nextMidnight(moment, timeZone)) - Date.parse(moment));
  }
  function check(): void {
    clearTimeout(timer);
    awaitMidnight();
    onTurn();
  }

  awaitMidnight();
  const appState = AppState.addEventListener('change', check);
  const leaveStore = useFamilyStore.subscribe((report, before) => {
    if (report.clockCorrectionMs !== before.clockCorrectionMs) check();
  });
  return () => {
    clearTimeout(timer);
    appState.remove();
    leaveStore();
  };
}

/** The date in the family's time zone. It turns at midnight, on foreground and when the clock is corrected. */
export function useToday(): Day {
  const { timeZone } = useFamily();
  const subscribe = useCallback((onTurn: () => void) => watchDay(timeZone, onTurn), [timeZone]);
  return useSyncExternalStore(subscribe, () => dayOf(now(), timeZone));
}
