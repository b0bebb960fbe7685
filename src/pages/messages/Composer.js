import debounce from 'lodash/debounce';
import PropTypes from 'prop-types';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useStore } from 'react-redux';

import { MessageActions } from '../../actions';
import { COLORS, RADIUS } from '../../globalStyles';
import { messageStrings } from '../../localization';
import { selectMessageDraft } from '../../selectors';
import { Field, Icon, Row, TextField, Touchable } from '../../widgets';
import { addressProp } from './propTypes';

const KEEP_DRAFT_AFTER_MS = 400;

/** Where a message is written. What is typed outlasts leaving the thread, and a restart. */
export const Composer = ({ threadId, address }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const [text, setText] = useState(() => selectMessageDraft(store.getState(), threadId) ?? '');
  const [error, setError] = useState(null);
  // Two quick taps can both come before the field is drawn empty.
  const unsent = useRef(text);

  const keepDraft = useMemo(
    () =>
      debounce(draft => dispatch(MessageActions.keepDraft(threadId, draft)), KEEP_DRAFT_AFTER_MS),
    [dispatch, threadId]
  );
  useEffect(() => () => keepDraft.flush(), [keepDraft]);

  const edit = draft => {
    unsent.current = draft;
    setText(draft);
    setError(null);
    keepDraft(draft);
  };
  const send = () => {
    try {
      dispatch(MessageActions.send(address, unsent.current));
      edit('');
      keepDraft.flush();
    } catch (problem) {
      if (problem.name !== 'Problem') throw problem;
      setError(unsent.current.trim() ? problem.message : messageStrings.textNeeded);
    }
  };

  return (
    <Field error={error} fills>
      <Row style={localStyles.row}>
        <TextField
          label={messageStrings.message}
          value={text}
          isCompact
          fills
          multiline
          onChange={edit}
        />
        <Touchable aria-label={messageStrings.send} onPress={send} style={localStyles.send}>
          <Icon name="send-horizontal" color={COLORS.onFill} />
        </Touchable>
      </Row>
    </Field>
  );
};

Composer.propTypes = { threadId: PropTypes.string.isRequired, address: addressProp.isRequired };

const localStyles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  send: {
    width: 48,
    height: 46,
    alignItems: 'center',
    borderRadius: RADIUS,
    backgroundColor: COLORS.accent,
  },
});
