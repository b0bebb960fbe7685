import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { useNameOf, useSelected } from '../../hooks';
import { selectRecord } from '../../selectors';
import { joinParts } from '../../utilities';
import { ListRow, Type, UnsyncedMark, recordProp } from '../../widgets';
import { ROUTES } from '../routes';
import { describeCounts, describeShare } from './wording';

/** One market share entry. It opens for editing unless it was only read from the server. */
export const ShareRow = ({ entry, index }) => {
  const { navigate } = useNavigation();
  const productNameOf = useNameOf('product');
  const cycleNameOf = useNameOf('cycle');
  const isCarried = Boolean(useSelected(selectRecord, 'marketShareEntry', entry.id));
  const edit = () =>
    navigate(ROUTES.SHARE_FORM, { physicianId: entry.physicianId, entryId: entry.id });
  return (
    <ListRow
      index={index}
      title={productNameOf(entry.productId)}
      subtitle={joinParts(cycleNameOf(entry.cycleId), describeCounts(entry))}
      hasChevron={isCarried}
      onPress={isCarried ? edit : undefined}
    >
      <UnsyncedMark record={entry} />
      <Type variant="heading">{describeShare(entry)}</Type>
    </ListRow>
  );
};

ShareRow.propTypes = { entry: recordProp.isRequired, index: PropTypes.number };
