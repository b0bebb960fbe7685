import { SyncActions } from '../../actions';
import { selectCarriedTeamId, selectCursor, selectIsSyncing } from '../../selectors';
import { retryDelayMs } from '../schedule';
import { listen } from './listen';

const TOKEN_REFUSED = 4401;
// Sorts after every stamp, so it always calls for a sync.
const UNKNOWN_STAMP = 'unknown';

/**
 * Keeps a socket open on which the server sends the stamp of each commit that concerns this phone,
 * and syncs unless a pull has already reached that stamp. Without a socket, polling carries on.
 */
export const followNudges = ({ store, api, sync, services }) => {
  let socket = null;
  let greeted = null;
  let retry = null;
  let failures = 0;
  let wanted = '';

  // A sync would send what is being typed, so a nudge waits for the one that the pause brings.
  const catchUp = () => {
    const state = store.getState();
    if (selectIsSyncing(state) || state.sync.typingChangeId) return;
    const isBehind = wanted > (selectCursor(state).since ?? '');
    wanted = '';
    if (isBehind) sync.run();
  };
  const want = stamp => {
    if (stamp > wanted) wanted = stamp;
    catchUp();
  };

  const greet = () => {
    const token = api.authorization().Authorization.replace('Bearer ', '');
    const greeting = JSON.stringify({ token, team: selectCarriedTeamId(store.getState()) });
    if (greeting !== greeted) socket.send(greeting);
    greeted = greeting;
  };

  const hangUp = () => {
    clearTimeout(retry);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    [socket, greeted, retry] = [null, null, null];
  };

  const connect = () => {
    socket = Object.assign(services.openSocket(`${api.serverUrl.replace(/^http/, 'ws')}/live`), {
      onopen: greet,
      onmessage: ({ data }) => {
        failures = 0;
        want(data);
      },
      onclose: ({ code }) => {
        hangUp();
        failures += 1;
        retry = setTimeout(connect, retryDelayMs(failures));
        // A sync renews the token, or else signs the user out.
        if (code === TOKEN_REFUSED) want(UNKNOWN_STAMP);
      },
    });
  };

  const stoppers = [
    listen(store, {
      [SyncActions.finished]: failure => {
        if (failure) return;
        if (greeted) greet();
        else if (!socket && !retry) connect();
        catchUp();
      },
      // A new network or a spell asleep can kill a socket silently. The next sync opens another.
      [SyncActions.connectionChanged]: hangUp,
    }),
    services.appState.subscribe(isActive => isActive && hangUp()),
    hangUp,
  ];
  return () => stoppers.forEach(stop => stop());
};
