import { isCounted } from '@dayround/domain';

import { dashboardStrings, fill } from '../../localization';
import { formatFullDay, formatNumber, formatPercent, formatShortDay } from '../../utilities';

/** Fills a string's `{part}`, `{whole}` and `{ratio}` from a figure. */
export const fillFraction = (template, { part, whole, ratio }) =>
  fill(template, {
    part: formatNumber(part),
    whole: formatNumber(whole),
    ratio: formatPercent(ratio),
  });

/** What a screen reader says in place of a chart or a bare number. */
export const spoken = (name, ...values) =>
  fill(dashboardStrings.spoken, { name, value: values.filter(Boolean).join(', ') });

export const classNameOf = name => fill(dashboardStrings.className, { name });

export const lineNameOf = line => line || dashboardStrings.noLine;

export const daysOf = ({ start, end }) =>
  fill(dashboardStrings.cycleDays, { start: formatShortDay(start), end: formatFullDay(end) });

/** For a Select: the latest first, each with its days. */
export const cycleOptionsOf = cycles =>
  cycles.map(cycle => ({ ...cycle, detail: daysOf(cycle) })).reverse();

export const weekNameOf = start => fill(dashboardStrings.weekOf, { day: formatShortDay(start) });

const TONE_OF_OUTCOME = {
  rated1: 'danger',
  rated2: 'accent',
  rated3: 'neutral',
  rated4: 'info',
  rated5: 'info',
  planned: 'info',
  awaitingApproval: 'warning',
  awaitingReview: 'warning',
  belowFrequency: 'warning',
  overdue: 'warning',
  unsubmitted: 'warning',
  missed: 'danger',
  rejected: 'danger',
};

export const toneOfOutcome = outcome =>
  TONE_OF_OUTCOME[outcome] ?? (isCounted(outcome) ? 'success' : 'neutral');
