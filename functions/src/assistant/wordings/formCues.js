// A cue fits fewer exercises than a catalogue pattern holds: the leg press is not coached as a squat.
const SQUAT = /(?<!(?:split|hack|jump|pistol|sissy|cossack|skater|shrimp|bulgarian) )squat$/;
const DEADLIFT = /^(?!single|b-stance).{0,60}deadlift$/;
const PRESS = /bench|(?<!pike |handstand |diamond |scapular )push-up/;
const PULL = /(?<!arm )pulldown|(?:pull|chin)-up/;

/** Cues for a specific fault or question, first match first. `names` limits one to some exercises. */
export const SPECIFIC_CUES = [
  {
    question: /heels?/,
    names: SQUAT,
    cue: 'try a slightly wider stance and keep pressure through your whole foot. Small plates under your heels can help too',
  },
  {
    question: /knees? .{0,60}(?:cav|inward|go\w* in\b)/,
    cue: 'push your knees out in line with your toes, and go lighter until they stay there',
  },
  {
    question: /knees? .{0,60}toes/,
    names: /squat|lunge|^$/,
    cue: 'it’s fine for your knees to travel past your toes, as long as your heels stay down and it feels comfortable',
  },
  {
    question: /back .{0,60}\bround|\bround\w* .{0,60}back|butt wink/,
    cue: 'brace before each rep, go a bit lighter, and only go as low as you can with a flat back',
  },
  {
    question: /wide|grip|hands/,
    names: PRESS,
    cue: 'set your hands a little wider than your shoulders, so that your forearms are vertical at the bottom',
  },
  {
    question: /wide|grip|hand/,
    names: PULL,
    cue: 'start with an overhand grip just outside your shoulders',
  },
  {
    question: /grip|hand/,
    names: DEADLIFT,
    cue: 'grip just outside your legs, and stay double overhand for as long as you can hold it',
  },
  {
    question: /wide|stance|feet/,
    names: SQUAT,
    cue: 'start with your feet about shoulder-width apart and your toes turned out a little',
  },
  {
    question: /\b(?:low|deep|depth|parallel|far down)\b/,
    names: SQUAT,
    cue: 'go as low as you can control with your feet planted and your back flat',
  },
  {
    question: /\bhow (?:low|deep|far down)\b/,
    names: /romanian|stiff/,
    cue: 'lower until your hamstrings are on stretch, and stop before your back starts to round',
  },
  {
    question: /elbows?/,
    names: PRESS,
    cue: 'keep your elbows at about 45 degrees to your body, under your wrists',
  },
  {
    question: /wrists?/,
    names: /bench|press$|curl/,
    cue: 'keep your wrists straight and stacked over your forearms, and squeeze hard',
  },
  {
    question: /(?:hips|bum|butt) .{0,60}(?:shoot|rise|first|before)/,
    cue: 'push the floor away so that your chest and hips rise together, and go lighter until they do',
  },
  {
    question: /\bbar .{0,60}touch.{0,60} chest/,
    cue: 'touch your chest lightly if you can do it with control and without discomfort, and never bounce',
  },
  {
    question: /where .{0,60}\b(?:look|eyes)|look (?:up|down)/,
    cue: 'keep your neck in line with your back, and let your eyes rest on one spot a little way ahead',
  },
  {
    question: /(?:one|left|right) (?:side|arm|leg) .{0,60}(?:faster|first|slower|lags|higher)/,
    cue: 'go a bit lighter, check that your setup is even, and let the slower side set the pace',
  },
  {
    question: /\b(?:stop|up|keep) swinging|momentum/,
    cue: 'slow the lowering right down and come to a full stop between reps',
  },
  {
    question: /forward|chest up/,
    names: SQUAT,
    cue: 'brace before you go down, keep your weight over the middle of your foot, and lead with your chest on the way up',
  },
  {
    question: /angle .{0,60}incline|incline .{0,60}angle|high .{0,60}incline/,
    cue: 'set the backrest at about 30 degrees',
  },
  {
    question: /(?:wide|stance|feet).{0,60} sumo|sumo .{0,60}(?:wide|stance|feet)/,
    cue: 'go wide enough that your shins are vertical, with your toes turned out and your knees following them',
  },
  {
    question: /front rack/,
    cue: 'rest the bar on your shoulders, loosen your grip to your fingertips and try your hands a little wider',
  },
  {
    question: /balance|wobbl/,
    cue: 'slow down, fix your eyes on one spot, and hold on to something while you learn it',
  },
];

/** The basic cue for each movement, and the `muscles` in which it should be felt. */
export const MOVEMENTS = [
  {
    names: SQUAT,
    muscles: 'thighs and glutes',
    cue: 'brace first, sit down between your hips and keep your whole foot on the floor',
  },
  {
    names: /(?<!lateral |jump )lunge|split squat/,
    muscles: 'front thigh and glute',
    cue: 'keep your front foot flat, lower straight down and drive up through the front leg',
  },
  {
    names: /deadlift$/,
    muscles: 'hamstrings and glutes',
    cue: 'push your hips back, keep your back flat and keep the weight close to your legs',
  },
  {
    names: /(?<!arm |leg |pendulum )swing/,
    muscles: 'hamstrings and glutes',
    cue: 'hinge rather than squat, and let your hips drive the bell up',
  },
  {
    names: /hip thrust|bridge/,
    muscles: 'glutes',
    cue: 'set your feet so that your shins are vertical at the top, keep your ribs down and drive through your heels',
  },
  {
    names: PRESS,
    muscles: 'chest and triceps',
    cue: 'set your shoulder blades, keep your body tight and lower under control',
  },
  {
    names: /(?:overhead|shoulder) press/,
    muscles: 'shoulders and triceps',
    cue: 'squeeze your glutes, keep your ribs down and press straight up',
  },
  {
    names: /(?<!upright )\brow$/,
    muscles: 'upper back',
    cue: 'keep your torso still and pull your elbows back towards your hips',
  },
  {
    names: PULL,
    muscles: 'lats',
    cue: 'pull your shoulders down first, then drive your elbows towards your ribs',
  },
  {
    names: /lateral raise/,
    muscles: 'shoulders',
    cue: 'go light, lead with your elbows and stop at shoulder height',
  },
  {
    names: /(?:^|(?:biceps|hammer|barbell|cable) )curl$/,
    muscles: 'biceps',
    cue: 'keep your elbows by your sides and lower slowly, with no swing',
  },
  {
    names: /^plank|dead bug/,
    muscles: 'abs',
    cue: 'keep your ribs down, your lower back still and your breathing steady',
  },
  {
    names: /crunch|sit-up/,
    muscles: 'abs',
    cue: 'move slowly, breathe out as you curl up and keep your neck relaxed',
  },
];
