/** A column's `kind` is one of the KINDS in writeWorkbook.js. */
export const column = (title, valueOf, kind = 'text') => ({ title, valueOf, kind });

export const field = (title, name, kind) => column(title, item => item[name], kind);

/** Collects a row for each item that is added. `sheet` can be handed to a worker. */
export const startSheet = (name, columns) => {
  const sheet = { name, columns: columns.map(({ title, kind }) => ({ title, kind })), batches: [] };
  // As text, a batch takes a fraction of the memory, and crosses to the worker in one copy.
  const add = items =>
    sheet.batches.push(
      JSON.stringify(items.map(item => columns.map(({ valueOf }) => valueOf(item))))
    );
  return { sheet, add };
};
