import { ROUTES } from '../routes';
import { FlaggedVisitsPage } from './FlaggedVisitsPage';

export const FLAG_PAGES = { [ROUTES.FLAGGED_VISITS]: FlaggedVisitsPage };
