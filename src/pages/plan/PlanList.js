import PropTypes from 'prop-types';

import { usePullToSync } from '../../hooks';
import { counted, planStrings } from '../../localization';
import { formatEstimate, joinParts } from '../../utilities';
import { Column, Icon, Row, RowList, Section, Type } from '../../widgets';
import { DecisionNotice } from './DecisionNotice';
import { planProp } from './planProp';
import { PlanWarnings } from './PlanWarnings';
import { keyOfShortfall, renderShortfall } from './ShortfallRow';

/** What scrolls under the calendar: a `notice`, warnings, totals, and who is still to plan. */
export const PlanList = ({ plan, notice, action, renderRow = renderShortfall }) => {
  const { record, warnings, visits, distanceM, physicians, shortfalls } = plan;
  return (
    <RowList
      items={shortfalls}
      keyExtractor={keyOfShortfall}
      renderRow={renderRow}
      refreshControl={usePullToSync()}
      initialNumToRender={8}
      header={
        <>
          {notice}
          {record && <DecisionNotice record={record} />}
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
              title={shortfalls.length ? planStrings.stillToPlan : planStrings.allPlanned}
              action={action}
            />
          )}
        </>
      }
    />
  );
};

PlanList.propTypes = {
  plan: planProp.isRequired,
  notice: PropTypes.node,
  action: PropTypes.node,
  renderRow: PropTypes.func,
};
