import { HEALTH_TYPES } from '@chalkpost/domain/tracking/health';

/**
 * What each demo client tracks, by roster status. A habit is missed once in `missInterval`
 * periods. `lastCheckInWeeksAgo` of 0 leaves this week's check-in waiting for the trainer.
 */
export const TRACKING_PROFILES = {
  onTrack: {
    habits: [
      { name: 'Walk 8,000 steps', missInterval: 13 },
      { name: 'Protein at every meal', missInterval: 6 },
      { name: 'In bed by 11', missInterval: 4 },
      { name: 'Meal prep', frequency: 'weekly', missInterval: 6 },
    ],
    lastCheckInWeeksAgo: 1,
    paletteIndex: 0,
    weightOffsetKg: 0,
    healthTypes: HEALTH_TYPES,
  },
  trainedToday: {
    habits: [
      { name: 'Drink 3 litres of water', missInterval: 22 },
      { name: '10 minutes of mobility', missInterval: 5 },
      { name: 'One long walk', frequency: 'weekly', missInterval: 4 },
    ],
    lastCheckInWeeksAgo: 0,
    paletteIndex: 1,
    weightOffsetKg: 12,
    healthTypes: ['steps', 'sleep'],
  },
  behind: {
    habits: [
      { name: 'Eat breakfast', missInterval: 2 },
      { name: 'Stretch after work', missInterval: 3 },
    ],
    lastCheckInWeeksAgo: 2,
    paletteIndex: 2,
    weightOffsetKg: -11,
    // This client denied health access.
    healthTypes: [],
  },
};

/** Answers to the default questions, used in rotation. */
export const DEMO_ANSWERS = [
  [
    'Best week so far. Squats finally felt fast.',
    'Sleeping well, energy is good.',
    'None.',
    'Can we look at my bench set-up?',
  ],
  [
    'Got it all done, but the last session was a grind.',
    'Two late nights for work.',
    'Left knee a bit tight on lunges.',
    'Quick lunch ideas.',
  ],
  [
    'Solid. Added a rep on most lifts.',
    'About 7 hours, less stressed.',
    'Just normal soreness.',
    '',
  ],
  ['Had to rush one workout.', 'Tired by Thursday.', 'No.', 'A hotel gym version for my trip.'],
];
