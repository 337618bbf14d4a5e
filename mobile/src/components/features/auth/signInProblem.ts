import { i18n } from '../../../i18n';
import { problemText } from '../../../i18n/problemText';
import { ApiError } from '../../../services/http';

export function signInProblem(error: Error | null): string | undefined {
  if (!error) return undefined;
  return error instanceof ApiError && error.isOffline ? i18n.t('auth.offline') : problemText(error);
}
