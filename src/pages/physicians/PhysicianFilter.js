import PropTypes from 'prop-types';

import { useSelected } from '../../hooks';
import { fill, physicianStrings } from '../../localization';
import { selectPhysicianValues } from '../../selectors';
import { Select } from '../../widgets';

export const FILTERED_FIELDS = ['specialty', 'class', 'area'];

/** Narrows the list to one of the values that a field has in the territory. */
export const PhysicianFilter = ({ field, value, onChange }) => {
  const options = useSelected(selectPhysicianValues, field).map(id => ({
    id,
    name: field === 'class' ? fill(physicianStrings.className, { name: id }) : id,
  }));
  return (
    <Select
      isCompact
      label={physicianStrings[field]}
      options={[{ id: null, name: physicianStrings.any }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
};

PhysicianFilter.propTypes = {
  field: PropTypes.oneOf(FILTERED_FIELDS).isRequired,
  value: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};
