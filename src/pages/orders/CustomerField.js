import PropTypes from 'prop-types';
import { useState } from 'react';

import { useSelected } from '../../hooks';
import { orderStrings } from '../../localization';
import { selectPharmacyOptions, selectPhysicianOptions, selectRecord } from '../../selectors';
import { Button, ButtonRow, Column, Select, recordProp } from '../../widgets';
import { PharmacySheet } from './PharmacySheet';

const SELECT_OPTIONS = { physician: selectPhysicianOptions, pharmacy: selectPharmacyOptions };

/** Picks the physician or pharmacy that an order is for, and adds or edits a pharmacy. */
export const CustomerField = ({ type, order, isOptional, value, error, onChange }) => {
  const active = useSelected(SELECT_OPTIONS[type]);
  const chosen = useSelected(selectRecord, type, value);
  const [sheet, setSheet] = useState(null);
  // The one already chosen may have been archived or handed over since.
  const name = chosen?.name ?? order?.customerName;
  const options = [
    isOptional && { id: null, name: orderStrings.nobody },
    value && name && !active.some(({ id }) => id === value) && { id: value, name },
    ...active,
  ].filter(Boolean);

  return (
    <Column gap={0}>
      <Select
        label={orderStrings.customers[type]}
        options={options}
        value={value}
        error={error}
        onChange={onChange}
      />
      {type === 'pharmacy' && (
        <ButtonRow>
          <Button
            label={orderStrings.addPharmacy}
            icon="plus"
            kind="plain"
            fills
            onPress={() => setSheet({})}
          />
          {chosen?.archived === false && (
            <Button
              label={orderStrings.editPharmacy}
              icon="pencil"
              kind="plain"
              fills
              onPress={() => setSheet({ pharmacy: chosen })}
            />
          )}
        </ButtonRow>
      )}
      {sheet && <PharmacySheet {...sheet} onPick={onChange} onClose={() => setSheet(null)} />}
    </Column>
  );
};

CustomerField.propTypes = {
  type: PropTypes.oneOf(Object.keys(SELECT_OPTIONS)).isRequired,
  order: recordProp,
  isOptional: PropTypes.bool.isRequired,
  value: PropTypes.string,
  error: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};
