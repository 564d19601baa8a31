// Highest first. A layer imports only itself and the layers below it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'services', 'store'];
const BASE_LAYER = '(utils|theme|i18n|routes|adapters(?!/native))';

const forbidImports = (layer, higherLayers) => ({
  name: 'no-import-from-higher-layer',
  severity: 'error',
  from: { path: `^src/${layer}/`, pathNot: '\\.test\\.tsx?$' },
  to: { path: `^src/(${higherLayers.join('|')})/`, pathNot: '/generated/types\\.gen\\.ts$' },
});

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, index) => forbidImports(layer, LAYERS.slice(0, index + 1))),
    forbidImports(BASE_LAYER, LAYERS),
    {
      name: 'native-adapters-only-from-entry-points',
      severity: 'error',
      from: { path: '^src/', pathNot: '^src/adapters/native/' },
      to: { path: '^src/adapters/native/' },
    },
    {
      name: 'no-development-code-in-the-app',
      severity: 'error',
      from: { path: '^(src/|index\\.ts)', pathNot: '\\.test\\.tsx?$' },
      to: { path: '^(dev|test|e2e)/' },
    },
    {
      name: 'no-cycle',
      severity: 'error',
      from: { pathNot: '/generated/' },
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    exclude: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};
