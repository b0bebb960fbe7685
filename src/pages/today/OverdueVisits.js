import { useNavigation } from '@react-navigation/native';

import { useSelected, useToday } from '../../hooks';
import { todayStrings } from '../../localization';
import { selectOverdueVisits, selectTable } from '../../selectors';
import { formatDay } from '../../utilities';
import { ListRow, ShortList, VisitTags, nameOfStop } from '../../widgets';
import { ROUTES } from '../routes';

export const OverdueVisits = () => {
  const navigation = useNavigation();
  const visits = useSelected(selectOverdueVisits, useToday());
  const physicians = useSelected(selectTable, 'physician');

  const renderRow = (visit, index) => (
    <ListRow
      key={visit.id}
      index={index}
      title={nameOfStop({ visit, physician: physicians.get(visit.physicianId) })}
      subtitle={formatDay(visit.day)}
      onPress={() => navigation.navigate(ROUTES.VISIT, { visitId: visit.id })}
    >
      <VisitTags visit={visit} />
    </ListRow>
  );
  return <ShortList title={todayStrings.overdue} items={visits} renderRow={renderRow} />;
};
