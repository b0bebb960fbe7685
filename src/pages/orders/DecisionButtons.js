import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { OrderActions } from '../../actions';
import { useAttempt, useNameOf, useSelected, useToast } from '../../hooks';
import { fill, orderStrings } from '../../localization';
import { selectOrdersToDecide } from '../../selectors';
import { Button, ButtonRow, Column, NoteSheet, recordProp } from '../../widgets';
import { ROUTES } from '../routes';

/** A manager's moves on an open or approved order. Approve takes one tap; the others ask first. */
export const DecisionButtons = ({ order }) => {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const toast = useToast();
  const next = useSelected(selectOrdersToDecide).find(({ id }) => id !== order.id);
  const name = useNameOf('user')(order.repId);
  const [noted, setNoted] = useState(null);
  const decide = (status, note) => {
    dispatch(OrderActions.decide(order, status, note));
    const onPress = () => navigate(ROUTES.ORDER, { orderId: next.id });
    const action = next && status !== 'delivered' && { label: orderStrings.next, onPress };
    toast({
      message: fill(orderStrings.decided[status], { kind: orderStrings.kinds[order.kind] }),
      action,
    });
  };
  const [approve] = useAttempt(() => decide('approved'));
  const { decisions, decisionTitles } = orderStrings;

  return (
    <Column gap={0} fills>
      {order.status === 'open' ? (
        <>
          <Button
            label={decisionTitles.approved}
            kind="plain"
            onPress={() => setNoted('approved')}
          />
          <ButtonRow>
            <Button label={decisions.rejected} fills onPress={() => setNoted('rejected')} />
            <Button label={decisions.approved} kind="filled" fills onPress={approve} />
          </ButtonRow>
        </>
      ) : (
        <Button
          label={decisions.delivered}
          icon="truck"
          kind="filled"
          onPress={() => setNoted('delivered')}
        />
      )}
      {noted && (
        <NoteSheet
          title={decisionTitles[noted]}
          label={noted === 'rejected' ? orderStrings.reason : fill(orderStrings.noteFor, { name })}
          confirmLabel={decisions[noted]}
          onConfirm={note => decide(noted, note)}
          onClose={() => setNoted(null)}
        />
      )}
    </Column>
  );
};

DecisionButtons.propTypes = { order: recordProp.isRequired };
