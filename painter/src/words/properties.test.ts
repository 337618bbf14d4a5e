import { runInNewContext } from 'node:vm';
import fc from 'fast-check';
import { COLOUR_NAMES } from '../colour/names';
import { SCENES } from '../scenes';
import { compose } from '../stage/compose';
import { isChildSafe, readDescription } from '.';
import { CORRECTION_TARGETS } from './vocabulary';

const SEED = 20270109;
const HANG_TIMEOUT_MS = 10_000;

const vocabularyText = fc
  .array(
    fc.oneof(
      fc.constantFrom(...CORRECTION_TARGETS),
      fc.constantFrom(...COLOUR_NAMES),
      fc.constantFrom('no', 'and', 'or', 'the', 'is', 'dark', 'pale', 'three', ',', 'constructor', '__proto__'),
    ),
    { maxLength: 25, size: 'max' },
  )
  .map((words) => words.join(' '));
const backtrackingText = fc.string({ unit: fc.constantFrom(...'kilmw1!|*#$5 .'), maxLength: 200, size: 'max' });
const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
  fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }),
  fc.string({ maxLength: 200, size: 'max' }),
  backtrackingText,
  vocabularyText,
);

// Jest's timeout cannot interrupt synchronous code, but a vm timeout can.
function runWithTimeout<Result>(callback: () => Result): Result {
  return runInNewContext('callback()', { callback }, { timeout: HANG_TIMEOUT_MS });
}

it('isChildSafe returns a boolean for any text', () => {
  const property = fc.property(anyText, (text) => {
    expect(typeof runWithTimeout(() => isChildSafe(text))).toBe('boolean');
  });
  fc.assert(property, { seed: SEED, numRuns: 500 });
});

it('readDescription returns the same result twice for any text', () => {
  const property = fc.property(anyText, (text) => {
    expect(runWithTimeout(() => readDescription(text))).toEqual(readDescription(text));
  });
  fc.assert(property, { seed: SEED, numRuns: 500 });
});

it('a style name has 1 to 40 plain characters', () => {
  const property = fc.property(vocabularyText, (text) => {
    const parsedDescription = readDescription(text);
    fc.pre(parsedDescription !== null);
    expect(parsedDescription.styleName).toMatch(/^[A-Za-z -]{1,40}$/);
  });
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

it('any parsed recipe composes with finite colours after a JSON round trip', () => {
  const property = fc.property(vocabularyText, fc.constantFrom(...SCENES), (text, scene) => {
    const parsedDescription = readDescription(text);
    fc.pre(parsedDescription !== null);
    const { shapes } = compose(scene, JSON.parse(JSON.stringify(parsedDescription.recipe)));
    expect(shapes.every((shape) => shape.colourAt(shape.box.centreY).every(Number.isFinite))).toBe(true);
  });
  fc.assert(property, { seed: SEED, numRuns: 30 });
});
