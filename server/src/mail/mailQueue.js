/**
 * Runs mail jobs after their request has been answered. Jobs with the same key run one at a time,
 * so an import of hundreds of people neither swamps the mail server nor holds up anyone's code.
 */
export const createMailQueue = log => {
  const lastJobs = new Map();
  return {
    add: (key, job) => {
      const turn = Promise.resolve(lastJobs.get(key))
        .then(job)
        .catch(error => log.error({ err: error }, 'Mail could not be prepared'))
        .finally(() => lastJobs.get(key) === turn && lastJobs.delete(key));
      lastJobs.set(key, turn);
    },
    drain: async () => {
      while (lastJobs.size) await Promise.all(lastJobs.values());
    },
  };
};
