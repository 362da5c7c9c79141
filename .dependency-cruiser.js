/** A directory of src/ may import those on its own level and below. See docs/architecture.md. */
const LEVELS = [
  ['App.tsx', 'navigation', 'startup'],
  ['features'],
  ['components'],
  ['queries', 'ui'],
  ['cutout', 'rendering', 'storage', 'i18n'],
  ['services'],
  ['domain'],
];

const ROUTES = '^src/navigation/routes\\.ts$';
const TEST_FILES = '\\.test\\.tsx?$';
const LOWEST_LEVEL_WITH_ROUTES = 2;

const matchDirectories = (names) => `^src/(${names.join('|')})`;

const levelRules = LEVELS.slice(1).map((names, index) => ({
  name: `${names.join('-')}-imports-downward`,
  from: { path: matchDirectories(names) },
  to: {
    path: matchDirectories(LEVELS.slice(0, index + 1).flat()),
    pathNot: index < LOWEST_LEVEL_WITH_ROUTES ? [ROUTES] : [],
  },
}));

const rules = [
  ...levelRules,
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'features-are-independent',
    from: { path: '^src/features/([^/]+)/' },
    to: { path: '^src/features/', pathNot: '^src/features/$1/' },
  },
  { name: 'routes-import-only-domain', from: { path: ROUTES }, to: { path: '^src/(?!domain)' } },
  {
    name: 'domain-has-no-framework',
    from: { path: '^src/domain' },
    to: { path: '^node_modules/@?(react|expo)' },
  },
  {
    name: 'only-the-entry-imports-native',
    from: { path: '^src/(?!native)' },
    to: { path: '^(src/native|modules)/' },
  },
  {
    name: 'native-imports-only-interfaces',
    from: { path: '^src/native' },
    to: { path: '^src/(?!native|services|domain)' },
  },
  {
    name: 'no-development-code-in-the-app',
    from: { path: '^(src/|index\\.ts)' },
    to: { path: '^(dev|test|e2e|bench)/' },
  },
];

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: TEST_FILES },
    tsPreCompilationDeps: true,
  },
};
