import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLORS, GUTTER, SMALL_GAP } from '../../globalStyles';
import { Column, Logo, PageFrame, Type } from '../../widgets';

/** The frame of the screens that come before the app itself. */
export const GateFrame = ({ title, message, actions, children }) => (
  <SafeAreaView edges={['top']} style={localStyles.screen}>
    <PageFrame actions={actions}>
      <Column gap={SMALL_GAP} style={localStyles.masthead}>
        <Logo />
        <Type variant="title" role="heading" isCentred>
          {title}
        </Type>
        {Boolean(message) && (
          <Type tone="neutral" isCentred>
            {message}
          </Type>
        )}
      </Column>
      {children}
    </PageFrame>
  </SafeAreaView>
);

GateFrame.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string,
  actions: PropTypes.node,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  masthead: { alignItems: 'center', paddingTop: 3 * GUTTER, paddingBottom: GUTTER },
});
