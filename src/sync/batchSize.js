const STALLED_MS = 10000;

/** Whether the server, or a firewall before it, may have failed because of what the batch held. */
export const mayBeDueToBatch = ({ status }) => [400, 403, 413, 500].includes(status);

/**
 * Returns `sized(call)`, which gives `call` a batch size. The size shrinks whenever a batch is too
 * slow for the link or is turned away, so that what can get through does, and grows back.
 */
export const createBatchSizer = (largest, clock) => {
  let size = largest;
  return async call => {
    const startedAt = clock.now();
    const elapsed = () => clock.now() - startedAt;
    try {
      const result = await call(size);
      if (elapsed() < STALLED_MS / 2) size = Math.min(largest, size * 2);
      return result;
    } catch (error) {
      if (mayBeDueToBatch(error) || elapsed() > STALLED_MS) size = Math.ceil(size / 4);
      throw error;
    }
  };
};
