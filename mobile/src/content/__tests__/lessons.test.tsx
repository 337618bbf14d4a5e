import { render } from '@testing-library/react-native';
import { LessonArt } from '../../components/art';
import lessonTexts from '../../i18n/en/lessonTexts.json';
import { AGE_BANDS, ageBandFor, LESSONS } from '../lessons';

test.each(AGE_BANDS)('ages %s have eight lessons', (band) => {
  expect(LESSONS.filter(({ ages }) => ages === band)).toHaveLength(8);
});

test('every text belongs to exactly one lesson', () => {
  expect(LESSONS.map(({ id }) => id).sort()).toEqual(Object.keys(lessonTexts).sort());
});

test.each(LESSONS)('$id is a whole, short activity', ({ id, minutes }) => {
  const { title, summary, needs, steps, prompt, parentTip } = lessonTexts[id];
  for (const text of [title, summary, needs[0], ...steps, parentTip]) expect(text).toMatch(/\w/);
  expect(prompt).toMatch(/\?$/);
  expect([4, 5, 6]).toContain(steps.length);
  expect(minutes).toBeGreaterThanOrEqual(5);
  expect(minutes).toBeLessThanOrEqual(10);
});

test('every lesson has a picture of its own', () => {
  const pictures = LESSONS.map(({ id }) => JSON.stringify(render(<LessonArt lessonId={id} />).toJSON()));
  for (const picture of pictures) expect(picture).toContain('RNSVGPath');
  expect(new Set(pictures).size).toBe(LESSONS.length);
});

test('no text names a currency', () => {
  expect(JSON.stringify(lessonTexts)).not.toMatch(
    /\p{Sc}|\b(dollar|cent|dime|nickel|buck|pound|penny|pennies|pence|quid|euro|yen|yuan|rupee|peso|franc|\d+p)s?\b/iu,
  );
});

test('every lesson for the youngest that uses coins warns of choking', () => {
  const withCoins = LESSONS.filter(({ ages }) => ages === '3-5')
    .map(({ id }) => lessonTexts[id])
    .filter(({ needs }) => /coin/.test(needs.join()));
  expect(withCoins).not.toHaveLength(0);
  for (const { parentTip } of withCoins) expect(parentTip).toContain('choking hazard');
});

test.each([
  [1, '3-5'],
  [5, '3-5'],
  [6, '6-8'],
  [8, '6-8'],
  [9, '9-12'],
  [15, '9-12'],
])('a child of %i is offered ages %s', (age, band) => {
  expect(ageBandFor(age)).toBe(band);
});
