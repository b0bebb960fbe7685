import PropTypes from 'prop-types';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { PlanActions } from '../../actions';
import { useAttempt } from '../../hooks';
import { counted, fill, generalStrings, planStrings } from '../../localization';
import { formatPercent } from '../../utilities';
import { Button, Column, ConfirmSheet, Meter, Notice, RowList, Sheet, Type } from '../../widgets';
import { planProp } from './planProp';
import { keyOfShortfall, renderShortfall } from './ShortfallRow';
import { usePlanner } from './usePlanner';

/** Plan for me, with its progress, and Send for approval. `onAdded` gets the new visits' ids. */
export const PlanButtons = ({ plan, onAdded }) => {
  const dispatch = useDispatch();
  const { cycle, shortfalls } = plan;
  const isApproved = plan.status === 'approved';
  const [isBlocked, setIsBlocked] = useState(false);
  const [proposed, setProposed] = useState(null);

  const [add] = useAttempt(planned => onAdded(dispatch(PlanActions.addPlanned(cycle, planned))));
  // An approved plan cannot drop below its frequencies, so it gets a question instead of an undo.
  const planner = usePlanner(plan, isApproved ? setProposed : add);
  const planForMe = () => {
    setIsBlocked(false);
    planner.run();
  };
  const [send] = useAttempt(() =>
    shortfalls.length
      ? setIsBlocked(true)
      : dispatch(PlanActions.save(cycle, { status: 'submitted' }))
  );

  if (planner.isRunning) {
    return (
      <>
        <Column gap={6} fills>
          <Type variant="strong">
            {fill(planStrings.planning, { percent: formatPercent(planner.progress) })}
          </Type>
          <Meter ratio={planner.progress} tone="accent" />
        </Column>
        <Button label={generalStrings.cancel} onPress={planner.stop} />
      </>
    );
  }
  const planButton = (
    <Button label={planStrings.planForMe} icon="wand-sparkles" fills onPress={planForMe} />
  );
  return (
    <>
      {shortfalls.length > 0 && planButton}
      {!isApproved && <Button label={planStrings.send} kind="filled" fills onPress={send} />}
      {isBlocked && (
        <Sheet
          title={planStrings.cannotSend}
          scrolls={false}
          actions={planButton}
          onClose={() => setIsBlocked(false)}
        >
          <RowList
            items={shortfalls}
            keyExtractor={keyOfShortfall}
            renderRow={renderShortfall}
            header={
              <Notice
                tone="danger"
                message={counted(planStrings.belowFrequency, shortfalls.length)}
              />
            }
            tabIndex={0}
          />
        </Sheet>
      )}
      {proposed && (
        <ConfirmSheet
          title={counted(planStrings.addToApproved, proposed.length)}
          message={planStrings.addToApprovedHint}
          confirmLabel={planStrings.add}
          onConfirm={() => add(proposed)}
          onClose={() => setProposed(null)}
        />
      )}
    </>
  );
};

PlanButtons.propTypes = { plan: planProp.isRequired, onAdded: PropTypes.func.isRequired };
