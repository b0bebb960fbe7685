import clamp from 'lodash/clamp';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { TOUCH_SIZE, layoutStyles } from '../globalStyles';
import { fill, generalStrings } from '../localization';
import { parseCount } from '../utilities';
import { Field } from './Field';
import { IconAction } from './IconAction';
import { Input } from './Input';
import { Row } from './Row';
import { useTextScale } from './useTextScale';

const NARROWEST = 3 * TOUCH_SIZE + 2;

/** A number from 0 to `max`, changed by taps or typed over. It shares a Row that wraps. */
export const Counter = ({ label, value, max, onChange }) => {
  const change = next => Number.isInteger(next) && onChange(clamp(next, 0, max));
  return (
    <Field label={label} style={{ flexGrow: 1, flexBasis: NARROWEST * useTextScale() }}>
      <Row gap={0} style={layoutStyles.outlined}>
        <IconAction
          icon="minus"
          label={fill(generalStrings.decrease, { label })}
          disabled={value <= 0}
          onPress={() => change(value - 1)}
        />
        <Input
          variant="heading"
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          value={String(value)}
          onChangeText={text => change(parseCount(text) ?? 0)}
          style={localStyles.value}
        />
        <IconAction
          icon="plus"
          label={fill(generalStrings.increase, { label })}
          disabled={value >= max}
          onPress={() => change(value + 1)}
        />
      </Row>
    </Field>
  );
};

Counter.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.number.isRequired,
  max: PropTypes.number.isRequired,
  onChange: PropTypes.func.isRequired,
};

const localStyles = StyleSheet.create({ value: { padding: 0, textAlign: 'center' } });
