import { toast } from '../components/ui/toastStore';
import { i18n } from '../i18n';
import { problemText } from '../i18n/problemText';
import { submit, type Submission, type SubmitResult } from './familyStore';

/** For a tap that has no field to show a problem beside: says what went wrong in a toast. */
export async function submitOrWarn(...intents: Submission[]): Promise<SubmitResult> {
  const result = await submit(...intents);
  if (!result.ok) toast({ message: problemText(result.problem), tone: 'danger' });
  return result;
}

/** For a toast's Undo action: submits `intents`, and shows the outcome in a new toast. */
export async function undoOrWarn(...intents: Submission[]): Promise<void> {
  const { ok } = await submitOrWarn(...intents);
  if (ok) toast({ message: i18n.t('common.undone') });
}
