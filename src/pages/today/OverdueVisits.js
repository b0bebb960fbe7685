import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSelected, useToday } from '../../hooks';
import { fill, todayStrings } from '../../localization';
import { selectOverdueVisits } from '../../selectors';
import { formatDay } from '../../utilities';
import { Button, Card, ListRow, Section, VisitTags } from '../../widgets';
import { ROUTES } from '../routes';

const SHOWN_AT_FIRST = 3;

export const OverdueVisits = () => {
  const navigation = useNavigation();
  const visits = useSelected(selectOverdueVisits, useToday());
  const [showsAll, setShowsAll] = useState(false);
  if (!visits.length) return null;

  const shown = showsAll ? visits : visits.slice(0, SHOWN_AT_FIRST);
  return (
    <Section
      title={todayStrings.overdue}
      action={
        shown.length < visits.length && (
          <Button
            label={fill(todayStrings.showAllOverdue, { count: visits.length })}
            kind="plain"
            onPress={() => setShowsAll(true)}
          />
        )
      }
    >
      <Card isFlush>
        {shown.map((visit, index) => (
          <ListRow
            key={visit.id}
            index={index}
            title={visit.physicianName}
            subtitle={formatDay(visit.day)}
            onPress={() => navigation.navigate(ROUTES.VISIT, { visitId: visit.id })}
          >
            <VisitTags visit={visit} />
          </ListRow>
        ))}
      </Card>
    </Section>
  );
};
