import { FAR_M } from '@dayround/domain';
import PropTypes from 'prop-types';

import { COLORS, SMALL_GAP } from '../../globalStyles';
import { useNameOf, useSelected } from '../../hooks';
import { counted, fill, flagStrings } from '../../localization';
import { selectRecord } from '../../selectors';
import { formatDateTime, formatDistance, joinParts } from '../../utilities';
import { Column, Notice, PinMap, Tag, Type, recordProp } from '../../widgets';
import { FoldingRow } from './FoldingRow';
import { PinMoveButtons } from './PinMoveButtons';

/** One of `findLongPinMoves` in the queue. Other props go to FoldingRow. */
export const MovedPin = ({ move, isPaused, onDecided, ...rowProps }) => {
  const { from, to, review } = move;
  const userNameOf = useNameOf('user');
  const physician = useSelected(selectRecord, 'physician', move.physicianId);
  const name = userNameOf(move.by);
  const distance = formatDistance(Math.ceil(move.distanceM));

  return (
    <FoldingRow
      title={physician.name}
      subtitle={joinParts(name, formatDateTime(move.endedAt))}
      tags={<Tag label={flagStrings.pinMoved} tone="warning" />}
      {...rowProps}
    >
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
          <PinMoveButtons
            move={move}
            physician={physician}
            disabled={isPaused}
            onDecided={onDecided}
          />
        ) : (
          <Notice
            message={fill(flagStrings.moveOutcomes[review], { name: userNameOf(move.decidedBy) })}
          />
        )}
      </Column>
    </FoldingRow>
  );
};

MovedPin.propTypes = {
  move: recordProp.isRequired,
  isPaused: PropTypes.bool.isRequired,
  onDecided: PropTypes.func.isRequired,
};
