import { useNavigation } from '@react-navigation/native';
import truncate from 'lodash/truncate';

import { useHeader, useNameOf, useParams, useSelected, useToday } from '../../hooks';
import { navStrings, planStrings } from '../../localization';
import {
  selectCarriedReps,
  selectMe,
  selectPlan,
  selectPlannableCycles,
  selectRecord,
} from '../../selectors';
import { joinParts } from '../../utilities';
import { EmptyState, SegmentBar } from '../../widgets';
import { PlanEditor } from './PlanEditor';
import { PlanReview } from './PlanReview';

const TO_FIT_A_SEGMENT = { length: 18, omission: '…' };

export const CyclePlanPage = () => {
  const navigation = useNavigation();
  const today = useToday();
  const me = useSelected(selectMe);
  const { repId = me.id, cycleId } = useParams();
  const isCarried = useSelected(selectCarriedReps).some(({ id }) => id === repId);
  const plannable = useSelected(selectPlannableCycles, today);
  const cycle = useSelected(selectRecord, 'cycle', cycleId) ?? plannable[0];
  const plan = useSelected(state => cycle && isCarried && selectPlan(state, repId, cycle));
  const repName = useNameOf('user')(repId);
  const isMine = repId === me.id;
  useHeader(
    isMine ? navStrings.cyclePlan : repName,
    joinParts(cycle?.name, plan?.record && planStrings.statuses[plan.status])
  );

  if (!plan) {
    const reason = cycle ? 'notCarried' : 'noCycle';
    return (
      <EmptyState
        icon="calendar-days"
        title={planStrings[reason]}
        message={planStrings[`${reason}Hint`]}
      />
    );
  }

  const cycles = plannable.includes(cycle) ? plannable : [cycle, ...plannable];
  const cyclePicker = cycles.length > 1 && (
    <SegmentBar
      label={planStrings.cycle}
      options={cycles.map(({ id, name }) => ({ id, name: truncate(name, TO_FIT_A_SEGMENT) }))}
      value={cycle.id}
      onChange={id => navigation.setParams({ cycleId: id })}
    />
  );
  const isEditable = isMine && plan.status !== 'submitted' && cycle.end >= today;
  const Plan = isEditable ? PlanEditor : PlanReview;
  return <Plan key={cycle.id} plan={plan} cyclePicker={cyclePicker} />;
};
