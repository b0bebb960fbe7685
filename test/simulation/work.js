import { addDays } from '@dayround/domain';

import { sampleId } from '../../dev/sample/company.js';
import { RecordActions, VisitActions } from '../../src/actions';
import { physicianFields, reportOn } from '../support/records.js';

const { create, update, remove } = RecordActions;

const REP_IDS = ['rep', 'rep2', 'otherrep'].map(sampleId);

// Each kind of work returns an action, or nothing if the phone holds no record to do it on.
// `any(type, where)` picks one of the phone's records, and `text` is unique to the step.

const on = (record, act) => record && act(record);
const ownProduct = any => any('product', { isCompetitor: false, retired: false });

const ANYONE = {
  editClinic: ({ any, text }) =>
    on(any('physician'), ({ id }) => update('physician', id, { clinic: text })),
  editPhone: ({ any, text }) =>
    on(any('physician'), ({ id }) => update('physician', id, { phone: text })),
  deletePhysician: ({ any }) => on(any('physician'), ({ id }) => remove('physician', id)),
  postNews: ({ text }) => create('competitorNews', { category: 'price', text }),
};

const REP = {
  addPhysician: ({ text }) => create('physician', physicianFields({ name: text })),
  planVisit: ({ any, today }) =>
    on(any('physician'), ({ id }) => create('visit', { physicianId: id, plannedDate: today })),
  dropVisit: ({ any, repId }) =>
    on(any('visit', { repId, state: 'new' }), ({ id }) => remove('visit', id)),
  checkIn: ({ any, today }) =>
    on(any('physician'), ({ id }) => VisitActions.checkInWith(id, today)),
  type: ({ any, repId, text }) =>
    on(any('visit', { repId, state: 'pending' }), ({ id }) =>
      VisitActions.saveDraft(id, { nextSteps: text })
    ),
  report: ({ any, today, text }) =>
    on(ownProduct(any) && any('physician'), ({ id }) => async dispatch => {
      const visitId = await dispatch(VisitActions.checkInWith(id, today));
      dispatch(VisitActions.submit(visitId, { ...reportOn(ownProduct(any).id), nextSteps: text }));
    }),
  notMet: ({ any, repId, today }) =>
    on(any('visit', { repId, state: 'new' }), visit =>
      VisitActions.recordNotMet(visit, 'absent', addDays(today, 1))
    ),
  order: ({ any, text }) =>
    on(ownProduct(any) && any('physician'), ({ id }) =>
      create('orderRequest', {
        kind: 'order',
        physicianId: id,
        note: text,
        lines: [{ productId: ownProduct(any).id, qty: 1 }],
      })
    ),
  enterShare: ({ any, choice }) =>
    on(ownProduct(any) && any('physician'), ({ id }) =>
      create('marketShareEntry', {
        physicianId: id,
        productId: ownProduct(any).id,
        cycleId: sampleId('thisCycle'),
        ownRx: choice,
        categoryRx: choice + 1,
      })
    ),
  message:
    ({ repId, text }) =>
    dispatch => {
      const threadId = dispatch(
        create('thread', { firstUserId: repId, secondUserId: sampleId('manager') })
      );
      dispatch(create('message', { threadId, text }));
    },
};

const OVERSEER = {
  review: ({ any, choice }) =>
    on(any('visit', { flagReview: 'open' }), ({ id }) =>
      VisitActions.review(id, choice % 2 ? 'accepted' : 'rejected')
    ),
  approve: ({ any }) =>
    on(any('orderRequest', { status: 'open' }), ({ id }) =>
      update('orderRequest', id, { status: 'approved' })
    ),
  reassign: ({ any, choice }) =>
    on(any('physician'), ({ id }) => update('physician', id, { ownerRepId: REP_IDS[choice % 3] })),
};

const ADMIN = {
  handOver: ({ choice }) =>
    create('handover', { fromRepId: REP_IDS[choice % 2], toRepId: REP_IDS[choice % 3] }),
  changeTeam: ({ choice }) =>
    update('user', REP_IDS[choice % 3], {
      managerId: sampleId(choice % 2 ? 'manager' : 'othermanager'),
    }),
  changeTerritory: ({ choice }) =>
    update('user', REP_IDS[choice % 3], {
      territoryId: sampleId(choice % 2 ? 'central' : 'north'),
    }),
  deleteProduct: ({ any }) => on(ownProduct(any), ({ id }) => remove('product', id)),
};

export const WORK_OF_ROLE = {
  rep: { ...ANYONE, ...REP },
  manager: { ...ANYONE, ...OVERSEER },
  admin: { ...OVERSEER, ...ADMIN },
};
