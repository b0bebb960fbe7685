import PropTypes from 'prop-types';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { VisitActions } from '../../actions';
import { useAttempt, useIsJustShown, useNameOf, useToast } from '../../hooks';
import { fill, flagStrings } from '../../localization';
import { Button, ButtonRow, Column, NoteSheet, recordProp } from '../../widgets';

/** Accept takes one tap, and Reject asks for a note. Children join the line of links above them. */
export const ReviewButtons = ({ visit, children }) => {
  const dispatch = useDispatch();
  const toast = useToast();
  const isJustShown = useIsJustShown();
  const userNameOf = useNameOf('user');
  const [noted, setNoted] = useState(null);

  const decide = (review, note) => {
    dispatch(VisitActions.review(visit.id, review, note || null));
    toast({ message: fill(flagStrings.decided[review], { name: visit.physicianName }) });
  };
  const [accept] = useAttempt(() => decide('accepted'));

  return (
    <Column gap={0}>
      <ButtonRow>
        {children}
        <Button
          label={flagStrings.acceptWithNote}
          kind="plain"
          fills
          onPress={() => setNoted('accepted')}
        />
      </ButtonRow>
      <ButtonRow>
        <Button label={flagStrings.reject} fills onPress={() => setNoted('rejected')} />
        <Button
          label={flagStrings.accept}
          kind="filled"
          fills
          disabled={isJustShown}
          onPress={accept}
        />
      </ButtonRow>
      {noted && (
        <NoteSheet
          title={flagStrings.noteTitles[noted]}
          label={fill(flagStrings.noteLabel, { name: userNameOf(visit.repId) })}
          confirmLabel={noted === 'accepted' ? flagStrings.accept : flagStrings.reject}
          onConfirm={note => decide(noted, note)}
          onClose={() => setNoted(null)}
        />
      )}
    </Column>
  );
};

ReviewButtons.propTypes = {
  visit: recordProp.isRequired,
  children: PropTypes.node,
};
