import union from 'lodash/union';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { useNameOf, useSelected } from '../../hooks';
import { visitStrings } from '../../localization';
import { selectOwnProducts, selectUsualProductIds } from '../../selectors';
import { Button, Chip, Notice, OptionSheet, Row } from '../../widgets';

/** The products that this representative details most, with the rest behind "More". */
export const ProductChips = ({ chosenIds, onToggle }) => {
  const store = useStore();
  const products = useSelected(selectOwnProducts);
  const nameOf = useNameOf('product');
  // Read once, so that the chips stay put while they are being tapped.
  const [usualIds] = useState(() => selectUsualProductIds(store.getState()));
  const [isPicking, setIsPicking] = useState(false);

  const shownIds = union(usualIds, chosenIds);
  const others = products.filter(({ id }) => !shownIds.includes(id));
  if (!shownIds.length && !others.length)
    return <Notice tone="warning" message={visitStrings.noProducts} />;
  return (
    <Row wraps>
      {shownIds.map(id => (
        <Chip
          key={id}
          label={nameOf(id)}
          isOn={chosenIds.includes(id)}
          onPress={() => onToggle(id)}
        />
      ))}
      {others.length > 0 && (
        <Button label={visitStrings.moreProducts} kind="plain" onPress={() => setIsPicking(true)} />
      )}
      {isPicking && (
        <OptionSheet
          title={visitStrings.productsDetailed}
          options={others}
          onPick={onToggle}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
};

ProductChips.propTypes = {
  chosenIds: PropTypes.arrayOf(PropTypes.string).isRequired,
  onToggle: PropTypes.func.isRequired,
};
