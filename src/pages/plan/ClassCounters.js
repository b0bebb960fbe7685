import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { TextPlaceContext } from '../../context';
import { GAP, SMALL_GAP, layoutStyles } from '../../globalStyles';
import { fill, planStrings } from '../../localization';
import { Meter, Row, Tag, Type } from '../../widgets';

/** Planned against required visits for each class. */
export const ClassCounters = ({ counts }) => (
  <TextPlaceContext value="fixed">
    <Row gap={GAP} style={[layoutStyles.outlined, localStyles.card]}>
      {counts.map(({ class: name, planned, required }) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={fill(planStrings.classCount, { name, planned, required })}
          style={localStyles.counter}
        >
          <Row gap={6}>
            <Tag label={name} />
            <Type variant="strong">
              {`${planned} `}
              <Type variant="secondary">{fill(planStrings.ofRequired, { required })}</Type>
            </Type>
          </Row>
          <Meter
            ratio={required ? planned / required : 0}
            tone={planned < required ? 'accent' : 'success'}
          />
        </View>
      ))}
    </Row>
  </TextPlaceContext>
);

ClassCounters.propTypes = {
  counts: PropTypes.arrayOf(PropTypes.shape({ class: PropTypes.string })).isRequired,
};

const localStyles = StyleSheet.create({
  card: { alignItems: 'flex-end', paddingHorizontal: GAP, paddingVertical: SMALL_GAP },
  counter: { flex: 1, gap: 4 },
});
