import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { COLORS, GAP, layoutStyles } from '../globalStyles';
import { Field } from './Field';
import { Icon } from './Icon';
import { Input } from './Input';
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
      <Input
        aria-label={label}
        placeholder={isCompact ? label : undefined}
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
  input: { maxHeight: 160, paddingHorizontal: GAP, paddingVertical: GAP },
  withIcon: { paddingLeft: GAP },
  invalid: { borderColor: COLORS.danger },
});
