import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { PlanActions } from '../../actions';
import { layoutStyles } from '../../globalStyles';
import { useAttempt, useNameOf } from '../../hooks';
import { fill, generalStrings, planStrings } from '../../localization';
import { Button, IconAction, PageFrame, Type } from '../../widgets';
import { DaySheet } from './DaySheet';
import { DraggableRow } from './DraggableRow';
import { DragGhost, DropOutline } from './DragMarks';
import { EditorNotice } from './EditorNotice';
import { PickPhysicianButton } from './PickPhysicianButton';
import { PlanButtons } from './PlanButtons';
import { PlanCalendar } from './PlanCalendar';
import { PlanList } from './PlanList';
import { PlanOptionsSheet } from './PlanOptionsSheet';
import { planProp } from './planProp';
import { PlanProposal } from './PlanProposal';
import { useCalendarPage } from './useCalendarPage';
import { useDragToDay } from './useDragToDay';
import { usePlacing } from './usePlacing';

/** A representative's own plan, while it can be changed. */
export const PlanEditor = ({ plan, cyclePicker }) => {
  const dispatch = useDispatch();
  const nameOf = useNameOf('physician');
  const page = useCalendarPage(plan);
  const { held, hold, place } = usePlacing(plan);
  const drag = useDragToDay(page.weeks, ({ id }, day) => place({ physicianId: id }, day));
  const [openDay, setOpenDay] = useState(null);
  const [showsOptions, setShowsOptions] = useState(false);
  const [addedIds, setAddedIds] = useState([]);
  const [proposed, propose] = useState(null);
  const isApproved = plan.status === 'approved';

  const [add] = useAttempt(planned => {
    setAddedIds(dispatch(PlanActions.addPlanned(plan.cycle, planned)));
    propose(null);
  });
  if (proposed) {
    return (
      <PlanProposal
        plan={plan}
        planned={proposed}
        onKeep={() => add(proposed)}
        onUndo={() => propose(null)}
      />
    );
  }

  const renderRow = (shortfall, index) => {
    const physicianId = shortfall.physician.id;
    const isHeld = held?.physicianId === physicianId;
    return (
      <DraggableRow
        shortfall={shortfall}
        index={index}
        isHeld={isHeld}
        gestureFor={drag.gestureFor}
        onPress={drag.unlessDragged(() => hold(isHeld ? null : { physicianId }))}
      />
    );
  };
  const prompt = held && (
    <>
      <Type variant="strong" role="status" lines={2} fills>
        {fill(held.visitId ? planStrings.tapANewDay : planStrings.tapADay, {
          name: nameOf(held.physicianId),
        })}
      </Type>
      <Button label={generalStrings.cancel} onPress={() => hold(null)} />
    </>
  );
  const isSettled = isApproved && !plan.shortfalls.length;
  const hasButtons = plan.physicians.length > 0 && !isSettled;

  return (
    <View ref={drag.pageRef} collapsable={false} style={layoutStyles.fill}>
      <PageFrame
        scrolls={false}
        toolbar={
          <PlanCalendar
            plan={plan}
            page={page}
            cyclePicker={cyclePicker}
            action={
              <IconAction
                icon="settings-2"
                label={planStrings.settings}
                onPress={() => setShowsOptions(true)}
              />
            }
            physicianId={drag.dragged?.id ?? held?.physicianId}
            gridRef={drag.gridRef}
            onDayPress={day => (held ? place(held, day) : setOpenDay(day))}
          >
            {drag.dragged && <DropOutline drag={drag} />}
          </PlanCalendar>
        }
        actions={
          prompt ??
          (hasButtons && <PlanButtons plan={plan} onPlanned={isApproved ? propose : add} />)
        }
      >
        <PlanList
          // Starts again from the top, where Plan for me reports.
          key={addedIds[0]}
          plan={plan}
          notice={<EditorNotice plan={plan} addedIds={addedIds} />}
          action={<PickPhysicianButton onPick={physicianId => hold({ physicianId })} />}
          renderRow={renderRow}
        />
      </PageFrame>
      {drag.dragged && <DragGhost drag={drag} />}
      {openDay && (
        <DaySheet
          plan={plan}
          day={openDay}
          onMove={({ id, physicianId }) => hold({ visitId: id, physicianId })}
          onClose={() => setOpenDay(null)}
        />
      )}
      {showsOptions && <PlanOptionsSheet plan={plan} onClose={() => setShowsOptions(false)} />}
    </View>
  );
};

PlanEditor.propTypes = { plan: planProp.isRequired, cyclePicker: PropTypes.node };
