import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { useSelected } from '../../hooks';
import { counted, orderStrings, physicianStrings, shareStrings } from '../../localization';
import { selectMe } from '../../selectors';
import { formatFullDay } from '../../utilities';
import { Button, Notice } from '../../widgets';
import { OrderRow } from '../orders/OrderRow';
import { ORDER_FORM } from '../orders/routes';
import { ReadProgress } from '../records/ReadProgress';
import { ShortList } from '../records/ShortList';
import { SHARE_FORM } from '../share/routes';
import { ShareRow } from '../share/ShareRow';
import { PhysicianVisits } from './PhysicianVisits';
import { usePhysicianHistory } from './usePhysicianHistory';

const renderOrder = (order, index) => (
  <OrderRow key={order.id} order={order} index={index} title={formatFullDay(order.day)} />
);

const renderShare = (entry, index) => <ShareRow key={entry.id} entry={entry} index={index} />;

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

  const adding = (label, form) =>
    isCarried && (
      <Button
        label={label}
        icon="plus"
        kind="plain"
        onPress={() => navigate(form, { physicianId })}
      />
    );
  return (
    <>
      <PhysicianVisits visits={visits} />
      <ShortList
        title={orderStrings.title}
        action={isRep && adding(orderStrings.newTitles.order, ORDER_FORM)}
        items={orders}
        renderRow={renderOrder}
        emptyText={orderStrings.none}
      />
      <ShortList
        title={shareStrings.title}
        action={adding(shareStrings.newEntry, SHARE_FORM)}
        items={shares}
        renderRow={renderShare}
        emptyText={shareStrings.none}
      />
      {isCarried && renderOlder(older)}
    </>
  );
};

PhysicianHistory.propTypes = {
  physicianId: PropTypes.string.isRequired,
  isCarried: PropTypes.bool.isRequired,
};
