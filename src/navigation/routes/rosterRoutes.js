export const ROSTER_ROUTES = [];
