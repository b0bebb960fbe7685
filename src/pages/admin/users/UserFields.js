import { ROLES } from '@dayround/domain';

import { useNameOf, useSelected } from '../../../hooks';
import { adminStrings, authStrings, fill } from '../../../localization';
import { selectManagerOptions } from '../../../selectors';
import { EmailField, Notice, SegmentField, Select, recordProp } from '../../../widgets';
import { formProp } from '../formProp';
import { NONE, TerritoryField } from './TerritoryField';

const ROLE_OPTIONS = ROLES.map(id => ({ id, name: authStrings.roles[id] }));

export const UserFields = ({ form, record: user }) => {
  const territoryNameOf = useNameOf('territory');
  const { role, territoryId, managerId } = form.values;

  const managers = useSelected(selectManagerOptions, managerId).filter(({ id }) => id !== user?.id);
  const leavesTerritory =
    user?.role === 'rep' && (role !== 'rep' || territoryId !== user.territoryId);

  // A promoted representative would otherwise go on seeing their old territory.
  const changeRole = next =>
    form.setValues(values => ({
      ...values,
      role: next,
      territoryId: next === user?.role ? user.territoryId : null,
    }));

  return (
    <>
      <EmailField autoComplete="off" {...form.field('email')} />
      <SegmentField
        label={adminStrings.role}
        options={ROLE_OPTIONS}
        value={role}
        error={form.errors.role}
        onChange={next => next !== role && changeRole(next)}
      />
      <TerritoryField isOptional={role !== 'rep'} {...form.field('territoryId')} />
      {leavesTerritory && (
        <Notice
          tone="warning"
          message={fill(adminStrings.leavesTerritory, {
            name: user.name,
            territory: territoryNameOf(user.territoryId),
          })}
        />
      )}
      <Select
        label={adminStrings.manager}
        options={[NONE, ...managers]}
        {...form.field('managerId')}
      />
    </>
  );
};

UserFields.propTypes = { form: formProp.isRequired, record: recordProp };
