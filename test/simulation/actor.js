import { Problem } from '@dayround/domain';
import filter from 'lodash/filter.js';

import { FAULTS } from '../../dev/backend/link.js';
import { selectIsSaveFailing, selectMe, selectOutbox, selectRefusals } from '../../src/selectors';
import { CLOCK_ERRORS_MS } from './histories.js';
import { WORK_OF_ROLE } from './work.js';

/**
 * One phone in one history. `made` holds every change that it queued, by id, as
 * `{ change, step, isSaved, isTimeUnknown, refusal }`.
 */
export const createActor = (phone, backend) => {
  const { id: userId, role } = phone.select(selectMe);
  const disk = phone.services.openStorage(`user-${userId}`);
  const { setMany } = disk;
  const made = new Map();
  const lateRequests = [];
  const waiting = () => phone.select(selectOutbox).map(({ id }) => made.get(id));

  const breakDisk = isBroken => {
    disk.setMany = isBroken ? () => Promise.reject(new Error('disk full')) : setMany;
  };

  const work = async (name, { choice, step }) => {
    const any = (type, where) => {
      const records = filter(phone.all(type), where);
      return records[choice % records.length];
    };
    const before = waiting();
    try {
      const action = WORK_OF_ROLE[role][name]?.({
        any,
        choice,
        repId: userId,
        today: backend.today(),
        text: `Step ${step}`,
      });
      if (action) await phone.dispatch(action);
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
    }
    phone
      .select(selectOutbox)
      .forEach(change => made.has(change.id) || made.set(change.id, { change, step }));
    // Typing replaces its last change, which is then owed to nobody.
    before
      .filter(entry => !waiting().includes(entry))
      .forEach(entry => Object.assign(entry, { isSaved: false }));

    await phone.workspace().save();
    if (!phone.select(selectIsSaveFailing))
      waiting().forEach(entry => Object.assign(entry, { isSaved: true }));
  };

  // Pulls come in pages of a few records, and `fault` hits the sync's nth request of one method.
  const syncWith = async (method, nth, fault) => {
    let count = 0;
    Object.assign(phone.link, {
      fault: (deliver, config) => {
        Object.assign(config.params ?? {}, { limit: 8 });
        if (config.method === method) count += 1;
        return config.method === method && count === nth + 1 ? fault(deliver) : deliver();
      },
    });
    return phone.sync();
  };

  const EVENTS = {
    sync: () => syncWith(),
    requestLost: ({ choice }) => syncWith('post', choice % 3, FAULTS.fail()),
    replyLost: ({ choice }) => syncWith('post', choice % 3, FAULTS.loseReply()),
    pullLost: ({ choice }) => syncWith('get', choice % 3, FAULTS.loseReply()),
    portal: ({ choice }) => syncWith(choice % 2 ? 'get' : 'post', choice % 3, FAULTS.portal()),
    requestLate: ({ choice }) =>
      syncWith('post', choice % 3, deliver => lateRequests.push(deliver) && FAULTS.fail()()),
    editInFlight: details =>
      syncWith(details.choice % 2 ? 'get' : 'post', 0, deliver =>
        deliver().finally(() => work('editPhone', details))
      ),
    lateRequestsArrive: async () => {
      // The server takes a request that was minutes on its way for one from a slow clock.
      if (lateRequests.length)
        waiting().forEach(entry => Object.assign(entry, { isTimeUnknown: true }));
      for (const deliver of lateRequests.splice(0))
        await Promise.allSettled([deliver(), deliver()]);
    },
    restart: phone.restart,
    kill: async () => {
      breakDisk(true);
      await phone.restart();
      breakDisk(false);
    },
    toggleDisk: () => breakDisk(disk.setMany === setMany),
    setClock: ({ choice }) => {
      waiting().forEach(entry => Object.assign(entry, { isTimeUnknown: true }));
      Object.assign(phone.services.clock, {
        aheadMs: CLOCK_ERRORS_MS[choice % CLOCK_ERRORS_MS.length],
      });
    },
  };

  return {
    phone,
    userId,
    made,
    perform: async (name, details) => {
      const result = await (EVENTS[name] ? EVENTS[name](details) : work(name, details));
      phone
        .select(selectRefusals)
        .forEach(refusal => Object.assign(made.get(refusal.id), { refusal }));
      return result;
    },
    mendDisk: () => breakDisk(false),
  };
};
