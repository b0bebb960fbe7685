import PropTypes from 'prop-types';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { PlanActions } from '../../actions';
import { useAttempt } from '../../hooks';
import { counted, fill, generalStrings, planStrings } from '../../localization';
import { formatPercent } from '../../utilities';
import { Button, Column, Meter, Notice, RowList, Sheet, Type } from '../../widgets';
import { planProp } from './planProp';
import { keyOfShortfall, renderShortfall } from './ShortfallRow';
import { usePlanner } from './usePlanner';

/** Plan for me, with its progress, and Send for approval. `onPlanned` gets the planner's visits. */
export const PlanButtons = ({ plan, onPlanned }) => {
  const dispatch = useDispatch();
  const { cycle, shortfalls } = plan;
  const [isBlocked, setIsBlocked] = useState(false);

  const planner = usePlanner(plan, onPlanned);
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
      {plan.status !== 'approved' && (
        <Button label={planStrings.send} kind="filled" fills onPress={send} />
      )}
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
    </>
  );
};

PlanButtons.propTypes = { plan: planProp.isRequired, onPlanned: PropTypes.func.isRequired };
