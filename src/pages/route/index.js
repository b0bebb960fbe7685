export const ROUTE_PAGES = {};
