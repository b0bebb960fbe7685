export const PLAN_PAGES = {};
