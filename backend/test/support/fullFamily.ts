import { randomUUID } from 'node:crypto';
import { change } from './api';

/** Changes that leave a row in every synced table, and a deletion marker. */
export function fullFamily() {
  const child = change('child.add', { name: 'Adaeze', colour: '#3366ff', birthYear: 2018 });
  const childId = child.id;
  const look = { styleId: 'oil', sceneId: 'bike', seed: 2 ** 32 - 1 } as const;
  const goal = change('questline.create', { title: 'Bike', targetMinor: 10_000, targetDate: '2100-02-28', ...look });
  const chore = change('chore.create', { childId, title: 'Tidy up', rewardMinor: 200, repeat: 'none' });
  const [deposit, mistake] = [3000, 1].map((amountMinor) =>
    change('deposit.log', { questlineId: goal.id, amountMinor, note: 'Birthday' }),
  );
  const changes = [
    change('family.create', { name: 'Okafor', currency: 'USD', timeZone: 'Africa/Lagos', pinHash: 'salt:hash' }),
    child,
    goal,
    chore,
    deposit,
    mistake,
    change('deposit.delete', { depositId: mistake.id }),
    change('chore.mark', { choreId: chore.id, rewardMinor: 200, approve: true }),
    change('allowance.set', { childId, amountMinor: 500, weekday: 6 }),
    change('interest.set', { childId, weeklyRateBp: 100 }),
    change('lesson.complete', { lessonId: 'needs' }),
    change('paintStyle.add', { styleId: randomUUID(), name: 'Starry', promptText: 'starry night' }),
  ];
  return { changes, childId, questlineId: goal.id, choreId: chore.id, depositId: deposit.id };
}
