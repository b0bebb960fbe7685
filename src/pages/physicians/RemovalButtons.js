import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { RecordActions } from '../../actions';
import { useAttempt, useToast } from '../../hooks';
import { fill, generalStrings, physicianStrings } from '../../localization';
import { selectRecord } from '../../selectors';
import { Button, ConfirmSheet, Row, recordProp } from '../../widgets';

export const RemovalButtons = ({ physician }) => {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const toast = useToast();
  const [asked, setAsked] = useState(null);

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

  const choices = [
    {
      icon: 'archive',
      confirmLabel: physicianStrings.archive,
      title: fill(physicianStrings.archiveTitle, physician),
      message: physicianStrings.archiveMessage,
      onConfirm: archive,
    },
    {
      icon: 'trash-2',
      confirmLabel: generalStrings.delete,
      title: fill(physicianStrings.deleteTitle, physician),
      message: physicianStrings.deleteMessage,
      onConfirm: remove,
    },
  ];
  return (
    <Row>
      {choices.map(({ icon, ...question }) => (
        <Button
          key={icon}
          label={question.confirmLabel}
          icon={icon}
          kind="plain"
          fills
          onPress={() => setAsked(question)}
        />
      ))}
      {asked && <ConfirmSheet {...asked} onClose={() => setAsked(null)} />}
    </Row>
  );
};

RemovalButtons.propTypes = { physician: recordProp.isRequired };
