import { hasRoomForQuestline, questlinesOf, tierOf } from '../..';
import { TestFamily } from '../../../test/testFamily';

it('holds Pro until it expires', () => {
  const entitlement = { isPro: true, expiresAt: '2027-02-01T00:00:00Z' };
  expect(tierOf(entitlement, '2027-01-31T23:59:59.000Z')).toBe('pro');
  expect(tierOf(entitlement, '2027-02-01T00:00:00.000Z')).toBe('free');
});

it('counts only active Questlines toward the free limit', async () => {
  const family = await TestFamily.start();
  await family.do('questline.archive', { questlineId: await family.goal(100) });
  await family.do('deposit.log', { questlineId: await family.goal(100), amountMinor: 100 });
  expect(hasRoomForQuestline(family.state, 'free')).toBe(true);
  await family.goal(100, { childId: family.childId });
  expect([hasRoomForQuestline(family.state, 'free'), hasRoomForQuestline(family.state, 'pro')]).toEqual([false, true]);
});

it('keeps both Questlines that two offline phones created', async () => {
  const family = await TestFamily.start();
  await family.goal(100);
  await family.goal(200);
  expect(questlinesOf(family.state, 'active')).toHaveLength(2);
});
