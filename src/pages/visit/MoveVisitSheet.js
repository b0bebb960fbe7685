import { NOT_MET_REASONS, addDays, eachDay, weekdayOf } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { VisitActions } from '../../actions';
import { useAttempt, useSelected, useToast, useToday } from '../../hooks';
import { fill, visitStrings } from '../../localization';
import { selectCompany } from '../../selectors';
import { formatDay } from '../../utilities';
import { Button, Field, Notice, SegmentBar, Select, Sheet, recordProp } from '../../widgets';

const DAYS_OFFERED = 11;
const REASONS = NOT_MET_REASONS.map(id => ({ id, name: visitStrings.notMetReasons[id] }));

/** Moves a visit to another day. With `isNotMet` it also records the attempt and its reason. */
export const MoveVisitSheet = ({ visit, isNotMet = false, onClose }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const today = useToday();
  const { workingDays } = useSelected(selectCompany);
  const days = eachDay(addDays(today, isNotMet ? 1 : 0), addDays(today, DAYS_OFFERED))
    .filter(id => id !== visit.day && workingDays.includes(weekdayOf(id)))
    .map(id => ({ id, name: formatDay(id) }));
  const [day, setDay] = useState(days[0].id);
  const [reason, setReason] = useState(REASONS[0].id);

  const [move, isMoving] = useAttempt(async () => {
    await dispatch(
      isNotMet ? VisitActions.recordNotMet(visit, reason, day) : VisitActions.move(visit, day)
    );
    onClose();
    navigation.goBack();
    toast({ message: fill(visitStrings.moved, { day: formatDay(day) }) });
  });

  return (
    <Sheet
      title={isNotMet ? visitStrings.notMet : visitStrings.moveTitle}
      onClose={onClose}
      actions={
        <Button
          label={fill(visitStrings.moveTo, { day: formatDay(day) })}
          kind="filled"
          fills
          isBusy={isMoving}
          onPress={move}
        />
      }
    >
      {isNotMet && (
        <Field label={visitStrings.notMetWhy}>
          <SegmentBar
            label={visitStrings.notMetWhy}
            options={REASONS}
            value={reason}
            onChange={setReason}
          />
        </Field>
      )}
      <Select label={visitStrings.newDay} options={days} value={day} onChange={setDay} />
      {visit.products.length > 0 && <Notice tone="warning" message={visitStrings.notMetClears} />}
    </Sheet>
  );
};

MoveVisitSheet.propTypes = {
  visit: recordProp.isRequired,
  isNotMet: PropTypes.bool,
  onClose: PropTypes.func.isRequired,
};
