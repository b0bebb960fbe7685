import { visitLengthMs } from '@dayround/domain';

import { fill, flagStrings } from '../../localization';
import { formatDistance, formatMinutes } from '../../utilities';

const describeLength = visit => {
  const seconds = Math.floor(visitLengthMs(visit) / 1000) % 60;
  const parts = [
    visit.durationMin && formatMinutes(visit.durationMin),
    (seconds || !visit.durationMin) && fill(flagStrings.seconds, { seconds }),
  ];
  return parts.filter(Boolean).join(' ');
};

/** One of a visit's reasons as a sentence, with the figures behind it. */
export const explainReason = (reason, visit) => {
  const hasAccuracy = reason === 'far' && visit.checkInAccuracyM !== null;
  return fill(hasAccuracy ? flagStrings.farWithAccuracy : (flagStrings.reasons[reason] ?? reason), {
    distance: formatDistance(Math.ceil(visit.distanceM)),
    accuracy: formatDistance(visit.checkInAccuracyM),
    length: describeLength(visit),
  });
};

const PHYSICIANS_NAMED = 3;

/** What `findFlagCause` found, as a sentence. */
export const explainCause = ({ kind, days, physicians = [] }) => {
  const count = physicians.length - PHYSICIANS_NAMED;
  const names = physicians
    .slice(0, PHYSICIANS_NAMED)
    .map(({ name }) => name)
    .join(', ');
  return fill(flagStrings.causes[kind], {
    days,
    names: count > 0 ? fill(flagStrings.andMore, { names, count }) : names,
  });
};
