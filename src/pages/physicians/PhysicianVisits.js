import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import PropTypes from 'prop-types';

import { useIsMissed, useNameOf, useSelected, useToday } from '../../hooks';
import { physicianStrings } from '../../localization';
import { selectMe } from '../../selectors';
import { formatDay, formatFullDay, joinParts } from '../../utilities';
import { ListRow, ShortList, VisitTags, recordProp } from '../../widgets';
import { ROUTES } from '../routes';
import { FeedbackTrend } from './FeedbackTrend';

/** The feedback trend, planned visits and visit history among `visits`, which come newest first. */
export const PhysicianVisits = ({ visits }) => {
  const navigation = useNavigation();
  const me = useSelected(selectMe);
  const today = useToday();
  const isMissed = useIsMissed();
  const productNameOf = useNameOf('product');
  const userNameOf = useNameOf('user');
  const [coming, past] = partition(visits, ({ state, day }) => state === 'new' && day >= today);
  const submitted = past.filter(({ state }) => state === 'submitted');

  const renderRow = (visit, index) => (
    <ListRow
      key={visit.id}
      index={index}
      title={(coming.includes(visit) ? formatDay : formatFullDay)(visit.day)}
      subtitle={joinParts(
        visit.repId !== me.id && userNameOf(visit.repId),
        visit.products.map(({ productId }) => productNameOf(productId)).join(', ')
      )}
      onPress={() => navigation.navigate(ROUTES.VISIT, { visitId: visit.id })}
    >
      <VisitTags visit={visit} isMissed={isMissed(visit)} />
    </ListRow>
  );

  return (
    <>
      {submitted.length > 0 && <FeedbackTrend visits={submitted} />}

      <ShortList
        title={physicianStrings.comingVisits}
        items={coming.reverse()}
        renderRow={renderRow}
      />
      <ShortList
        title={physicianStrings.visitHistory}
        items={past}
        renderRow={renderRow}
        emptyText={physicianStrings.noVisits}
      />
    </>
  );
};

PhysicianVisits.propTypes = { visits: PropTypes.arrayOf(recordProp).isRequired };
