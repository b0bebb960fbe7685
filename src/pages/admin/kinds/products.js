import { createSelector } from '@reduxjs/toolkit';

import { adminStrings } from '../../../localization';
import { selectWhere } from '../../../selectors';
import { joinParts } from '../../../utilities';
import { TextField } from '../../../widgets';
import { formProp } from '../formProp';
import { retirableRows } from './retirableRows';

const ProductFields = ({ form }) => (
  <>
    {form.values.isCompetitor && (
      <TextField label={adminStrings.competitor} {...form.field('competitorName')} />
    )}
    <TextField label={adminStrings.line} {...form.field('line')} />
  </>
);

ProductFields.propTypes = { form: formProp.isRequired };

const productKind = (isCompetitor, icon) => ({
  type: 'product',
  icon,
  isImported: !isCompetitor,
  selectRows: createSelector(
    [state => selectWhere(state, 'product', 'isCompetitor', isCompetitor)],
    records => retirableRows(records, ({ competitorName, line }) => joinParts(competitorName, line))
  ),
  blank: () => ({ line: '', isCompetitor, competitorName: null }),
  Fields: ProductFields,
});

export const products = productKind(false, 'pill');
export const competitors = productKind(true, 'swords');
