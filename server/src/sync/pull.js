import { DEFINITIONS, dayIn, historyWindowOn, toIso } from '@dayround/domain';
import mapValues from 'lodash/mapValues.js';
import max from 'lodash/max.js';
import maxBy from 'lodash/maxBy.js';

import { decodeView, encodeView, entitlementOf, isForgotten, wasRestoredSince } from './cursor.js';
import { pageAsJson } from './pageAsJson.js';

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

/** Answers `GET /sync` with its `json`, and where any `next` page starts. */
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

  const lastStamp = entries.length >= query.limit ? maxBy(entries, 'stamp').stamp : clock.stamp;
  const more = lastStamp < clock.stamp;
  const until = toIso(lastStamp);
  const view = encodeView({ ...current, baseline });
  return {
    json: pageAsJson(entries, viewer, {
      until,
      view,
      more,
      reset,
      ...(restored && { restored }),
      keepFrom,
      now: toIso(now),
    }),
    // After a restore the next request needs another `seen`, which only this page's body tells.
    next: more && !restored && `${until} ${view}`,
  };
};
