import PropTypes from 'prop-types';

import { dashboardStrings, fill, generalStrings } from '../../localization';
import { formatDateTime } from '../../utilities';
import { Button, EmptyState, Notice, Type, Waiting } from '../../widgets';

/** How a read of the server's figures stands: under way, failed, or how old its answer is. */
export const ReadState = ({ read: { data, dataUpdatedAt, error, isFetching, refetch } }) => {
  const time = formatDateTime(dataUpdatedAt);
  const retry = kind => (
    <Button label={generalStrings.tryAgain} kind={kind} isBusy={isFetching} onPress={refetch} />
  );

  if (data && dataUpdatedAt) {
    return error ? (
      <Notice tone="warning" message={fill(dashboardStrings.notRefreshed, { time })}>
        {retry('plain')}
      </Notice>
    ) : (
      <Type variant="secondary">{fill(dashboardStrings.fetchedAt, { time })}</Type>
    );
  }
  if (!error) return <Waiting message={dashboardStrings.loading} />;

  const isOffline = error.code === 'unreachable';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'circle-alert'}
      title={isOffline ? dashboardStrings.needsConnection : dashboardStrings.failed}
      message={isOffline ? dashboardStrings.needsConnectionHint : error.message}
    >
      {retry('outlined')}
    </EmptyState>
  );
};

ReadState.propTypes = {
  read: PropTypes.shape({
    data: PropTypes.shape({}),
    dataUpdatedAt: PropTypes.number.isRequired,
    error: PropTypes.instanceOf(Error),
    isFetching: PropTypes.bool.isRequired,
    refetch: PropTypes.func.isRequired,
  }).isRequired,
};
