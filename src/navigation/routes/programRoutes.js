export const PROGRAM_ROUTES = [];
