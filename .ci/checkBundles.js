// Fails when an exported production bundle is too large, or holds development code or a test login.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const MAX_BUNDLE_BYTES = 8_500_000;

for (const platform of ['ios', 'android']) {
  const directory = join(process.argv[2], '_expo/static/js', platform);
  const readOutput = suffix =>
    readFileSync(
      join(
        directory,
        readdirSync(directory).find(name => name.endsWith(suffix))
      )
    );
  const bundle = readOutput('.hbc');
  const { sources } = JSON.parse(readOutput('.map'));

  process.stdout.write(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB\n`);
  assert.ok(bundle.length < MAX_BUNDLE_BYTES, `the bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
  assert.ok(sources.includes('/src/App.tsx'), 'the source map must list paths from the root');
  assert.deepEqual(
    sources.filter(source => /^\/(dev|test|e2e)\//.test(source)),
    []
  );
  assert.ok(!bundle.includes('rabiang-demo'), `the ${platform} bundle holds the demo password`);
}
