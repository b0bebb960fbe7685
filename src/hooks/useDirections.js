import { visitStrings } from '../localization';
import { directionsLink } from '../utilities';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns a function that opens Google Maps with directions to a point. */
export const useDirections = () => {
  const { openLink } = useServices();
  const toast = useToast();
  return point =>
    openLink(directionsLink(point)).catch(() =>
      toast({ message: visitStrings.navigateFailed, isError: true })
    );
};
