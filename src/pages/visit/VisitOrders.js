import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { COLORS } from '../../globalStyles';
import { useSelected } from '../../hooks';
import { orderStrings } from '../../localization';
import { selectWhere } from '../../selectors';
import { Card, Icon, ListRow, recordProp } from '../../widgets';
import { OrderRow } from '../orders/OrderRow';
import { ROUTES } from '../routes';

/** The orders and requests made in a visit and, with `canAdd`, the way to make another. */
export const VisitOrders = ({ visit, canAdd = false }) => {
  const { navigate } = useNavigation();
  const orders = useSelected(selectWhere, 'orderRequest', 'visitId', visit.id);
  const add = () =>
    navigate(ROUTES.ORDER_FORM, { physicianId: visit.physicianId, visitId: visit.id });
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
            leading={<Icon name="plus" color={COLORS.accent} />}
            title={orderStrings.addToVisit}
            onPress={add}
          />
        )}
      </Card>
    )
  );
};

VisitOrders.propTypes = { visit: recordProp.isRequired, canAdd: PropTypes.bool };
