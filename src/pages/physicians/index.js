import { ROUTES } from '../routes';
import { ShareFormPage } from '../share/ShareFormPage';
import { PhysicianFormPage } from './PhysicianFormPage';
import { PhysicianPage } from './PhysicianPage';

export { PhysiciansPage } from './PhysiciansPage';

export const PHYSICIAN_PAGES = {
  [ROUTES.PHYSICIAN]: PhysicianPage,
  [ROUTES.PHYSICIAN_FORM]: PhysicianFormPage,
  [ROUTES.SHARE_FORM]: ShareFormPage,
};
