import noop from 'lodash/noop';

const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

/** The browser's file dialog and downloads, in place of the phone's document pickers. */
export const fileServices = {
  files: {
    pick: () =>
      new Promise(resolve => {
        element('input', {
          type: 'file',
          oncancel: () => resolve(null),
          onchange: ({ target }) => {
            const [part] = target.files;
            resolve({ name: part.name, size: part.size, part, release: noop });
          },
        }).click();
      }),

    save: async ({ name, type, bytes }) => {
      const href = URL.createObjectURL(new Blob([bytes], { type }));
      element('a', { href, download: name }).click();
      URL.revokeObjectURL(href);
      return true;
    },
  },
};
