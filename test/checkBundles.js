// Reads the source maps of the release export, and fails if anything from dev/ or a test is in a phone bundle.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const root = path.join(__dirname, '..');

for (const platform of ['ios', 'android']) {
  const folder = path.join(root, 'mobile/dist/_expo/static/js', platform);
  const ours = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(folder, name), 'utf8')).sources)
    .map((source) => source.replace(root, ''))
    .filter((source) => !source.includes('node_modules'));

  assert.ok(
    ours.some((source) => source.endsWith('src/start.tsx')),
    `The ${platform} source map does not list the app`,
  );
  const strays = ours.filter((source) => /(^|\/)(dev|test|__tests__|backend|painter)\/|\.test\./.test(source));
  assert.deepEqual(strays, [], `The ${platform} bundle holds code that is not for release`);
  console.log(`${platform}: ${ours.length} source files, none from dev/ or a test`);
}
