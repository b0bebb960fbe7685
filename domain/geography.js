const EARTH_RADIUS_M = 6371008.8;

const RADIANS = Math.PI / 180;

/** Great-circle metres between two `{ lat, lng }` points. */
export const haversineM = (from, to) => {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const eastward = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const parallels = Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS);
  const halfChord = Math.sqrt(northward * northward + parallels * eastward * eastward);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, halfChord));
};

/** A `{ lat, lng }` point, or null where there is none. */
export const pointAt = (lat, lng) =>
  Number.isFinite(lat) && Number.isFinite(lng) ? { lat, lng } : null;

export const pinOf = physician => pointAt(physician?.lat, physician?.lng);
