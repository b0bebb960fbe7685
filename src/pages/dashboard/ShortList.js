import PropTypes from 'prop-types';
import { useState } from 'react';

import { dashboardStrings } from '../../localization';
import { Button } from '../../widgets';

const ADDED_PER_TAP = 30;

/** The first few `items` of a card, and a button for more. */
export const ShortList = ({ items, shownAtFirst = 6, renderItem }) => {
  const [shownCount, setShownCount] = useState(shownAtFirst);
  return (
    <>
      {items.slice(0, shownCount).map(renderItem)}
      {items.length > shownCount && (
        <Button
          label={dashboardStrings.showMore}
          kind="plain"
          onPress={() => setShownCount(shownCount + ADDED_PER_TAP)}
        />
      )}
    </>
  );
};

ShortList.propTypes = {
  items: PropTypes.arrayOf(PropTypes.shape({})).isRequired,
  shownAtFirst: PropTypes.number,
  renderItem: PropTypes.func.isRequired,
};
