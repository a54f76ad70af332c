export const DEMO_TRAINER = { id: 'demo-trainer', name: 'Dana Okafor' };

/** `status` is the roster status that the client's history is generated to produce. */
export const DEMO_CLIENTS = [
  { id: 'demo-maya', name: 'Maya Lindqvist', status: 'onTrack' },
  { id: 'demo-theo', name: 'Theo Marchetti', status: 'trainedToday' },
  { id: 'demo-priya', name: 'Priya Raman', status: 'behind' },
  { id: 'demo-jonas', name: 'Jonas Weber', status: 'noProgram' },
];
