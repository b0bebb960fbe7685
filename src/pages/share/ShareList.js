import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import PropTypes from 'prop-types';

import { useNameOf, useSelected } from '../../hooks';
import { shareStrings } from '../../localization';
import { selectTable } from '../../selectors';
import { Button, ShortList, recordProp } from '../../widgets';
import { ROUTES } from '../routes';
import { ShareRow } from './ShareRow';

/** A physician's market share `entries`, the latest cycle first. A new one starts on `productId`. */
export const ShareList = ({ physicianId, entries, productId, canAdd }) => {
  const { navigate } = useNavigation();
  const cycles = useSelected(selectTable, 'cycle');
  const productNameOf = useNameOf('product');
  const add = () => navigate(ROUTES.SHARE_FORM, { physicianId, productId });
  return (
    <ShortList
      title={shareStrings.title}
      action={
        canAdd && <Button label={shareStrings.newEntry} icon="plus" kind="plain" onPress={add} />
      }
      items={orderBy(
        entries,
        [({ cycleId }) => cycles.get(cycleId)?.start, entry => productNameOf(entry.productId)],
        ['desc', 'asc']
      )}
      renderRow={(entry, index) => <ShareRow key={entry.id} entry={entry} index={index} />}
      emptyText={shareStrings.none}
    />
  );
};

ShareList.propTypes = {
  physicianId: PropTypes.string.isRequired,
  entries: PropTypes.arrayOf(recordProp).isRequired,
  productId: PropTypes.string,
  canAdd: PropTypes.bool.isRequired,
};
