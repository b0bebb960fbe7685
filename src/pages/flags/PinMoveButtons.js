import { visitsRelyingOn } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { TeamActions } from '../../actions';
import { useAttempt, useIsJustShown, useSelected, useToast } from '../../hooks';
import { counted, fill, flagStrings } from '../../localization';
import { selectVisitsTo } from '../../selectors';
import { Button, ButtonRow, ConfirmButton, Notice, recordProp } from '../../widgets';
import { ROUTES } from '../routes';

/** Keeps or undoes a representative's move of a pin, saying first what relies on it. */
export const PinMoveButtons = ({ move, physician }) => {
  const dispatch = useDispatch();
  const toast = useToast();
  const isJustShown = useIsJustShown();
  const { navigate } = useNavigation();
  const relying = visitsRelyingOn(move, useSelected(selectVisitsTo, physician.id));
  const [decide] = useAttempt((action, message) => {
    dispatch(action(move));
    toast({ message });
  });

  return (
    <>
      {relying.length > 0 && (
        <Notice message={counted(flagStrings.relying, relying.length)}>
          <Button
            label={flagStrings.openProfile}
            kind="plain"
            onPress={() => navigate(ROUTES.PHYSICIAN, { physicianId: physician.id })}
          />
        </Notice>
      )}
      <ButtonRow>
        <ConfirmButton
          label={flagStrings.undo}
          fills
          title={fill(flagStrings.undoTitle, physician)}
          message={flagStrings.undoMessage}
          confirmLabel={flagStrings.putBack}
          onConfirm={() => decide(TeamActions.undoPinMove, flagStrings.moveDecided.rejected)}
        />
        <Button
          label={flagStrings.keep}
          kind="filled"
          fills
          disabled={isJustShown}
          onPress={() => decide(TeamActions.keepPinMove, flagStrings.moveDecided.accepted)}
        />
      </ButtonRow>
    </>
  );
};

PinMoveButtons.propTypes = {
  move: recordProp.isRequired,
  physician: recordProp.isRequired,
};
