import { MINUTE_MS, toIso } from '@dayround/domain';

import { sampleId } from '../../dev/sample/company.js';

export const CLINIC = { lat: 40.42, lng: -3.7 };

/** The point that many metres due north of the clinic. */
export const northOfClinic = metres => ({
  ...CLINIC,
  lat: CLINIC.lat + (metres / 6371008.8) * (180 / Math.PI),
});

export const physicianFields = overrides => ({
  name: 'Dr Amal Haddad',
  specialty: 'Cardiology',
  class: 'A',
  clinic: 'Riverside Clinic',
  ...CLINIC,
  ...overrides,
});

export const reportOn = (productId = sampleId('corvanta'), rating = 4) => ({
  products: [{ productId, minutes: 5, samples: 2 }],
  feedback: [{ productId, rating, comment: '' }],
});

/** The fields of a valid ten-minute visit that ends at `nowMs`. */
export const submittedVisitFields = (physician, overrides, nowMs = Date.now()) => ({
  physicianId: physician.id,
  state: 'submitted',
  checkInAt: toIso(nowMs - 10 * MINUTE_MS),
  checkInLat: physician.lat,
  checkInLng: physician.lng,
  submittedAt: toIso(nowMs),
  ...reportOn(),
  ...overrides,
});

export const orderFor = physicianId => ({
  kind: 'order',
  physicianId,
  lines: [{ productId: sampleId('corvanta'), qty: 10 }],
});
