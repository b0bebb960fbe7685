import * as fields from './records/fields.js';

export { fields };
export * from './dates.js';
export * from './geography.js';
export * from './ids.js';
export * from './limits.js';
export * from './problems.js';
export * from './random.js';
export * from './validation.js';

export { NEWS_CATEGORIES } from './records/competitorNews.js';
export * from './records/definitions.js';
export { ORDER_STATUSES, REQUEST_TYPES } from './records/orderRequest.js';
export { PIN_NEEDED } from './records/physician.js';
export { ROLES, normaliseEmail } from './records/user.js';

export * from './rules/access.js';
export * from './rules/cycles.js';
export * from './rules/frequency.js';
export * from './rules/history.js';
export * from './rules/teams.js';
export * from './rules/visits.js';

export * from './sync/batch.js';
export * from './sync/changeShape.js';
export * from './sync/deviceTimes.js';
export * from './sync/historyWindow.js';
export * from './sync/world.js';

export * from './figures/index.js';
export * from './pins/index.js';
export * from './planning/index.js';
export * from './routes/index.js';
export * from './spreadsheets/index.js';
