import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useHeader, useNameOf, useParams, useSelected, useToday } from '../../hooks';
import { fill, shareStrings } from '../../localization';
import { selectBegunCycles } from '../../selectors';
import {
  Card,
  DiscardGuard,
  EmptyState,
  Field,
  ListRow,
  Notice,
  NumberField,
  PageFrame,
  Section,
  Select,
  SubmitButton,
  Type,
} from '../../widgets';
import { ProductChips } from '../visit/ProductChips';
import { DeleteShareButton } from './DeleteShareButton';
import { useShareForm } from './useShareForm';
import { describeCounts, describeShare } from './wording';

export const ShareFormPage = () => {
  const navigation = useNavigation();
  const params = useParams();
  const cycles = useSelected(selectBegunCycles, useToday());
  const form = useShareForm(params, cycles[0]?.id);
  const productNameOf = useNameOf('product');
  const cycleNameOf = useNameOf('cycle');
  const [isDeleted, setIsDeleted] = useState(false);
  const { values, existing } = form;
  useHeader(shareStrings.title, useNameOf('physician')(params.physicianId));
  // Left only after the guard has gone, which would otherwise ask about the deleted entry's edits.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted) return null;
  if (!values.cycleId)
    return (
      <EmptyState
        icon="calendar-days"
        title={shareStrings.noCycle}
        message={shareStrings.noCycleHint}
      />
    );
  return (
    <PageFrame actions={<SubmitButton form={form} />}>
      {params.entryId ? (
        <Section title={productNameOf(values.productId)} detail={cycleNameOf(values.cycleId)} />
      ) : (
        <>
          <Field label={shareStrings.product} error={form.errors.productId}>
            <ProductChips
              chosenIds={values.productId ? [values.productId] : []}
              onToggle={form.field('productId').onChange}
            />
          </Field>
          <Select label={shareStrings.cycle} options={cycles} {...form.field('cycleId')} />
          {existing && !form.isSubmitting && (
            <Notice message={fill(shareStrings.replaces, { counts: describeCounts(existing) })} />
          )}
        </>
      )}
      <NumberField label={shareStrings.ownRx} {...form.field('ownRx')} />
      <NumberField label={shareStrings.categoryRx} {...form.field('categoryRx')} />
      <Type variant="secondary">{shareStrings.hint}</Type>
      <Card isFlush>
        <ListRow title={shareStrings.share}>
          <Type variant="figure">{describeShare(values)}</Type>
        </ListRow>
      </Card>
      {params.entryId && existing && (
        <DeleteShareButton entry={existing} onDeleted={() => setIsDeleted(true)} />
      )}
      <DiscardGuard form={form} />
    </PageFrame>
  );
};
