import PropTypes from 'prop-types';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FaultsContext, TextPlaceContext } from '../context';
import { COLORS, GAP, GUTTER, layoutStyles } from '../globalStyles';
import { ButtonRow } from './ButtonRow';
import { createRevealer } from './createRevealer';

/** What a page and a sheet share: content that scrolls, and `actions` above the `bottomInset`. */
export const FrameBody = ({ scrolls, refreshControl, actions, bottomInset, children }) => {
  const [{ scrollProps, faults }] = useState(createRevealer);
  return (
    <FaultsContext value={faults}>
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layoutStyles.column, localStyles.content]}
          refreshControl={refreshControl}
          {...scrollProps}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={layoutStyles.fill}>{children}</View>
      )}
      <View style={[actions && localStyles.footer, { paddingBottom: bottomInset }]}>
        {Boolean(actions) && (
          <TextPlaceContext value="footer">
            <ButtonRow style={[layoutStyles.column, localStyles.actions]}>{actions}</ButtonRow>
          </TextPlaceContext>
        )}
      </View>
    </FaultsContext>
  );
};

FrameBody.propTypes = {
  scrolls: PropTypes.bool.isRequired,
  refreshControl: PropTypes.node,
  actions: PropTypes.node,
  bottomInset: PropTypes.number.isRequired,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingVertical: GAP },
  footer: { backgroundColor: COLORS.card, borderTopColor: COLORS.line, borderTopWidth: 1 },
  actions: { paddingHorizontal: GUTTER, paddingVertical: 10 },
});
