import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';

import { COLORS } from '../../globalStyles';
import { useSelected, useToday } from '../../hooks';
import { adminStrings } from '../../localization';
import { selectCompany } from '../../selectors';
import { formatNumber } from '../../utilities';
import { Card, Icon, ListRow, Type } from '../../widgets';
import { ROUTES } from '../routes';
import { SETUP_KINDS } from './kinds';

const LISTED_KINDS = Object.keys(SETUP_KINDS).filter(kind => SETUP_KINDS[kind].selectRows);

const entryFor = kind => ({ title: adminStrings.kinds[kind].title, icon: SETUP_KINDS[kind].icon });

export const AdminMenu = () => {
  const navigation = useNavigation();
  const today = useToday();
  const company = useSelected(selectCompany);
  const counts = useSelector(
    state => LISTED_KINDS.map(kind => SETUP_KINDS[kind].selectRows(state, today).length),
    shallowEqual
  );

  const entries = [
    ...LISTED_KINDS.map((kind, index) => ({
      ...entryFor(kind),
      count: formatNumber(counts[index]),
      place: [ROUTES.SETUP_LIST, { kind }],
    })),
    {
      title: adminStrings.targets,
      subtitle: adminStrings.targetsHint,
      icon: 'target',
      place: [ROUTES.TARGETS],
    },
    {
      ...entryFor('company'),
      subtitle: adminStrings.kinds.company.hint,
      place: [ROUTES.SETUP_FORM, { kind: 'company', id: company.id }],
    },
  ];

  return (
    <Card isFlush>
      {entries.map(({ icon, count, place, ...words }, index) => (
        <ListRow
          key={icon}
          index={index}
          leading={<Icon name={icon} color={COLORS.accent} />}
          hasChevron
          onPress={() => navigation.navigate(...place)}
          {...words}
        >
          {Boolean(count) && <Type variant="secondary">{count}</Type>}
        </ListRow>
      ))}
    </Card>
  );
};
