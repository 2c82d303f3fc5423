const PLATFORM_LIBRARIES =
  'node_modules/(expo|@expo|react-native|@react-native|@maplibre/maplibre-react-native|maplibre)';
const REACT = 'node_modules/(@types/)?react(-dom)?/';

/** Forbids imports from `layer` into any layer of src/ that is not in `allowedLayers`. */
function restrictLayer(layer, allowedLayers) {
  return {
    name: `${layer}-layer`,
    from: { path: `^src/${layer}/` },
    to: { path: '^(src|server)/', pathNot: `^src/(${[layer, ...allowedLayers].join('|')})/` },
  };
}

const rules = [
  restrictLayer('core', []),
  restrictLayer('ports', ['core']),
  restrictLayer('store', ['core']),
  restrictLayer('services', ['core', 'ports', 'store']),
  restrictLayer('adapters', ['core', 'ports']),
  restrictLayer('ui', []),
  restrictLayer('screens', ['core', 'ports', 'ui', 'services']),
  restrictLayer('shell', ['core', 'ports', 'store', 'services', 'ui', 'screens']),
  {
    name: 'screens-reach-services-through-context',
    from: { path: '^src/screens/' },
    to: { path: '^src/(services|ports)/', dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'screens-are-independent',
    from: { path: '^src/screens/([^/]+)/' },
    to: { path: '^src/screens/[^/]+/', pathNot: '^src/screens/($1|widgets)/' },
  },
  {
    name: 'native-and-web-are-independent',
    from: { path: '^src/adapters/([^/]+)/' },
    to: { path: '^src/adapters/(native|web)/', pathNot: '^src/adapters/$1/' },
  },
  {
    name: 'logic-is-platform-free',
    from: { path: '^src/(core|store|services)/' },
    to: { path: [PLATFORM_LIBRARIES, REACT] },
  },
  { name: 'no-node-modules-in-app', from: { path: '^src/' }, to: { dependencyTypes: ['core'] } },
  {
    name: 'server-imports-only-the-protocol',
    from: { path: '^server/' },
    to: { path: '^src/', pathNot: '^src/core/protocol/' },
  },
  { name: 'no-dev-imports', from: { pathNot: '^dev/' }, to: { path: '^dev/' } },
  {
    name: 'no-cycles',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
];

export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
