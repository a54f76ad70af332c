import { getWeekday } from '@chalkpost/domain/dates';
import { validateProgram } from '@chalkpost/domain/programs';

const PROGRAM_TITLE = 'Autumn strength and hypertrophy block for returning lifters';

const WEIGHTED = { kind: 'weighted', loadUnit: 'kg', sets: 2 };
const SLOTS = [
  {
    ...WEIGHTED,
    name: 'Back squat',
    repsMin: 5,
    loadKg: 102.5,
    restSeconds: 180,
    rpe: 8,
    notes: 'Brace before you unrack',
    demoUrl: 'https://example.com/squat',
  },
  {
    ...WEIGHTED,
    name: 'Rear-foot-elevated dumbbell split squat with a pause',
    repsMin: 8,
    repsMax: 12,
    loadKg: 22.5,
    perSide: true,
    group: 'A',
  },
  { name: 'Push-up', kind: 'bodyweight', sets: 1, repsMin: 12, restSeconds: 0, group: 'A' },
  { name: 'Plank', kind: 'timed', sets: 1, seconds: 45, loadKg: 0 },
];

function buildWeek(id, weekday, isDeload) {
  const workoutDay = {
    id: `${id}workout`,
    name: 'Lower body strength and conditioning',
    weekday,
    notes: 'Warm up for ten minutes',
    slots: SLOTS.map((slot, index) => ({ ...slot, id: `${id}slot${index}` })),
  };
  const restDay = { id: `${id}rest`, name: 'Walk', isRest: true, slots: [] };
  return { id, isDeload, days: [workoutDay, restDay] };
}

/** Four weeks with one workout each, on the weekday of `today`. The last week is a deload. */
export function buildProgram(today, now) {
  const weeks = [1, 2, 3, 4].map((number) =>
    buildWeek(`week${number}`, getWeekday(today), number === 4),
  );
  const content = validateProgram({ title: PROGRAM_TITLE, notes: 'Leave a rep in reserve', weeks });
  return { ...content, id: 'program', createdAt: now, updatedAt: now };
}
