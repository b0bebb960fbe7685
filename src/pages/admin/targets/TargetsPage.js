import { cycleAfter, cycleOn } from '@dayround/domain';
import { useState } from 'react';

import { useHeader, useSelected, useToday } from '../../../hooks';
import { adminStrings } from '../../../localization';
import { selectCycles } from '../../../selectors';
import { Row, Select } from '../../../widgets';
import { cycleOptionsOf } from '../../dashboard/wording';
import { AddFirst } from '../AddFirst';
import { TargetList } from './TargetList';

export const TargetsPage = () => {
  const today = useToday();
  const cycles = useSelected(selectCycles);
  const [chosenId, setChosenId] = useState(null);
  const cycle =
    cycles.find(({ id }) => id === chosenId) ??
    cycleOn(cycles, today) ??
    cycleAfter(cycles, today) ??
    cycles.at(-1);
  useHeader(adminStrings.targets);

  if (!cycle) return <AddFirst kind="cycles" title={adminStrings.targetsNeed.cycles} />;

  const filter = (
    <Row>
      <Select
        label={adminStrings.cycle}
        options={cycleOptionsOf(cycles)}
        value={cycle.id}
        isCompact
        onChange={setChosenId}
      />
    </Row>
  );
  return <TargetList cycle={cycle} filter={filter} />;
};
