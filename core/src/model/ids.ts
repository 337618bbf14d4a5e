import { v5 } from 'uuid';

/** Phone and server make the same further rows for a change by deriving their ids. */
export function deriveId(parentId: string, label: string): string {
  return v5(`paintjar:${parentId}/${label}`, v5.URL);
}
