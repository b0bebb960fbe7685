import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { GAP, GUTTER, SMALL_GAP, layoutStyles } from '../../globalStyles';
import { useDayLabel, useNameOf, useSelected } from '../../hooks';
import { messageStrings } from '../../localization';
import { selectMe } from '../../selectors';
import { EmptyState, OlderRecordsState, Type } from '../../widgets';
import { MessageBubble } from './MessageBubble';
import { useMessages } from './useMessages';
import { useReading } from './useReading';

// A new message does not move what is being read further up, but is followed from near the end.
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/** A thread's bubbles, drawn from the bottom up so that it opens on the latest. */
export const MessageList = ({ threadId, namesSenders }) => {
  const me = useSelected(selectMe);
  const nameOf = useNameOf('user');
  const dayOf = useDayLabel();
  const { messages, older, showMore } = useMessages(threadId);
  const list = useRef(null);
  useReading(threadId);

  const justWrittenId = messages.find(({ syncState }) => syncState === 'local')?.id;
  useEffect(() => {
    if (justWrittenId) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [justWrittenId]);

  const renderMessage = ({ item: message, index }) => {
    const previous = messages[index + 1];
    const day = dayOf(message.sentAt);
    const startsDay = !previous || dayOf(previous.sentAt) !== day;
    const startsTurn = startsDay || previous.senderId !== message.senderId;
    const isMine = message.senderId === me.id;
    return (
      <View style={startsTurn ? localStyles.turn : localStyles.sequel}>
        {startsDay && (
          <Type variant="tag" tone="neutral" role="heading" isCentred style={localStyles.day}>
            {day}
          </Type>
        )}
        <MessageBubble
          message={message}
          isMine={isMine}
          sender={namesSenders && startsTurn && !isMine ? nameOf(message.senderId) : undefined}
        />
      </View>
    );
  };

  return (
    <FlatList
      ref={list}
      inverted
      data={messages}
      renderItem={renderMessage}
      initialNumToRender={15}
      windowSize={7}
      onEndReached={showMore}
      ListFooterComponent={
        <>
          <OlderRecordsState older={older} failure={messageStrings.olderFailed} />
          {!messages.length && !older.isLoading && !older.hasFailed && (
            <EmptyState
              icon="message-square"
              title={messageStrings.empty}
              message={messageStrings.emptyThreadHint}
            />
          )}
        </>
      }
      maintainVisibleContentPosition={HOLD_POSITION}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[layoutStyles.column, localStyles.content]}
    />
  );
};

MessageList.propTypes = {
  threadId: PropTypes.string.isRequired,
  namesSenders: PropTypes.bool.isRequired,
};

const localStyles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: GAP },
  turn: { paddingTop: SMALL_GAP },
  sequel: { paddingTop: 3 },
  day: { paddingTop: SMALL_GAP, paddingBottom: GAP },
});
