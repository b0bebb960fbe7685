import PropTypes from 'prop-types';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS, GUTTER } from '../globalStyles';
import { generalStrings } from '../localization';
import { Column } from './Column';
import { Type } from './Type';

export const Waiting = ({ message = generalStrings.loading }) => (
  <Column style={localStyles.waiting}>
    <ActivityIndicator aria-label={message} size="large" color={COLORS.accent} />
    <Type variant="secondary" isCentred>
      {message}
    </Type>
  </Column>
);

Waiting.propTypes = { message: PropTypes.string };

const localStyles = StyleSheet.create({ waiting: { padding: 2 * GUTTER } });
