import { MINUTE_MS } from '@dayround/domain';

import { SyncActions } from '../../actions';
import { alertStrings, counted } from '../../localization';
import { selectIsOffline, selectRecord } from '../../selectors';
import { joinParts } from '../../utilities';
import { listen } from './listen';

// The app writes these by itself, so they are no news to the user.
const BOOKKEEPING_TYPES = ['thread', 'threadRead'];
const MOST_SEPARATE_DECISIONS = 3;

const DECIDED_TYPES = {
  orderRequest: order => ({
    title: alertStrings.decisions[order.kind][order.status],
    body: joinParts(order.customerName, order.history.at(-1)?.note),
    params: { orderId: order.id },
  }),
  cyclePlan: ({ status, managerNote, repId, cycleId }, state) => ({
    title: alertStrings.decisions.plan[status],
    body: joinParts(selectRecord(state, 'cycle', cycleId)?.name, managerNote),
    params: { repId, cycleId },
  }),
  visit: visit => ({
    title: alertStrings.decisions.visit[visit.flagReview],
    body: joinParts(visit.physicianName, visit.reviewNote),
    params: { visitId: visit.id },
  }),
};

/** An alert if a record from the server holds a decision on the user's work that its copy lacks. */
const decisionIn = (type, record, before) => {
  const copy = DECIDED_TYPES[type] && before.database[type].get(record?.id);
  if (!copy || record.repId !== before.userId) return [];
  const { title, body, params } = DECIDED_TYPES[type](record, before);
  const isNew = title && title !== DECIDED_TYPES[type](copy, before).title;
  return isNew ? [{ id: record.id, title, body, subject: { type, params } }] : [];
};

const summary = (id, count, body, subject = { type: 'sync' }) =>
  count ? [{ id, title: counted(alertStrings[id], count), body, subject }] : [];

const alertsFor = ({ deliveredIds, refusals, decisions }) => [
  ...summary('delivered', deliveredIds.size, alertStrings.deliveredDetail),
  ...summary('refused', refusals.length, refusals[0]?.message),
  ...(decisions.length > MOST_SEPARATE_DECISIONS
    ? summary(
        'decided',
        decisions.length,
        joinParts(...new Set(decisions.map(({ title }) => title))),
        {}
      )
    : decisions),
];

const nothingYet = () => ({ deliveredIds: new Set(), refusals: [], decisions: [] });

/** After a sync, tells of offline work delivered, changes refused and decisions made. */
export const alertOnSyncResults = ({ store, services: { alerts, clock } }) => {
  let results = nothingYet();

  const noteOutcome = ({ change, error, record }, before) => {
    if (BOOKKEEPING_TYPES.includes(change.type)) return;
    const hadToWait = selectIsOffline(before) || clock.now() - Date.parse(change.at) > MINUTE_MS;
    if (error) results.refusals.push(error);
    else if (hadToWait && !change.isResent) results.deliveredIds.add(change.recordId);
    results.decisions.push(...decisionIn(change.type, record, before));
  };

  return listen(store, {
    [SyncActions.pushed]: ({ outcomes }, before) =>
      outcomes.forEach(outcome => noteOutcome(outcome, before)),
    [SyncActions.pulled]: ({ pages }, before) =>
      Object.keys(DECIDED_TYPES).forEach(type => {
        const pulled = pages.flatMap(({ records }) => records[type] ?? []);
        results.decisions.push(...pulled.flatMap(record => decisionIn(type, record, before)));
      }),
    [SyncActions.finished]: () => {
      alertsFor(results).forEach(alert => alerts.show({ ...alert, channel: 'sync' }));
      results = nothingYet();
    },
  });
};
