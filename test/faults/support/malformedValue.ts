import fc from 'fast-check';

const BOUNDARY_NUMBERS = [-1, 0, 1, 0.5, 100, 1000, 2 ** 31, 2 ** 32, 2 ** 53 - 1, 1e300];
const BOUNDARY_DATES = ['0000-01-01', '2001-01-01', '2199-12-31', '2023-02-29', '9999-12-31'];
const BOUNDARY_TIMES = ['0000-01-01T00:00:00+23:59', '2002-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'];
const BOUNDARY_TEXTS = ['', ' ', 'once', '__proto__', 'starry\0night', 'starry \ud83d', '\\u0000', 'x'.repeat(201)];

/** Any JSON value, biased toward the boundaries of the schemas and of PostgreSQL's column types. */
export const malformedValue = fc.oneof(
  fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }),
  fc.string({ unit: 'binary', maxLength: 50 }),
  fc.constantFrom(null, ...BOUNDARY_NUMBERS),
  fc.constantFrom(...BOUNDARY_DATES, ...BOUNDARY_TIMES, ...BOUNDARY_TEXTS),
);
