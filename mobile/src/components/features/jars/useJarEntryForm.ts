import { fields, type Intent, type JarKind } from '@paintjar/core';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useMoney } from '../../../hooks/useMoney';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTranslation } from '../../../i18n';
import { problemText } from '../../../i18n/problemText';
import { submit } from '../../../stores/familyStore';
import { getJarName } from './formatting';
import { showEntryToast } from './showEntryToast';

export const JAR_ACTIONS = ['add', 'move', 'spend', 'give'] as const;
export type JarAction = (typeof JAR_ACTIONS)[number];
export type JarField = 'from' | 'to';

interface EntryValues<Amount> extends Record<JarField, JarKind> {
  amount: Amount;
  note: string;
}

/** `add` ignores `from`; `spend` and `give` ignore `to`. */
function createIntent(action: JarAction, childId: string, { amount, note, from, to }: EntryValues<number>): Intent {
  const entry = { childId, amountMinor: amount, note };
  if (action === 'move') return { kind: 'jar.move', data: { ...entry, from, to } };
  return { kind: `jar.${action}`, data: { ...entry, jar: action === 'add' ? to : from } };
}

interface JarEntryForm {
  form: UseFormReturn<EntryValues<string>, unknown, EntryValues<number>>;
  setText: (field: 'amount' | 'note', text: string) => void;
  selectJar: (field: JarField, jar: JarKind) => void;
  submitEntry: () => Promise<void>;
}

export function useJarEntryForm(action: JarAction, childId: string, onSaved: () => void): JarEntryForm {
  const { t } = useTranslation();
  const money = useMoney();
  const form = useSchemaForm<EntryValues<string>, EntryValues<number>>(
    z.object({ amount: money.field(), note: fields.reason, from: fields.jar, to: fields.jar }),
    { amount: '', note: '', from: action === 'give' ? 'share' : 'spend', to: 'save' },
  );

  function setText(field: 'amount' | 'note', text: string): void {
    form.setValue(field, text);
    form.clearErrors(field);
  }

  /** Selecting the jar that the opposite field holds swaps the two, so a move never has the same jar twice. */
  function selectJar(field: JarField, jar: JarKind): void {
    const oppositeField = field === 'from' ? 'to' : 'from';
    if (form.getValues(oppositeField) === jar) form.setValue(oppositeField, form.getValues(field));
    form.setValue(field, jar);
    form.clearErrors('amount');
  }

  async function saveEntry(values: EntryValues<number>): Promise<void> {
    const result = await submit(createIntent(action, childId, values));
    if (!result.ok) return form.setError('amount', { message: problemText(result.problem) }, { shouldFocus: true });
    onSaved();
    const message = t(`kids.entry.${action}.done`, {
      amount: money.format(values.amount),
      from: getJarName(values.from),
      to: getJarName(values.to),
    });
    showEntryToast(message, result.patch);
  }

  return { form, setText, selectJar, submitEntry: form.handleSubmit(saveEntry) };
}
