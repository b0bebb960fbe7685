import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { GAP, SMALL_GAP, layoutStyles } from '../../globalStyles';
import { fill, planStrings } from '../../localization';
import { Meter, Row, Tag, Type } from '../../widgets';

/** Planned against required visits for each class. */
export const ClassCounters = ({ counts }) => (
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
          <Type variant="strong" isFixed>
            {`${planned} `}
            <Type variant="secondary" isFixed>
              {fill(planStrings.ofRequired, { required })}
            </Type>
          </Type>
        </Row>
        <Meter
          ratio={required ? planned / required : 0}
          tone={planned < required ? 'accent' : 'success'}
        />
      </View>
    ))}
  </Row>
);

ClassCounters.propTypes = {
  counts: PropTypes.arrayOf(PropTypes.shape({ class: PropTypes.string })).isRequired,
};

const localStyles = StyleSheet.create({
  card: { paddingHorizontal: GAP, paddingVertical: SMALL_GAP },
  counter: { flex: 1, gap: 4 },
});
