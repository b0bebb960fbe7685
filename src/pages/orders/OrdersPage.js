import { ORDER_STATUSES } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useHeader, useNameOf, useParams, usePullToSync, useSelected } from '../../hooks';
import { fill, generalStrings, orderStrings } from '../../localization';
import { selectMe, selectOrders } from '../../selectors';
import { createSearch, formatDay, formatNumber, joinParts } from '../../utilities';
import { Button, EmptyState, PageFrame, RowList, SearchField, SegmentBar } from '../../widgets';
import { OrderRow } from './OrderRow';
import { ORDER_FORM } from './routes';
import { describeContents } from './wording';

const STATUSES = ORDER_STATUSES.map(id => ({ id, name: orderStrings.statuses[id] }));

/** Orders and requests by state. A search looks through every state. */
export const OrdersPage = () => {
  const { navigate } = useNavigation();
  const me = useSelected(selectMe);
  const everything = useSelected(selectOrders);
  const productNameOf = useNameOf('product');
  const userNameOf = useNameOf('user');
  const [status, setStatus] = useState(useParams().status ?? 'open');
  const [query, setQuery] = useState('');

  const search = useMemo(
    () =>
      createSearch(order => [
        order.customerName,
        describeContents(order, productNameOf),
        userNameOf(order.repId),
        order.note,
        ...order.history.map(({ note }) => note),
      ]),
    [productNameOf, userNameOf]
  );
  const inState = wanted => everything.filter(order => order.status === wanted);
  const isSearching = Boolean(query.trim());
  useHeader(
    orderStrings.title,
    fill(orderStrings.openCount, { count: formatNumber(inState('open').length) })
  );

  const show = wanted => {
    setStatus(wanted);
    setQuery('');
  };
  const add = () => {
    show('open');
    navigate(ORDER_FORM);
  };
  const renderRow = (order, index) => {
    const origin = joinParts(
      formatDay(order.day),
      order.repId !== me.id && userNameOf(order.repId)
    );
    const subtitle = `${origin}\n${describeContents(order, productNameOf)}`;
    return <OrderRow order={order} index={index} subtitle={subtitle} />;
  };
  const empty = isSearching
    ? { icon: 'search', title: generalStrings.noMatches, message: generalStrings.noMatchesHint }
    : {
        icon: 'package',
        title: orderStrings.empty[status],
        message: orderStrings.emptyHints[status],
      };

  return (
    <PageFrame
      scrolls={false}
      toolbar={
        <>
          <SearchField label={orderStrings.search} value={query} onChange={setQuery} />
          <SegmentBar
            label={orderStrings.status}
            options={STATUSES}
            value={isSearching ? null : status}
            onChange={show}
          />
        </>
      }
      actions={
        me.role === 'rep' && (
          <Button label={orderStrings.add} icon="plus" kind="filled" fills onPress={add} />
        )
      }
    >
      <RowList
        key={status}
        items={isSearching ? search(everything, query) : inState(status)}
        renderRow={renderRow}
        refreshControl={usePullToSync()}
        empty={<EmptyState {...empty} />}
      />
    </PageFrame>
  );
};
