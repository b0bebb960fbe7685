import { ROLES } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';

import { useNameOf, useSelected } from '../../../hooks';
import { adminStrings, authStrings, fill } from '../../../localization';
import { selectAll } from '../../../selectors';
import { sortByName } from '../../../utilities';
import { Button, Field, Notice, SegmentBar, Select, recordProp } from '../../../widgets';
import { EmailField } from '../../account/EmailField';
import { formProp } from '../formProp';
import { ADMIN_ROUTES } from '../routes';

const ROLE_OPTIONS = ROLES.map(id => ({ id, name: authStrings.roles[id] }));
const NONE = { id: null, name: adminStrings.none };

export const UserFields = ({ form, record: user }) => {
  const navigation = useNavigation();
  const territoryNameOf = useNameOf('territory');
  const { role, territoryId, managerId } = form.values;

  const territories = sortByName(useSelected(selectAll, 'territory')).filter(
    ({ id, retired }) => id === territoryId || !retired
  );
  const managers = sortByName(useSelected(selectAll, 'user')).filter(
    other =>
      other.id === managerId || (other.active && other.role !== 'rep' && other.id !== user?.id)
  );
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
      <Field label={adminStrings.role} error={form.errors.role}>
        <SegmentBar
          label={adminStrings.role}
          options={ROLE_OPTIONS}
          value={role}
          onChange={next => next !== role && changeRole(next)}
        />
      </Field>
      <Select
        label={adminStrings.territory}
        options={role === 'rep' ? territories : [NONE, ...territories]}
        {...form.field('territoryId')}
      />
      {territories.length === 0 && (
        <Button
          label={adminStrings.kinds.territories.add}
          icon="plus"
          kind="plain"
          onPress={() => navigation.push(ADMIN_ROUTES.FORM, { kind: 'territories' })}
        />
      )}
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
