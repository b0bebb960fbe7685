const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const { APP_SENTRY_DSN, APP_SERVER_URL } = require('./buildSettings');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes these into the code, and Metro's cache would go on serving the old values.
  cacheVersion: `${APP_SERVER_URL} ${APP_SENTRY_DSN}`,
});

module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
