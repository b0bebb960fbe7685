const forbid = (target, ...from) => from.map(folder => ({ target, from: folder }));

module.exports = {
  root: true,
  extends: ['airbnb', 'airbnb/hooks', 'plugin:react/jsx-runtime', 'plugin:prettier/recommended'],
  parserOptions: { ecmaVersion: 2023 },
  env: { es2021: true },
  globals: { __DEV__: 'readonly' },
  ignorePatterns: ['build/', 'node_modules/', '!.eslintrc.js'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/ignore': ['node_modules'],
    'import/core-modules': ['@env'],
    // Workspace packages are links, and have to be followed for the layout rules to see them.
    'import/resolver': { node: { preserveSymlinks: false } },
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...forbid('./domain', './src', './server', './dev', './test', './bench'),
          ...forbid('./server', './src', './dev', './test', './bench'),
          ...forbid('./src', './server', './dev', './test', './bench'),
          ...forbid(['./src/!(device)/**', './src/!(main).js'], './src/device'),
          ...forbid('./src/!(navigation)/**', './src/navigation'),
          ...forbid('./src/!(navigation|pages)/**', './src/pages'),
          ...forbid('./src/widgets', './src/hooks', './src/actions', './src/selectors'),
        ],
      },
    ],
    // The plugin's resolver predates package `exports`. The bundlers and Node check these.
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    'import/extensions': 'off',
    'import/prefer-default-export': 'off',
    // Database statements and sync pages have to run one after another.
    'no-await-in-loop': 'off',
    'no-restricted-syntax': ['error', 'ForInStatement', 'LabeledStatement', 'WithStatement'],
    // Styles sit below the component that uses them.
    'no-use-before-define': ['error', { variables: false }],
    'react/function-component-definition': ['error', { namedComponents: 'arrow-function' }],
    'react/jsx-filename-extension': 'off',
    'react/jsx-props-no-spreading': 'off',
    // React 19 has no defaultProps for functions.
    'react/require-default-props': 'off',
  },
  overrides: [
    {
      files: ['dev/**', 'test/**', 'bench/**', '*.config.*', '**/*.test.js'],
      env: { browser: true, jest: true },
      rules: {
        'no-console': 'off',
        'import/no-relative-packages': 'off',
        'import/no-extraneous-dependencies': 'off',
      },
    },
  ],
};
