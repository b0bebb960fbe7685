import uniq from 'lodash/uniq';
import PropTypes from 'prop-types';

import { COLORS } from '../../globalStyles';
import { useNameOf } from '../../hooks';
import { teamStrings } from '../../localization';
import { formatNumber } from '../../utilities';
import { Icon, ListRow, Tag } from '../../widgets';

/** One kind of decision, with one of `authorIds` for each that waits. Other props go to ListRow. */
export const InboxRow = ({ icon, authorIds, onPress, ...rowProps }) => {
  const userNameOf = useNameOf('user');
  return (
    <ListRow
      leading={<Icon name={icon} color={COLORS.accent} />}
      subtitle={uniq(authorIds).map(userNameOf).sort().join(', ') || teamStrings.nothingWaiting}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
      {...rowProps}
    >
      {authorIds.length > 0 && <Tag label={formatNumber(authorIds.length)} tone="accent" />}
    </ListRow>
  );
};

InboxRow.propTypes = {
  icon: PropTypes.string.isRequired,
  authorIds: PropTypes.arrayOf(PropTypes.string).isRequired,
  onPress: PropTypes.func,
};
