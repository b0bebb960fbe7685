import { AppState } from 'react-native';

export const appState = {
  isActive: () => AppState.currentState === 'active',
  /** Calls `listener(isActive)` as the app comes and goes. Returns a function that stops it. */
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};
