import { addDays, PRESET_STYLE_IDS, SCENE_IDS, weekdayOf, type Change, type ChangeData, type ChangeKind } from '../src';
import { createSeededId } from './seededRandom';

const GOAL_WEEKS = 9;
const WEEKLY_DEPOSIT = 1000;

/**
 * The changes of a busy family over the days before `today`: four children with three daily chores each, allowances,
 * weekly spending and one goal after another. A year makes about 14,000 rows. With 0 days it is the same family, new.
 */
export function busyFamily(days: number, today: string, pinHash = 'salt:hash'): Change[] {
  const changes: Change[] = [];
  let day = addDays(today, -days - 1);
  let second = 0;
  const make = <Kind extends ChangeKind>(kind: Kind, data: ChangeData<Kind>) => {
    const id = createSeededId(`busy/${changes.length}`);
    const at = new Date(Date.parse(`${day}T08:00:00Z`) + second++ * 1000).toISOString();
    changes.push({ id, at, currency: 'USD', kind, data } as Change);
    return id;
  };
  let goals = 0;
  const nextGoal = () =>
    make('questline.create', {
      title: `Goal ${goals + 1}`,
      targetMinor: GOAL_WEEKS * WEEKLY_DEPOSIT,
      styleId: PRESET_STYLE_IDS[goals % PRESET_STYLE_IDS.length],
      sceneId: SCENE_IDS[goals % SCENE_IDS.length],
      seed: goals++,
    });

  make('family.create', { name: 'Busy', currency: 'USD', timeZone: 'UTC', pinHash });
  const children = ['Ada', 'Ben', 'Cleo', 'Dev'].map((name) => make('child.add', { name, colour: '#3b82f6' }));
  const chores = children.flatMap((childId) => {
    make('allowance.set', { childId, amountMinor: 500, weekday: 6 });
    return ['Make the bed', 'Feed the cat', 'Lay the table'].map((title) =>
      make('chore.create', { childId, title, rewardMinor: 25, repeat: 'daily' }),
    );
  });
  let questlineId = nextGoal();
  let weeks = 0;

  for (let passed = 0; passed < days; passed++) {
    day = addDays(day, 1);
    second = 0;
    for (const choreId of chores) make('chore.mark', { choreId, rewardMinor: 25 });
    for (const choreId of chores) make('chore.approve', { choreId, period: day });
    if (weekdayOf(day) !== 6) continue;

    make('payments.settle', { withInterest: false });
    for (const childId of children) make('jar.spend', { childId, jar: 'save', amountMinor: 250, note: 'Comic' });
    make('deposit.log', { questlineId, amountMinor: 200, childId: children[weeks % children.length] });
    make('deposit.log', { questlineId, amountMinor: WEEKLY_DEPOSIT - 200 });
    if (++weeks % GOAL_WEEKS === 0) questlineId = nextGoal();
  }
  return changes;
}
