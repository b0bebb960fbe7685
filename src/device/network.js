import NetInfo from '@react-native-community/netinfo';

export const network = {
  /** Calls `listener(isConnected)` on every change of network. Returns a function that stops it. */
  subscribe: (serverUrl, listener) => {
    // By default NetInfo probes a Google address. Configuring drops listeners, so it comes first.
    NetInfo.configure({
      reachabilityUrl: `${serverUrl}/health`,
      reachabilityTest: async ({ status }) => status === 200,
    });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
