import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import PropTypes from 'prop-types';

import { useNameOf, useSelected, useToday } from '../../hooks';
import { physicianStrings } from '../../localization';
import { selectVisitsTo } from '../../selectors';
import { formatDay, joinParts } from '../../utilities';
import { Card, ListRow, Section, Type, VisitTags } from '../../widgets';
import { ROUTES } from '../routes';
import { FeedbackTrend } from './FeedbackTrend';

export const PhysicianVisits = ({ physicianId }) => {
  const navigation = useNavigation();
  const today = useToday();
  const productNameOf = useNameOf('product');
  const userNameOf = useNameOf('user');
  const [coming, past] = partition(
    useSelected(selectVisitsTo, physicianId),
    ({ state, day }) => state === 'new' && day >= today
  );
  const submitted = past.filter(({ state }) => state === 'submitted');

  const renderRow = (visit, index) => (
    <ListRow
      key={visit.id}
      index={index}
      title={formatDay(visit.day)}
      subtitle={joinParts(
        userNameOf(visit.repId),
        visit.products.map(({ productId }) => productNameOf(productId)).join(', ')
      )}
      onPress={() => navigation.navigate(ROUTES.VISIT, { visitId: visit.id })}
    >
      <VisitTags visit={visit} />
    </ListRow>
  );

  return (
    <>
      {submitted.length > 0 && <FeedbackTrend visits={submitted} />}
      {coming.length > 0 && (
        <Section title={physicianStrings.comingVisits}>
          <Card isFlush>{coming.reverse().map(renderRow)}</Card>
        </Section>
      )}
      <Section title={physicianStrings.visitHistory}>
        {past.length ? (
          <Card isFlush>{past.map(renderRow)}</Card>
        ) : (
          <Type variant="secondary">{physicianStrings.noVisits}</Type>
        )}
      </Section>
    </>
  );
};

PhysicianVisits.propTypes = { physicianId: PropTypes.string.isRequired };
