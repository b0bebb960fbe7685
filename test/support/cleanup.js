const steps = [];

/** Has `step` run once the current test is over, before those that were registered earlier. */
export const afterTest = step => steps.push(step);

export const cleanUp = async () => {
  while (steps.length) await steps.pop()();
};
