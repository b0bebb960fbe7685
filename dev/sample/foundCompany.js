import { dayIn, newId, toIso } from '@dayround/domain';
import { applyChanges, createCompany, hashPassword, setPassword } from '@dayround/server';
import once from 'lodash/once.js';

import {
  COMPANY,
  PASSWORD,
  PEOPLE,
  PRODUCTS,
  TERRITORIES,
  cyclesAround,
  emailOf,
  sampleId,
} from './company.js';

const samplePasswordHash = once(() => hashPassword(PASSWORD));

/** Runs `edits`, each `{ type, id, fields, at? }`, through the real rules as a sample account. */
export const actAs = async (services, account, edits) => {
  const changes = edits.map(({ type, id, fields, at }) => ({
    id: newId(),
    type,
    recordId: id ?? newId(),
    fields,
    at: at ?? toIso(services.clock.now()),
  }));
  const { results } = await applyChanges(
    services,
    { id: sampleId(account), companyId: COMPANY.id },
    changes
  );
  const refused = results.find(({ error }) => error);
  if (refused)
    throw new Error(`A sample record of ${account} was refused: ${refused.error.message}`);
  return results.map(({ record }) => record);
};

const editsFor = (type, byName, fieldsOf = fields => fields) =>
  Object.entries(byName).map(([key, values]) => ({
    type,
    id: sampleId(key),
    fields: { ...fieldsOf(values, key) },
  }));

/** The sample company's people, territories, products and cycles, without any field records. */
export const foundSampleCompany = async (services, timeZone) => {
  await createCompany(services, {
    company: { ...COMPANY, timeZone },
    admin: { id: sampleId('admin'), name: PEOPLE.admin.name, email: emailOf('admin') },
  });
  await actAs(services, 'admin', [
    ...editsFor('territory', TERRITORIES),
    ...editsFor('user', PEOPLE, ({ name, role, manager, territory }, account) => ({
      name,
      role,
      email: emailOf(account),
      managerId: manager && sampleId(manager),
      territoryId: territory && sampleId(territory),
    })),
    ...editsFor('product', PRODUCTS),
    ...editsFor('cycle', cyclesAround(dayIn(services.clock.now(), timeZone))),
  ]);
  for (const account of Object.keys(PEOPLE)) {
    await setPassword(
      services,
      { companyId: COMPANY.id, id: sampleId(account) },
      await samplePasswordHash()
    );
  }
};
