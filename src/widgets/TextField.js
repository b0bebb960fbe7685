import PropTypes from 'prop-types';
import { StyleSheet, TextInput } from 'react-native';

import { COLORS, GAP, TOUCH_SIZE, TYPE, layoutStyles } from '../globalStyles';
import { Field } from './Field';
import { Icon } from './Icon';
import { Row } from './Row';

/** `isCompact` shows the label as the placeholder. Other props go to TextInput. */
export const TextField = ({
  label,
  value,
  error,
  isCompact = false,
  fills = false,
  icon,
  trailing,
  onChange,
  ...inputProps
}) => (
  <Field label={isCompact ? undefined : label} error={error} fills={fills}>
    <Row
      gap={0}
      style={[
        layoutStyles.outlined,
        Boolean(icon) && localStyles.withIcon,
        Boolean(error) && localStyles.invalid,
      ]}
    >
      {Boolean(icon) && <Icon name={icon} size={18} />}
      <TextInput
        aria-label={label}
        placeholder={isCompact ? label : undefined}
        placeholderTextColor={COLORS.secondary}
        value={value ?? ''}
        onChangeText={onChange}
        style={localStyles.input}
        {...inputProps}
      />
      {trailing}
    </Row>
  </Field>
);

TextField.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string,
  error: PropTypes.string,
  isCompact: PropTypes.bool,
  fills: PropTypes.bool,
  icon: PropTypes.string,
  trailing: PropTypes.node,
  onChange: PropTypes.func.isRequired,
};

const localStyles = StyleSheet.create({
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    maxHeight: 160,
    paddingHorizontal: GAP,
    paddingVertical: GAP,
    color: COLORS.text,
  },
  withIcon: { paddingLeft: GAP },
  invalid: { borderColor: COLORS.danger },
});
