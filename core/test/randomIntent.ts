import {
  addDays,
  cashIn,
  CHORE_REPEATS,
  deriveId,
  handOver,
  JAR_KINDS,
  PRESET_STYLE_IDS,
  SCENE_IDS,
  undoHandOver,
  type ChangeData,
  type ChangeKind,
  type Intent,
} from '../src';
import type { AllRows } from './memoryLedger';

const NOTHING_TO_PICK = new Error('nothing to pick');

type Makers = { [Kind in Exclude<ChangeKind, 'family.create'>]: [weight: number, make: () => ChangeData<Kind>] };

function makers(rows: AllRows, random: () => number, today: string): Makers {
  const upTo = (most: number) => Math.floor(random() * (most + 1));
  const pick = <T>(list: readonly T[]) => {
    if (list.length === 0) throw NOTHING_TO_PICK;
    return list[upTo(list.length - 1)];
  };
  const maybe = <T>(make: () => T) => (random() < 0.4 ? make() : undefined);
  const yes = () => random() < 0.6;
  const amount = () => 1 + upTo(1500);
  const child = () => ({ childId: pick(rows.children).id });
  const schedule = () => ({ ...child(), withInterest: yes() });
  const entry = () => ({ ...child(), amountMinor: amount(), note: 'Because' });
  const jarEntry = () => ({ ...entry(), jar: pick(JAR_KINDS) });
  const goal = () => ({ questlineId: pick(rows.questlines).id });
  const chore = () => ({ choreId: pick(rows.chores).id });
  const style = () => pick([...PRESET_STYLE_IDS, ...rows.paintStyles.map(({ id }) => id)]);
  const mark = () => {
    const { choreId, period } = pick(rows.choreCompletions);
    return { choreId, period };
  };

  return {
    'family.edit': [
      1,
      () => ({
        name: `Family ${upTo(9)}`,
        currency: maybe(() => pick(['USD', 'EUR', 'JOD', 'JPY'])),
        timeZone: maybe(() => pick(['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/London'])),
        isPinReset: maybe(yes),
        pinHash: maybe(() => `salt:${upTo(9999)}`),
      }),
    ],
    'child.add': [rows.children.length < 2 ? 20 : 1, () => ({ name: 'Kit', colour: '#3366ff' })],
    'child.edit': [1, () => ({ ...child(), name: `Kit ${upTo(9)}` })],
    'child.remove': [0.5, child],
    'jar.add': [8, jarEntry],
    'jar.spend': [4, jarEntry],
    'jar.give': [2, jarEntry],
    'jar.move': [4, () => ({ ...entry(), from: pick(JAR_KINDS), to: pick(JAR_KINDS) })],
    'jar.undo': [
      4,
      () => {
        const { childId, entryId } = pick(rows.jarTransactions);
        return { childId, entryId };
      },
    ],
    'jar.count': [
      2,
      () => {
        const jar = pick(rows.jars);
        const { childId, kind, lastCountId } = jar;
        return { childId, jar: kind, countedMinor: upTo(2000), expectedMinor: cashIn(jar), lastCountId };
      },
    ],
    'payday.mark': [3, () => handOver(pick([...rows.jars, ...rows.questlines])).data as ChangeData<'payday.mark'>],
    'payday.undo': [
      2,
      () => {
        const row = pick([...rows.jars, ...rows.questlines].filter(({ promisedMinor }) => promisedMinor > 0));
        return undoHandOver({ ...row, owedMinor: 1 + upTo(row.promisedMinor - 1) }).data as ChangeData<'payday.undo'>;
      },
    ],
    'questline.create': [
      3,
      () => ({
        title: 'Goal',
        targetMinor: amount() * 3,
        styleId: style(),
        sceneId: pick(SCENE_IDS),
        seed: upTo(999),
        matchPercent: upTo(100),
        ...maybe(child),
      }),
    ],
    'questline.edit': [2, () => ({ ...goal(), targetMinor: amount() * 2, sceneId: maybe(() => pick(SCENE_IDS)) })],
    'questline.archive': [1, goal],
    'questline.restore': [1, goal],
    'questline.delete': [1, () => ({ ...goal(), refund: yes() })],
    'deposit.log': [
      12,
      () => ({
        ...goal(),
        amountMinor: amount(),
        withMatch: yes(),
        ...maybe(child),
        savedOn: maybe(() => addDays(today, -upTo(20))),
      }),
    ],
    'deposit.delete': [
      4,
      () => {
        const { id, questlineId } = pick(rows.deposits);
        return { depositId: id, questlineId, mayReopen: yes() };
      },
    ],
    'painting.set': [
      1,
      () => ({
        ...goal(),
        styleId: style(),
        imageRemotePath: maybe(() => `/paintings/${deriveId('image', String(upTo(5)))}`),
        onlyIfCurrent: maybe(yes),
      }),
    ],
    'paintStyle.add': [
      0.5,
      () => ({ styleId: deriveId('style', String(upTo(5))), name: 'Starry', promptText: 'starry night' }),
    ],
    'chore.create': [
      3,
      () => ({
        ...child(),
        title: 'Chore',
        rewardMinor: amount(),
        repeat: pick(CHORE_REPEATS),
        weekdays: maybe(() => [1, 3, 5, 6]),
      }),
    ],
    'chore.edit': [1, () => ({ ...chore(), rewardMinor: amount(), repeat: pick(CHORE_REPEATS) })],
    'chore.remove': [0.5, chore],
    'chore.mark': [9, () => ({ ...chore(), rewardMinor: amount(), approve: maybe(yes) })],
    'chore.approve': [7, mark],
    'chore.reject': [2, mark],
    'chore.unmark': [1, mark],
    'chore.undo': [3, mark],
    'payments.settle': [4, () => ({ withInterest: yes() })],
    'allowance.set': [2, () => ({ ...schedule(), amountMinor: amount(), weekday: 1 + upTo(6) })],
    'allowance.stop': [0.5, schedule],
    'interest.set': [1, () => ({ ...schedule(), weeklyRateBp: upTo(10) * 100 })],
    'split.set': [2, () => ({ ...schedule(), spendPercent: upTo(60), sharePercent: upTo(50) })],
    'pause.set': [
      0.5,
      () => ({
        ...schedule(),
        from: maybe(() => addDays(today, upTo(7))),
        until: maybe(() => addDays(today, upTo(14))),
      }),
    ],
    'pause.end': [1, schedule],
    'lesson.complete': [2, () => ({ lessonId: `lesson${upTo(5)}` })],
  };
}

/** Something that a family with these rows might do next. Some of it is refused, as on a phone that is out of date. */
export function randomIntent(rows: AllRows, random: () => number, today: string): Intent {
  const choices = Object.entries(makers(rows, random, today));
  const total = choices.reduce((sum, [, [weight]]) => sum + weight, 0);
  for (;;) {
    let left = random() * total;
    const [kind, [, make]] = choices.find(([, [weight]]) => (left -= weight) < 0) ?? choices[0];
    try {
      return { kind, data: make() } as Intent;
    } catch (error) {
      if (error !== NOTHING_TO_PICK) throw error;
    }
  }
}
