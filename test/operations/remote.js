import { PASSWORD, emailOf } from '../../dev/sample/company.js';
import { RecordActions } from '../../src/actions';
import { STORES, startBackend } from '../support/backend.js';
import { eventually } from '../support/eventually.js';
import { signedInPhone } from '../support/phone.js';
import { physicianFields } from '../support/records.js';

/** The sample company's set-up in a database that server processes can share. */
export const startDatabase = async () => {
  const backend = await startBackend({ openStore: STORES.PostgreSQL });
  return { backend, databaseUrl: backend.store.databaseUrl };
};

export const nameOf = databaseUrl => new URL(databaseUrl).pathname.slice(1);

/** The setting that puts a new server where phones expect a stopped one. */
export const samePortAs = server => ({ PORT: new URL(server.url).port });

/** A phone that reaches a server process through a real socket. */
export const phoneOn = (server, backend, account) =>
  signedInPhone(backend, account, {
    serverUrl: server.url,
    httpAdapter: 'http',
    allowsPlainHttp: true,
  });

export const addPhysician = (phone, name) =>
  phone.dispatch(RecordActions.create('physician', physicianFields({ name })));

export const post = (server, path, body, headers) =>
  fetch(server.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });

export const signInTo = async (server, account) => {
  const reply = await post(server, '/auth/login', { email: emailOf(account), password: PASSWORD });
  const session = await reply.json();
  return { ...session, headers: { authorization: `Bearer ${session.token}` } };
};

export const until = condition =>
  eventually(async () => expect(await condition()).toBeTruthy(), 60000);
