import deburr from 'lodash/deburr.js';
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import words from 'lodash/words.js';

import { haversineM, pinOf } from '../geography.js';
import { FAR_M, checkInPointOf } from '../rules/visits.js';

// Wide enough for the scatter of GPS inside one building.
const SAME_SPOT_M = 100;
const DAYS_THAT_AGREE = 3;
const PIN_REASONS = ['far', 'no pin'];

const isPinReason = reason => PIN_REASONS.includes(reason);

const isWithin = (metres, from, to) => Boolean(from && to) && haversineM(from, to) <= metres;

// Coarse fixes agree with each other wherever the phone is: they all give the nearest mast.
const trustedPointOf = visit =>
  visit.state === 'submitted' && !visit.checkInMocked && !(visit.checkInAccuracyM > SAME_SPOT_M)
    ? checkInPointOf(visit)
    : null;

const clinicKeyOf = ({ clinic }) => words(deburr(clinic)).join('').toLowerCase();

const shareClinic = (first, second) =>
  clinicKeyOf(first) && clinicKeyOf(second)
    ? clinicKeyOf(first) === clinicKeyOf(second)
    : isWithin(SAME_SPOT_M, pinOf(first), pinOf(second));

// One of the points rather than their mean, so that the pin lands where someone really stood.
const mostCentral = points =>
  minBy(points, point => sumBy(points, other => haversineM(point, other)));

/**
 * What other check-ins say about a visit that was flagged for its distance. `visits` holds at least
 * those to its physician and those by its representative. Returns null, or one of:
 *
 * - `{ kind: 'sharedSpot', evidence, physicians }`: the spot also served for other clinics.
 * - `{ kind: 'pinMovedSince', evidence }`: the pin now stands near this check-in.
 * - `{ kind: 'wrongPin', evidence, days, spot, explained }`: `explained` are the open visits that a
 *   pin at `spot` would have left unflagged.
 *
 * `evidence` is the other visits that were checked in at the same spot.
 */
export const findFlagCause = (visit, visits, physicianById) => {
  const physician = physicianById(visit.physicianId);
  const here = trustedPointOf(visit);
  if (!physician || !here || !visit.flagReasons.some(isPinReason)) return null;

  const atSpot = visits.filter(
    other => other.id !== visit.id && isWithin(SAME_SPOT_M, here, trustedPointOf(other))
  );

  // A clinic that really stands at the spot is no sign of anything, so only flagged visits count.
  const forOtherClinics = atSpot.filter(({ physicianId, flagReasons }) => {
    const other = physicianId !== physician.id && physicianById(physicianId);
    return other && flagReasons.some(isPinReason) && !shareClinic(physician, other);
  });
  if (forOtherClinics.length) {
    const physicians = uniq(forOtherClinics.map(({ physicianId }) => physicianById(physicianId)));
    return { kind: 'sharedSpot', evidence: forOtherClinics, physicians };
  }

  const evidence = atSpot.filter(({ physicianId }) => physicianId === physician.id);
  if (isWithin(FAR_M, here, pinOf(physician))) return { kind: 'pinMovedSince', evidence };

  const agreeing = [visit, ...evidence];
  const days = uniq(agreeing.map(({ day }) => day)).length;
  if (days < DAYS_THAT_AGREE) return null;

  const spot = mostCentral(agreeing.map(checkInPointOf));
  const explained = visits.filter(
    other =>
      other.physicianId === physician.id &&
      other.flagReview === 'open' &&
      other.flagReasons.every(isPinReason) &&
      isWithin(FAR_M, spot, checkInPointOf(other))
  );
  return { kind: 'wrongPin', evidence, days, spot, explained };
};
