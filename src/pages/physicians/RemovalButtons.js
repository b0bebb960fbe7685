import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { RecordActions } from '../../actions';
import { useAttempt } from '../../hooks';
import { fill, generalStrings, physicianStrings } from '../../localization';
import { ButtonRow, ConfirmButton, recordProp } from '../../widgets';
import { useCustomerDeletion } from './useCustomerDeletion';

export const RemovalButtons = ({ physician }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  const [archive] = useAttempt(() =>
    dispatch(RecordActions.update('physician', physician.id, { archived: true }))
  );
  const deletion = useCustomerDeletion(
    'physician',
    physician,
    isKept => isKept || navigation.goBack()
  );

  return (
    <ButtonRow>
      <ConfirmButton
        label={physicianStrings.archive}
        icon="archive"
        kind="plain"
        fills
        title={fill(physicianStrings.archiveTitle, physician)}
        message={physicianStrings.archiveMessage}
        onConfirm={archive}
      />
      <ConfirmButton
        label={generalStrings.delete}
        icon="trash-2"
        kind="plain"
        fills
        {...deletion}
      />
    </ButtonRow>
  );
};

RemovalButtons.propTypes = { physician: recordProp.isRequired };
