const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const featureNames = readdirSync(`${__dirname}/src/features`);

/** Each directory of `src`, with the other directories of `src` that it may import. */
const ALLOWED_LAYER_IMPORTS = {
  app: ['features', 'data', 'ui', 'services', 'domain'],
  features: ['data', 'ui', 'services', 'domain'],
  data: ['services', 'domain'],
  ui: ['services', 'domain'],
  services: ['domain'],
  domain: [],
  native: ['services', 'domain', 'ui/tokens.ts'],
};

const importZones = [
  ...Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
    message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
  })),
  ...featureNames.map((featureName) => ({
    target: [
      './src/app',
      './src/app-root.tsx',
      ...featureNames.filter((name) => name !== featureName).map((name) => `./src/features/${name}`),
    ],
    from: `./src/features/${featureName}`,
    except: ['./index.ts'],
    message: 'Import a feature through its index.ts.',
  })),
  {
    target: ['./src/app-root.tsx', './dev', './scripts'],
    from: './src/native',
    message: 'Only index.ts imports src/native.',
  },
  { target: ['./index.ts', './src', './server'], from: ['./dev', './test', './scripts'] },
  { target: './src', from: './server' },
  { target: './server', from: './src', except: ['./domain'] },
];

const BARREL_IMPORTS = [
  'lucide-react-native',
  'date-fns',
  'es-toolkit',
  'es-toolkit/array',
  '@expo-google-fonts/inter',
  '@expo-google-fonts/literata',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import a subpath, so that the bundle holds only what is used.',
}));

const DEVICE_LIBRARIES = {
  regex:
    '^(expo-(asset|clipboard|document-picker|file-system|haptics|intent-launcher|keep-awake|localization|network|notifications|print|speech|splash-screen|sqlite|system-ui|widgets)|react-native-(android-widget|mmkv|share|view-shot)|@expo/ui|@react-native-community/datetimepicker)(/|$)',
  message: 'Only src/native imports device libraries. Use useServices().',
};

const USER_INTERFACE_AND_IO_LIBRARIES = {
  regex: '^(react|expo|@tanstack|node:)',
  message: 'src/domain holds pure rules, with no React and no I/O.',
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  globalIgnores(['ios', 'android', 'build', '**/.expo', 'dev/dist', 'dev/public', 'test-results']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // TypeScript checks these, and the rules would parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    // Tests are not type-checked, so this rule finds their missing imports.
    files: ['test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'no-undef': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [DEVICE_LIBRARIES] }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'RegExp', property: 'escape', message: HERMES_MESSAGE },
        { object: 'Iterator', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Pass a stand-in from the dev entry.',
        },
      ],
    },
  },
  { files: ['src/native/**'], rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }] } },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [USER_INTERFACE_AND_IO_LIBRARIES] }],
    },
  },
]);
