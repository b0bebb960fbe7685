import PropTypes from 'prop-types';
import { useState } from 'react';

import { useSelected } from '../../hooks';
import { newsStrings } from '../../localization';
import { selectCompetitorNames, selectCompetitorProducts } from '../../selectors';
import { foldText } from '../../utilities';
import { Select, TextField } from '../../widgets';
import { optionsNamed } from './wording';

// No competitor has a blank name.
const ANOTHER = { id: ' ', name: newsStrings.anotherCompetitor };

/** A known competitor and perhaps one of its products, or else the name of a new one. */
export const CompetitorFields = ({ name, productId, error, onChange }) => {
  const known = optionsNamed(useSelected(selectCompetitorNames));
  const products = useSelected(selectCompetitorProducts).filter(
    ({ competitorName }) => !name || !competitorName || foldText(competitorName) === foldText(name)
  );
  const [isTyped, setIsTyped] = useState(!known.length);

  const setName = competitorName => onChange({ competitorName, competitorProductId: null });
  const pickCompetitor = id => {
    setIsTyped(id === ANOTHER.id);
    setName(id.trim());
  };
  const pickProduct = id =>
    onChange({
      competitorProductId: id,
      competitorName: name || (products.find(product => product.id === id)?.competitorName ?? ''),
    });

  return (
    <>
      {known.length > 0 && (
        <Select
          label={newsStrings.competitor}
          options={[...known, ANOTHER]}
          value={isTyped ? ANOTHER.id : name}
          error={isTyped ? undefined : error}
          onChange={pickCompetitor}
        />
      )}
      {isTyped && (
        <TextField
          label={newsStrings.competitorName}
          value={name}
          error={error}
          autoCapitalize="words"
          onChange={setName}
        />
      )}
      {products.length > 0 && (
        <Select
          label={newsStrings.product}
          options={[{ id: null, name: newsStrings.noProduct }, ...products]}
          value={productId}
          onChange={pickProduct}
        />
      )}
    </>
  );
};

CompetitorFields.propTypes = {
  name: PropTypes.string.isRequired,
  productId: PropTypes.string,
  error: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};
