import { WEEKDAY_NAMES } from '@chalkpost/domain/dates';
import { buildProgram } from '../seed/programs.js';

const PROGRAMS = {
  onTrack: {
    title: 'Strength foundations',
    days: [
      `Lower body
Back squat 4x5 70kg, rest 2 min, brace before you unrack
Romanian deadlift 3x8-10 60kg, rest 90s
DB walking lunge 2x10 each leg 12kg
Plank 3x45s`,
      `Upper body
Bench press 4x6 45kg, rest 2 min
A1 Lat pulldown 3x10 42.5kg
A2 DB shoulder press 3x10 12.5kg
Push-ups 2x12`,
      `Full body
Deadlift 3x5 90kg, rest 3 min, reset every rep
Seated cable row 3x12 40kg
Hip thrust 3x10 80kg
Side plank 2x30s each side`,
    ],
  },
  trainedToday: {
    title: 'Push, pull, legs',
    days: [
      `Push
Bench press 5x5 95kg, rest 3 min
Overhead press 3x8 50kg
Dips 3x10`,
      `Pull
Barbell row 4x8 80kg
Pull-ups 4x8
Hammer curl 3x12 17.5kg`,
      `Legs
Back squat 5x5 125kg, rest 3 min
Leg curl 3x12 50kg
Standing calf raise 4x15 60kg`,
    ],
  },
  behind: {
    title: 'Back to training',
    days: [
      `Full body A
Goblet squat 3x10 20kg
Incline push-ups 3x8
Dead bug 3x10`,
      `Conditioning
Rowing machine 15 min
Kettlebell swing 4x15 16kg`,
      `Full body B
Leg press 3x12 80kg
Lat pulldown 3x12 30kg
Plank 3x30s`,
    ],
  },
};

/** Builds the program of the demo client with `status`, one workout on each of `weekdays`. */
export function buildDemoProgram(status, weekdays) {
  const { title, days } = PROGRAMS[status];
  const text = days
    .map((day, index) => ({ day, weekday: weekdays[index] }))
    .sort((left, right) => left.weekday - right.weekday)
    .map(({ day, weekday }) => `${WEEKDAY_NAMES[weekday - 1]} - ${day}`)
    .join('\n\n');
  return buildProgram(text, title);
}
