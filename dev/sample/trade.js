import { derivedId } from '@dayround/domain';

import { OWN_PRODUCT_IDS, pickFrom } from './visits.js';

const REQUESTS = [
  { type: 'samples', note: 'For the new outpatient clinic.' },
  { type: 'literature', note: 'The renal dosing study, ten copies.' },
  { type: 'event support', note: 'Room and coffee for the journal club, about 15 people.' },
];

const keyed = (type, key, fields, at) => ({
  type,
  id: derivedId(type, ...Object.values(key)),
  fields: { ...key, ...fields },
  at,
});

/** Orders and requests that came out of some of the submitted `visits`. */
export const inventOrders = (visits, pharmacies, random) =>
  visits
    .filter((_, index) => index % 6 === 0)
    .map(({ id, physicianId, products, submittedAt }, index) => {
      const lines = products.map(({ productId }) => ({
        productId,
        qty: pickFrom([20, 40, 60, 100], random),
      }));
      const customer =
        index % 2 ? { physicianId, visitId: id } : { pharmacyId: pickFrom(pharmacies, random).id };
      const fields =
        index % 4 === 3
          ? { kind: 'request', ...pickFrom(REQUESTS, random), ...customer }
          : { kind: 'order', type: index % 2 ? 'physician' : 'pharmacy', lines, ...customer };
      return { type: 'orderRequest', fields, at: submittedAt };
    });

export const inventMarketShare = (physicians, cycleId, at, random) =>
  physicians
    .filter(physician => physician.class === 'A')
    .flatMap(({ id: physicianId }) =>
      OWN_PRODUCT_IDS.map((productId, index) => {
        const categoryRx = 40 + Math.floor(random() * 120);
        const ownRx = Math.floor((categoryRx * (0.15 + random() * 0.3)) / (index + 1));
        return keyed(
          'marketShareEntry',
          { physicianId, productId, cycleId },
          { ownRx, categoryRx },
          at
        );
      })
    );

export const inventTargets = (repId, cycleId, visitCount) =>
  OWN_PRODUCT_IDS.map((productId, index) =>
    keyed(
      'target',
      { repId, productId, cycleId },
      {
        visitTarget: 5 * Math.round((visitCount * [0.62, 0.42, 0.48][index]) / 5),
        unitTarget: 20 * Math.round((visitCount * [4.4, 2.4, 2.9][index]) / 20),
      }
    )
  );
