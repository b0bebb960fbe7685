import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useDispatch } from 'react-redux';

import { PlanActions } from '../../actions';
import { useAttempt } from '../../hooks';
import { counted, generalStrings, physicianStrings, planStrings } from '../../localization';
import { Button, Card, Type } from '../../widgets';
import { ROUTES } from '../routes';
import { PlannedNotice } from './PlannedNotice';
import { planProp } from './planProp';

const isUntried = ({ state, attempts }) => state === 'new' && !attempts.length;

/** How to begin an empty plan, or what came of Plan for me, which added the visits `addedIds`. */
export const EditorNotice = ({ plan, addedIds }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ids = new Set(addedIds);
  const added = plan.visits.filter(visit => ids.has(visit.id) && isUntried(visit));
  const [undo] = useAttempt(() => dispatch(PlanActions.removeVisits(added)));

  if (plan.status === 'draft' && !plan.visits.some(({ planId }) => planId)) {
    return (
      <Card title={planStrings.noPlan}>
        <Type variant="secondary">
          {plan.physicians.length ? planStrings.noPlanHint : planStrings.noPhysiciansHint}
        </Type>
        {!plan.physicians.length && (
          <Button
            label={physicianStrings.add}
            icon="plus"
            onPress={() => navigation.navigate(ROUTES.PHYSICIAN_FORM)}
          />
        )}
      </Card>
    );
  }

  if (!added.length) return null;
  return (
    <PlannedNotice
      summary={counted(planStrings.planned, added.length)}
      visits={added}
      warnings={plan.warnings}
    >
      {plan.status !== 'approved' && (
        <Button label={generalStrings.undo} icon="undo-2" kind="plain" onPress={undo} />
      )}
    </PlannedNotice>
  );
};

EditorNotice.propTypes = {
  plan: planProp.isRequired,
  addedIds: PropTypes.arrayOf(PropTypes.string).isRequired,
};
