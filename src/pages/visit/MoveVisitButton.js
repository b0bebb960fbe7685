import PropTypes from 'prop-types';
import { useState } from 'react';

import { visitStrings } from '../../localization';
import { Button, recordProp } from '../../widgets';
import { MoveVisitSheet } from './MoveVisitSheet';

export const MoveVisitButton = ({ visit, isNotMet = false, ...buttonProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={isNotMet ? visitStrings.notMet : visitStrings.move}
        icon={isNotMet ? 'door-closed' : 'calendar-days'}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <MoveVisitSheet visit={visit} isNotMet={isNotMet} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};

MoveVisitButton.propTypes = { visit: recordProp.isRequired, isNotMet: PropTypes.bool };
