import { useNavigation } from '@react-navigation/native';
import map from 'lodash/map';
import { useState } from 'react';

import { useNameOf, useSelected } from '../../hooks';
import { flagStrings, orderStrings, teamStrings } from '../../localization';
import {
  selectCarriedTeamName,
  selectFlaggedVisits,
  selectOrdersToDecide,
  selectPinMoves,
  selectPlansToDecide,
} from '../../selectors';
import { sortByName } from '../../utilities';
import { Card, OptionSheet, Section } from '../../widgets';
import { ROUTES } from '../routes';
import { InboxRow } from './InboxRow';

/** Everything on this phone that waits for the user's decision. */
export const Inbox = () => {
  const { navigate } = useNavigation();
  const userNameOf = useNameOf('user');
  const cycleNameOf = useNameOf('cycle');
  const teamName = useSelected(selectCarriedTeamName);
  const plans = useSelected(selectPlansToDecide);
  const visits = useSelected(selectFlaggedVisits, 'open');
  const orders = useSelected(selectOrdersToDecide);
  const pinMoves = useSelected(selectPinMoves, 'open');
  const [isPickingPlan, setIsPickingPlan] = useState(false);

  const openPlan = ({ repId, cycleId }) => navigate(ROUTES.CYCLE_PLAN, { repId, cycleId });
  const openPlans = () => (plans.length === 1 ? openPlan(plans[0]) : setIsPickingPlan(true));
  const optionOf = ({ id, repId, cycleId }) => ({
    id,
    name: userNameOf(repId),
    detail: cycleNameOf(cycleId),
  });

  return (
    <Section title={teamStrings.inbox} detail={teamName}>
      <Card isFlush>
        <InboxRow
          icon="calendar-days"
          title={teamStrings.plans}
          authorIds={map(plans, 'repId')}
          onPress={plans.length ? openPlans : undefined}
        />
        <InboxRow
          index={1}
          icon="flag"
          title={flagStrings.title}
          authorIds={map(visits, 'repId')}
          onPress={() => navigate(ROUTES.FLAGGED_VISITS, { visitId: visits[0]?.id })}
        />
        <InboxRow
          index={2}
          icon="package"
          title={orderStrings.title}
          authorIds={map(orders, 'repId')}
          onPress={() => navigate(ROUTES.ORDERS)}
        />
        {pinMoves.length > 0 && (
          <InboxRow
            index={3}
            icon="map-pin"
            title={teamStrings.pinMoves}
            authorIds={map(pinMoves, 'by')}
            onPress={() => navigate(ROUTES.FLAGGED_VISITS)}
          />
        )}
      </Card>
      {isPickingPlan && (
        <OptionSheet
          title={teamStrings.plans}
          options={sortByName(plans.map(optionOf))}
          onPick={planId => openPlan(plans.find(({ id }) => id === planId))}
          onClose={() => setIsPickingPlan(false)}
        />
      )}
    </Section>
  );
};
