import memoize from 'lodash/memoize.js';

import { daysBetween } from '../dates.js';
import { OUTCOMES, isCounted } from './outcomes.js';
import { coverage, frequency, share } from './physicianListings.js';
import { keyOfName } from './tallies.js';
import { orders, ratings, visits } from './workListings.js';

// A listing is `(frame, subject, list)`. It returns a tally that finishes with the figure itself,
// and calls `list(outcome, describe)` for each thing that it counts or leaves out.
const LISTINGS = { coverage, frequency, share, visits, orders, ratings };

export const FIGURES = Object.keys(LISTINGS);

const SPARE_ROWS = 1000;

const digits = number => String(number).padStart(3, '0');

// Comments come first and what was left out goes by reason; then the newest, and then by name.
const sortKeysIn = cycle => {
  const ageOf = memoize(day => digits(daysBetween(day, cycle.end)));
  return ({ id, outcome, comment, day, name }) => {
    const group = `${comment ? 0 : 1}${isCounted(outcome) ? '' : digits(OUTCOMES.indexOf(outcome))}`;
    return `${group}${day ? ageOf(day) : ''}${keyOfName(name ?? '')}\n${id}`;
  };
};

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
  const sortKeyOf = sortKeysIn(frame.cycle);
  const counts = {};
  let shownCount = 0;
  let kept = [];
  let lastKey = null;

  const dropLaterPages = () => {
    kept = kept.sort((first, second) => (first.key < second.key ? -1 : 1)).slice(0, end);
    lastKey = kept[end - 1]?.key;
  };

  const list = (outcome, describe) => {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
    if (show !== outcome && show !== (isCounted(outcome) ? 'counted' : 'leftOut')) return;
    shownCount += 1;
    const row = Object.assign(describe(), { outcome });
    const key = sortKeyOf(row);
    if (!lastKey || key < lastKey) kept.push({ key, row });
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
