import { Row } from './Row';
import { useIsTextLarge } from './useTextScale';

/** Buttons side by side, or under one another where large text leaves no room. */
export const ButtonRow = rowProps => <Row gap={10} wraps={useIsTextLarge()} {...rowProps} />;
