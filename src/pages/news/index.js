import { lazyPage } from '../lazyPage';
import { ROUTES } from '../routes';
import { PostFormPage } from './PostFormPage';

export { NewsPage } from './NewsPage';

export const NEWS_PAGES = {
  [ROUTES.POST_FORM]: PostFormPage,
  [ROUTES.PHOTO]: lazyPage(() => import('./PhotoPage'), 'PhotoPage'),
};
