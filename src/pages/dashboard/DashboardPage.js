import { useNavigation } from '@react-navigation/native';

import { useHeader, usePullToSync, useSelected, useToday } from '../../hooks';
import { dashboardStrings, fill, importStrings, navStrings } from '../../localization';
import { selectCycles, selectMe, selectRecord } from '../../selectors';
import { formatShortDay } from '../../utilities';
import { Button, Notice, PageFrame, Row, Select } from '../../widgets';
import { ROUTES } from '../routes';
import { FeedbackCard } from './FeedbackCard';
import { NoCycle } from './NoCycle';
import { ProductLineCard } from './ProductLineCard';
import { ReachCard } from './ReachCard';
import { ReadState } from './ReadState';
import { RepsCard } from './RepsCard';
import { ShareCard } from './ShareCard';
import { TargetsCard } from './TargetsCard';
import { useFigures } from './useFigures';
import { useFilters } from './useFilters';
import { VisitsCard } from './VisitsCard';
import { fillFraction } from './wording';

const progressOf = ({ start, end }, today, pace) => {
  if (end < today) return fill(dashboardStrings.ended, { day: formatShortDay(end) });
  if (start > today) return fill(dashboardStrings.starts, { day: formatShortDay(start) });
  return pace && fillFraction(dashboardStrings.dayOf, pace);
};

const Dashboard = () => {
  const navigation = useNavigation();
  const { role } = useSelected(selectMe);
  const { filters, selects } = useFilters();
  const { figures, read } = useFigures(filters);
  const { productId, ...scope } = filters;
  const cycle = useSelected(selectRecord, 'cycle', filters.cycleId);
  const person = useSelected(selectRecord, 'user', filters.repId);
  const isOfTeam = person ? person.role !== 'rep' : role === 'manager';
  useHeader(navStrings.dashboard, progressOf(cycle, useToday(), figures?.pace));

  const cardProps = {
    figures,
    onExplain: subject => navigation.navigate(ROUTES.EXPLANATION, { ...scope, ...subject }),
  };
  const toolbar = (
    <Row>
      {Object.entries(selects).map(([name, select]) => (
        <Select key={name} isCompact {...select} />
      ))}
    </Row>
  );

  return (
    <PageFrame toolbar={toolbar} refreshControl={usePullToSync()}>
      {read && <ReadState read={read} />}
      {figures && (
        <>
          {figures.hasEnded && isOfTeam && <Notice message={dashboardStrings.teamAsOfToday} />}
          <ReachCard {...cardProps} productId={productId} />
          {figures.products.length ? (
            <>
              <TargetsCard {...cardProps} />
              <ShareCard {...cardProps} />
              <ProductLineCard {...cardProps} productId={productId} />
              <FeedbackCard {...cardProps} productId={productId} />
            </>
          ) : (
            <Notice
              message={productId ? dashboardStrings.productUnused : dashboardStrings.noProducts}
            />
          )}
          <VisitsCard {...cardProps} productId={productId} />
          <RepsCard {...cardProps} />
          {role !== 'rep' && (
            <Button
              label={importStrings.export}
              icon="download"
              onPress={() => navigation.navigate(ROUTES.EXPORT, filters)}
            />
          )}
        </>
      )}
    </PageFrame>
  );
};

export const DashboardPage = () => (useSelected(selectCycles).length ? <Dashboard /> : <NoCycle />);
