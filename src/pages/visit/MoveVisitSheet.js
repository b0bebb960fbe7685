import { NOT_MET_REASONS, addDays } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { PlanActions, VisitActions } from '../../actions';
import { COLORS } from '../../globalStyles';
import { useAttempt, useToast, useToday } from '../../hooks';
import { counted, fill, planStrings, visitStrings } from '../../localization';
import { selectNewDays } from '../../selectors';
import { formatDay, formatDistance, joinParts } from '../../utilities';
import {
  Button,
  Card,
  Field,
  FirstFew,
  Icon,
  ListRow,
  Notice,
  SegmentField,
  Sheet,
  recordProp,
} from '../../widgets';

const REASONS = NOT_MET_REASONS.map(id => ({ id, name: visitStrings.notMetReasons[id] }));

const optionOf = ({ day, load, addedM, isClose, isCrowded }, rank) => ({
  id: day,
  name: formatDay(day),
  warns: isClose || isCrowded,
  detail: joinParts(
    rank === 0 && planStrings.bestDay,
    counted(planStrings.visits, load),
    addedM < 1
      ? planStrings.onTheWay
      : fill(planStrings.addsDistance, { distance: formatDistance(addedM) }),
    isClose && planStrings.closeToAnother,
    isCrowded && planStrings.fullDay
  ),
});

/** Moves a visit, to its best new day at first. With `isNotMet` it also records the attempt. */
export const MoveVisitSheet = ({ visit, isNotMet = false, onClose }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const store = useStore();
  const toast = useToast();
  const from = addDays(useToday(), isNotMet ? 1 : 0);
  // Worked out once, so that a sync cannot change the choices under the user's thumb.
  const [ranked] = useState(() =>
    selectNewDays(store.getState(), visit, { from, mayLeavePlan: isNotMet }).map(optionOf)
  );
  const [day, setDay] = useState(ranked[0]?.id);
  const [reason, setReason] = useState(REASONS[0].id);
  const chosen = ranked.find(({ id }) => id === day);

  const [move, isMoving] = useAttempt(async () => {
    if (isNotMet) await dispatch(VisitActions.recordNotMet(visit, reason, day));
    dispatch(PlanActions.moveVisit(visit.id, day));
    onClose();
    navigation.goBack();
    toast({ message: fill(visitStrings.moved, { day: chosen.name }) });
  });

  const renderDay = ({ id, name, detail, warns }, index) => (
    <ListRow
      key={id}
      index={index}
      title={name}
      subtitle={detail}
      isChosen={id === day}
      onPress={() => setDay(id)}
    >
      {warns && <Icon name="triangle-alert" color={COLORS.warning} />}
    </ListRow>
  );

  const title = isNotMet ? visitStrings.notMet : visitStrings.moveTitle;
  if (!chosen) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Notice tone="warning" message={planStrings.noOtherDay} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <Button
          label={fill(visitStrings.moveTo, { day: chosen.name })}
          kind="filled"
          fills
          isBusy={isMoving}
          onPress={move}
        />
      }
    >
      {visit.products.length > 0 && <Notice tone="warning" message={visitStrings.notMetClears} />}
      {isNotMet && (
        <SegmentField
          label={visitStrings.notMetWhy}
          options={REASONS}
          value={reason}
          onChange={setReason}
        />
      )}
      <Field label={visitStrings.newDay}>
        <Card isFlush>
          <FirstFew items={ranked} renderItem={renderDay} />
        </Card>
      </Field>
    </Sheet>
  );
};

MoveVisitSheet.propTypes = {
  visit: recordProp.isRequired,
  isNotMet: PropTypes.bool,
  onClose: PropTypes.func.isRequired,
};
