import type { ChangeData, ChangeKind } from '../..';
import { TestFamily } from '../../../test/testFamily';

const QUESTLINE = { title: 'Bike', targetMinor: 100, styleId: 'oil', sceneId: 'bike', seed: 1 } as const;

describe.each([
  ['JPY', 1_000_000],
  ['USD', 100_000_000],
  ['JOD', 1_000_000_000],
])('an amount in %s', (currency, limitMinor) => {
  const KINDS = [
    'jar.add',
    'deposit.log',
    'questline.create',
    'questline.edit',
    'chore.create',
    'chore.edit',
    'chore.mark',
    'allowance.set',
  ] as const;

  async function getRefusal(kind: (typeof KINDS)[number], amountMinor: number) {
    const family = await TestFamily.start({ currency });
    const { childId } = family;
    const questlineId = await family.goal(100);
    const choreId = await family.chore(100);
    const dataByKind: Record<typeof kind, ChangeData<ChangeKind>> = {
      'jar.add': { childId, jar: 'save', amountMinor, note: 'Gift' },
      'deposit.log': { questlineId, amountMinor },
      'questline.create': { ...QUESTLINE, targetMinor: amountMinor },
      'questline.edit': { questlineId, targetMinor: amountMinor },
      'chore.create': { childId, title: 'Dishes', rewardMinor: amountMinor, repeat: 'daily' },
      'chore.edit': { choreId, rewardMinor: amountMinor },
      'chore.mark': { choreId, rewardMinor: amountMinor },
      'allowance.set': { childId, amountMinor, weekday: 6 },
    };
    return family.refusalOf(kind, dataByKind[kind]);
  }

  it.each(KINDS)('is accepted by %s at 1,000,000 major units', async (kind) => {
    expect(await getRefusal(kind, limitMinor)).toBeNull();
  });

  it.each(KINDS)('is refused by %s one minor unit above that', async (kind) => {
    expect(await getRefusal(kind, limitMinor + 1)).toEqual({ code: 'amountTooLarge' });
  });

  it.each(KINDS)('is refused by %s at zero', async (kind) => {
    expect(await getRefusal(kind, 0)).toEqual({ code: 'amountZero' });
  });
});

it('refuses the 101st active Questline', async () => {
  const family = await TestFamily.start();
  for (let count = 0; count < 100; count++) await family.goal(100);
  expect(await family.refusalOf('questline.create', QUESTLINE)).toEqual({ code: 'tooManyQuestlines' });
});

it('refuses the 201st active chore', async () => {
  const family = await TestFamily.start();
  for (let count = 0; count < 200; count++) await family.chore(100);
  const chore = { childId: family.childId, title: 'Dishes', rewardMinor: 100, repeat: 'daily' } as const;
  expect(await family.refusalOf('chore.create', chore)).toEqual({ code: 'tooManyChores' });
});

it('refuses a name of 41 characters', async () => {
  const family = await TestFamily.start();
  expect(await family.refusalOf('family.edit', { name: 'x'.repeat(41) })).toEqual({ code: 'nameTooLong' });
});

it('refuses a title of 41 characters', async () => {
  const family = await TestFamily.start();
  const questline = { ...QUESTLINE, title: 'x'.repeat(41) };
  expect(await family.refusalOf('questline.create', questline)).toEqual({ code: 'titleTooLong' });
});
