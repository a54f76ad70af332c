/** Version of every stored document and device storage entry. */
export const FORMAT_VERSION = 1;

export const RANGES = {
  sets: { min: 1, max: 20 },
  reps: { min: 1, max: 100 },
  loadKg: { min: 0, max: 500 },
  seconds: { min: 1, max: 3600 },
  restSeconds: { min: 0, max: 3600 },
  distanceM: { min: 1, max: 300_000 },
  percentOfMax: { min: 1, max: 150 },
  rpe: { min: 1, max: 10 },
  rir: { min: 0, max: 10 },
  deloadFactor: { min: 0.1, max: 0.95 },
  bodyweightKg: { min: 20, max: 400 },
};

export const DEFAULT_DELOAD_FACTOR = 0.6;
export const FLAG_CONFIDENCE_THRESHOLD = 0.7;

export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 120;
export const MAX_DAY_NAME_LENGTH = 40;
export const MAX_EXERCISE_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_URL_LENGTH = 500;

export const MAX_WEEK_COUNT = 52;
export const MAX_DAYS_PER_WEEK = 21;
export const MAX_SLOTS_PER_DAY = 100;
/** Leaves room below Firestore's 1 MiB document limit. */
export const MAX_PROGRAM_BYTES = 950_000;

export const MAX_IMPORT_CHARACTERS = 100_000;
export const MAX_IMPORT_LINES = 3000;
export const MAX_FILE_BYTES = 10 * 1024 * 1024;

export const MAX_PHOTO_SIDE_PX = 1600;
export const MAX_PHOTO_BYTES = 950_000;
export const MAX_THUMBNAIL_LENGTH = 40_000;
export const MAX_CHECK_IN_PHOTOS = 3;
export const MAX_CHECK_IN_QUESTIONS = 10;
export const MAX_QUESTION_LENGTH = 200;
export const MAX_ANSWER_LENGTH = 2000;
export const MAX_HABIT_NAME_LENGTH = 80;

/** Security rules cannot loop, so one session write changes at most this many sets. */
export const MAX_SETS_PER_WRITE = 3;
