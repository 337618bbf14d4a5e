import { render } from '@testing-library/react-native';
import { CHORE_ICONS, ChoreArt } from '..';
import { coinPile } from '../coinPile';

const coinsAt = (fill: number) => coinPile(fill).flatMap(({ faces }) => faces.match(/M/g)).length;
const chorePicture = (icon: string | null) => JSON.stringify(render(<ChoreArt icon={icon} size={56} />).toJSON());

test('a jar is empty at 0 and shows a coin for the smallest saving', () => {
  expect([-1, NaN, 0, 0.0001].map(coinsAt)).toEqual([0, 0, 0, 1]);
});

test('a jar gains coins until it is full', () => {
  for (let tenths = 1; tenths <= 10; tenths++) expect(coinsAt(tenths / 10)).toBeGreaterThan(coinsAt((tenths - 1) / 10));
  expect(coinsAt(3)).toBe(coinsAt(1));
});

test('every chore icon has a picture of its own', () => {
  expect(new Set(CHORE_ICONS.map(chorePicture)).size).toBe(16);
});

test.each([null, 'juggling', 'constructor'])('the chore icon %s falls back to the star', (icon) => {
  expect(chorePicture(icon)).toBe(chorePicture('star'));
});
