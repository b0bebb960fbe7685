import { captureException, init } from '@sentry/react-native';
import omit from 'lodash/omit';

const PERSONAL = ['message', 'extra', 'breadcrumbs', 'request', 'user', 'contexts.device.name'];

// An error's message can quote a name or what was typed. Its type, code and stack cannot.
const withoutWords = ({ exception, ...event }) => ({
  ...omit(event, PERSONAL),
  exception: { values: exception?.values.map(thrown => ({ ...thrown, value: event.tags?.code })) },
});

/** Starts Sentry, which takes unhandled errors by itself. Without a DSN it is not even loaded. */
export const startCrashReporter = dsn => {
  if (!dsn) return { report: () => {} };

  init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Native crashes bypass beforeSend, and their breadcrumbs would list requests and taps.
    maxBreadcrumbs: 0,
    beforeSend: withoutWords,
  });

  return {
    report: (error, area) => {
      captureException(error, { tags: { area, code: error?.code, status: error?.status } });
    },
  };
};
