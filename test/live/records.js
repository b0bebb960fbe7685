import { newId } from '@dayround/domain';
import { createCompany, hashPassword, setPassword } from '@dayround/server';

import { PASSWORD, emailOf, sampleId } from '../../dev/sample/company.js';
import { threadFieldsFor, threadIdFor } from '../../src/selectors';

export const AWKWARD_TEXT = " 👩🏽‍⚕️ خصم ١٢٪\n<b>&amp;</b> {name} '; -- ";

export const TEAM = { managerId: sampleId('manager') };
export const to = account => ({ userId: sampleId(account) });

export const postFields = overrides => ({
  competitorName: 'Halden Labs',
  category: 'price',
  text: 'Down 12% at the chains',
  ...overrides,
});

/** Sends messages, each a text or a message's fields, through the HTTP API. Resolves to the thread's id. */
export const write = async (backend, account, address, ...messages) => {
  const threadId = threadIdFor(sampleId(account), address);
  const results = await backend.as(account).push([
    { type: 'thread', recordId: threadId, fields: threadFieldsFor(sampleId(account), address) },
    ...messages.map(message => ({
      type: 'message',
      fields: { threadId, ...(message.text ? message : { text: message }) },
    })),
  ]);
  const { error } = results.find(result => result.error) ?? {};
  if (error) throw new Error(error.message);
  return threadId;
};

/** Founds a second company, and resolves to a client for its admin. */
export const strangerTo = async backend => {
  const { services } = backend.app;
  const admin = await createCompany(services, {
    company: { id: newId(), name: 'Another Company', timeZone: 'UTC' },
    admin: { name: 'A Stranger', email: emailOf('stranger') },
  });
  await setPassword(services, admin, await hashPassword(PASSWORD));
  return backend.as('stranger');
};
