import PropTypes from 'prop-types';
import { useDispatch } from 'react-redux';

import { TeamActions } from '../../actions';
import { useAttempt, useToast } from '../../hooks';
import { counted, fill, flagStrings } from '../../localization';
import { ConfirmButton, recordProp } from '../../widgets';

/** Acts on a `wrongPin` cause, after saying how many visits that accepts. */
export const MovePinButton = ({ physician, cause }) => {
  const dispatch = useDispatch();
  const toast = useToast();
  const [correctPin] = useAttempt(() => {
    dispatch(TeamActions.correctPin(physician.id, cause, flagStrings.pinCorrectedNote));
    toast({ message: flagStrings.pinMoved });
  });

  const count = cause.explained.length;
  return (
    <ConfirmButton
      label={flagStrings.movePin}
      kind="plain"
      tone="info"
      title={fill(flagStrings.movePinTitle, physician)}
      message={count ? counted(flagStrings.movePinAndAccept, count) : flagStrings.movePinOnly}
      confirmLabel={count ? flagStrings.moveAndAccept : flagStrings.move}
      onConfirm={correctPin}
    />
  );
};

MovePinButton.propTypes = {
  physician: recordProp.isRequired,
  cause: PropTypes.shape({ explained: PropTypes.arrayOf(recordProp) }).isRequired,
};
