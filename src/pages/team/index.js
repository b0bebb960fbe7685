export const TeamPage = null;

export const TEAM_PAGES = {};
