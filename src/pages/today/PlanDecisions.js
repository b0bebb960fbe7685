import { addDays } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';

import { useSelected, useToday } from '../../hooks';
import { planStrings } from '../../localization';
import { selectMe, selectPlannableCycles, selectWhere } from '../../selectors';
import { Button } from '../../widgets';
import { DecisionNotice } from '../plan/DecisionNotice';
import { ROUTES } from '../routes';

const APPROVAL_SHOWN_DAYS = 1;

/** A returned plan until it is sent again, and an approval while it is news. */
export const PlanDecisions = () => {
  const navigation = useNavigation();
  const today = useToday();
  const cycles = useSelected(selectPlannableCycles, today);
  const records = useSelected(selectWhere, 'cyclePlan', 'repId', useSelected(selectMe).id);
  const isNews = ({ status, history }) =>
    status === 'returned' ||
    (status === 'approved' && history.at(-1).at >= addDays(today, -APPROVAL_SHOWN_DAYS));

  return records
    .filter(record => isNews(record) && cycles.some(({ id }) => id === record.cycleId))
    .map(record => (
      <DecisionNotice key={record.id} record={record}>
        <Button
          label={planStrings.openPlan}
          kind="plain"
          onPress={() => navigation.navigate(ROUTES.CYCLE_PLAN, { cycleId: record.cycleId })}
        />
      </DecisionNotice>
    ));
};
