import { ORDER_STATUSES } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useHeader, useNameOf, useParams, usePullToSync, useSelected } from '../../hooks';
import { fill, orderStrings } from '../../localization';
import { selectCarriedTeamName, selectMe, selectOrders } from '../../selectors';
import { createSearch, formatDay, formatNumber, joinParts } from '../../utilities';
import {
  Button,
  EmptyState,
  NoMatches,
  PageFrame,
  ResultList,
  SearchField,
  SegmentBar,
  useIsKeyboardUp,
} from '../../widgets';
import { OrderRow } from './OrderRow';
import { ROUTES } from '../routes';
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
  const isTyping = useIsKeyboardUp();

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
    joinParts(
      fill(orderStrings.openCount, { count: formatNumber(inState('open').length) }),
      useSelected(selectCarriedTeamName)
    )
  );

  const show = wanted => {
    setStatus(wanted);
    setQuery('');
  };
  const add = () => {
    show('open');
    navigate(ROUTES.ORDER_FORM);
  };
  const renderRow = (order, index) => {
    const origin = joinParts(
      formatDay(order.day),
      order.repId !== me.id && userNameOf(order.repId)
    );
    const subtitle = `${origin}\n${describeContents(order, productNameOf)}`;
    return <OrderRow order={order} index={index} subtitle={subtitle} />;
  };
  const empty = isSearching ? (
    <NoMatches onClear={() => setQuery('')} />
  ) : (
    <EmptyState
      icon="package"
      title={orderStrings.empty[status]}
      message={orderStrings.emptyHints[status]}
    />
  );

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
        me.role === 'rep' &&
        !isTyping && (
          <Button label={orderStrings.add} icon="plus" kind="filled" fills onPress={add} />
        )
      }
    >
      <ResultList
        key={status}
        query={query}
        items={isSearching ? search(everything, query) : inState(status)}
        renderRow={renderRow}
        refreshControl={usePullToSync()}
        empty={empty}
      />
    </PageFrame>
  );
};
