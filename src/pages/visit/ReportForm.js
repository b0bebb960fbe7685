import { LIMITS } from '@dayround/domain';

import { useNameOf } from '../../hooks';
import { fill, visitStrings } from '../../localization';
import {
  Field,
  Notice,
  PageFrame,
  Section,
  SubmitButton,
  TextField,
  Type,
  recordProp,
} from '../../widgets';
import { MoveVisitButton } from './MoveVisitButton';
import { ProductChips } from './ProductChips';
import { ProductReport } from './ProductReport';
import { useFlagForecast } from './useFlagForecast';
import { useReportForm } from './useReportForm';
import { VisitOrders } from './VisitOrders';
import { VisitShares } from './VisitShares';
import { VisitSummary } from './VisitSummary';

export const ReportForm = ({ visit }) => {
  const form = useReportForm(visit);
  const productNameOf = useNameOf('product');
  const { reasons, isEarly } = useFlagForecast(visit);
  const { entries, flagNote } = form.values;

  return (
    <PageFrame
      actions={
        <SubmitButton form={form} label={visitStrings.submit}>
          {Boolean(reasons) && (
            <Notice tone="warning" message={fill(visitStrings.willBeFlagged, { reasons })} />
          )}
          {!reasons && isEarly && entries.some(({ rating }) => rating) && (
            <Type variant="secondary" tone="warning" role="status" isCentred>
              {visitStrings.tooEarly}
            </Type>
          )}
        </SubmitButton>
      }
    >
      <VisitSummary visit={visit} />
      <Section
        title={visitStrings.productsDetailed}
        action={<MoveVisitButton visit={visit} isNotMet kind="plain" />}
      >
        <Field error={form.errors.products}>
          <ProductChips
            chosenIds={entries.map(({ productId }) => productId)}
            onToggle={form.toggleProduct}
          />
        </Field>
      </Section>
      {entries.map((entry, index) => (
        <ProductReport
          key={entry.productId}
          name={productNameOf(entry.productId)}
          entry={entry}
          ratingError={form.errors[`feedback.${index}.rating`]}
          commentError={form.errors[`feedback.${index}.comment`]}
          onChange={fields => form.changeEntry(entry, fields)}
        />
      ))}
      <VisitOrders visit={visit} canAdd />
      <TextField
        label={visitStrings.nextSteps}
        multiline
        maxLength={LIMITS.textLength}
        {...form.field('nextSteps')}
      />
      {Boolean(reasons || isEarly || flagNote) && (
        <TextField
          label={visitStrings.flagNote}
          multiline
          maxLength={LIMITS.commentLength}
          {...form.field('flagNote')}
        />
      )}
      <VisitShares visit={visit} />
    </PageFrame>
  );
};

ReportForm.propTypes = { visit: recordProp.isRequired };
