import { useNavigation, usePreventRemove } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { useSelected } from '../../hooks';
import { counted, generalStrings, planStrings } from '../../localization';
import { selectPlan } from '../../selectors';
import { formatDay, joinParts } from '../../utilities';
import { Button, ConfirmSheet, PageFrame, PhysicianRow } from '../../widgets';
import { DaySheet } from './DaySheet';
import { PlanCalendar } from './PlanCalendar';
import { PlanList } from './PlanList';
import { PlannedNotice } from './PlannedNotice';
import { planProp } from './planProp';
import { useCalendarPage } from './useCalendarPage';

const renderStop = ({ visit, physician }, index) => (
  <PhysicianRow
    physician={physician}
    index={index}
    subtitle={joinParts(formatDay(visit.day), physician.area)}
  />
);

/**
 * An approved plan with the `planned` visits laid over it. Once stored they could not be removed,
 * as its frequencies need them, so this is where they are undone.
 */
export const PlanProposal = ({ plan: { repId, cycle }, planned, onKeep, onUndo }) => {
  const navigation = useNavigation();
  const plan = useSelected(selectPlan, repId, cycle, planned);
  const page = useCalendarPage(plan);
  const [openDay, setOpenDay] = useState(null);
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(true, ({ data }) => setLeaving(data.action));

  return (
    <PageFrame
      scrolls={false}
      toolbar={<PlanCalendar plan={plan} page={page} onDayPress={setOpenDay} />}
      actions={
        <>
          <Button label={generalStrings.undo} icon="undo-2" fills onPress={onUndo} />
          <Button label={planStrings.keep} kind="filled" fills onPress={onKeep} />
        </>
      }
    >
      <PlanList
        plan={plan}
        notice={
          <PlannedNotice
            summary={counted(planStrings.proposed, plan.proposedStops.length)}
            visits={plan.proposedStops.map(({ visit }) => visit)}
            warnings={plan.warnings}
          />
        }
        title={planStrings.newVisits}
        items={plan.proposedStops}
        keyExtractor={({ id }) => id}
        renderRow={renderStop}
      />
      {openDay && <DaySheet plan={plan} day={openDay} onClose={() => setOpenDay(null)} />}
      {leaving && (
        <ConfirmSheet
          title={planStrings.discardProposal}
          message={planStrings.discardProposalHint}
          confirmLabel={generalStrings.discard}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </PageFrame>
  );
};

PlanProposal.propTypes = {
  plan: planProp.isRequired,
  planned: PropTypes.arrayOf(PropTypes.shape({ physicianId: PropTypes.string })).isRequired,
  onKeep: PropTypes.func.isRequired,
  onUndo: PropTypes.func.isRequired,
};
