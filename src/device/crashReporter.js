import * as Sentry from '@sentry/react-native';

/** Starts Sentry, which takes unhandled errors by itself. Without a DSN nothing is sent. */
export const startCrashReporter = dsn => {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Breadcrumbs would record requests, console lines and the labels of what was tapped.
    maxBreadcrumbs: 0,
  });

  return {
    report: (error, area) => {
      Sentry.captureException(error, { tags: { area, code: error.code, status: error.status } });
    },
  };
};
