import { lazyPage } from '../lazyPage';
import { ROUTES } from '../routes';

export const ROUTE_PAGES = { [ROUTES.ROUTE]: lazyPage(() => import('./RoutePage'), 'RoutePage') };
