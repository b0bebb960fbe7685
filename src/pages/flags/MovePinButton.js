import PropTypes from 'prop-types';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { TeamActions } from '../../actions';
import { useAttempt, useToast } from '../../hooks';
import { counted, fill, flagStrings } from '../../localization';
import { Button, ConfirmSheet, recordProp } from '../../widgets';

/** Acts on a `wrongPin` cause, after saying how many visits that accepts. */
export const MovePinButton = ({ physician, cause }) => {
  const dispatch = useDispatch();
  const toast = useToast();
  const [isAsking, setIsAsking] = useState(false);
  const [correctPin] = useAttempt(() => {
    dispatch(TeamActions.correctPin(physician.id, cause, flagStrings.pinCorrectedNote));
    toast({ message: flagStrings.pinMoved });
  });

  const count = cause.explained.length;
  return (
    <>
      <Button
        label={flagStrings.movePin}
        kind="plain"
        tone="info"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={fill(flagStrings.movePinTitle, physician)}
          message={count ? counted(flagStrings.movePinAndAccept, count) : flagStrings.movePinOnly}
          confirmLabel={count ? flagStrings.moveAndAccept : flagStrings.move}
          onConfirm={correctPin}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

MovePinButton.propTypes = {
  physician: recordProp.isRequired,
  cause: PropTypes.shape({ explained: PropTypes.arrayOf(recordProp) }).isRequired,
};
