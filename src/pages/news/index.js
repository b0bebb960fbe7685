import { lazyPage } from '../lazyPage';
import { PostFormPage } from './PostFormPage';
import { NEWS_ROUTES } from './routes';

export { NewsPage } from './NewsPage';

export const NEWS_PAGES = {
  [NEWS_ROUTES.POST_FORM]: PostFormPage,
  [NEWS_ROUTES.PHOTO]: lazyPage(() => import('./PhotoPage'), 'PhotoPage'),
};
