import { randomUUID } from 'node:crypto';
import type { ChangeData } from '@paintjar/core';
import type { Account, Seed } from './account';

export const GOAL_TITLE = 'Seaside trip';

interface GoalOptions extends Partial<ChangeData<'questline.create'>> {
  /** A deposit of family cash. */
  familyMinor?: number;
  /** A later deposit from Ada's Save jar. */
  childMinor?: number;
}

/** Seeds a family with one 100.00 Questline and one child, Ada, whose Save jar starts at 30.00. */
export function seedGoal(account: Account, { familyMinor, childMinor, ...details }: GoalOptions = {}) {
  return account.seed((seed) => {
    seed.family();
    const childId = seed.child('Ada');
    seed.add('jar.add', { childId, jar: 'save', amountMinor: 3000, note: 'Piggy bank' });
    const questlineId = seed.questline(GOAL_TITLE, 10_000, details);
    if (familyMinor) seed.add('deposit.log', { questlineId, amountMinor: familyMinor, withMatch: true });
    if (childMinor) seed.add('deposit.log', { questlineId, amountMinor: childMinor, withMatch: true, childId });
    return { childId, questlineId };
  });
}

/** Adds a custom style. A style is offered only once a Questline has used it, so a temporary one does. */
export function addCustomStyle(seed: Seed, name: string) {
  const styleId = randomUUID();
  seed.add('paintStyle.add', { styleId, name, promptText: name });
  seed.add('questline.delete', { questlineId: seed.questline('Temporary', 100, { styleId }), refund: true });
  return styleId;
}
