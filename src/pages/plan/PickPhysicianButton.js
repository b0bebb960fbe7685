import PropTypes from 'prop-types';
import { useState } from 'react';

import { useSelected } from '../../hooks';
import { planStrings } from '../../localization';
import { selectPhysicianOptions } from '../../selectors';
import { Button, OptionSheet } from '../../widgets';

/** Finds any physician by name, including those who already have their visits. */
export const PickPhysicianButton = ({ onPick }) => {
  const options = useSelected(selectPhysicianOptions);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={planStrings.addVisit}
        icon="search"
        kind="plain"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={planStrings.pickPhysician}
          options={options}
          onPick={onPick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

PickPhysicianButton.propTypes = { onPick: PropTypes.func.isRequired };
