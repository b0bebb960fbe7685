import noop from 'lodash/noop.js';

/** `files.offer(name, content)` is what the next pick gives, and `files.saved` lists what was saved. */
export const createFileServices = () => {
  const offered = [];
  const saved = [];
  return {
    files: {
      saved,
      offer: (name, content) => {
        const part = new Blob([content]);
        offered.push({ name, size: part.size, part, release: noop });
      },
      pick: async () => offered.shift() ?? null,
      save: async file => saved.push(file) > 0,
    },
  };
};
