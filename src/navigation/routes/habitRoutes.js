export const HABIT_ROUTES = [];
