import { childrenOf, contributionsTo, type Deposit, type FamilyState, type Questline } from '@paintjar/core';

/** Lists the children who own or paid into the Questline, then `familyName` if anyone else paid in. */
export function listSaverNames(
  questline: Pick<Questline, 'childId'>,
  deposits: readonly Deposit[],
  state: Pick<FamilyState, 'children'>,
  familyName: string,
): string[] {
  const contributorIds = contributionsTo(deposits).map(({ childId }) => childId);
  const childNames = childrenOf(state)
    .filter(({ id }) => id === questline.childId || contributorIds.includes(id))
    .map(({ name }) => name);
  return contributorIds.includes(null) || childNames.length === 0 ? [...childNames, familyName] : childNames;
}
