export const WORKOUT_ROUTES = [];
