import PropTypes from 'prop-types';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { PlanActions } from '../../actions';
import { useAttempt, useNameOf, useSelected } from '../../hooks';
import { fill, planStrings } from '../../localization';
import { selectMe } from '../../selectors';
import { Button, NoteSheet, Notice, PageFrame } from '../../widgets';
import { DaySheet } from './DaySheet';
import { PlanCalendar } from './PlanCalendar';
import { PlanList } from './PlanList';
import { planProp } from './planProp';
import { useCalendarPage } from './useCalendarPage';

/** A plan to read. Once it is sent, a manager decides on it here, or its author withdraws it. */
export const PlanReview = ({ plan, cyclePicker }) => {
  const dispatch = useDispatch();
  const page = useCalendarPage(plan);
  const name = useNameOf('user')(plan.repId);
  const isMine = useSelected(selectMe).id === plan.repId;
  const isSent = plan.status === 'submitted';
  const [openDay, setOpenDay] = useState(null);
  const [isReturning, setIsReturning] = useState(false);

  const decide = (status, note) => dispatch(PlanActions.decide(plan.record.id, status, note));
  const [approve] = useAttempt(() => decide('approved'));
  const [withdraw] = useAttempt(() => dispatch(PlanActions.save(plan.cycle, { status: 'draft' })));

  const message = plan.record
    ? isMine && isSent && planStrings.awaitingDecision
    : fill(planStrings.noPlanYet, { name });
  const actions = isMine ? (
    <Button label={planStrings.withdraw} icon="undo-2" fills onPress={withdraw} />
  ) : (
    <>
      <Button label={planStrings.return} fills onPress={() => setIsReturning(true)} />
      <Button label={planStrings.approve} kind="filled" fills onPress={approve} />
    </>
  );
  return (
    <PageFrame
      scrolls={false}
      toolbar={
        <PlanCalendar plan={plan} page={page} cyclePicker={cyclePicker} onDayPress={setOpenDay} />
      }
      actions={isSent && actions}
    >
      <PlanList plan={plan} notice={message && <Notice message={message} />} />
      {openDay && <DaySheet plan={plan} day={openDay} onClose={() => setOpenDay(null)} />}
      {isReturning && (
        <NoteSheet
          title={planStrings.returnTitle}
          label={planStrings.returnNote}
          confirmLabel={planStrings.returnConfirm}
          onConfirm={note => decide('returned', note)}
          onClose={() => setIsReturning(false)}
        />
      )}
    </PageFrame>
  );
};

PlanReview.propTypes = { plan: planProp.isRequired, cyclePicker: PropTypes.node };
