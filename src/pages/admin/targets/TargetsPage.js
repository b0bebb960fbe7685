import { cycleAfter, cycleOn } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useHeader, useSelected, useToday } from '../../../hooks';
import { adminStrings } from '../../../localization';
import { selectCycles } from '../../../selectors';
import { Button, EmptyState, Row, Select } from '../../../widgets';
import { ADMIN_ROUTES } from '../routes';
import { TargetList } from './TargetList';

export const TargetsPage = () => {
  const navigation = useNavigation();
  const today = useToday();
  const cycles = useSelected(selectCycles);
  const [chosenId, setChosenId] = useState(null);
  const cycle =
    cycles.find(({ id }) => id === chosenId) ??
    cycleOn(cycles, today) ??
    cycleAfter(cycles, today) ??
    cycles.at(-1);
  useHeader(adminStrings.targets);

  if (!cycle) {
    return (
      <EmptyState icon="calendar-days" title={adminStrings.targetsNeedCycle}>
        <Button
          label={adminStrings.kinds.cycles.add}
          icon="plus"
          onPress={() => navigation.navigate(ADMIN_ROUTES.FORM, { kind: 'cycles' })}
        />
      </EmptyState>
    );
  }

  const filter = (
    <Row>
      <Select
        label={adminStrings.cycle}
        options={[...cycles].reverse()}
        value={cycle.id}
        isCompact
        onChange={setChosenId}
      />
    </Row>
  );
  return <TargetList cycle={cycle} filter={filter} />;
};
