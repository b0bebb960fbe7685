import { DAY_MS, newId, toIso } from '@dayround/domain';

import { startBackend } from '../support/backend.js';
import { physicianFields, submittedVisitFields } from '../support/records.js';

/** A backend with a `physician` added some days ago, to `plan` and `submit` visits to. */
export const withPhysician = async options => {
  const backend = await startBackend(options);
  const rep = backend.as('rep');
  const [{ record: physician }] = await rep.push([
    { type: 'physician', fields: physicianFields(), at: toIso(Date.now() - 9 * DAY_MS) },
  ]);
  return {
    ...backend,
    rep,
    physician,
    plan: () => rep.create('visit', { physicianId: physician.id, plannedDate: backend.today() }),
    submit: (overrides, id = newId(), account = 'rep') =>
      backend
        .as(account)
        .change('visit', id, submittedVisitFields(physician, overrides, backend.clock.now())),
  };
};
