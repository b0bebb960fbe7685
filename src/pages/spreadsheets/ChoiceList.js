import PropTypes from 'prop-types';
import { View } from 'react-native';

import { COLORS } from '../../globalStyles';
import { Card, Icon, ListRow, Section, Touchable } from '../../widgets';

/** One of a few things, each with a name and a hint under its id. */
export const ChoiceList = ({ title, names, hints, value, onChange }) => (
  <Section title={title}>
    <Card isFlush>
      <View role="radiogroup" aria-label={title}>
        {Object.keys(names).map((id, index) => (
          <Touchable
            key={id}
            role="radio"
            aria-label={names[id]}
            aria-checked={id === value}
            onPress={() => onChange(id)}
          >
            <ListRow
              index={index}
              title={names[id]}
              subtitle={hints[id]}
              leading={
                id === value ? (
                  <Icon name="circle-dot" color={COLORS.accent} />
                ) : (
                  <Icon name="circle" />
                )
              }
            />
          </Touchable>
        ))}
      </View>
    </Card>
  </Section>
);

ChoiceList.propTypes = {
  title: PropTypes.string.isRequired,
  names: PropTypes.objectOf(PropTypes.string).isRequired,
  hints: PropTypes.objectOf(PropTypes.string).isRequired,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
