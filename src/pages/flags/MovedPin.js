import { FAR_M } from '@dayround/domain';

import { COLORS, SMALL_GAP } from '../../globalStyles';
import { useNameOf, useSelected } from '../../hooks';
import { counted, fill, flagStrings } from '../../localization';
import { selectRecord } from '../../selectors';
import { formatDistance } from '../../utilities';
import { Column, Notice, PinMap, Type, recordProp } from '../../widgets';
import { PinMoveButtons } from './PinMoveButtons';

/** One of `findLongPinMoves` on a map, and then the decision or the buttons to make it. */
export const MovedPin = ({ move }) => {
  const { from, to, review } = move;
  const userNameOf = useNameOf('user');
  const physician = useSelected(selectRecord, 'physician', move.physicianId);
  const name = userNameOf(move.by);
  const distance = formatDistance(Math.ceil(move.distanceM));

  return (
    <>
      <PinMap
        label={flagStrings.moveMap}
        pins={[
          { ...from, id: 'from', name: flagStrings.oldPin, color: COLORS.secondary },
          { ...to, id: 'to', name: flagStrings.newPin, label: physician.class },
        ]}
        lines={[{ id: 'move', points: [from, to], color: COLORS.warning }]}
        circle={{ ...from, radiusM: FAR_M }}
        height={160}
      />
      <Column gap={SMALL_GAP} isPadded>
        <Type>{counted(flagStrings.movedBy, move.steps, { name, distance })}</Type>
        {review === 'open' ? (
          <PinMoveButtons move={move} physician={physician} />
        ) : (
          <Notice
            message={fill(flagStrings.moveOutcomes[review], { name: userNameOf(move.decidedBy) })}
          />
        )}
      </Column>
    </>
  );
};

MovedPin.propTypes = { move: recordProp.isRequired };
