import { useNavigation } from '@react-navigation/native';

import { useNameOf, useSelected } from '../../hooks';
import { selectRecord } from '../../selectors';
import { formatNumber, joinParts } from '../../utilities';
import { Card, ListRow, Type, recordProp } from '../../widgets';
import { ROUTES } from '../routes';
import { StatusTag } from './StatusTag';
import { describeKind, titleOf } from './wording';

/** Who an order or request is for, its state and its lines. */
export const OrderCard = ({ order }) => {
  const { physicianId, pharmacyId } = order;
  const { navigate } = useNavigation();
  const productNameOf = useNameOf('product');
  const physician = useSelected(selectRecord, 'physician', physicianId);
  const pharmacy = useSelected(selectRecord, 'pharmacy', pharmacyId);

  return (
    <Card isFlush>
      <ListRow
        title={titleOf(order)}
        subtitle={joinParts(
          describeKind(order),
          physician?.clinic,
          pharmacy?.area,
          pharmacy?.phone
        )}
        hasChevron={Boolean(physicianId)}
        onPress={physicianId ? () => navigate(ROUTES.PHYSICIAN, { physicianId }) : undefined}
      >
        <StatusTag order={order} />
      </ListRow>
      {order.lines.map(({ productId, qty }, index) => (
        <ListRow key={productId} index={index + 1} title={productNameOf(productId)}>
          <Type>{`× ${formatNumber(qty)}`}</Type>
        </ListRow>
      ))}
    </Card>
  );
};

OrderCard.propTypes = { order: recordProp.isRequired };
