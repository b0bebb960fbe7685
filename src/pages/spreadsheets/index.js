import { lazyPage } from '../lazyPage';
import { ROUTES } from '../routes';

export const SPREADSHEET_PAGES = {
  [ROUTES.IMPORT]: lazyPage(() => import('./ImportPage'), 'ImportPage'),
  [ROUTES.EXPORT]: lazyPage(() => import('./ExportPage'), 'ExportPage'),
};
