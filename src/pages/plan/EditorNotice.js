import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useDispatch } from 'react-redux';

import { PlanActions } from '../../actions';
import { useAttempt } from '../../hooks';
import { counted, generalStrings, physicianStrings, planStrings } from '../../localization';
import { Button, Card, Notice, Type } from '../../widgets';
import { ROUTES } from '../routes';
import { planProp } from './planProp';

const isUntried = ({ state, attempts }) => state === 'new' && !attempts.length;

const concerns = (warning, { day, physicianId }) =>
  warning.kind === 'crowded'
    ? warning.day === day
    : warning.physicianId === physicianId && [warning.day, warning.earlierDay].includes(day);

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
  const warns = plan.warnings.some(warning => added.some(visit => concerns(warning, visit)));
  const summary = counted(planStrings.planned, added.length);
  const tone = warns ? 'info' : 'success';
  return (
    <Notice tone={tone} message={warns ? `${summary} ${planStrings.noOtherWay}` : summary}>
      {plan.status !== 'approved' && (
        <Button label={generalStrings.undo} icon="undo-2" kind="plain" onPress={undo} />
      )}
    </Notice>
  );
};

EditorNotice.propTypes = {
  plan: planProp.isRequired,
  addedIds: PropTypes.arrayOf(PropTypes.string).isRequired,
};
