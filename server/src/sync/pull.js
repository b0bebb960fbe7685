import { DEFINITIONS, dayIn, historyWindowOn, toIso } from '@dayround/domain';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import max from 'lodash/max.js';
import maxBy from 'lodash/maxBy.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';

import { decodeView, encodeView, entitlementOf, isForgotten, wasRestoredSince } from './cursor.js';

const bodyFor = viewer => entry => {
  const { redact } = DEFINITIONS[entry.type];
  return redact ? JSON.stringify(redact(JSON.parse(entry.body), viewer)) : entry.body;
};

// Bodies are stored as JSON, so a page is joined together rather than parsed and written again.
// Sorted, they compress better.
const pageAsJson = (entries, viewer, rest) => {
  const [present, absent] = partition(entries, 'body').map(part => groupBy(part, 'type'));
  const records = Object.keys(present).map(
    type => `"${type}":[${present[type].map(bodyFor(viewer)).sort()}]`
  );
  // A record that moved between two of the viewer's audiences left one, but is not removed.
  const removed = mapValues(absent, (ofType, type) => {
    const stillSeen = new Set(present[type]?.map(({ recordId }) => recordId));
    return uniq(ofType.map(({ recordId }) => recordId)).filter(id => !stillSeen.has(id));
  });
  return `{"records":{${records}},${JSON.stringify({ removed, ...rest }).slice(1)}`;
};

/** Where a pull goes on from, or `reset` if what the phone holds cannot be brought up to date. */
const resumeFrom = async (services, clock, query, current) => {
  const fromTheStart = { since: 0, baseline: clock.stamp };
  if (!query.since && !query.seen) return fromTheStart;

  const now = services.clock.now();
  const since = Date.parse(query.since);
  const held = query.view ? decodeView(query.view) : current;
  // Without a view, `since` may be any time rather than one that was issued.
  const pulledUpTo = query.view ? Math.max(since, held.baseline) : undefined;
  const restored = await wasRestoredSince(
    services,
    clock,
    max([pulledUpTo, Date.parse(query.seen)])
  );
  const reset =
    restored ||
    held.entitlement !== current.entitlement ||
    held.keptFrom > current.keptFrom ||
    since > Math.max(clock.stamp, now) ||
    isForgotten(clock, pulledUpTo, now);
  return reset || !query.since
    ? { ...fromTheStart, reset, restored }
    : { since, baseline: held.baseline };
};

/** Answers `GET /sync`, as JSON text. */
export const pull = async (services, { viewer, setup, clock }, query) => {
  const now = services.clock.now();
  const keepFrom = historyWindowOn(setup.all('cycle'), dayIn(now, viewer.company.timeZone));
  const current = { entitlement: entitlementOf(viewer), baseline: 0, keptFrom: keepFrom.cycles };
  const {
    since,
    baseline,
    reset = false,
    restored,
  } = await resumeFrom(services, clock, query, current);

  const entries =
    since >= clock.stamp
      ? []
      : await services.store.changesSince({
          companyId: clock.companyId,
          audiences: [...viewer.carriedAudiences],
          since,
          until: clock.stamp,
          baseline,
          keepFrom: mapValues(DEFINITIONS, ({ window }) => keepFrom[window]),
          limit: query.limit,
        });

  const until = entries.length >= query.limit ? maxBy(entries, 'stamp').stamp : clock.stamp;
  return pageAsJson(entries, viewer, {
    until: toIso(until),
    view: encodeView({ ...current, baseline }),
    more: until < clock.stamp,
    reset,
    ...(restored && { restored }),
    keepFrom,
    now: toIso(now),
  });
};
