export const IMPORT_ROUTES = [];
