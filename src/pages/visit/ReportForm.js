import { LIMITS } from '@dayround/domain';

import { SMALL_GAP } from '../../globalStyles';
import { useNameOf } from '../../hooks';
import { fill, visitStrings } from '../../localization';
import {
  Button,
  Column,
  Notice,
  PageFrame,
  Section,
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
  const { entries, nextSteps, flagNote } = form.values;
  const [error] = Object.values(form.errors);
  const isReady = !error && entries.some(({ rating }) => rating);

  return (
    <PageFrame
      actions={
        <Column gap={SMALL_GAP} fills>
          {error && <Notice tone="danger" message={error} />}
          {isReady && Boolean(reasons) && (
            <Notice tone="warning" message={fill(visitStrings.willBeFlagged, { reasons })} />
          )}
          {isReady && !reasons && isEarly && (
            <Type variant="secondary" tone="warning" role="status" isCentred>
              {visitStrings.tooEarly}
            </Type>
          )}
          <Button label={visitStrings.submit} kind="filled" onPress={form.submitForm} />
        </Column>
      }
    >
      <VisitSummary visit={visit} />
      <Section
        title={visitStrings.productsDetailed}
        action={<MoveVisitButton visit={visit} isNotMet kind="plain" />}
      >
        <ProductChips
          chosenIds={entries.map(({ productId }) => productId)}
          onToggle={form.toggleProduct}
        />
      </Section>
      {entries.map(entry => (
        <ProductReport
          key={entry.productId}
          name={productNameOf(entry.productId)}
          entry={entry}
          onChange={fields => form.changeEntry(entry, fields)}
        />
      ))}
      <VisitOrders visit={visit} canAdd />
      <TextField
        label={visitStrings.nextSteps}
        multiline
        maxLength={LIMITS.textLength}
        value={nextSteps}
        onChange={text => form.change({ nextSteps: text })}
      />
      {Boolean(reasons || isEarly || flagNote) && (
        <TextField
          label={visitStrings.flagNote}
          multiline
          maxLength={LIMITS.commentLength}
          value={flagNote}
          onChange={text => form.change({ flagNote: text })}
        />
      )}
      <VisitShares physicianId={visit.physicianId} />
    </PageFrame>
  );
};

ReportForm.propTypes = { visit: recordProp.isRequired };
