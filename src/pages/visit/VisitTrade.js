import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { COLORS } from '../../globalStyles';
import { useSelected, useToday } from '../../hooks';
import { orderStrings, shareStrings } from '../../localization';
import { selectBegunCycles, selectRecord, selectWhere } from '../../selectors';
import { Card, Icon, ListRow, recordProp } from '../../widgets';
import { OrderRow } from '../orders/OrderRow';
import { ORDER_FORM } from '../orders/routes';
import { SHARE_FORM } from '../share/routes';
import { ShareRow } from '../share/ShareRow';

const PLUS = <Icon name="plus" color={COLORS.accent} />;

/** The orders and requests made in a visit and, with `canAdd`, the way to make another. */
export const VisitOrders = ({ visit, canAdd = false }) => {
  const { navigate } = useNavigation();
  const orders = useSelected(selectWhere, 'orderRequest', 'visitId', visit.id);
  const add = () => navigate(ORDER_FORM, { physicianId: visit.physicianId, visitId: visit.id });
  return (
    (canAdd || orders.length > 0) && (
      <Card isFlush>
        {orders.map((order, index) => (
          <OrderRow
            key={order.id}
            order={order}
            index={index}
            {...(order.physicianId === visit.physicianId && {
              title: orderStrings.kinds[order.kind],
            })}
          />
        ))}
        {canAdd && (
          <ListRow
            index={orders.length}
            leading={PLUS}
            title={orderStrings.addToVisit}
            onPress={add}
          />
        )}
      </Card>
    )
  );
};

VisitOrders.propTypes = { visit: recordProp.isRequired, canAdd: PropTypes.bool };

/** The physician's market share in the latest cycle, and the way to enter more. */
export const VisitShares = ({ physicianId }) => {
  const { navigate } = useNavigation();
  const [cycle] = useSelected(selectBegunCycles, useToday());
  const physician = useSelected(selectRecord, 'physician', physicianId);
  const entries = useSelected(selectWhere, 'marketShareEntry', 'physicianId', physicianId).filter(
    ({ cycleId }) => cycleId === cycle?.id
  );
  const add = () => navigate(SHARE_FORM, { physicianId });
  return (
    Boolean(cycle && physician) && (
      <Card isFlush>
        {entries.map((entry, index) => (
          <ShareRow key={entry.id} entry={entry} index={index} />
        ))}
        <ListRow index={entries.length} leading={PLUS} title={shareStrings.add} onPress={add} />
      </Card>
    )
  );
};

VisitShares.propTypes = { physicianId: PropTypes.string.isRequired };
