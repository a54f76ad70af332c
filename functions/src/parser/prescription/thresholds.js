// Above these counts, a bare number probably has another role.

export const MAX_USUAL_SETS = 6;
export const MAX_LIKELY_SETS = 10;
export const MAX_USUAL_REPS = 20;
export const MAX_LIKELY_REPS = 30;
