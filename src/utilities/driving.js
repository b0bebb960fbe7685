import { drivingMinutes } from '@dayround/domain';

import { fill, routeStrings } from '../localization';
import { formatDistance, formatMinutes } from './formats';

/** Fills a string's `{distance}` and `{time}`: by default, "14.2 km, 39 min". */
export const formatDriving = (distanceM, template = routeStrings.driving) =>
  fill(template, {
    distance: formatDistance(distanceM),
    time: formatMinutes(drivingMinutes(distanceM)),
  });

/** The same with "about", or nothing where there is no driving. */
export const formatEstimate = distanceM =>
  distanceM ? formatDriving(distanceM, routeStrings.about) : undefined;
