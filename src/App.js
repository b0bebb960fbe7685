import PropTypes from 'prop-types';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext, SessionContext } from './context';
import { COLORS, IS_DARK, layoutStyles } from './globalStyles';
import { SessionGate } from './navigation';
import { CrashBoundary, ToastProvider } from './widgets';

/** The whole app, over the `services` and the `session` that an entry point built. */
export const App = ({ services, session }) => {
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const currentSession = useMemo(() => ({ ...session, ...state }), [session, state]);
  useEffect(() => {
    session.start();
  }, [session]);

  return (
    <GestureHandlerRootView style={localStyles.app}>
      <SafeAreaProvider>
        <StatusBar barStyle={IS_DARK ? 'light-content' : 'dark-content'} />
        <ServicesContext value={services}>
          <SessionContext value={currentSession}>
            <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
              <CrashBoundary onError={services.crashReporter.report}>
                <ToastProvider>
                  <SessionGate />
                </ToastProvider>
              </CrashBoundary>
            </KeyboardAvoidingView>
          </SessionContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

App.propTypes = {
  services: PropTypes.shape({ crashReporter: PropTypes.shape({ report: PropTypes.func }) })
    .isRequired,
  session: PropTypes.shape({
    subscribe: PropTypes.func,
    getState: PropTypes.func,
    start: PropTypes.func,
  }).isRequired,
};

const localStyles = StyleSheet.create({ app: { flex: 1, backgroundColor: COLORS.page } });
