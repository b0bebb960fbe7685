import PropTypes from 'prop-types';

import { COLORS } from '../globalStyles';
import { generalStrings } from '../localization';
import { IconAction } from './IconAction';
import { TextField } from './TextField';

export const SearchField = ({ label = generalStrings.search, value, fills = false, onChange }) => (
  <TextField
    label={label}
    value={value}
    onChange={onChange}
    fills={fills}
    isCompact
    icon="search"
    autoCorrect={false}
    enterKeyHint="search"
    trailing={
      Boolean(value) && (
        <IconAction
          icon="x"
          label={generalStrings.clearSearch}
          color={COLORS.secondary}
          onPress={() => onChange('')}
        />
      )
    }
  />
);

SearchField.propTypes = {
  label: PropTypes.string,
  value: PropTypes.string.isRequired,
  fills: PropTypes.bool,
  onChange: PropTypes.func.isRequired,
};
