import PropTypes from 'prop-types';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLORS, GUTTER, SMALL_GAP } from '../../globalStyles';
import { Column, Logo, PageFrame, Type } from '../../widgets';

const SHORTEST_PHONE = 600;

/** The frame of the screens that come before the app itself. */
export const GateFrame = ({ title, message, actions, children }) => {
  const spareHeight = Math.max(0, useWindowDimensions().height - SHORTEST_PHONE);
  return (
    <SafeAreaView edges={['top']} style={localStyles.screen}>
      <PageFrame actions={actions}>
        <Column gap={SMALL_GAP} style={[localStyles.masthead, { paddingTop: spareHeight / 3 }]}>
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
};

GateFrame.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string,
  actions: PropTypes.node,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  masthead: { alignItems: 'center', paddingBottom: GUTTER },
});
