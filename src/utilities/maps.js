export const METRES_PER_DEGREE = 111195;
const SMALLEST_SPAN_M = 700;
const MARGIN = 1.4;
const ROOM_FOR_MARKS = 36;

/** A longitude, or a difference of two, brought into -180…180. */
export const wrapLongitude = degrees => ((((degrees + 180) % 360) + 360) % 360) - 180;

/**
 * The centre and spans, in degrees, that show every point's mark on a map of some `height`. It may
 * straddle the 180° meridian.
 */
export const frameAround = (points, height = Infinity) => {
  if (!points.length) return { lat: 20, lng: 0, latSpan: 100, lngSpan: 100 };
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => points[0].lng + wrapLongitude(lng - points[0].lng));
  const margin = Math.max(MARGIN, 1 / (1 - ROOM_FOR_MARKS / height));
  const middle = values => (Math.min(...values) + Math.max(...values)) / 2;
  const span = (values, most) =>
    Math.min(
      most,
      Math.max(
        SMALLEST_SPAN_M / METRES_PER_DEGREE,
        (Math.max(...values) - Math.min(...values)) * margin
      )
    );
  return {
    lat: middle(lats),
    lng: wrapLongitude(middle(lngs)),
    latSpan: span(lats, 160),
    lngSpan: span(lngs, 350),
  };
};

/** Google Maps' public link for directions. It opens the app where that is installed. */
export const directionsLink = ({ lat, lng }) =>
  `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`;
