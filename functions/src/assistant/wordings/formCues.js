/** Cues for a specific fault or question, first match first. `pattern` limits one to a movement. */
export const SPECIFIC_CUES = [
  {
    question: /heels?/,
    pattern: 'squat',
    cue: 'try a slightly wider stance and keep pressure through your whole foot. Small plates under your heels can help too',
  },
  {
    question: /knees? .*(?:cav|inward|go\w* in\b)/,
    cue: 'push your knees out in line with your toes, and go lighter until they stay there',
  },
  {
    question: /knees? .*toes/,
    cue: 'it’s fine for your knees to travel past your toes, as long as your heels stay down and it feels comfortable',
  },
  {
    question: /back .*round|round\w* .*back|butt wink/,
    cue: 'brace before each rep, go a bit lighter, and only go as low as you can with a flat back',
  },
  {
    question: /wide|grip|hands/,
    pattern: 'horizontal-push',
    cue: 'set your hands a little wider than your shoulders, so that your forearms are vertical at the bottom',
  },
  {
    question: /wide|grip|hand/,
    pattern: 'vertical-pull',
    cue: 'start with an overhand grip just outside your shoulders',
  },
  {
    question: /grip|hand/,
    pattern: 'hinge',
    cue: 'grip just outside your legs, and stay double overhand for as long as you can hold it',
  },
  {
    question: /wide|stance|feet/,
    pattern: 'squat',
    cue: 'start with your feet about shoulder-width apart and your toes turned out a little',
  },
  {
    question: /\b(?:low|deep|depth|parallel|far down)\b/,
    cue: 'go as low as you can control with your feet planted and your back flat',
  },
  {
    question: /elbows?/,
    pattern: 'horizontal-push',
    cue: 'keep your elbows at about 45 degrees to your body, under your wrists',
  },
  {
    question: /wrists?/,
    cue: 'keep your wrists straight and stacked over your forearms, and squeeze hard',
  },
  {
    question: /(?:hips|bum|butt) .*(?:shoot|rise|first|before)/,
    cue: 'push the floor away so that your chest and hips rise together, and go lighter until they do',
  },
  {
    question: /\bbar .*(?:touch|land).* chest/,
    cue: 'touch your chest lightly if you can do it with control and without discomfort, and never bounce',
  },
  {
    question: /where .*\b(?:look|eyes)|look (?:up|down)/,
    cue: 'keep your neck in line with your back, and let your eyes rest on one spot a little way ahead',
  },
  {
    question: /(?:one|left|right) (?:side|arm|leg) .*(?:faster|first|slower|lags|higher)/,
    cue: 'go a bit lighter, check that your setup is even, and let the slower side set the pace',
  },
  {
    question: /\b(?:stop|up|keep) swinging|momentum/,
    cue: 'slow the lowering right down and come to a full stop between reps',
  },
  {
    question: /forward|chest up/,
    pattern: 'squat',
    cue: 'brace before you go down, keep your weight over the middle of your foot, and lead with your chest on the way up',
  },
  {
    question: /angle .*incline|incline .*angle|high .*incline/,
    cue: 'set the bench at about 30 degrees',
  },
  {
    question: /sumo/,
    cue: 'go wide enough that your shins are vertical, with your toes turned out and your knees following them',
  },
  {
    question: /front rack/,
    cue: 'rest the bar on your shoulders, loosen your grip to your fingertips and try your hands a little wider',
  },
  {
    question: /balance|wobbl/,
    cue: 'set your feet hip-width apart, fix your eyes on one spot, and hold on to something while you learn it',
  },
];

export const CUES_BY_PATTERN = {
  squat: 'brace first, sit down between your hips and keep your whole foot on the floor',
  lunge: 'keep your front foot flat, lower straight down and drive up through the front leg',
  hinge: 'push your hips back, keep your back flat and keep the weight close to your legs',
  bridge:
    'set your feet so that your shins are vertical at the top, keep your ribs down and drive through your heels',
  'horizontal-push': 'set your shoulder blades, keep your body tight and lower under control',
  'vertical-push': 'squeeze your glutes, keep your ribs down and press straight up',
  'horizontal-pull': 'keep your torso still and pull your elbows back towards your hips',
  'vertical-pull': 'pull your shoulders down first, then drive your elbows towards your ribs',
  'shoulder-raise': 'go light, lead with your elbows and stop at shoulder height',
  'elbow-flexion': 'keep your elbows by your sides and lower slowly, with no swing',
  'core-stability': 'keep your ribs down, squeeze your glutes and keep breathing',
  'core-flexion': 'move slowly, breathe out as you curl up and keep your neck relaxed',
};

/** Where the work should be felt, by catalogue movement pattern. */
export const MUSCLES_BY_PATTERN = {
  squat: 'thighs and glutes',
  lunge: 'front thigh and glute',
  hinge: 'hamstrings and glutes',
  bridge: 'glutes',
  'horizontal-push': 'chest and triceps',
  'vertical-push': 'shoulders and triceps',
  'horizontal-pull': 'upper back',
  'vertical-pull': 'lats',
  'core-stability': 'abs',
  'core-flexion': 'abs',
};
