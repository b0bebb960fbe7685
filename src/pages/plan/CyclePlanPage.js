import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';

import { useHeader, useNameOf, useParams, usePullToSync, useSelected, useToday } from '../../hooks';
import { navStrings, planStrings } from '../../localization';
import {
  selectCarriedReps,
  selectMe,
  selectPlan,
  selectPlannableCycles,
  selectRecord,
} from '../../selectors';
import { joinParts } from '../../utilities';
import { EmptyState, PageFrame, SegmentBar, Select } from '../../widgets';
import { PlanEditor } from './PlanEditor';
import { PlanReview } from './PlanReview';

// What a narrow phone has room for, beside the calendar's buttons.
const LETTERS_SIDE_BY_SIDE = 18;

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
  const refreshControl = usePullToSync();
  const isMine = repId === me.id;
  useHeader(
    isMine ? navStrings.cyclePlan : repName,
    joinParts(plan?.record && planStrings.statuses[plan.status], cycle?.name)
  );

  if (!plan) {
    const reason = cycle ? 'notCarried' : 'noCycle';
    return (
      <PageFrame refreshControl={refreshControl}>
        <EmptyState
          icon="calendar-days"
          title={planStrings[reason]}
          message={planStrings[`${reason}Hint`]}
        />
      </PageFrame>
    );
  }

  const cycles = plannable.includes(cycle) ? plannable : [cycle, ...plannable];
  const Picker = sumBy(cycles, 'name.length') > LETTERS_SIDE_BY_SIDE ? Select : SegmentBar;
  const cyclePicker = cycles.length > 1 && (
    <Picker
      label={planStrings.cycle}
      options={cycles}
      isCompact
      value={cycle.id}
      onChange={id => navigation.setParams({ cycleId: id })}
    />
  );
  const isEditable = isMine && plan.status !== 'submitted' && cycle.end >= today;
  const Plan = isEditable ? PlanEditor : PlanReview;
  return <Plan key={cycle.id} plan={plan} cyclePicker={cyclePicker} />;
};
