import { fill, shareStrings } from '../../localization';
import { formatNumber, formatPercent } from '../../utilities';

/** "30 of 120" */
export const describeCounts = ({ ownRx, categoryRx }) =>
  fill(shareStrings.counts, { own: formatNumber(ownRx), category: formatNumber(categoryRx) });

/** "25%", or a dash for counts that make no share. */
export const describeShare = ({ ownRx, categoryRx }) => {
  const isShare = [ownRx, categoryRx].every(Number.isInteger) && ownRx >= 0 && ownRx <= categoryRx;
  return formatPercent(isShare ? ownRx / categoryRx : null);
};
