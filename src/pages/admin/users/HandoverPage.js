import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { AdminActions } from '../../../actions';
import { useAttempt, useHeader, useNameOf, useParams, useSelected, useToast } from '../../../hooks';
import { adminStrings, fill } from '../../../localization';
import { selectRepOptions } from '../../../selectors';
import { ConfirmSheet, Type } from '../../../widgets';
import { AddFirst } from '../AddFirst';
import { SearchableList } from '../SearchableList';

export const HandoverPage = () => {
  const { repId } = useParams();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const name = useNameOf('user')(repId);
  const successors = useSelected(selectRepOptions).filter(({ id }) => id !== repId);
  const [successor, setSuccessor] = useState(null);
  useHeader(adminStrings.handOver, name);

  const [handOver] = useAttempt(() => {
    dispatch(AdminActions.handOver(repId, successor.id));
    toast({ message: fill(adminStrings.handedOver, successor) });
    navigation.goBack();
  });

  if (!successors.length) {
    return (
      <AddFirst
        kind="users"
        title={adminStrings.noSuccessor}
        message={adminStrings.noSuccessorHint}
      />
    );
  }
  return (
    <>
      <SearchableList
        rows={successors}
        header={
          <Type variant="heading" role="heading">
            {adminStrings.whoTakesOver}
          </Type>
        }
        onOpen={setSuccessor}
      />
      {successor && (
        <ConfirmSheet
          title={fill(adminStrings.handOverTitle, successor)}
          message={fill(adminStrings.handOverMessage, { name })}
          confirmLabel={adminStrings.handOver}
          onConfirm={handOver}
          onClose={() => setSuccessor(null)}
        />
      )}
    </>
  );
};
