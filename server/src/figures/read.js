import {
  dayIn,
  ensure,
  frameFigures,
  narrowToProduct,
  startExplanation,
  startFigures,
} from '@dayround/domain';

import { feedFromStore } from './feed.js';

// A visit's lists take far longer to read than the rest of it.
const fieldsToExplain = ({ figure, productId, line }) => {
  if (figure === 'ratings') return { visit: ['physicianName', 'products', 'feedback'] };
  if (figure !== 'visits') return { physician: ['name'] };
  return { visit: ['physicianName', ...(productId || line !== undefined ? ['products'] : [])] };
};

/** Where to read a query's records, and its `frame`. Refuses what the caller may not see. */
export const sourceFor = ({ store, clock }, { viewer, setup }, { cycleId, repId, productId }) => {
  ensure(!productId || setup.get('product', productId), 'notFound', {
    field: 'productId',
    message: 'There is no such product.',
  });
  const frame = frameFigures({
    viewer,
    cycles: setup.all('cycle'),
    products: setup.all('product'),
    today: dayIn(clock.now(), viewer.company.timeZone),
    cycleId,
    repId,
  });
  return { store, setup, frame };
};

/** The dashboard's figures for `{ cycleId, repId?, productId? }`, within what the caller sees. */
export const readFigures = async (services, caller, query) => {
  const source = sourceFor(services, caller, query);
  const tally = startFigures(source.frame);
  await feedFromStore(source, tally, { visit: ['products', 'feedback'] });
  return narrowToProduct(tally.finish(), query.productId);
};

/** One page of what lies behind a figure. */
export const readExplanation = async (services, caller, query) => {
  ensure(query.figure !== 'share' || query.productId, 'badRequest', {
    field: 'productId',
    message: 'Market share is explained one product at a time.',
  });
  const source = sourceFor(services, caller, query);
  const tally = startExplanation(source.frame, query);
  await feedFromStore(
    source,
    tally,
    fieldsToExplain(query),
    query.figure === 'ratings' && query.week
  );
  return tally.finish();
};
