import { generalStrings } from '../localization';
import { ConfirmSheet } from './ConfirmSheet';

/** The ConfirmSheet for giving up what was typed. */
export const DiscardSheet = sheetProps => (
  <ConfirmSheet
    title={generalStrings.discardTitle}
    message={generalStrings.discardMessage}
    confirmLabel={generalStrings.discard}
    cancelLabel={generalStrings.keepEditing}
    {...sheetProps}
  />
);
