import {
  DEFINITIONS,
  MINUTE_MS,
  RECORD_TYPES,
  clockCorrection,
  hasAgedOut,
} from '@dayround/domain';
import isEqual from 'lodash/isEqual';

import { SyncActions } from '../actions';
import { selectClockOffset, selectCopiesWorld, selectCursor, selectIsReady } from '../selectors';
import { createPageReader } from './pageReader';

const agedOutIds = (state, keepFrom) => {
  const world = selectCopiesWorld(state);
  const idsOf = type =>
    world
      .all(type)
      .filter(record => hasAgedOut(type, record, keepFrom, world))
      .map(({ id }) => id);
  return Object.fromEntries(
    RECORD_TYPES.filter(type => DEFINITIONS[type].window).map(type => [type, idsOf(type)])
  );
};

/** Returns a function that brings the copies up to date. */
export const createPull = ({ store, api, clock, signal }) => {
  const readPages = createPageReader({ store, api, clock, signal });
  // The pages of a reset wait here for the last one, so that nobody works from half a territory.
  let staged = [];

  const position = () => {
    const last = staged.at(-1);
    return last ? { since: last.until, view: last.view } : selectCursor(store.getState());
  };

  const cursorAfter = ({ until, view, more, now }) => {
    const serverMs = Date.parse(now);
    const knownOffset = selectClockOffset(store.getState());
    const hasClockMoved = clockCorrection(clock.now() + knownOffset, serverMs) !== 0;
    const { seen } = selectCursor(store.getState());
    return {
      since: until,
      view,
      seen: seen > until ? seen : until,
      clockOffset: hasClockMoved ? clockCorrection(clock.now(), serverMs) : knownOffset,
      // To the minute, as it is shown, so that most empty polls write nothing.
      ...(!more && { syncedAt: serverMs - (serverMs % MINUTE_MS) }),
    };
  };

  const takeIn = page => {
    if (page.restored) store.dispatch(SyncActions.restoreNoticed());
    staged = page.startsOver ? [page] : [...staged, page];
    const { startsOver } = staged[0];
    if (startsOver && page.more && selectIsReady(store.getState())) return;

    const { keepFrom } = page;
    const hasWindowMoved =
      !startsOver && !isEqual(keepFrom, selectCursor(store.getState()).keepFrom);
    store.dispatch(
      SyncActions.pulled({ pages: staged, startsOver, cursor: { ...cursorAfter(page), keepFrom } })
    );
    staged = [];
    if (hasWindowMoved) store.dispatch(SyncActions.agedOut(agedOutIds(store.getState(), keepFrom)));
  };

  return () => readPages(position, takeIn);
};
