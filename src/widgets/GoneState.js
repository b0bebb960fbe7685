import { generalStrings } from '../localization';
import { EmptyState } from './EmptyState';

/** For a page whose record left the phone while it was open. */
export const GoneState = () => (
  <EmptyState
    icon="circle-slash"
    title={generalStrings.goneTitle}
    message={generalStrings.goneMessage}
  />
);
