import { EMPTY_STATE, RULES, type Change } from '@paintjar/core';
import { describeChange, type NameSources } from '../describeChange';

const tables = {
  children: { child: { name: 'Ada' } },
  jars: { jar: { childId: 'child', kind: 'save' } },
  questlines: { questline: { title: 'Bike' } },
  chores: { chore: { title: 'Dishes', childId: 'child' } },
} as unknown as NameSources['tables'];

const DATA_FOR_EVERY_KIND = {
  childId: 'child',
  jarId: 'jar',
  questlineId: 'questline',
  choreId: 'chore',
  lessonId: 'meetTheCoins',
  name: 'Name',
  title: 'Title',
  jar: 'save',
  from: 'save',
  to: 'share',
  amountMinor: 100,
  countedMinor: 100,
  owedMinor: 100,
  targetMinor: 100,
  rewardMinor: 100,
  weekday: 1,
  weeklyRateBp: 250,
  spendPercent: 10,
  sharePercent: 10,
};

function createChange(kind: string, data: object, currency = 'USD') {
  return { id: 'change', at: '2027-01-09T12:00:00.000Z', currency, kind, data } as Change;
}

test.each(Object.keys(RULES))('%s has a sentence with every placeholder filled', (kind) => {
  const description = describeChange(createChange(kind, DATA_FOR_EVERY_KIND), { tables, refusedChanges: [] });
  expect(description).not.toMatch(/sync\.|\{\{|NaN|undefined|“”| {2}| $/);
});

test('an amount is shown in the currency in which it was entered', () => {
  const change = createChange('deposit.log', { questlineId: 'questline', amountMinor: 500 }, 'JPY');
  expect(describeChange(change, { tables, refusedChanges: [] })).toBe('Log ¥500 toward “Bike”');
});

test('a deleted Questline is named as deleted', () => {
  const change = createChange('deposit.log', { questlineId: 'questline', amountMinor: 500 });
  expect(describeChange(change, { tables: EMPTY_STATE, refusedChanges: [] })).toBe(
    'Log $5.00 toward a deleted Questline',
  );
});

test('a dependant takes its name from the refused change that would have created it', () => {
  const creation = { ...createChange('child.add', { name: 'Max' }), id: 'max' };
  const change = createChange('allowance.stop', { childId: 'max' });
  expect(describeChange(change, { tables, refusedChanges: [creation] })).toBe("Stop Max's allowance");
});
