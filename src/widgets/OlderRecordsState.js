import PropTypes from 'prop-types';
import { ActivityIndicator } from 'react-native';

import { COLORS } from '../globalStyles';
import { generalStrings } from '../localization';
import { Button } from './Button';
import { Notice } from './Notice';

/** The far end of a list that `useOlderRecords` extends. */
export const OlderRecordsState = ({ older: { isLoading, hasFailed, loadMore }, failure }) => {
  if (isLoading)
    return <ActivityIndicator aria-label={generalStrings.loading} color={COLORS.secondary} />;
  return (
    hasFailed && (
      <Notice message={failure}>
        <Button label={generalStrings.tryAgain} kind="plain" onPress={loadMore} />
      </Notice>
    )
  );
};

OlderRecordsState.propTypes = {
  older: PropTypes.shape({
    isLoading: PropTypes.bool,
    hasFailed: PropTypes.bool,
    loadMore: PropTypes.func,
  }).isRequired,
  failure: PropTypes.string.isRequired,
};
