import { lazyPage } from '../lazyPage';
import { ROUTES } from '../routes';

export const PLAN_PAGES = {
  [ROUTES.CYCLE_PLAN]: lazyPage(() => import('./CyclePlanPage'), 'CyclePlanPage'),
};
