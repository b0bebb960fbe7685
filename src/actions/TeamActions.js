import { RecordActions } from './RecordActions';

/** Moves a pin to where the check-ins agree, and accepts the visits that this explains. */
const correctPin = (physicianId, { spot, explained }, reviewNote) =>
  RecordActions.saveAll([
    { type: 'physician', id: physicianId, fields: spot },
    ...explained.map(({ id }) => ({
      type: 'visit',
      id,
      fields: { flagReview: 'accepted', reviewNote },
    })),
  ]);

const keepPinMove = ({ physicianId, at }) =>
  RecordActions.update('physician', physicianId, { keepPinMove: at });

const undoPinMove = ({ physicianId, at }) =>
  RecordActions.update('physician', physicianId, { undoPinMove: at });

export const TeamActions = { correctPin, keepPinMove, undoPinMove };
