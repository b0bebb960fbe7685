import { useDispatch } from 'react-redux';

import { AdminActions } from '../../../actions';
import { useAttempt, useHeader, useNameOf, useParams, useSelected } from '../../../hooks';
import { adminStrings, counted, fill, generalStrings } from '../../../localization';
import { selectOwnProducts } from '../../../selectors';
import { formatNumber } from '../../../utilities';
import {
  Card,
  ConfirmButton,
  DiscardGuard,
  ListRow,
  Notice,
  NumberField,
  PageFrame,
  Select,
  SubmitButton,
} from '../../../widgets';
import { AddFirst } from '../AddFirst';
import { useLeave } from '../useLeave';
import { useCycleTargets } from './useCycleTargets';
import { useTargetForm } from './useTargetForm';

export const TargetFormPage = () => {
  const { cycleId, target } = useParams();
  const dispatch = useDispatch();
  const products = useSelected(selectOwnProducts);
  const form = useTargetForm(cycleId, target);
  const productName = useNameOf('product')(target?.productId);
  const cycleName = useNameOf('cycle')(cycleId);
  useHeader(target ? adminStrings.target : adminStrings.setTargets, cycleName);

  const existing = useCycleTargets(cycleId).targets.filter(
    ({ repId, productId }) => productId === form.values.productId && form.repIds.includes(repId)
  );
  const [leave, isLeaving] = useLeave();
  const [remove] = useAttempt(() => {
    dispatch(AdminActions.removeTargets(existing));
    leave();
  });
  if (isLeaving) return null;
  if (!target && !form.groups.length)
    return <AddFirst kind="users" title={adminStrings.targetsNeed.users} />;
  if (!target && !products.length)
    return <AddFirst kind="products" title={adminStrings.targetsNeed.products} />;

  return (
    <PageFrame actions={<SubmitButton form={form} />}>
      {target ? (
        <Card isFlush>
          <ListRow title={target.name} subtitle={productName} />
        </Card>
      ) : (
        <>
          <Select
            label={adminStrings.targetFor}
            options={form.groups}
            {...form.field('groupId')}
            error={form.errors.repId}
          />
          <Select label={adminStrings.product} options={products} {...form.field('productId')} />
        </>
      )}
      <NumberField label={adminStrings.visitTarget} {...form.field('visitTarget')} />
      <NumberField label={adminStrings.unitTarget} {...form.field('unitTarget')} />
      {form.repIds.length > 1 && (
        <Notice
          message={fill(adminStrings.eachGets, { count: formatNumber(form.repIds.length) })}
        />
      )}
      {existing.length > 0 && (
        <ConfirmButton
          label={counted(adminStrings.deleteTargets, existing.length)}
          icon="trash-2"
          kind="plain"
          title={counted(adminStrings.deleteTargetsTitle, existing.length)}
          message={adminStrings.deleteTargetsMessage}
          confirmLabel={generalStrings.delete}
          onConfirm={remove}
        />
      )}
      <DiscardGuard form={form} />
    </PageFrame>
  );
};
