import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const SCREENS_DIRECTORY = join(__dirname, '../src/screens');

test('every screen is imported by a screen test', () => {
  const paths = readdirSync(SCREENS_DIRECTORY, { recursive: true });
  const testSource = paths
    .filter(path => path.endsWith('.test.tsx'))
    .map(path => readFileSync(join(SCREENS_DIRECTORY, path), 'utf8'))
    .join('\n');

  const untestedScreens = paths
    .filter(path => path.endsWith('Screen.tsx'))
    .filter(path => !testSource.includes(`/${basename(path, '.tsx')}';`));

  expect(untestedScreens).toEqual([]);
});
