import { dayOf, nextMidnight, startOfDay, weekdayAfter, weekdayOf, weekOf } from '../..';

it("counts days in the family's zone", () => {
  expect(dayOf('2027-01-04T03:00:00Z', 'America/Los_Angeles')).toBe('2027-01-03');
  expect(dayOf('2027-01-03T11:00:00Z', 'Pacific/Auckland')).toBe('2027-01-04');
});

it('runs weeks from Monday to Sunday', () => {
  expect([weekdayOf('2027-01-04'), weekdayOf('2027-01-10')]).toEqual([1, 7]);
  expect(weekOf('2027-01-03')).toBe('2026-12-28');
  expect(weekdayAfter('2027-01-02', 6)).toBe('2027-01-09');
});

it.each([
  ['2027-01-04', 'Asia/Kathmandu', '2027-01-03T18:15:00.000Z'],
  ['2027-01-04', 'Pacific/Kiritimati', '2027-01-03T10:00:00.000Z'],
  ['2027-01-04', 'Pacific/Pago_Pago', '2027-01-04T11:00:00.000Z'],
  ['2018-11-04', 'America/Sao_Paulo', '2018-11-04T03:00:00.000Z'],
])('finds the start of %s in %s', (day, zone, start) => {
  expect(startOfDay(day, zone)).toBe(start);
});

it('finds midnight after a day of 23 hours', () => {
  expect(nextMidnight('2027-03-28T00:30:00.000Z', 'Europe/London')).toBe('2027-03-28T23:00:00.000Z');
});

it('formats Europe/Kyiv by its former name, which older Android phones require', () => {
  const dateTimeFormat = jest.spyOn(Intl, 'DateTimeFormat');
  expect(dayOf('2027-01-03T22:00:00Z', 'Europe/Kyiv')).toBe('2027-01-04');
  expect(dateTimeFormat).toHaveBeenCalledWith('en-US', expect.objectContaining({ timeZone: 'Europe/Kiev' }));
  dateTimeFormat.mockRestore();
});
