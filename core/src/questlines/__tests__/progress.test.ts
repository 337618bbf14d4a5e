import { getCompletingDepositMinor, getMinorToPercent, matchMinor } from '../progress';

describe('getCompletingDepositMinor', () => {
  it.each([0, 5, 33, 50, 100])('returns the smallest deposit that reaches the target with a %i%% match', (percent) => {
    const addMatch = (amountMinor: number) => amountMinor + matchMinor(amountMinor, percent);
    for (let targetMinor = 1; targetMinor <= 300; targetMinor++) {
      const amountMinor = getCompletingDepositMinor({ savedMinor: 0, targetMinor }, percent);
      expect(addMatch(amountMinor)).toBeGreaterThanOrEqual(targetMinor);
      expect(addMatch(amountMinor - 1)).toBeLessThan(targetMinor);
    }
  });

  it('returns 0 once the target is reached', () => {
    expect(getCompletingDepositMinor({ savedMinor: 120, targetMinor: 100 }, 50)).toBe(0);
  });
});

describe('getMinorToPercent', () => {
  it('rounds up to a whole minor unit', () => {
    expect(getMinorToPercent({ savedMinor: 100, targetMinor: 1001 }, 25)).toBe(151);
  });

  it('returns 0 for a percentage that is already reached', () => {
    expect(getMinorToPercent({ savedMinor: 600, targetMinor: 1000 }, 50)).toBe(0);
  });
});
