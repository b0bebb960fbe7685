import { pinOf } from '@dayround/domain';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { GAP, GUTTER, layoutStyles } from '../../globalStyles';
import { fill, physicianStrings } from '../../localization';
import { Card, Column, Notice, PinMap, recordProp } from '../../widgets';

// Beyond this, drawing the marks makes a cheap phone stutter.
const MOST_PINS = 300;

export const mapPinOf = ({ id, name, lat, lng, class: label }) => ({ id, name, lat, lng, label });

export const PhysicianMap = ({ physicians, onOpen }) => {
  const pinned = physicians.filter(pinOf);
  return (
    <Column fills style={[layoutStyles.column, localStyles.frame]}>
      {pinned.length > MOST_PINS && (
        <Notice message={fill(physicianStrings.tooManyPins, { count: MOST_PINS })} />
      )}
      <Card isFlush style={layoutStyles.fill}>
        <PinMap
          label={physicianStrings.map}
          pins={pinned.slice(0, MOST_PINS).map(mapPinOf)}
          isInteractive
          onPinPress={onOpen}
        />
      </Card>
    </Column>
  );
};

PhysicianMap.propTypes = {
  physicians: PropTypes.arrayOf(recordProp).isRequired,
  onOpen: PropTypes.func.isRequired,
};

const localStyles = StyleSheet.create({
  frame: { paddingHorizontal: GUTTER, paddingVertical: GAP },
});
