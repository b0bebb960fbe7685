import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import omit from 'lodash/omit.js';

import { digest } from '../../server/src/digest.js';
import { selectOutbox } from '../../src/selectors';
import { phoneViewOf, serverViewFor } from '../support/convergence.js';

// A Submitted visit also follows its physician from one territory to another.
const MAY_CHANGE = [
  'flagReview',
  'reviewNote',
  'reviewedBy',
  'reviewedAt',
  'territoryId',
  'updatedAt',
];

const TEXT_FIELDS = {
  visit: 'nextSteps',
  orderRequest: 'note',
  message: 'text',
  competitorNews: 'text',
};

const phonesEqualTheServer = async (backend, actors) => {
  for (const { phone, userId } of actors) {
    expect(phone.select(selectOutbox)).toEqual([]);
    expect(phoneViewOf(phone)).toEqual(await serverViewFor(backend, userId));
  }
};

const outcomesOf = (actors, writes) => {
  const receipts = groupBy(
    writes.filter(({ type }) => type === 'receipt'),
    'id'
  );
  return actors.flatMap(({ userId, made }) =>
    [...made.values()].map(entry => ({
      ...entry,
      timesApplied: (receipts[digest(userId, entry.change.id)] ?? []).filter(
        ({ record }) => record.status === 200
      ).length,
    }))
  );
};

const savedChangesLandOnceOrAreShown = outcomes =>
  outcomes
    .filter(({ isSaved }) => isSaved)
    .forEach(outcome => expect(outcome).toMatchObject({ timesApplied: outcome.refusal ? 0 : 1 }));

// Only a report that the same person already submitted from their other phone may be turned down.
const fieldWorkIsStoredOnce = async ({ store }, outcomes) => {
  for (const [type, field] of Object.entries(TEXT_FIELDS)) {
    const stored = countBy(await store.find(type, {}), field);
    outcomes
      .filter(({ change, isSaved }) => isSaved && change.type === type && change.fields?.[field])
      .filter(
        ({ change, refusal }) =>
          (type !== 'visit' || change.fields.state) && refusal?.error.code !== 'alreadySubmitted'
      )
      .forEach(({ change, refusal }) =>
        expect({ change, error: refusal?.error, stored: stored[change.fields[field]] }).toEqual({
          change,
          stored: 1,
        })
      );
  }
};

const theLastWriterWins = async ({ store }, outcomes) => {
  const edits = groupBy(
    outcomes.filter(({ change, timesApplied }) => timesApplied && change.fields?.clinic),
    'change.recordId'
  );
  for (const { id, clinic } of await store.find('physician', { id: Object.keys(edits) })) {
    // A phone's edits to a record keep their order, so one of unknown time can carry the rest.
    if (!outcomes.some(({ change, isTimeUnknown }) => isTimeUnknown && change.recordId === id))
      expect(clinic).toBe(maxBy(edits[id], 'step').change.fields.clinic);
  }
};

const submittedVisitsStayAsTheyWere = writes => {
  const submitted = new Map();
  writes
    .filter(({ type }) => type === 'visit')
    .forEach(({ id, record }) => {
      if (submitted.has(id)) expect(omit(record, MAY_CHANGE)).toEqual(submitted.get(id));
      else if (record?.state === 'submitted') submitted.set(id, omit(record, MAY_CHANGE));
    });
};

/** What must hold once every phone has synced, given all that the server ever committed. */
export const expectPromisesKept = async (backend, actors, writes) => {
  const outcomes = outcomesOf(actors, writes);
  await phonesEqualTheServer(backend, actors);
  savedChangesLandOnceOrAreShown(outcomes);
  await fieldWorkIsStoredOnce(backend, outcomes);
  await theLastWriterWins(backend, outcomes);
  submittedVisitsStayAsTheyWere(writes);
};
