const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const {defineConfig} = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

// A folder may import values only from the folders after it.
const layers = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'store',
  'services',
  'domain',
  'data',
  'i18n',
  'styles',
];
const pureLayers = ['domain', 'data', 'i18n'];

const importRules = layers.map((layer, index) => {
  const upwards = {
    regex: `^(\\.\\./)+(${['dev', 'test', ...layers.slice(0, index)].join('|')})/`,
    allowTypeImports: true,
    message: `Imports run one way: ${layers.join(' > ')}.`,
  };
  const react = {regex: '^@?react', message: 'This folder is free of React.'};
  const patterns = pureLayers.includes(layer) ? [upwards, react] : [upwards];
  return {
    files: [`src/${layer}/**`],
    rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]},
  };
});

const message = 'Node has this, but Hermes does not.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['TextDecoder', 'structuredClone', 'Buffer', 'crypto', 'Iterator'].map(
      name => ({name, message}),
    ),
  ],
  'no-restricted-properties': [
    'error',
    {property: 'toSorted', message},
    ...[
      ['Object', 'groupBy'],
      ['Map', 'groupBy'],
      ['Array', 'fromAsync'],
      ['Intl', 'PluralRules'],
      ['Intl', 'RelativeTimeFormat'],
      ['Intl', 'ListFormat'],
      ['Intl', 'Segmenter'],
    ].map(([object, property]) => ({object, property, message})),
  ],
};

module.exports = defineConfig(
  {ignores: ['android', 'ios', '**/build', 'vendor']},
  js.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      parser: typescript.parser,
      globals: {...globals.node, ...globals.jest, ...globals.browser},
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      ...hermesRules,
      'no-console': 'error',
      '@typescript-eslint/no-unnecessary-condition': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  importRules,
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'The domain is given the time; it never reads a clock.',
        },
      ],
    },
  },
);
