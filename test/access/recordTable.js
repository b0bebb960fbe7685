import { toIso } from '@dayround/domain';

import { physicianFields, reportOn } from '../support/records.js';
import {
  ABOVE,
  ADMIN,
  COLLEAGUES,
  IN_TERRITORY,
  NOBODY,
  ORDER,
  OWNER,
  PAIR,
  PERSONAL,
  SHARE,
  TARGET,
  TEAM,
  TERRITORY,
  id,
} from './cast.js';

export const NEW = null;
export const REMOVE = null;

const NOW = toIso(Date.now());
const LONG_AGO = '2001-01-01T00:00:00.000Z';
const history = [{ by: id('manager'), at: LONG_AGO }];
const planned = { physicianId: id('doctor'), plannedDate: NOW.slice(0, 10) };
const checkIn = { state: 'pending', checkInAt: NOW };
const report = { ...checkIn, state: 'submitted', ...reportOn() };

/**
 * Who may do what. Anyone who is not named may not.
 *
 * - `seen`: who receives each record of cast.js.
 * - `actions`: `[who, record, fields]`.
 * - `serverOwned`: values that nobody can set by adding them to a change.
 */
export const RECORD_TABLE = {
  company: {
    seen: { company: COLLEAGUES },
    actions: {
      create: [NOBODY, NEW, { name: 'Another', timeZone: 'UTC' }],
      edit: [ADMIN, 'company', { name: 'Renamed' }],
      remove: [NOBODY, 'company', REMOVE],
    },
  },
  territory: {
    seen: { central: COLLEAGUES },
    actions: {
      create: [ADMIN, NEW, { name: 'Coast' }],
      edit: [ADMIN, 'central', { name: 'Renamed' }],
      remove: [ADMIN, 'unusedTerritory', REMOVE],
    },
  },
  user: {
    seen: { rep: COLLEAGUES },
    actions: {
      create: [ADMIN, NEW, { name: 'New', email: 'new@dayround.test', role: 'admin' }],
      edit: [ADMIN, 'rep', { email: 'moved@dayround.test' }],
      promote: [ADMIN, 'rep', { role: 'admin' }],
      'move to another territory': [ADMIN, 'rep', { territoryId: id('east') }],
      'move to another team': [ADMIN, 'rep', { managerId: id('othermanager') }],
      remove: [ADMIN, 'rep', REMOVE],
      'demote the last admin': [NOBODY, 'admin', { role: 'manager' }],
      'remove the last admin': [NOBODY, 'admin', REMOVE],
    },
    serverOwned: { history, deactivatedAt: LONG_AGO, invitation: 'failed' },
  },
  product: {
    seen: { corvanta: COLLEAGUES },
    actions: {
      create: [ADMIN, NEW, { name: 'Novex' }],
      edit: [ADMIN, 'corvanta', { name: 'Renamed' }],
      remove: [ADMIN, 'corvanta', REMOVE],
    },
  },
  cycle: {
    seen: { thisCycle: COLLEAGUES },
    actions: {
      create: [ADMIN, NEW, { name: 'Far', start: '2901-01-01', end: '2901-01-31' }],
      edit: [ADMIN, 'thisCycle', { requiredFreq: { A: 1, B: 1, C: 1 } }],
      remove: [ADMIN, 'unusedCycle', REMOVE],
    },
  },
  physician: {
    seen: { doctor: TERRITORY, archivedDoctor: TERRITORY },
    actions: {
      create: [TERRITORY, NEW, physicianFields({ territoryId: id('central') })],
      'create for her': [PERSONAL, NEW, physicianFields({ ownerRepId: id('rep') })],
      edit: [TERRITORY, 'doctor', { phone: '555' }],
      overwrite: [TERRITORY, 'doctor', physicianFields()],
      restore: [TERRITORY, 'archivedDoctor', { archived: false }],
      'give to a teammate': [ABOVE, 'doctor', { ownerRepId: id('rep2') }],
      'give to another team': [ADMIN, 'doctor', { ownerRepId: id('otherrep') }],
      "move to another team's territory": [ADMIN, 'doctor', { territoryId: id('east') }],
      remove: [TERRITORY, 'doctor', REMOVE],
    },
    serverOwned: { history, createdAt: LONG_AGO },
  },
  pharmacy: {
    seen: { pharmacy: TERRITORY },
    actions: {
      create: [TERRITORY, NEW, { name: 'Corner', territoryId: id('central') }],
      edit: [TERRITORY, 'pharmacy', { name: 'Renamed' }],
      'give to another team': [ADMIN, 'pharmacy', { ownerRepId: id('otherrep') }],
      remove: [TERRITORY, 'pharmacy', REMOVE],
    },
    serverOwned: { history, createdAt: LONG_AGO },
  },
  handover: {
    seen: { handover: PERSONAL },
    actions: {
      create: [ADMIN, NEW, { fromRepId: id('rep'), toRepId: id('rep2') }],
      edit: [NOBODY, 'handover', { toRepId: id('rep2') }],
      remove: [NOBODY, 'handover', REMOVE],
    },
    serverOwned: { createdAt: LONG_AGO },
  },
  cyclePlan: {
    seen: { draftPlan: PERSONAL, sentPlan: PERSONAL },
    actions: {
      create: [OWNER, NEW, { cycleId: id('unusedCycle'), repId: id('rep') }],
      'create approved': [NOBODY, NEW, { cycleId: id('lastCycle'), status: 'approved' }],
      edit: [OWNER, 'draftPlan', { daysOff: [planned.plannedDate] }],
      withdraw: [OWNER, 'sentPlan', { status: 'draft' }],
      approve: [ABOVE, 'sentPlan', { status: 'approved' }],
      'approve unsent': [NOBODY, 'draftPlan', { status: 'approved' }],
      return: [ABOVE, 'sentPlan', { status: 'returned', managerNote: 'Too thin' }],
      remove: [NOBODY, 'sentPlan', REMOVE],
    },
    serverOwned: { history, repId: id('newrep') },
  },
  visit: {
    seen: {
      newVisit: TERRITORY,
      pendingVisit: TERRITORY,
      validVisit: TERRITORY,
      flaggedVisit: TERRITORY,
    },
    actions: {
      create: [IN_TERRITORY, NEW, planned],
      'create in her plan': [OWNER, NEW, { ...planned, planId: id('draftPlan') }],
      'create submitted': [IN_TERRITORY, NEW, { ...planned, ...report }],
      'plan an archived physician': [
        NOBODY,
        NEW,
        { ...planned, physicianId: id('archivedDoctor') },
      ],
      edit: [OWNER, 'pendingVisit', { nextSteps: 'Call back' }],
      'check in': [OWNER, 'newVisit', checkIn],
      submit: [OWNER, 'pendingVisit', report],
      'not met': [OWNER, 'pendingVisit', { ...planned, notMet: { reason: 'absent' } }],
      'edit submitted': [NOBODY, 'validVisit', { nextSteps: 'Call back' }],
      'submit again': [NOBODY, 'flaggedVisit', { ...planned, ...report }],
      reopen: [NOBODY, 'validVisit', { ...planned, state: 'new', notMet: { reason: 'absent' } }],
      accept: [ABOVE, 'flaggedVisit', { flagReview: 'accepted' }],
      'reject unflagged': [NOBODY, 'validVisit', { flagReview: 'rejected' }],
      remove: [OWNER, 'newVisit', REMOVE],
      'remove submitted': [NOBODY, 'validVisit', REMOVE],
    },
    serverOwned: {
      repId: id('newrep'),
      formerRepIds: [id('newrep')],
      territoryId: id('south'),
      day: '2001-01-01',
      distanceM: 7,
      durationMin: 77,
      pinLat: 7,
      flag: 'duplicate',
      flagReasons: ['forged'],
      reviewedBy: id('newrep'),
      attempts: history,
    },
  },
  orderRequest: {
    seen: { openOrder: TERRITORY, approvedOrder: TERRITORY },
    actions: {
      create: [IN_TERRITORY, NEW, ORDER],
      'create for a pharmacy': [
        IN_TERRITORY,
        NEW,
        { ...ORDER, physicianId: null, pharmacyId: id('pharmacy') },
      ],
      'create from her visit': [OWNER, NEW, { ...ORDER, visitId: id('pendingVisit') }],
      'create approved': [NOBODY, NEW, { ...ORDER, status: 'approved' }],
      edit: [OWNER, 'openOrder', { note: 'Urgent' }],
      'edit decided': [NOBODY, 'approvedOrder', { note: 'Urgent' }],
      reopen: [NOBODY, 'approvedOrder', { status: 'open' }],
      approve: [ABOVE, 'openOrder', { status: 'approved' }],
      reject: [ABOVE, 'openOrder', { status: 'rejected', note: 'No stock' }],
      deliver: [ABOVE, 'approvedOrder', { status: 'delivered' }],
      remove: [NOBODY, 'openOrder', REMOVE],
    },
    serverOwned: { history, repId: id('newrep'), territoryId: id('south'), day: '2001-01-01' },
  },
  target: {
    seen: { target: PERSONAL },
    actions: {
      create: [ADMIN, NEW, { ...TARGET, productId: id('lipexa') }],
      edit: [ADMIN, 'target', { visitTarget: 1 }],
      remove: [ADMIN, 'target', REMOVE],
    },
  },
  marketShareEntry: {
    seen: { share: TERRITORY },
    actions: {
      create: [TERRITORY, NEW, { ...SHARE, productId: id('lipexa') }],
      edit: [TERRITORY, 'share', { ownRx: 1, categoryRx: 2 }],
      'enter again under a new id': [TERRITORY, NEW, { ...SHARE, ownRx: 99 }],
      remove: [TERRITORY, 'share', REMOVE],
    },
    serverOwned: { territoryId: id('south') },
  },
  competitorNews: {
    seen: { news: COLLEAGUES },
    actions: {
      create: [COLLEAGUES, NEW, { competitorName: 'Orsolo', category: 'other', text: 'Hiring' }],
      edit: [OWNER, 'news', { text: 'Down 6%' }],
      remove: [[...OWNER, ...ADMIN], 'news', REMOVE],
    },
    serverOwned: { authorId: id('newrep') },
  },
  thread: {
    seen: { pairThread: PAIR, teamThread: TEAM },
    actions: {
      create: [[...TEAM, 'director'], NEW, { managerId: id('director') }],
      edit: [NOBODY, 'pairThread', { firstUserId: id('rep'), secondUserId: id('admin') }],
      remove: [NOBODY, 'pairThread', REMOVE],
    },
  },
  message: {
    seen: { pairMessage: PAIR, teamMessage: TEAM },
    actions: {
      create: [PAIR, NEW, { threadId: id('pairThread'), text: 'Hello' }],
      'write to the team': [TEAM, NEW, { threadId: id('teamThread'), text: 'Hello' }],
      edit: [NOBODY, 'pairMessage', { text: 'Never said' }],
      remove: [NOBODY, 'pairMessage', REMOVE],
    },
    serverOwned: { senderId: id('newrep'), recipientId: id('newrep'), receivedAt: LONG_AGO },
  },
  threadRead: {
    seen: { readMark: OWNER },
    actions: {
      create: [TEAM, NEW, { threadId: id('teamThread'), readUpTo: NOW }],
      edit: [OWNER, 'readMark', { readUpTo: NOW }],
      remove: [NOBODY, 'readMark', REMOVE],
    },
    serverOwned: { userId: id('newrep') },
  },
};
