import { sampleId } from '../../dev/sample/company.js';

/** Import options that make a bare list of names the sample representative's physicians. */
export const FOR_THE_REP = { defaults: { class: 'C', ownerRepId: sampleId('rep') } };

/** The multipart body of `POST /imports/<type>`. */
export const importForm = (content, options = {}) => {
  const form = new FormData();
  form.append('options', JSON.stringify(options));
  form.append('file', new Blob([content]), 'list');
  return form;
};

/** Imports text, bytes or a list of lines as the sample admin, and resolves to the reply's body. */
export const importAs = async (backend, type, content, options) => {
  const payload = importForm(Array.isArray(content) ? content.join('\n') : content, options);
  return (await backend.as('admin').call('POST', `/imports/${type}`, { payload })).json();
};
