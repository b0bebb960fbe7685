import { NEWS_CATEGORIES } from '@dayround/domain';

import { newsStrings } from '../../localization';

export const CATEGORY_OPTIONS = NEWS_CATEGORIES.map(id => ({
  id,
  name: newsStrings.categories[id],
}));

export const CATEGORY_TONES = {
  price: 'warning',
  launch: 'info',
  promotion: 'success',
  other: 'neutral',
};

export const optionsNamed = names => names.map(name => ({ id: name, name }));
