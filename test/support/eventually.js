import { setTimeout as pause } from 'node:timers/promises';

/** Resolves once the `expectation` stops throwing, and rejects with its error after `withinMs`. */
export const eventually = async (expectation, withinMs = 30000) => {
  const deadline = performance.now() + withinMs;
  for (;;) {
    try {
      return await expectation();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await pause(20);
    }
  }
};
