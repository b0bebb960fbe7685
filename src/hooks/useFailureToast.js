import { generalStrings } from '../localization';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns a function that shows a refusal's own words, and reports any other error as a fault. */
export const useFailureToast = () => {
  const { crashReporter } = useServices();
  const toast = useToast();
  return error => {
    const isExpected = ['Problem', 'ApiError'].includes(error.name);
    if (!isExpected) crashReporter.report(error, 'action');
    toast({ message: isExpected ? error.message : generalStrings.crashTitle, isError: true });
  };
};
