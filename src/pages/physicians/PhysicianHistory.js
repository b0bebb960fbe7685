import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { useSelected } from '../../hooks';
import { counted, orderStrings, physicianStrings } from '../../localization';
import { selectMe } from '../../selectors';
import { formatFullDay } from '../../utilities';
import { Button, Notice, ReadProgress, ShortList } from '../../widgets';
import { OrderRow } from '../orders/OrderRow';
import { ROUTES } from '../routes';
import { ShareList } from '../share/ShareList';
import { PhysicianVisits } from './PhysicianVisits';
import { usePhysicianHistory } from './usePhysicianHistory';

const renderOrder = (order, index) => (
  <OrderRow key={order.id} order={order} index={index} title={formatFullDay(order.day)} />
);

const renderOlder = ({ isAsked, ask, read }) => {
  if (!isAsked) return <Button label={physicianStrings.showOlder} icon="history" onPress={ask} />;
  if (!read.data) return <ReadProgress read={read} why={physicianStrings.historyOnServer} />;
  const count = Object.values(read.data).flat().length;
  return (
    <Notice
      message={count ? counted(physicianStrings.olderAdded, count) : physicianStrings.noOlder}
    />
  );
};

/** The visits, orders and market share on a profile. */
export const PhysicianHistory = ({ physicianId, isCarried }) => {
  const { navigate } = useNavigation();
  const isRep = useSelected(selectMe).role === 'rep';
  const { visits, orders, shares, older } = usePhysicianHistory(physicianId, isCarried);
  if (!isCarried && !older.read.data) return renderOlder(older);

  const addOrder = (
    <Button
      label={orderStrings.newTitles.order}
      icon="plus"
      kind="plain"
      onPress={() => navigate(ROUTES.ORDER_FORM, { physicianId })}
    />
  );
  return (
    <>
      <PhysicianVisits visits={visits} />
      <ShortList
        title={orderStrings.title}
        action={isRep && isCarried && addOrder}
        items={orders}
        renderRow={renderOrder}
        emptyText={orderStrings.none}
      />
      <ShareList physicianId={physicianId} entries={shares} canAdd={isCarried} />
      {isCarried && renderOlder(older)}
    </>
  );
};

PhysicianHistory.propTypes = {
  physicianId: PropTypes.string.isRequired,
  isCarried: PropTypes.bool.isRequired,
};
