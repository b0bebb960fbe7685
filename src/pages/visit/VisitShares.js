import differenceBy from 'lodash/differenceBy';
import filter from 'lodash/filter';

import { useSelected, useToday } from '../../hooks';
import { selectBegunCycles, selectRecord, selectWhere } from '../../selectors';
import { recordProp } from '../../widgets';
import { ShareList } from '../share/ShareList';

/** The physician's market share in the latest cycle. A new entry starts on a product detailed. */
export const VisitShares = ({ visit: { physicianId, products } }) => {
  const [cycle] = useSelected(selectBegunCycles, useToday());
  const physician = useSelected(selectRecord, 'physician', physicianId);
  const ofAnyCycle = useSelected(selectWhere, 'marketShareEntry', 'physicianId', physicianId);
  if (!cycle || !physician) return null;

  const entries = filter(ofAnyCycle, { cycleId: cycle.id });
  const [first] = [...differenceBy(products, entries, 'productId'), ...products];
  return (
    <ShareList physicianId={physicianId} entries={entries} productId={first?.productId} canAdd />
  );
};

VisitShares.propTypes = { visit: recordProp.isRequired };
