import { questlinesOf, type Questline } from '@paintjar/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFamilySelector } from '../../../hooks/useTables';
import { useFamilyStore } from '../../../stores/familyStore';
import type { FamilyReport } from '../../../sync/reports';

export interface GoalCompletion {
  questline: Questline;
  /** The savings before the change that completed the goal. */
  fromSavedMinor: number;
  onClose: () => void;
}

/** Returns the Questline that last changed from active to completed and passed `filter`, until `onClose` is called. */
export function useGoalCompletion(filter: (questline: Questline) => boolean): GoalCompletion | null {
  const [beforeCompletion, setBeforeCompletion] = useState<Questline | null>(null);
  const questline = useFamilySelector(({ questlines }) => beforeCompletion && questlines[beforeCompletion.id]);

  const detectCompletion = useEffectEvent(({ state }: FamilyReport, previous: FamilyReport) => {
    const completed = questlinesOf(previous.state, 'active').find(
      (questline) => state.questlines[questline.id]?.status === 'completed' && filter(questline),
    );
    if (completed) setBeforeCompletion(completed);
  });
  useEffect(() => useFamilyStore.subscribe((current, previous) => detectCompletion(current, previous)), []);

  if (!beforeCompletion) return null;
  if (questline?.status !== 'completed') {
    setBeforeCompletion(null);
    return null;
  }
  return { questline, fromSavedMinor: beforeCompletion.savedMinor, onClose: () => setBeforeCompletion(null) };
}
