import { StyleSheet } from 'react-native';

import { useNameOf } from '../../hooks';
import { orderStrings } from '../../localization';
import { formatDateTime } from '../../utilities';
import { Card, Column, Row, Type, recordProp } from '../../widgets';
import { STATUS_TONES } from './wording';

/** Each state that an order has had, with who, when and their note. */
export const OrderHistory = ({ order }) => {
  const userNameOf = useNameOf('user');
  return (
    <Card title={orderStrings.history}>
      {order.history.map(({ status, by, at, note }) => (
        <Column key={status} gap={0}>
          <Row wraps style={localStyles.head}>
            <Type variant="strong" tone={STATUS_TONES[status]}>
              {orderStrings.statuses[status]}
            </Type>
            <Type variant="secondary">{formatDateTime(at)}</Type>
          </Row>
          <Type variant="secondary">{userNameOf(by)}</Type>
          {Boolean(note) && <Type>{note}</Type>}
        </Column>
      ))}
    </Card>
  );
};

OrderHistory.propTypes = { order: recordProp.isRequired };

const localStyles = StyleSheet.create({ head: { justifyContent: 'space-between', rowGap: 0 } });
