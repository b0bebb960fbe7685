import PropTypes from 'prop-types';

export const fractionProp = PropTypes.shape({
  part: PropTypes.number.isRequired,
  whole: PropTypes.number.isRequired,
  ratio: PropTypes.number,
});

/** What cards take: the figures, any product that they are narrowed to, and a way to explain one. */
export const cardPropTypes = {
  figures: PropTypes.shape({ coverage: fractionProp.isRequired }).isRequired,
  productId: PropTypes.string,
  onExplain: PropTypes.func.isRequired,
};
