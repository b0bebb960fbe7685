import { LIMITS, REQUEST_TYPES } from '@dayround/domain';

import { useHeader, useNameOf, useParams, useSelected } from '../../hooks';
import { fill, orderStrings } from '../../localization';
import { selectRecord } from '../../selectors';
import {
  DiscardGuard,
  Field,
  NumberField,
  PageFrame,
  SegmentBar,
  SegmentField,
  SubmitButton,
  TextField,
} from '../../widgets';
import { ProductChips } from '../visit/ProductChips';
import { CustomerField } from './CustomerField';
import { useOrderForm } from './useOrderForm';

const optionsOf = (ids, names) => ids.map(id => ({ id, name: names[id] }));

const KINDS = optionsOf(['order', 'request'], orderStrings.kinds);
const TYPES = optionsOf(REQUEST_TYPES, orderStrings.types);
const CUSTOMER_TYPES = optionsOf(['physician', 'pharmacy'], orderStrings.customers);

export const OrderFormPage = () => {
  const { orderId, ...origin } = useParams();
  const order = useSelected(selectRecord, 'orderRequest', orderId);
  const form = useOrderForm(order, origin);
  const productNameOf = useNameOf('product');
  const { kind, customerType, lines } = form.values;
  useHeader((order ? orderStrings.editTitles : orderStrings.newTitles)[kind]);

  return (
    <PageFrame actions={<SubmitButton form={form} />}>
      <SegmentBar label={orderStrings.kind} options={KINDS} {...form.field('kind')} />
      {kind === 'request' && (
        <SegmentField label={orderStrings.type} options={TYPES} {...form.field('type')} />
      )}
      <SegmentField
        label={orderStrings.customer}
        options={CUSTOMER_TYPES}
        {...form.field('customerType')}
      />
      <CustomerField
        type={customerType}
        order={order}
        isOptional={kind === 'request'}
        {...form.field(`${customerType}Id`)}
        error={form.errors.physicianId}
      />
      <Field label={orderStrings.products} error={form.errors.lines}>
        <ProductChips
          chosenIds={lines.map(({ productId }) => productId)}
          onToggle={form.toggleProduct}
        />
      </Field>
      {lines.map(({ productId, qty }, index) => (
        <NumberField
          key={productId}
          label={fill(orderStrings.quantityOf, { name: productNameOf(productId) })}
          autoFocus={qty === null}
          {...form.field(`lines.${index}.qty`)}
        />
      ))}
      <TextField
        label={orderStrings.note}
        multiline
        maxLength={LIMITS.textLength}
        {...form.field('note')}
      />
      <DiscardGuard form={form} />
    </PageFrame>
  );
};
