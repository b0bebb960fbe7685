import { LIMITS } from '../limits.js';
import { ensureValid } from '../problems.js';
import { AUDIENCE, ensureAuthor } from '../rules/access.js';
import { anyRole, defineRecord } from './defineRecord.js';
import { deviceTime, filledText, id, idOf, listOf, name, oneOf, optional } from './fields.js';

export const NEWS_CATEGORIES = ['price', 'launch', 'promotion', 'other'];

export const competitorNews = defineRecord({
  fields: {
    competitorName: { ...optional(name), title: 'Competitor' },
    competitorProductId: optional(idOf('product')),
    category: oneOf(NEWS_CATEGORIES),
    text: filledText(),
    photos: { ...listOf(id, LIMITS.photosPerPost), uniqueItems: true },
    createdAt: deviceTime,
  },
  required: ['category', 'text'],
  initial: { authorId: null, photos: [], uploadedPhotos: [] },
  links: { authorId: idOf('user') },
  guarded: ['createdAt'],
  audiences: () => [AUDIENCE.company],
  window: 'recent',
  datedOn: ({ createdAt }) => createdAt.slice(0, 10),
  allows: anyRole,
  write: ({ world, viewer, stored, merged, fields, at }) => {
    if (stored) ensureAuthor(viewer, stored.authorId);
    const product = merged.competitorProductId && world.get('product', merged.competitorProductId);
    ensureValid(
      !product || product.isCompetitor,
      'competitorProductId',
      "Choose a competitor's product"
    );
    return {
      ...merged,
      authorId: viewer.user.id,
      competitorName: merged.competitorName ?? product?.competitorName ?? null,
      createdAt: stored?.createdAt ?? fields.createdAt ?? at,
    };
  },
  remove: ({ viewer, stored }) => viewer.isAdmin || ensureAuthor(viewer, stored.authorId),
});
