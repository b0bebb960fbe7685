import { DEFINITIONS, dayIn, historyWindowOn, toIso } from '@dayround/domain';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';

import { decodeView, encodeView, entitlementOf, wasRestoredSince } from './cursor.js';

const bodyFor = viewer => entry => {
  const { redact } = DEFINITIONS[entry.type];
  return redact ? JSON.stringify(redact(JSON.parse(entry.body), viewer)) : entry.body;
};

// Bodies are stored as JSON, so a page is joined together rather than parsed and written again.
const pageAsJson = (entries, viewer, rest) => {
  const [present, absent] = partition(entries, 'body').map(part => groupBy(part, 'type'));
  const records = Object.keys(present).map(
    type => `"${type}":[${present[type].map(bodyFor(viewer))}]`
  );
  // A record that moved between two of the viewer's audiences left one, but is not removed.
  const removed = mapValues(absent, (ofType, type) => {
    const stillSeen = new Set(present[type]?.map(({ recordId }) => recordId));
    return uniq(ofType.map(({ recordId }) => recordId)).filter(id => !stillSeen.has(id));
  });
  return `{"records":{${records}},${JSON.stringify({ removed, ...rest }).slice(1)}`;
};

/** Answers `GET /sync`, as JSON text. */
export const pull = async ({ store, clock: time }, { viewer, setup, clock }, query) => {
  const now = time.now();
  const keepFrom = historyWindowOn(setup.all('cycle'), dayIn(now, viewer.company.timeZone));
  const current = { entitlement: entitlementOf(viewer), baseline: 0, keptFrom: keepFrom.cycles };
  const held = query.view ? decodeView(query.view) : current;

  const restored = await wasRestoredSince(store, clock, query.seen ?? (query.view && query.since));
  const isOutdated =
    restored || held.entitlement !== current.entitlement || held.keptFrom > current.keptFrom;
  const reset =
    Boolean(query.since) && (isOutdated || Date.parse(query.since) > Math.max(clock.stamp, now));
  const startsOver = reset || !query.since;
  const since = startsOver ? 0 : Date.parse(query.since);
  const baseline = startsOver ? clock.stamp : held.baseline;

  const entries =
    since >= clock.stamp
      ? []
      : await store.changesSince({
          companyId: clock.companyId,
          audiences: [...viewer.carriedAudiences],
          since,
          until: clock.stamp,
          baseline,
          keepFrom: mapValues(DEFINITIONS, ({ window }) => keepFrom[window]),
          limit: query.limit,
        });

  const until = entries.length >= query.limit ? entries.at(-1).stamp : clock.stamp;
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
