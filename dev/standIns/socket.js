const ABNORMAL_CLOSE = 1006;

/**
 * Returns an `openSocket` whose sockets work only while the `connection` switch is on.
 * `connect(url)` resolves to a WebSocket that is open.
 */
export const socketsOver = (connection, connect) => url => {
  const opening = connection.isOn() ? connect(url) : Promise.reject(new Error('Offline'));
  const onceOpen = act => opening.then(act, () => {});
  const socket = {
    send: text => onceOpen(real => real.send(text)),
    close: () => onceOpen(real => real.close()),
  };
  opening.then(
    real => {
      real.addEventListener('message', event => connection.isOn() && socket.onmessage?.(event));
      real.addEventListener('close', event => socket.onclose?.(event));
      socket.onopen?.();
    },
    () => socket.onclose?.({ code: ABNORMAL_CLOSE })
  );
  return socket;
};

/** Resolves to a socket once it is open. */
export const opened = socket =>
  new Promise((resolve, reject) => {
    socket.addEventListener('open', () => resolve(socket));
    socket.addEventListener('error', reject);
  });
