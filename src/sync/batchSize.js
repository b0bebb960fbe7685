const STALLED_MS = 10000;

/**
 * Returns `sized(call)`, which gives `call` a batch size. The size shrinks whenever a batch is too
 * slow or too large for the link, so that some batch always fits in the timeout, and grows back.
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
      if (error.status === 413 || elapsed() > STALLED_MS) size = Math.ceil(size / 4);
      throw error;
    }
  };
};
