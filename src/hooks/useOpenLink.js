import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns a function that opens a link in another app, or shows `failure` where there is none. */
export const useOpenLink = failure => {
  const { openLink } = useServices();
  const toast = useToast();
  return url => openLink(url).catch(() => toast({ message: failure, isError: true }));
};
