import PropTypes from 'prop-types';
import { useState } from 'react';

import { fill, generalStrings } from '../localization';
import { Button } from './Button';

const MORE_AT_A_TIME = 20;

/** The first few `items`, and a button for more. */
export const FirstFew = ({ items, renderItem, shownAtFirst = 3 }) => {
  const [shown, setShown] = useState(shownAtFirst);
  // A button for a single item would take the room of that item.
  const end = items.length === shown + 1 ? items.length : shown;
  const count = Math.min(MORE_AT_A_TIME, items.length - end);
  return (
    <>
      {items.slice(0, end).map(renderItem)}
      {count > 0 && (
        <Button
          label={fill(generalStrings.showMore, { count })}
          kind="plain"
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
    </>
  );
};

FirstFew.propTypes = {
  items: PropTypes.arrayOf(PropTypes.shape({})).isRequired,
  renderItem: PropTypes.func.isRequired,
  shownAtFirst: PropTypes.number,
};
