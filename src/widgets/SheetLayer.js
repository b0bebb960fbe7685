import PropTypes from 'prop-types';
import { Modal, Platform, ScrollView, VirtualizedList } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const ListContext = VirtualizedList.contextType;

/**
 * Covers the whole screen. On iOS a Modal that closes while a picker or another Modal opens over it
 * stays behind and swallows every touch, so there it is an overlay on the window.
 */
export const SheetLayer = ({ label, onBack, children }) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay>
      {/* As in a Modal, a list here must not count as nested in the list that opened it. */}
      <ListContext value={null}>
        <ScrollView.Context value={null}>{children}</ScrollView.Context>
      </ListContext>
    </FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  );

SheetLayer.propTypes = {
  label: PropTypes.string.isRequired,
  onBack: PropTypes.func.isRequired,
  children: PropTypes.node,
};
