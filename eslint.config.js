// Lint rules, and which folder may import which.
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import globals from 'globals';

const GROUND = ['constants', 'locales', 'config', 'utils'];
const STATE = ['hooks', 'contexts', 'stores'];
const MAY_IMPORT = {
  app: ['screens', 'components', 'contexts', 'stores'],
  screens: ['components', ...STATE, 'services', 'domain', ...GROUND],
  components: [...STATE, 'domain', ...GROUND],
  ...Object.fromEntries(STATE.map((dir) => [dir, [...STATE, 'services', 'domain', ...GROUND]])),
  services: ['domain', ...GROUND],
  ...Object.fromEntries(GROUND.map((dir) => [dir, GROUND])),
  domain: ['locales'],
  server: ['domain', 'locales'],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), 'test', 'bench', 'scripts'];

const zones = Object.entries(MAY_IMPORT).map(([dir, allowed]) => ({
  target: `./${dir}`,
  from: FOLDERS.filter((other) => other !== dir && !allowed.includes(other)).map((d) => `./${d}`),
}));

const LEAKED_NUMBER =
  'JSXExpressionContainer > LogicalExpression[operator="&&"] > MemberExpression.left[property.name=/^(length|size|count)$/]';
const unlikeAPhone = (selector, message) => ({ selector, message });
const NOT_ON_A_PHONE = [
  unlikeAPhone(LEAKED_NUMBER, 'A 0 outside Text crashes a phone. Compare it.'),
  ...[
    'CallExpression > MemberExpression.callee[property.name=/^(toSorted|groupBy|fromAsync|union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)$/]',
    'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
    'MemberExpression[object.name=/^(crypto|Iterator|Buffer|document|localStorage)$/]',
    'Literal[regex.flags=/v/]',
  ].map((selector) => unlikeAPhone(selector, 'Node or a browser has this, but Hermes may not.')),
];

const WHOLE_LIBRARY = {
  selector: 'ImportDeclaration[source.value="date-fns"]',
  message: 'Metro would bundle all of it. Import each function by its own path.',
};

const UNGUARDED_BUTTONS = {
  name: 'react-native',
  importNames: ['Button', 'Pressable', 'Switch', 'TouchableHighlight', 'TouchableOpacity'],
  message: 'Use the kit’s Tap, which ignores a double tap.',
};

export default [
  { ignores: ['dist', '.expo', 'ios', 'android', 'test-results', 'playwright-report'] },
  ...expo,
  prettier,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      // These parse every imported package, which takes minutes; the bundler and tests cover them.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: Object.keys(MAY_IMPORT).map((dir) => `${dir}/**`),
    ignores: ['server/**', '**/*.web.js'],
    rules: { 'no-restricted-syntax': ['error', ...NOT_ON_A_PHONE, WHOLE_LIBRARY] },
  },
  {
    files: ['components', 'hooks', 'screens', 'stores', 'domain'].map((dir) => `${dir}/**`),
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: "A device's clock may be wrong: use shopNow." },
      ],
    },
  },
  {
    files: ['components/**', 'screens/**'],
    ignores: ['components/kit/Tap.js'],
    rules: { 'no-restricted-imports': ['error', UNGUARDED_BUTTONS] },
  },
  {
    files: ['domain/**', 'services/**'],
    rules: { 'no-restricted-imports': ['error', { paths: ['react'], patterns: ['node:*'] }] },
  },
  {
    // An installed server gets `dependencies` only. The app's libraries are devDependencies.
    files: ['server/**', 'domain/**', 'locales/**'],
    rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  {
    files: ['server/**', 'scripts/**', 'bench/**', 'test/**', '*.js', '*.cjs'],
    languageOptions: { globals: globals.node },
    // This code is never bundled, so process.env is an ordinary object here.
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['test/screens/**', 'test/support/screens/**'],
    languageOptions: { globals: globals.jest },
  },
];
