import { MINUTE_MS, Problem } from '@dayround/domain';
import once from 'lodash/once.js';
import { Piscina } from 'piscina';

const pool = once(
  () =>
    new Piscina({
      minThreads: 0,
      maxThreads: 2,
      idleTimeout: 2 * MINUTE_MS,
      resourceLimits: { maxOldGenerationSizeMb: 1024, maxYoungGenerationSizeMb: 24 },
    })
);

/** Ends the threads, which otherwise stay for a while in case more work comes. */
export const stopWorkers = () => pool().destroy();

const isOverwhelmed = error =>
  error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.name === 'AbortError';

/**
 * Calls the function `name` of a module on another thread, so that reading or writing a large
 * spreadsheet neither delays sync nor takes the process down with it.
 */
export const inWorker = (moduleUrl, name, task) =>
  pool()
    .run(task, { filename: moduleUrl.href, name, signal: AbortSignal.timeout(2 * MINUTE_MS) })
    .catch(error => {
      if (!isOverwhelmed(error)) throw error;
      throw new Problem('tooLarge', {
        message: 'The spreadsheet is too large to handle at once. Take a part of it at a time.',
      });
    });
