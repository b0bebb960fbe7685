export const DashboardPage = null;

export const DASHBOARD_PAGES = {};
