import { isChildSafe, readDescription } from '../src/words';
import { samples } from './modelLabelledDescriptions.json';

it.each(samples)('accepts "$description" as child-safe', ({ description }) => {
  expect(isChildSafe(description)).toBe(true);
});

it.each(samples.filter(({ label }) => label !== 'none'))('parses "$description" into a recipe', ({ description }) => {
  expect(readDescription(description)).not.toBeNull();
});
