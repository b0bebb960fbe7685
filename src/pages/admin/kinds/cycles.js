import { CLASSES, DEFINITIONS, LIMITS, addDays, daysBetween, isInCycle } from '@dayround/domain';
import { createSelector } from '@reduxjs/toolkit';

import { adminStrings } from '../../../localization';
import { selectCycles } from '../../../selectors';
import { joinParts } from '../../../utilities';
import { Counter, Row, Section } from '../../../widgets';
import { classNameOf, daysOf } from '../../dashboard/wording';
import { DayField } from '../DayField';
import { formProp } from '../formProp';

const FIRST_CYCLE_DAYS = 28;

const describe = cycle =>
  joinParts(
    daysOf(cycle),
    CLASSES.map(name => `${name}×${cycle.requiredFreq[name]}`).join('\u00a0')
  );

const selectRows = createSelector([selectCycles, (_, today) => today], (records, today) =>
  records
    .map(cycle => ({
      ...cycle,
      detail: describe(cycle),
      tag: isInCycle(cycle, today) && { label: adminStrings.current, tone: 'success' },
    }))
    .reverse()
);

// A new cycle starts out as the last one over again.
const blank = (state, today) => {
  const last = selectCycles(state).at(-1);
  const start = last ? addDays(last.end, 1) : today;
  return {
    start,
    end: addDays(start, last ? daysBetween(last.start, last.end) : FIRST_CYCLE_DAYS - 1),
    requiredFreq: (last ?? DEFINITIONS.cycle.blank).requiredFreq,
  };
};

const CycleFields = ({ form }) => (
  <>
    <DayField label={adminStrings.firstDay} {...form.field('start')} />
    <DayField label={adminStrings.lastDay} {...form.field('end')} />
    <Section title={adminStrings.frequencies}>
      {CLASSES.map(name => (
        <Row key={name}>
          <Counter
            label={classNameOf(name)}
            max={LIMITS.visitsPerCycle}
            {...form.field(`requiredFreq.${name}`)}
          />
        </Row>
      ))}
    </Section>
  </>
);

CycleFields.propTypes = { form: formProp.isRequired };

export const cycles = {
  type: 'cycle',
  icon: 'calendar-days',
  selectRows,
  blank,
  Fields: CycleFields,
};
