// Only these settings reach the phone's bundle.
const APP_SETTINGS = ['APP_SERVER_URL', 'APP_SENTRY_DSN'];

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ...(api.env('test')
      ? ['babel-plugin-transform-import-meta', '@babel/plugin-transform-dynamic-import']
      : []),
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      test: file => file === require.resolve('./src/main.js'),
      plugins: [['module:react-native-dotenv', { allowlist: APP_SETTINGS, quiet: true }]],
    },
  ],
});
