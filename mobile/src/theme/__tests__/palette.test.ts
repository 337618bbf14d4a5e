import { channels, contrast, readableTone, type Rgb } from '../contrast';
import { childColours, palettes, tones } from '../palette';

const over = (ground: Rgb, [red, green, blue, alpha]: Rgb) =>
  [red, green, blue].map((channel, index) => channel * alpha + ground[index] * (1 - alpha));

test('black on white has the ratio that WCAG gives', () => {
  expect(contrast([0, 0, 0], [255, 255, 255])).toBeCloseTo(21);
});

describe.each(['light', 'dark'] as const)('the %s theme', (scheme) => {
  const palette = palettes[scheme];
  const surfaces = [palette.page, palette.card, palette.sheet].map(channels);
  const input = palette.input.match(/[\d.]+/g)!.map(Number);

  test.each(['ink', ...tones] as const)('%s text is readable on every surface, input and its tint', (tone) => {
    const text = channels(palette[tone]);
    const tint = [...channels(palette[tone === 'gold' ? 'gold-fill' : tone]), 0.1];
    const grounds = surfaces.flatMap((surface) => [surface, over(surface, input), over(surface, tint)]);
    expect(Math.min(...grounds.map((ground) => contrast(text, ground)))).toBeGreaterThanOrEqual(4.5);
  });

  test.each([
    ['white', 'primary-fill'],
    ['white', 'danger-fill'],
    ['on-gold', 'gold-fill'],
  ] as const)('%s is readable on %s', (text, fill) => {
    expect(contrast(channels(palette[text]), channels(palette[fill]))).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(childColours)('text is readable on $name', ({ hex }) => {
  expect(contrast(channels(palettes.light[readableTone(hex)]), channels(hex))).toBeGreaterThanOrEqual(4.5);
});
