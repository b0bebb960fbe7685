import { MINUTE_MS, addDays, newId, toIso } from '@dayround/domain';
import { createCompany, hashPassword, setPassword } from '@dayround/server';
import memoize from 'lodash/memoize.js';

import { COMPANY, PASSWORD, emailOf, sampleId } from '../../dev/sample/company.js';
import { startBackend } from '../support/backend.js';
import {
  CLINIC,
  northOfClinic,
  physicianFields,
  submittedVisitFields,
} from '../support/records.js';
import { checkReplies } from '../support/replyCheck.js';

// Every record under test is the work of `rep`. The others are named by how they stand to her.
export const OWNER = ['rep'];
export const ADMIN = ['admin'];
export const IN_TERRITORY = ['rep', 'partner'];
export const ABOVE = ['manager', 'director', 'admin'];
export const TERRITORY = [...IN_TERRITORY, ...ABOVE];
export const PERSONAL = [...OWNER, ...ABOVE];
export const PAIR = ['rep', 'otherrep'];
export const TEAM = ['rep', 'partner', 'rep2', 'manager'];
const OTHER_TEAM = ['otherrep', 'othermanager'];
export const COLLEAGUES = [...TEAM, ...OTHER_TEAM, 'director', 'admin'];
const RIVALS = ['rivalrep', 'rivalmanager', 'rivaladmin'];
export const EVERYONE = [...COLLEAGUES, ...RIVALS];
export const NOBODY = [];

// Each appears in one place only, so a reply that holds it has shown that place.
export const TARGET_SECRET = 73519246;
export const TERRITORY_SECRET = 'Zabriskie';
export const THREAD_SECRET = 'Quillfeather';

// A record with a natural key may have a random id, but no derived one other than its own.
const KEYED = ['draftPlan', 'sentPlan', 'target', 'share', 'pairThread', 'teamThread', 'readMark'];

/** The id of a person or record named here or in the sample company. */
export const id = memoize(name => (KEYED.includes(name) ? newId() : sampleId(name)));

const person = (account, role, more) => [
  'user',
  account,
  { name: account, email: emailOf(account), role, ...more },
];
const doctor = more => physicianFields({ name: `Dr ${TERRITORY_SECRET}`, ...more });

export const ORDER = {
  kind: 'order',
  physicianId: id('doctor'),
  lines: [{ productId: id('corvanta'), qty: 5 }],
};
export const SHARE = {
  physicianId: id('doctor'),
  productId: id('corvanta'),
  cycleId: id('thisCycle'),
  ownRx: 30,
  categoryRx: 120,
};
export const TARGET = { repId: id('rep'), productId: id('corvanta'), cycleId: id('thisCycle') };

const PEOPLE = {
  admin: [
    person('director', 'manager'),
    person('partner', 'rep', { managerId: id('manager'), territoryId: id('central') }),
    person('invited', 'manager'),
    ['user', 'manager', { managerId: id('director') }],
  ],
  rivaladmin: [
    ['territory', 'rivalTerritory', { name: 'West' }],
    person('rivalmanager', 'manager'),
    person('rivalrep', 'rep', { managerId: id('rivalmanager'), territoryId: id('rivalTerritory') }),
  ],
};

const workOn = today => ({
  admin: [
    ['territory', 'unusedTerritory', { name: 'Islands' }],
    ['cycle', 'unusedCycle', { name: 'Later', start: '2900-01-01', end: '2900-01-31' }],
    ['cycle', 'nextCycle', { requiredFreq: { A: 0, B: 0, C: 0 } }],
    ['target', 'target', { ...TARGET, visitTarget: TARGET_SECRET }],
    ['handover', 'handover', { fromRepId: id('newrep'), toRepId: id('rep') }],
  ],
  rep: [
    ['physician', 'doctor', doctor()],
    ['physician', 'archivedDoctor', doctor({ archived: true })],
    ['pharmacy', 'pharmacy', { name: `${TERRITORY_SECRET} Pharmacy` }],
    ['cyclePlan', 'draftPlan', { cycleId: id('thisCycle') }],
    ['cyclePlan', 'sentPlan', { cycleId: id('nextCycle'), status: 'submitted' }],
    ['visit', 'newVisit', { physicianId: id('doctor'), plannedDate: addDays(today, 1) }],
    [
      'visit',
      'pendingVisit',
      { physicianId: id('doctor'), state: 'pending', checkInAt: toIso(Date.now() - MINUTE_MS) },
    ],
    ['visit', 'validVisit', submittedVisitFields({ id: id('doctor'), ...CLINIC })],
    ['visit', 'flaggedVisit', submittedVisitFields({ id: id('doctor'), ...northOfClinic(900) })],
    ['orderRequest', 'openOrder', ORDER],
    ['orderRequest', 'approvedOrder', ORDER],
    ['marketShareEntry', 'share', SHARE],
    [
      'competitorNews',
      'news',
      { competitorName: 'Orsolo', category: 'price', text: 'Down 5%', photos: [id('photo')] },
    ],
    ['thread', 'pairThread', { firstUserId: id('rep'), secondUserId: id('otherrep') }],
    ['thread', 'teamThread', { managerId: id('manager') }],
    ['message', 'pairMessage', { threadId: id('pairThread'), text: THREAD_SECRET }],
    ['message', 'teamMessage', { threadId: id('teamThread'), text: 'Good morning' }],
    ['threadRead', 'readMark', { threadId: id('pairThread'), readUpTo: toIso(0) }],
  ],
  manager: [['orderRequest', 'approvedOrder', { status: 'approved' }]],
});

const save = async (backend, editsByAccount) => {
  for (const [account, edits] of Object.entries(editsByAccount)) {
    const changes = edits.map(([type, name, fields]) => ({ type, recordId: id(name), fields }));
    expect((await backend.as(account).push(changes)).filter(({ error }) => error)).toEqual([]);
  }
};

/** A backend with two companies, everyone above, and a record of each kind. */
export const startWithCast = async options => {
  const backend = await startBackend(options);
  checkReplies(backend.app);
  const { services } = backend.app;
  const passwordHash = await hashPassword(PASSWORD);
  const letIn = (companyId, account) =>
    setPassword(services, { companyId, id: id(account) }, passwordHash);

  await createCompany(services, {
    company: { id: id('rival'), name: 'Halden Labs', timeZone: backend.timeZone },
    admin: { id: id('rivaladmin'), name: 'rivaladmin', email: emailOf('rivaladmin') },
  });
  await letIn(id('rival'), 'rivaladmin');
  await save(backend, PEOPLE);
  for (const account of ['director', 'partner']) await letIn(COMPANY.id, account);
  for (const account of ['rivalmanager', 'rivalrep']) await letIn(id('rival'), account);
  await save(backend, workOn(backend.today()));
  return backend;
};
