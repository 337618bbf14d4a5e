import type lessonTexts from '../i18n/en/lessonTexts.json';

export const AGE_BANDS = ['3-5', '6-8', '9-12'] as const;

export type AgeBand = (typeof AGE_BANDS)[number];

/** A family's progress is stored under these ids, so they outlive any change of title. */
export type LessonId = keyof typeof lessonTexts;

export interface Lesson {
  id: LessonId;
  ages: AgeBand;
  minutes: number;
}

export const LESSONS: Lesson[] = [
  { id: 'meetTheCoins', ages: '3-5', minutes: 5 },
  { id: 'workAndEarn', ages: '3-5', minutes: 10 },
  { id: 'worthTheWait', ages: '3-5', minutes: 5 },
  { id: 'thisOrThat', ages: '3-5', minutes: 5 },
  { id: 'needsAndWants', ages: '3-5', minutes: 10 },
  { id: 'playShop', ages: '3-5', minutes: 10 },
  { id: 'safePlace', ages: '3-5', minutes: 5 },
  { id: 'sharingPicnic', ages: '3-5', minutes: 10 },
  { id: 'coinSwap', ages: '6-8', minutes: 10 },
  { id: 'givingChange', ages: '6-8', minutes: 10 },
  { id: 'shoppingList', ages: '6-8', minutes: 10 },
  { id: 'receiptDetective', ages: '6-8', minutes: 5 },
  { id: 'moneyDiary', ages: '6-8', minutes: 10 },
  { id: 'goalLadder', ages: '6-8', minutes: 10 },
  { id: 'threeJars', ages: '6-8', minutes: 10 },
  { id: 'givingPlan', ages: '6-8', minutes: 10 },
  { id: 'partyBudget', ages: '9-12', minutes: 10 },
  { id: 'bestBuy', ages: '9-12', minutes: 10 },
  { id: 'pathNotTaken', ages: '9-12', minutes: 5 },
  { id: 'advertTricks', ages: '9-12', minutes: 10 },
  { id: 'gemsAndScams', ages: '9-12', minutes: 10 },
  { id: 'growingMoney', ages: '9-12', minutes: 10 },
  { id: 'borrowNow', ages: '9-12', minutes: 10 },
  { id: 'rainyDay', ages: '9-12', minutes: 10 },
];

/** A child who is younger or older than every band gets the nearest one. */
export function ageBandFor(age: number): AgeBand {
  if (age < 6) return '3-5';
  return age < 9 ? '6-8' : '9-12';
}
