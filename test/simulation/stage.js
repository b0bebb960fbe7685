import { RECORD_TYPES } from '@dayround/domain';
import mapValues from 'lodash/mapValues.js';

import { createMemoryStore } from '../../dev/backend/memoryStore.js';
import { startBackend } from '../support/backend.js';
import { signedInPhone } from '../support/phone.js';
import { physicianFields } from '../support/records.js';
import { ACCOUNTS } from './histories.js';

const SEEDED_TYPES = [...RECORD_TYPES, 'clock', 'issuedStamp', 'feedEntry', 'account', 'token'];

const snapshotOf = ({ services }) => {
  const disks = [
    services.secrets,
    ...['installation', `user-${JSON.parse(services.secrets.rows.get('account')).userId}`].map(
      name => services.openStorage(name)
    ),
  ];
  const copies = disks.map(({ rows }) => [...rows]);
  return () =>
    disks.forEach(({ rows }, index) => {
      rows.clear();
      copies[index].forEach(entry => rows.set(...entry));
    });
};

/** A server and signed-in phones, which `rewind()` puts back as they were for the next history. */
export const setStage = async () => {
  let current = createMemoryStore();
  const store = mapValues(
    current,
    (_, operation) =>
      (...args) =>
        current[operation](...args)
  );
  const backend = await startBackend({ openStore: () => store });

  for (const account of ['rep', 'rep', 'rep2']) {
    const { id } = await backend.as(account).create('physician', physicianFields());
    await backend.as(account).create('visit', { physicianId: id, plannedDate: backend.today() });
  }
  const phones = [];
  for (const account of ACCOUNTS) phones.push(await signedInPhone(backend, account));

  const seeded = await Promise.all(SEEDED_TYPES.map(type => store.find(type, {})));
  const restoreDisks = phones.map(snapshotOf);
  const startedAt = backend.clock.now();

  const rewind = async () => {
    current = createMemoryStore();
    await Promise.all(SEEDED_TYPES.map((type, index) => store.save(type, seeded[index])));
    backend.clock.advance(startedAt - backend.clock.now());
    for (const [index, phone] of phones.entries()) {
      await phone.workspace()?.close();
      restoreDisks[index]();
      Object.assign(phone.link, { fault: null, requests: [] });
      phone.services.clock.aheadMs = 0;
      phone.reports = [];
      await phone.restart();
    }
  };
  return { backend, phones, rewind };
};
