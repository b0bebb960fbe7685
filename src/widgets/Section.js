import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SMALL_GAP } from '../globalStyles';
import { Column } from './Column';
import { Row } from './Row';
import { Type } from './Type';
import { useIsTextLarge } from './useTextScale';

/** A titled part of a page, with an optional `detail` after the title and an `action` at its end. */
export const Section = ({ title, detail, action, children }) => (
  <Column gap={SMALL_GAP}>
    <Row wraps={useIsTextLarge()}>
      <Type variant="heading" role="heading" style={localStyles.title}>
        {title}
        {Boolean(detail) && <Type variant="secondary">{` · ${detail}`}</Type>}
      </Type>
      {Boolean(action) && <View style={localStyles.action}>{action}</View>}
    </Row>
    {children}
  </Column>
);

Section.propTypes = {
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  action: PropTypes.node,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({
  title: { flexGrow: 1 },
  action: { marginVertical: -SMALL_GAP },
});
