import {
  addDays,
  dayOf,
  deriveId,
  JAR_KINDS,
  momentOn,
  weekdayOf,
  type Change,
  type ChangeData,
  type Day,
} from '@paintjar/core';
import { ChangeLog, hashPin } from './changeLog';

export const DEMO_PIN = '2468';

const DAYS = 84;
const LESSONS_DONE = ['meetTheCoins', 'threeJars', 'bestBuy'];
/** More than is ever owed, so that a payday clears the jar. */
const EVERYTHING = 1_000_000;

const CHILDREN = [
  {
    profile: { name: 'Maya', colour: '#7c5cd6' },
    age: 10,
    allowanceMinor: 400,
    chores: [
      { title: 'Wash the dishes', icon: 'dishes', rewardMinor: 75, repeat: 'daily' },
      { title: 'Take out the bins', icon: 'bin', rewardMinor: 150, repeat: 'weekly' },
    ],
  },
  {
    profile: { name: 'Leo', colour: '#2bb5ad' },
    age: 7,
    allowanceMinor: 300,
    chores: [
      { title: 'Feed the cat', icon: 'pet', rewardMinor: 50, repeat: 'daily' },
      { title: 'Water the plants', icon: 'plants', rewardMinor: 100, repeat: 'weekly' },
    ],
  },
  {
    profile: { name: 'Zoë', colour: '#f2765c' },
    age: 4,
    allowanceMinor: 150,
    chores: [
      { title: 'Tidy the toys', icon: 'toys', rewardMinor: 25, repeat: 'daily' },
      { title: 'Brush teeth', icon: 'teeth', rewardMinor: 10, repeat: 'daily' },
    ],
  },
] as const;

interface DemoChild {
  childId: string;
  dailyChore: ChangeData<'chore.mark'>;
}

function addChildren(log: ChangeLog, today: Day): DemoChild[] {
  return CHILDREN.map(({ profile, age, allowanceMinor, chores }) => {
    const childId = log.add('child.add', { ...profile, birthYear: Number(today.slice(0, 4)) - age });
    log.add('jar.add', { childId, jar: 'save', amountMinor: age * 100, note: 'From the piggy bank' });
    log.add('allowance.set', { childId, amountMinor: allowanceMinor, weekday: 6 });
    log.add('split.set', { childId, spendPercent: 30, sharePercent: 10 });
    const [choreId] = chores.map((chore) => log.add('chore.create', { childId, ...chore }));
    return { childId, dailyChore: { choreId, rewardMinor: chores[0].rewardMinor } };
  });
}

/** Twelve weeks of a family's life: one finished painting, one half painted, and two chores waiting for approval. */
export function demoHistory(timeZone: string): Change[] {
  const aMinuteAgo = new Date(Date.now() - 60_000).toISOString();
  const today = dayOf(aMinuteAgo, timeZone);
  const log = new ChangeLog(momentOn(addDays(today, -DAYS), timeZone, aMinuteAgo));
  log.add('family.create', { name: 'The Demo Family', currency: 'USD', timeZone, pinHash: hashPin(DEMO_PIN) });
  const children = addChildren(log, today);
  const bike = { title: 'A bike for Leo', targetMinor: 6000, sceneId: 'bike', styleId: 'watercolour' } as const;
  const seaside = { title: 'Weekend at the seaside', targetMinor: 16000, sceneId: 'seaside', styleId: 'oil' } as const;
  let questlineId = log.add('questline.create', { ...bike, seed: 2 });

  for (let daysAgo = DAYS - 1; daysAgo >= 0; daysAgo--) {
    const day = addDays(today, -daysAgo);
    const week = Math.floor((DAYS - 1 - daysAgo) / 7);
    const { childId, dailyChore } = children[daysAgo % children.length];
    log.at = momentOn(day, timeZone, aMinuteAgo);

    if (weekdayOf(day) === 6) log.add('payments.settle', { withInterest: false });
    if (daysAgo % 2 === 1) log.add('chore.mark', { ...dailyChore, approve: true });
    if (daysAgo % 7 !== 2) continue;

    log.add('deposit.log', {
      questlineId,
      amountMinor: 1000,
      note: week % 2 ? 'Coins from the car' : 'Packed lunches',
    });
    log.add('deposit.log', { questlineId, amountMinor: 200, childId });
    if (week === 4) questlineId = log.add('questline.create', { ...seaside, seed: 1, targetDate: addDays(today, 56) });
    if (week > 4)
      log.add('jar.spend', { childId, jar: 'spend', amountMinor: 125, note: week % 2 ? 'Stickers' : 'Comic' });
    if (week > 8) log.add('jar.give', { childId, jar: 'share', amountMinor: 100, note: 'Animal shelter' });
    if (week % 4 === 1) log.add('lesson.complete', { lessonId: LESSONS_DONE[Math.floor(week / 4)] });
    if (week === 11) continue;
    for (const child of children) {
      for (const jar of JAR_KINDS)
        log.add('payday.mark', { jarId: deriveId(child.childId, jar), upToMinor: EVERYTHING });
    }
  }
  for (const { dailyChore } of children.slice(0, 2)) log.add('chore.mark', dailyChore);
  return log.changes;
}
