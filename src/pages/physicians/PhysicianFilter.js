import PropTypes from 'prop-types';

import { useSelected } from '../../hooks';
import { fill, physicianStrings } from '../../localization';
import { selectPhysicianValues } from '../../selectors';
import { Select } from '../../widgets';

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
  field: PropTypes.string.isRequired,
  value: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};
