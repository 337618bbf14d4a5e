import { fields, isReached, type Questline, type SceneId } from '@paintjar/core';
import { useState } from 'react';
import { useWatch, type Control, type UseFormSetFocus } from 'react-hook-form';
import { z } from 'zod';
import { useMoney } from '../../../hooks/useMoney';
import { useProGate } from '../../../hooks/useProGate';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTables } from '../../../hooks/useTables';
import { useToday } from '../../../hooks/useToday';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { newId, type Submission } from '../../../stores/familyStore';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { getDefaultScene, getDefaultStyle, suggestScene } from '../painting/paintingDefaults';

const SEED_RANGE = 2 ** 31;

interface QuestlineValues<Amount> {
  title: string;
  targetMinor: Amount;
  targetDate: string | null;
  /** Null until the parent picks a scene; the title decides it meanwhile. */
  sceneId: SceneId | null;
  styleId: string;
  matchPercent: number;
  childId: string | null;
}

export interface QuestlineForm {
  control: Control<QuestlineValues<string>, unknown, QuestlineValues<number>>;
  setFocus: UseFormSetFocus<QuestlineValues<string>>;
  sceneId: SceneId;
  isSceneSuggested: boolean;
  /** How the typed target changes the status of an existing Questline. */
  targetEffect: 'targetCompletes' | 'targetReopens' | null;
  /** True if saving would exceed the plan's limit of active Questlines. */
  needsPro: boolean;
  saveQuestline: () => Promise<void>;
}

function createRevealSeed(): number {
  return Math.floor(Math.random() * SEED_RANGE);
}

function getTargetEffect(questline: Questline, targetMinor: number): QuestlineForm['targetEffect'] {
  const isTargetReached = isReached({ savedMinor: questline.savedMinor, targetMinor });
  if (questline.status === 'active' && isTargetReached) return 'targetCompletes';
  if (questline.status === 'completed' && !isTargetReached) return 'targetReopens';
  return null;
}

/** Edits `questline`, or creates a Questline if it is undefined. */
export function useQuestlineForm(
  questline: Questline | undefined,
  onSaved: (questlineId: string) => void,
): QuestlineForm {
  const money = useMoney();
  const today = useToday();
  const { children, paintings } = useTables('children', 'paintings');
  const activeLimit = useProGate('activeQuestlines');
  const [questlineId] = useState(() => questline?.id ?? newId());

  const schema = z.object({
    title: fields.title,
    targetMinor: money.field(),
    targetDate: fields.day.refine((day) => day >= today || day === questline?.targetDate, 'dateInPast').nullable(),
    sceneId: fields.sceneId.nullable(),
    styleId: fields.styleId,
    matchPercent: fields.percent,
    // As in `child.remove`, a Questline whose owner was removed belongs to the family.
    childId: fields.id.nullable().transform((childId) => (childId && childId in children ? childId : null)),
  });
  const { control, formState, handleSubmit, setFocus } = useSchemaForm(schema, {
    title: questline?.title ?? '',
    targetMinor: questline ? money.text(questline.targetMinor) : '',
    targetDate: questline?.targetDate ?? null,
    sceneId: questline ? paintings[questline.paintingId].sceneId : null,
    styleId: questline?.styleId ?? getDefaultStyle(Object.values(paintings)),
    matchPercent: questline?.matchPercent ?? 0,
    childId: questline?.childId ?? null,
  });
  const { isDirty, dirtyFields } = formState;
  const markSaved = useDiscardGuard(isDirty);
  const [title, targetText, pickedSceneId] = useWatch({ control, name: ['title', 'targetMinor', 'sceneId'] });

  const suggestedSceneId = suggestScene(title);
  const sceneId = pickedSceneId ?? suggestedSceneId ?? getDefaultScene(Object.values(paintings));
  const target = money.read(targetText);
  const targetEffect =
    questline && dirtyFields.targetMinor && target.ok ? getTargetEffect(questline, target.minor) : null;
  const needsPro = !activeLimit.isAllowed && (!questline || targetEffect === 'targetReopens');

  function createSubmission(values: QuestlineValues<number>): Submission {
    if (!questline) {
      return { id: questlineId, kind: 'questline.create', data: { ...values, sceneId, seed: createRevealSeed() } };
    }
    // Unchanged fields are left out, so that they do not overwrite another device's edit.
    const changedEntries = Object.entries(values).filter(([name]) => dirtyFields[name as keyof typeof values]);
    return { kind: 'questline.edit', data: { questlineId, ...Object.fromEntries(changedEntries) } };
  }

  async function submitValues(values: QuestlineValues<number>): Promise<void> {
    const result = await submitOrWarn(createSubmission(values));
    if (!result.ok) return;
    markSaved();
    onSaved(questlineId);
  }

  return {
    control,
    setFocus,
    sceneId,
    isSceneSuggested: !pickedSceneId && !!suggestedSceneId,
    targetEffect,
    needsPro,
    saveQuestline: handleSubmit((values) =>
      needsPro ? activeLimit.guard(() => void submitValues(values)) : submitValues(values),
    ),
  };
}
