import { useIsFocused, useNavigation } from '@react-navigation/native';

import { useSelected, useServerRead, useToday } from '../../hooks';
import { adminStrings, fill } from '../../localization';
import {
  selectCycles,
  selectOwnProducts,
  selectRepOptions,
  selectTable,
  selectViewer,
} from '../../selectors';
import { Card, Icon, ListRow, Section } from '../../widgets';
import { ROUTES } from '../routes';

const PLACES = {
  physicians: [ROUTES.IMPORT, { type: 'physician' }],
  cycles: [ROUTES.SETUP_FORM, { kind: 'cycles' }],
  targets: [ROUTES.TARGETS],
};

const selectHasAny = (state, type) => selectTable(state, type).size > 0;

/** Whether each step is done, in the order that they are best taken. */
const useSteps = () => {
  const today = useToday();
  const { mustPickTeam } = useSelected(selectViewer);
  const enabled = useIsFocused() && mustPickTeam;
  const { data } = useServerRead('/setup', {}, { enabled, staleTime: 0 });
  // A phone that carries part of a company calls nothing missing until the server says so.
  const isElsewhere = answer => mustPickTeam && answer !== false;

  return {
    users: useSelected(selectRepOptions).length > 0,
    physicians: useSelected(selectHasAny, 'physician') || isElsewhere(data?.hasPhysicians),
    products: useSelected(selectOwnProducts).length > 0,
    cycles: useSelected(selectCycles).some(({ end }) => end >= today),
    targets: useSelected(selectHasAny, 'target') || isElsewhere(data?.hasTargets),
  };
};

/** What a new company still has to do. It goes once nothing is left. */
export const SetupChecklist = () => {
  const navigation = useNavigation();
  const steps = Object.entries(useSteps());
  const left = steps.filter(([, isDone]) => !isDone).map(([step]) => step);
  if (!left.length) return null;

  const open = step =>
    navigation.navigate(...(PLACES[step] ?? [ROUTES.SETUP_LIST, { kind: step }]));
  return (
    <Section
      title={adminStrings.leftToSetUp}
      detail={fill(adminStrings.stepsDone, {
        done: steps.length - left.length,
        total: steps.length,
      })}
    >
      <Card isFlush>
        {left.map((step, index) => (
          <ListRow
            key={step}
            index={index}
            leading={<Icon name="circle-dashed" />}
            {...adminStrings.steps[step]}
            hasChevron
            onPress={() => open(step)}
          />
        ))}
      </Card>
    </Section>
  );
};
