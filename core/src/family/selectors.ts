import type { Child, Family, Jar, JarKind } from '../model/rows';
import { oldestFirst, type FamilyState } from '../model/state';

export function familyOf({ families }: Pick<FamilyState, 'families'>): Family | undefined {
  return Object.values(families)[0];
}

export function childrenOf({ children }: Pick<FamilyState, 'children'>): Child[] {
  return Object.values(children).sort(oldestFirst);
}

export function jarsOf({ jars }: Pick<FamilyState, 'jars'>, childId: string): Record<JarKind, Jar> {
  const own = Object.values(jars).filter((jar) => jar.childId === childId);
  return Object.fromEntries(own.map((jar) => [jar.kind, jar])) as Record<JarKind, Jar>;
}

export function childTotalMinor(state: Pick<FamilyState, 'jars'>, childId: string): number {
  return Object.values(jarsOf(state, childId)).reduce((sum, jar) => sum + jar.balanceMinor, 0);
}
