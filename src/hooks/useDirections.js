import { visitStrings } from '../localization';
import { directionsLink } from '../utilities';
import { useOpenLink } from './useOpenLink';

/** Returns a function that opens Google Maps with directions to a point. */
export const useDirections = () => {
  const openLink = useOpenLink(visitStrings.navigateFailed);
  return point => openLink(directionsLink(point));
};
