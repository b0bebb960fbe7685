export const AdminPage = null;

export const ADMIN_PAGES = {};
