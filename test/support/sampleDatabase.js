import { newId } from '@dayround/domain';
import { createServices, openPostgresStore } from '@dayround/server';

import { createDatabase, dropDatabase, urlOfDatabase } from '../../dev/backend/database.js';
import { loadSample } from '../../dev/sample/loadSample.js';
import { createClock } from '../../dev/standIns/clock.js';
import { middayZone } from './backend.js';

/** Calls `use({ name, timeZone })` with a database of the sample company, for tests to copy. */
export const withSampleDatabase = async use => {
  const name = `dayround_test_${newId()}`;
  const timeZone = middayZone();
  await createDatabase(name);
  try {
    const store = await openPostgresStore(urlOfDatabase(name));
    await loadSample(createServices({ store, clock: createClock() }), timeZone).finally(
      store.close
    );
    await use({ name, timeZone });
  } finally {
    await dropDatabase(name);
  }
};
