import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, GAP, RADIUS, TONES, layoutStyles } from '../../globalStyles';
import { messageStrings } from '../../localization';
import { formatTime, joinParts } from '../../utilities';
import { Button, Icon, Row, Type, recordProp } from '../../widgets';
import { ROUTES } from '../routes';

const MARKS = {
  delivered: { icon: 'check', tone: 'neutral' },
  queued: { icon: 'clock', tone: 'warning' },
  refused: { icon: 'circle-alert', tone: 'danger' },
};

const progressOf = ({ isRefused, delivered }) => {
  if (isRefused) return 'refused';
  return delivered ? 'delivered' : 'queued';
};

const Bubble = ({ message, isMine, sender }) => {
  const navigation = useNavigation();
  const progress = progressOf(message);
  const { icon, tone } = MARKS[progress];
  return (
    <View
      style={[
        layoutStyles.outlined,
        localStyles.bubble,
        isMine ? localStyles.mine : localStyles.theirs,
      ]}
    >
      {Boolean(sender) && (
        <Type variant="tag" tone="info">
          {sender}
        </Type>
      )}
      <Type selectable>{message.text}</Type>
      <Row gap={4} style={localStyles.foot}>
        <Type tone={tone} style={localStyles.small}>
          {joinParts(formatTime(message.sentAt), isMine && messageStrings.progress[progress])}
        </Type>
        {isMine && <Icon name={icon} size={12} color={TONES[tone].color} />}
      </Row>
      {message.isRefused && (
        <Button
          label={messageStrings.seeWhy}
          kind="plain"
          onPress={() => navigation.navigate(ROUTES.SYNC)}
        />
      )}
    </View>
  );
};

Bubble.propTypes = {
  message: recordProp.isRequired,
  isMine: PropTypes.bool.isRequired,
  sender: PropTypes.string,
};

export const MessageBubble = memo(Bubble);

const localStyles = StyleSheet.create({
  bubble: { maxWidth: '85%', paddingHorizontal: GAP, paddingVertical: 6, borderRadius: GAP },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: RADIUS,
    backgroundColor: COLORS.accentTint,
  },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: RADIUS },
  foot: { justifyContent: 'flex-end' },
  small: { fontSize: 11, lineHeight: 16 },
});
