export * from './middleOf.js';
export * from './planCycle.js';
export * from './rankDays.js';
export * from './reviewPlan.js';
export { MOST_VISITS_A_DAY, openDaysOf } from './rules.js';
