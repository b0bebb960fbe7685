import { useNavigation } from '@react-navigation/native';

import {
  useAnyRecord,
  useHeader,
  useNameOf,
  useParams,
  usePullToSync,
  useSelected,
} from '../../hooks';
import { generalStrings, orderStrings } from '../../localization';
import { selectViewer } from '../../selectors';
import { Button, Card, MissingRecord, PageFrame, Type } from '../../widgets';
import { ROUTES } from '../routes';
import { DecisionButtons } from './DecisionButtons';
import { OrderCard } from './OrderCard';
import { OrderHistory } from './OrderHistory';

export const OrderPage = () => {
  const { navigate } = useNavigation();
  const { orderId } = useParams();
  const { record: order, isCarried, ...missing } = useAnyRecord('orderRequest', orderId);
  const viewer = useSelected(selectViewer);
  const userNameOf = useNameOf('user');
  const refreshControl = usePullToSync();
  useHeader(orderStrings.kinds[order?.kind ?? 'order'], order && userNameOf(order.repId));
  if (!order) return <MissingRecord {...missing} />;

  const { status, repId, visitId } = order;
  const actions = viewer.oversees(repId)
    ? ['open', 'approved'].includes(status) && <DecisionButtons key={order.id} order={order} />
    : status === 'open' &&
      repId === viewer.user.id && (
        <Button
          label={generalStrings.edit}
          icon="pencil"
          fills
          onPress={() => navigate(ROUTES.ORDER_FORM, { orderId })}
        />
      );
  return (
    <PageFrame actions={isCarried && actions} refreshControl={refreshControl}>
      <OrderCard order={order} />
      {Boolean(order.note) && (
        <Card title={orderStrings.note}>
          <Type>{order.note}</Type>
        </Card>
      )}
      <OrderHistory order={order} />
      {visitId && (
        <Button
          label={orderStrings.openVisit}
          kind="plain"
          onPress={() => navigate(ROUTES.VISIT, { visitId })}
        />
      )}
    </PageFrame>
  );
};
