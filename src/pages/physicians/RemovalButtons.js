import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { RecordActions } from '../../actions';
import { useAttempt, useToast } from '../../hooks';
import { fill, generalStrings, physicianStrings } from '../../localization';
import { selectRecord } from '../../selectors';
import { ConfirmButton, Row, recordProp } from '../../widgets';

export const RemovalButtons = ({ physician }) => {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const toast = useToast();

  const [archive] = useAttempt(() =>
    dispatch(RecordActions.update('physician', physician.id, { archived: true }))
  );
  const [remove] = useAttempt(() => {
    dispatch(RecordActions.remove('physician', physician.id));
    const isKept = selectRecord(getState(), 'physician', physician.id);
    toast({
      message: fill(
        isKept ? physicianStrings.archivedInstead : physicianStrings.deleted,
        physician
      ),
    });
    if (!isKept) navigation.goBack();
  });

  return (
    <Row>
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
        title={fill(physicianStrings.deleteTitle, physician)}
        message={physicianStrings.deleteMessage}
        onConfirm={remove}
      />
    </Row>
  );
};

RemovalButtons.propTypes = { physician: recordProp.isRequired };
