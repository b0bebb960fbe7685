import PropTypes from 'prop-types';

import { generalStrings } from '../localization';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** For a list that its search or filters have emptied. `onClear` takes them all off. */
export const NoMatches = ({ onClear }) => (
  <EmptyState icon="search" title={generalStrings.noMatches}>
    <Button label={generalStrings.showAll} kind="plain" onPress={onClear} />
  </EmptyState>
);

NoMatches.propTypes = { onClear: PropTypes.func.isRequired };
