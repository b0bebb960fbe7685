import { AppState } from 'react-native';

import { appState } from './appState';

test('the app is active only in the foreground, with nothing over it', () => {
  const seen = [];
  const stop = appState.subscribe(isActive => seen.push([isActive, appState.isActive()]));
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  for (const state of ['inactive', 'background', 'active']) {
    AppState.currentState = state;
    onChange(state);
  }
  expect(seen).toEqual([
    [false, false],
    [false, false],
    [true, true],
  ]);

  stop();
  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
