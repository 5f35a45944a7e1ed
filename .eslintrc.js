/** Forbids the files in `directory` to import from the named directories. */
function restrictImports(directory, forbiddenDirectories) {
  const boundary = {
    group: [...forbiddenDirectories, 'dev'].flatMap(name => [
      `../**/${name}`,
      `../${name}`,
      `./${name}`,
    ]),
    message:
      'Imports point one way: entry, navigation, screens, elements, hooks, then design-system and shared.',
  };
  const paths = [
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message:
        'Import lucide-react-native/icons/<name>; the root import adds 2 MB.',
    },
    { name: 'react-native-web', message: 'The app is written for the phone.' },
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    excludedFiles: ['*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [boundary], paths },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'android/',
    'ios/',
    'server/',
    'build/',
    'test-results/',
    '*.generated.ts',
  ],
  rules: {
    'react/react-in-jsx-scope': 'off',
    '@typescript-eslint/no-explicit-any': 'error',
    'no-empty': 'error',
  },
  overrides: [
    {
      files: ['*.mjs'],
      env: { node: true, es2022: true },
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: "BinaryExpression > Literal[value='web']",
            message: 'The app does not detect the browser preview.',
          },
          {
            selector: 'Identifier[name=/^(JEST_WORKER_ID|NODE_ENV)$/]',
            message: 'The app does not detect a test run.',
          },
        ],
      },
    },
    restrictImports('src', ['device']),
    restrictImports('src/device', ['navigation', 'view', 'hooks']),
    restrictImports('src/view/screens', ['device', 'navigation']),
    restrictImports('src/view/elements', ['device', 'navigation', 'screens']),
    restrictImports('src/hooks', ['device', 'navigation', 'view']),
    restrictImports('src/shared', [
      'device',
      'navigation',
      'view',
      'design-system',
    ]),
    restrictImports('src/design-system', [
      'device',
      'navigation',
      'view',
      'hooks',
      'shared',
    ]),
  ],
};
