import { v5 } from 'uuid';

/** Phone and server make the same further rows for a change by deriving their ids. */
export function deriveId(parentId: string, label: string): string {
  return v5(`paintjar:${parentId}/${label}`, v5.URL);
}

/** True for a version 5 UUID, the version that `deriveId` returns. */
export function isDerivedId(id: string): boolean {
  return id.split('-')[2]?.startsWith('5') ?? false;
}
