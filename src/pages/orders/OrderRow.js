import { useNavigation } from '@react-navigation/native';

import { useNameOf } from '../../hooks';
import { ListRow, recordProp } from '../../widgets';
import { ROUTES } from '../routes';
import { StatusTag } from './StatusTag';
import { describeContents, titleOf } from './wording';

/** A ListRow with an order's customer, contents and state, which opens it. */
export const OrderRow = ({ order, ...rowProps }) => {
  const { navigate } = useNavigation();
  const productNameOf = useNameOf('product');
  return (
    <ListRow
      title={titleOf(order)}
      subtitle={describeContents(order, productNameOf)}
      onPress={() => navigate(ROUTES.ORDER, { orderId: order.id })}
      {...rowProps}
    >
      <StatusTag order={order} />
    </ListRow>
  );
};

OrderRow.propTypes = { order: recordProp.isRequired };
