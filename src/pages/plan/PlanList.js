import PropTypes from 'prop-types';

import { usePullToSync } from '../../hooks';
import { counted, planStrings } from '../../localization';
import { formatEstimate, joinParts } from '../../utilities';
import { Column, Icon, Row, RowList, Section, Type } from '../../widgets';
import { ClassCounters } from './ClassCounters';
import { DecisionNotice } from './DecisionNotice';
import { planProp } from './planProp';
import { PlanWarnings } from './PlanWarnings';
import { keyOfShortfall, renderShortfall } from './ShortfallRow';
import { useIsCramped } from './useCalendarPage';

/**
 * What scrolls under the calendar: a `notice`, warnings, totals, and who is still to plan. Other
 * props go to the RowList, and can list something else under its own `title`.
 */
export const PlanList = ({ plan, notice, title, action, ...listProps }) => {
  const { record, status, counts, warnings, visits, distanceM, physicians, shortfalls } = plan;
  const isCramped = useIsCramped();
  const isOutgrown = status === 'approved' && shortfalls.length + plan.proposedStops.length > 0;
  return (
    <RowList
      items={shortfalls}
      keyExtractor={keyOfShortfall}
      renderRow={renderShortfall}
      refreshControl={usePullToSync()}
      initialNumToRender={8}
      tabIndex={0}
      header={
        <>
          {isCramped && <ClassCounters counts={counts} />}
          {notice}
          {record && !isOutgrown && <DecisionNotice record={record} />}
          <PlanWarnings warnings={warnings} />
          {visits.length > 0 && (
            <Row>
              <Icon name="route" size={18} />
              <Column gap={0} fills>
                <Type>
                  {joinParts(counted(planStrings.visits, visits.length), formatEstimate(distanceM))}
                </Type>
                <Type variant="secondary">
                  {plan.start ? planStrings.fromStart : planStrings.fromMiddle}
                </Type>
              </Column>
            </Row>
          )}
          {physicians.length > 0 && (
            <Section
              title={
                title ?? (shortfalls.length ? planStrings.stillToPlan : planStrings.allPlanned)
              }
              action={action}
            />
          )}
        </>
      }
      {...listProps}
    />
  );
};

PlanList.propTypes = {
  plan: planProp.isRequired,
  notice: PropTypes.node,
  title: PropTypes.string,
  action: PropTypes.node,
};
