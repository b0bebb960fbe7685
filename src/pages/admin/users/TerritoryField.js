import PropTypes from 'prop-types';
import { useState } from 'react';

import { useSelected } from '../../../hooks';
import { adminStrings } from '../../../localization';
import { selectTerritoryOptions } from '../../../selectors';
import { Select } from '../../../widgets';
import { TerritorySheet } from './TerritorySheet';

export const NONE = { id: null, name: adminStrings.none };
const NEW = { id: 'new', name: adminStrings.newTerritory };

/** Picks a territory, or adds one without leaving the form. Other props go to Select. */
export const TerritoryField = ({ value, isOptional, onChange, ...selectProps }) => {
  const territories = useSelected(selectTerritoryOptions, value);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <Select
        label={adminStrings.territory}
        options={[...(isOptional ? [NONE] : []), NEW, ...territories]}
        value={value}
        onChange={id => (id === NEW.id ? setIsAdding(true) : onChange(id))}
        {...selectProps}
      />
      {isAdding && (
        <TerritorySheet known={territories} onPick={onChange} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
};

TerritoryField.propTypes = {
  value: PropTypes.string,
  isOptional: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};
