import memoize from 'lodash/memoize.js';

import { daysBetween } from '../dates.js';
import { LIMITS } from '../limits.js';
import { OUTCOMES, isCounted } from './outcomes.js';
import { coverage, frequency, share } from './physicianListings.js';
import { keyOfName } from './tallies.js';
import { orders, ratings, visits } from './workListings.js';

// A listing is `(frame, subject, list)`. It returns a tally that finishes with the figure itself,
// and calls `list(outcome, describe)` for each thing that it counts or leaves out.
const LISTINGS = { coverage, frequency, share, visits, orders, ratings };

export const FIGURES = Object.keys(LISTINGS);

const SPARE_ROWS = 1000;

// Comments come first and what was left out goes by reason; then the newest.
const ranksIn = cycle => {
  const ageOf = memoize(day => (day ? daysBetween(day, cycle.end) : 0));
  return ({ outcome, comment, day }) => {
    const reason = isCounted(outcome) ? 0 : OUTCOMES.indexOf(outcome);
    return ((comment ? 0 : OUTCOMES.length) + reason) * LIMITS.cycleDays + ageOf(day);
  };
};

const byRankAndName = (first, second) =>
  first.rank - second.rank || (first.nameKey < second.nameKey ? -1 : 1);

/**
 * A tally of what lies behind one `figure`, about a `class`, `productId`, `line` or `week`. It gives
 * the figure's `total`, the `counts` by outcome, and a page of the `rows` that `show` asks for:
 * 'counted', 'leftOut' or one outcome. It holds little more than the rows up to that page.
 */
export const startExplanation = (
  frame,
  { figure, show = 'counted', offset = 0, limit = Infinity, ...subject }
) => {
  const end = offset + limit;
  const rankOf = ranksIn(frame.cycle);
  const counts = {};
  let shownCount = 0;
  let kept = [];
  let lastRank = Infinity;

  const dropLaterPages = () => {
    kept = kept.sort(byRankAndName).slice(0, end);
    lastRank = kept.at(-1)?.rank;
  };

  const list = (outcome, describe) => {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
    if (show !== outcome && show !== (isCounted(outcome) ? 'counted' : 'leftOut')) return;
    shownCount += 1;
    const row = Object.assign(describe(), { outcome });
    const rank = rankOf(row);
    if (rank > lastRank) return;
    kept.push({ row, rank, nameKey: `${keyOfName(row.name ?? '')}\n${row.id}` });
    if (kept.length > end + SPARE_ROWS) dropLaterPages();
  };

  const { take, finish } = LISTINGS[figure](frame, subject, list);
  return {
    take,
    finish: () => {
      const total = finish();
      dropLaterPages();
      return {
        total,
        counts,
        rows: kept.slice(offset).map(({ row }) => row),
        nextOffset: shownCount > end ? end : null,
      };
    },
  };
};
