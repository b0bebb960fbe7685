import { useNavigation } from '@react-navigation/native';

import { useSelected } from '../../hooks';
import { physicianStrings, todayStrings } from '../../localization';
import { selectActivePhysicians } from '../../selectors';
import { Button, EmptyState } from '../../widgets';
import { ROUTES } from '../routes';

export const NoVisits = () => {
  const navigation = useNavigation();
  const hasPhysicians = useSelected(selectActivePhysicians).length > 0;
  return (
    <EmptyState
      icon="sun"
      title={todayStrings.noVisits}
      message={hasPhysicians ? todayStrings.noVisitsHint : todayStrings.noPhysiciansHint}
    >
      {!hasPhysicians && (
        <Button
          label={physicianStrings.add}
          icon="plus"
          kind="filled"
          onPress={() => navigation.navigate(ROUTES.PHYSICIAN_FORM)}
        />
      )}
    </EmptyState>
  );
};
