import { sampleId } from '../../dev/sample/company.js';
import { STORES, startBackend } from '../support/backend.js';
import { northOfClinic, physicianFields, submittedVisitFields } from '../support/records.js';

test('work that awaits a decision is counted by author, until it is decided', async () => {
  const backend = await startBackend({ openStore: STORES.PostgreSQL });
  const [rep, manager] = ['rep', 'manager'].map(backend.as);
  const waitingFor = async client => (await client.call('GET', '/team/waiting')).json().waiting;

  const physician = await rep.create('physician', physicianFields());
  await rep.create('visit', submittedVisitFields({ ...physician, ...northOfClinic(2000) }));
  const order = await rep.create('orderRequest', { kind: 'request', type: 'samples' });
  const { record: moved } = await rep.change('physician', physician.id, northOfClinic(900));
  await backend
    .as('otherrep')
    .create('cyclePlan', { cycleId: sampleId('nextCycle'), status: 'submitted' });

  expect(await waitingFor(backend.as('admin'))).toEqual({
    [sampleId('rep')]: 3,
    [sampleId('otherrep')]: 1,
  });

  await manager.change('orderRequest', order.id, { status: 'approved' });
  await manager.change('physician', physician.id, { keepPinMove: moved.history[0].at });
  expect(await waitingFor(manager)).toEqual({ [sampleId('rep')]: 1 });
});
