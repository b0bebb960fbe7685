import NetInfo from '@react-native-community/netinfo';

// NetInfo's probe asks a Google address, and cannot be stopped reliably once it runs. Sync's own
// retries find out whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isConnected)` on every change of network. Returns a function that stops it. */
  subscribe: listener =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
