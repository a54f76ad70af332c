import { CLIENT_NAME, MESSAGE_TEXT, TRAINER_NAME } from './buildScenario.js';

const SHARED_CASES = [
  { route: 'Thread', path: 'threads/:linkId', text: 'Watch https://example.com' },
  { route: 'PastChats', path: 'past-chats', text: 'Ended' },
  { route: 'NotSynced', path: 'not-synced', text: 'What you log without signal', isLocal: true },
  { route: 'Privacy', path: 'privacy', text: 'Programs and private notes', isLocal: true },
  { route: 'Export', path: 'export', text: 'Each is a CSV file', isLocal: true },
];

const TRAINER_CASES = [
  { route: 'Clients', path: 'clients', text: CLIENT_NAME },
  { route: 'Invite', path: 'invite', text: 'For one client', sheets: [['Revoke']], isLocal: true },
  {
    route: 'ClientDetail',
    path: 'clients/:linkId/program',
    text: 'Lower body',
    sheets: [
      ['Lower body'],
      ['Next week', 'Lower body'],
      ['From library'],
      ['Notes and options'],
      ['Notes and options', 'Private notes'],
    ],
  },
  { route: 'ClientDetail', path: 'clients/:linkId/logs', text: 'Back squat' },
  { route: 'ClientDetail', path: 'clients/:linkId/habits', text: 'Uncharacteristically good' },
  { route: 'ClientDetail', path: 'clients/:linkId/photos', text: 'Compare two' },
  { route: 'ClientDetail', path: 'clients/:linkId/health', text: '7-day average' },
  { route: 'ClientDetail', path: 'clients/:linkId/chat', text: MESSAGE_TEXT },
  {
    route: 'HabitSetup',
    path: 'habit-setup/:linkId',
    text: 'Meal prep',
    sheets: [['Add habit'], ['Edit check-in'], ['Stop check-ins']],
  },
  {
    route: 'Programs',
    path: 'programs',
    text: 'Autumn strength',
    sheets: [['New program'], ['Options for Autumn', 'Rename']],
  },
  {
    route: 'ProgramEditor',
    path: 'programs/:programId',
    text: 'Brace before you unrack',
    sheets: [['Back squat'], ['Options for Back squat'], ['Add day'], ['Repeat']],
  },
  { route: 'Assign', path: 'programs/:programId/assign', text: 'Keep current start date' },
  {
    route: 'Import',
    path: 'import',
    text: 'Try an example',
    sheets: [['Add a photo, file or day']],
    isLocal: true,
  },
  { route: 'ImportForClient', path: 'import/:linkId', text: `For ${CLIENT_NAME}`, isLocal: true },
  {
    route: 'Review',
    path: 'import',
    buttons: ['Try an example', 'Parse'],
    text: 'Turn into note',
    sheets: [['Start date and client']],
    isLocal: true,
  },
  { route: 'Inbox', path: 'inbox', text: MESSAGE_TEXT },
  {
    route: 'Settings',
    path: 'settings',
    text: 'Subscription',
    sheets: [[TRAINER_NAME], ['Delete account']],
  },
  { route: 'Paywall', path: 'plans', text: 'Up to 50 clients', isLocal: true },
];

const CLIENT_CASES = [
  { route: 'Today', path: 'today', text: 'Back squat' },
  {
    route: 'Workout',
    path: 'workouts/:openSessionId',
    text: 'Last time',
    sheets: [
      ['Edit Back squat set 2'],
      ['Plates, Back squat'],
      ['Options for Back squat', 'Comment for your trainer'],
    ],
  },
  {
    route: 'WorkoutSummary',
    path: 'workouts/:finishedSessionId/summary',
    text: 'Workout complete',
  },
  { route: 'Progress', path: 'progress', text: 'Record:', sheets: [['Back squat']] },
  { route: 'History', path: 'history', text: 'Not finished' },
  { route: 'PastWorkout', path: 'history/:finishedSessionId', text: 'Your sets' },
  { route: 'Habits', path: 'habits', text: 'Meal prep' },
  { route: 'CheckIn', path: 'check-in', text: 'Send check-in', sheets: [['Add photo']] },
  { route: 'Photos', path: 'photos', text: 'Compare two', sheets: [['Photo 1']] },
  { route: 'HealthSharing', path: 'health-sharing', text: 'Shared up to' },
  { route: 'Chat', path: 'chat', text: MESSAGE_TEXT },
  { route: 'Settings', path: 'settings', text: 'Leave my trainer', sheets: [['Leave my trainer']] },
  { route: 'JoinTrainer', path: 'join', text: 'Your history stays yours', isLocal: true },
];

/**
 * Every screen of each role. A case opens `path`, presses its `buttons`, and then shows `text`.
 * Each of its `sheets` lists the buttons that open one sheet. A button is given by the start of
 * its name. An `isLocal` screen can be used before any query has data.
 */
export const SCREEN_CASES = [
  ...[...TRAINER_CASES, ...SHARED_CASES].map((screenCase) => ({ ...screenCase, role: 'trainer' })),
  ...[...CLIENT_CASES, ...SHARED_CASES].map((screenCase) => ({ ...screenCase, role: 'client' })),
].map((screenCase) => ({ buttons: [], sheets: [], ...screenCase }));

/** The screens that gain a second pane in a wide window. */
export const TWO_PANE_CASES = ['ClientDetail', 'ProgramEditor', 'Review', 'Thread'].map((name) => ({
  ...SCREEN_CASES.find(({ route }) => route === name),
  sheets: [],
}));

export function fillPath(path, params) {
  return path.replace(/:(\w+)/g, (match, name) => params[name]);
}

export function toNamePattern(buttonName) {
  return new RegExp(`^${buttonName}`);
}
