import { ROUTES } from '../routes';
import { SyncPage } from './SyncPage';

export const SYNC_PAGES = { [ROUTES.SYNC]: SyncPage };
