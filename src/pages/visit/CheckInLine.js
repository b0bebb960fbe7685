import { FAR_M, MINUTE_MS } from '@dayround/domain';

import { TONES } from '../../globalStyles';
import { useClock } from '../../hooks';
import { fill, visitStrings } from '../../localization';
import {
  formatDateTime,
  formatDistance,
  formatMinutes,
  formatTime,
  joinParts,
} from '../../utilities';
import { Icon, Row, Type, recordProp } from '../../widgets';

const describe = ({ state, checkInAt, distanceM, durationMin }, nowMs) => {
  const isDone = state === 'submitted';
  const minutesSince = Math.floor((nowMs - Date.parse(checkInAt)) / MINUTE_MS);
  return joinParts(
    fill(visitStrings.checkedIn, { time: (isDone ? formatDateTime : formatTime)(checkInAt) }),
    distanceM !== null &&
      fill(visitStrings.away, { distance: formatDistance(Math.ceil(distanceM)) }),
    isDone
      ? formatMinutes(durationMin)
      : minutesSince > 0 && fill(visitStrings.ago, { duration: formatMinutes(minutesSince) })
  );
};

/** When and where a visit was checked in to, marked by whether that was at the pin. */
export const CheckInLine = ({ visit }) => {
  const words = useClock(now => describe(visit, now));
  const isAtPin = visit.distanceM !== null && visit.distanceM <= FAR_M && !visit.checkInMocked;
  const tone = isAtPin ? 'success' : 'warning';
  return (
    <Row gap={6}>
      <Icon
        name={isAtPin ? 'circle-check' : 'triangle-alert'}
        size={16}
        color={TONES[tone].color}
      />
      <Type tone={tone} fills>
        {words}
      </Type>
    </Row>
  );
};

CheckInLine.propTypes = { visit: recordProp.isRequired };
