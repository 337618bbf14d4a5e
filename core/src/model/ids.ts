import { parse, v5 } from 'uuid';

const NAMESPACE_BYTES = parse(v5.URL);

/** Phone and server make the same further rows for a change by deriving their ids. */
export function deriveId(parentId: string, label: string): string {
  return v5(`paintjar:${parentId}/${label}`, NAMESPACE_BYTES);
}

/** True for a version 5 UUID, the version that `deriveId` returns. */
export function isDerivedId(id: string): boolean {
  return id.split('-')[2]?.startsWith('5') ?? false;
}
