import { addDays, timeZoneNames } from '@dayround/domain';
import once from 'lodash/once';
import range from 'lodash/range';
import xor from 'lodash/xor';

import { adminStrings } from '../../../localization';
import { dayFormat } from '../../../utilities';
import { Chip, Field, Row, Select, Type } from '../../../widgets';
import { formProp } from '../formProp';

const A_SUNDAY = '2023-12-31';

const formatWeekday = dayFormat({ weekday: 'long' });

const zoneOptions = once(() => timeZoneNames().map(id => ({ id, name: id.replaceAll('_', ' ') })));

const CompanyFields = ({ form }) => {
  const { value: workingDays, error, onChange } = form.field('workingDays');
  return (
    <>
      <Select label={adminStrings.timeZone} options={zoneOptions()} {...form.field('timeZone')} />
      <Type variant="secondary">{adminStrings.timeZoneHint}</Type>
      <Field label={adminStrings.workingDays} error={error}>
        <Row wraps>
          {range(1, 8).map(weekday => (
            <Chip
              key={weekday}
              label={formatWeekday(addDays(A_SUNDAY, weekday))}
              isOn={workingDays.includes(weekday)}
              onPress={() => onChange(xor(workingDays, [weekday]).sort())}
            />
          ))}
        </Row>
      </Field>
    </>
  );
};

CompanyFields.propTypes = { form: formProp.isRequired };

export const company = {
  type: 'company',
  icon: 'building-2',
  blank: () => ({ timeZone: null, workingDays: [] }),
  Fields: CompanyFields,
  Actions: null,
};
