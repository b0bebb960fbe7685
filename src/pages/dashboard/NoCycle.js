import { usePullToSync, useSelected } from '../../hooks';
import { adminStrings, dashboardStrings } from '../../localization';
import { selectViewer } from '../../selectors';
import { EmptyState, PageFrame } from '../../widgets';
import { AddFirst } from '../admin/AddFirst';

export const NoCycle = () => {
  const { isAdmin } = useSelected(selectViewer);
  const refreshControl = usePullToSync();
  const title = dashboardStrings.noCycle;
  return isAdmin ? (
    <AddFirst kind="cycles" title={title} message={adminStrings.kinds.cycles.hint} />
  ) : (
    <PageFrame refreshControl={refreshControl}>
      <EmptyState icon="chart-column" title={title} message={dashboardStrings.noCycleHint} />
    </PageFrame>
  );
};
