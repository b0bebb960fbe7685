import PropTypes from 'prop-types';
import { ScrollView } from 'react-native';

import { useSelected } from '../../hooks';
import { physicianStrings } from '../../localization';
import { selectPhysicianValues } from '../../selectors';
import { foldText } from '../../utilities';
import { Chip, Column, Row, TextField } from '../../widgets';

const MOST_SUGGESTIONS = 8;

/** A TextField that offers the values which other physicians have, so that spellings stay alike. */
export const SuggestingField = ({ field, value, error, onChange }) => {
  const known = useSelected(selectPhysicianValues, field);
  const typed = foldText(value ?? '');
  const suggestions = known.includes(value)
    ? []
    : known.filter(text => foldText(text).includes(typed)).slice(0, MOST_SUGGESTIONS);
  return (
    <Column gap={6}>
      <TextField
        label={physicianStrings[field]}
        value={value}
        error={error}
        autoCapitalize="words"
        onChange={onChange}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <Row gap={6}>
            {suggestions.map(text => (
              <Chip key={text} label={text} isOn={false} onPress={() => onChange(text)} />
            ))}
          </Row>
        </ScrollView>
      )}
    </Column>
  );
};

SuggestingField.propTypes = {
  field: PropTypes.string.isRequired,
  value: PropTypes.string,
  error: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};
