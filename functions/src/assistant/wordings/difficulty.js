import { mentionsClass } from '../classify/tagText.js';
import { findSwapLabel } from '../facts/swaps.js';

const CONDITIONING = /\b(?:intervals?|cardio|circuits?|hiit|sprints?|pace|runs?)\b/;

function getHarderAdvice({ loadSteps, statedLoad, exercise, normalizedText }) {
  if (CONDITIONING.test(normalizedText) && !statedLoad && exercise?.kind !== 'weighted') {
    return ['Pick up the pace a little next time, so that the last few minutes feel like work.'];
  }
  if (loadSteps) {
    const { label, last, harder } = loadSteps;
    return [
      `You last logged ${last} on the ${label}, so go for ${harder} next time and keep the form just as tidy.`,
      `Your last top set on the ${label} was ${last}. Try ${harder} next session.`,
    ];
  }
  const target = exercise ? ` on the ${exercise.label}` : '';
  if (!statedLoad && exercise && exercise.kind !== 'weighted') {
    const step =
      exercise.kind === 'timed'
        ? 'go a little longer'
        : 'add two reps a set and slow down the lowering';
    return [`Next time, ${step}${target}.`];
  }
  const start = statedLoad ? ` from ${statedLoad}` : '';
  return [
    `Go up one small step${start}${target} next time, and aim to finish each set with about two good reps left.`,
    `Take the next weight up${start}${target} and keep the reps the same. The last two should feel like work.`,
  ];
}

export function buildTooEasyWording(facts) {
  const { address } = facts;
  return {
    openers: [
      `Good sign${address}, you’re ready for more.`,
      `That’s what I like to hear${address}.`,
      `Time to move you up${address}.`,
    ],
    advice: getHarderAdvice(facts),
    closers: [
      'Tell me how the last set feels.',
      'Let me know how it goes and we’ll build from there.',
    ],
  };
}

/** A load, time or logged rep count can be reduced, so it gets an easier exercise only on request. */
function findRegression(facts) {
  const { exercise, loadSteps, statedLoad, normalizedText } = facts;
  if (!exercise) return null;
  const isRequested = mentionsClass(facts, ['easier', 'substitute']);
  const isReducible = exercise.kind !== 'bodyweight' || loadSteps || statedLoad;
  return isRequested || !isReducible ? findSwapLabel(exercise, 'easier', normalizedText) : null;
}

function getEasierAdvice(facts, intent) {
  const { loadSteps, statedLoad, exercise } = facts;
  if (intent === 'rest') {
    return [
      'Take another 30 to 60 seconds between sets, or as long as you need to do the next one well. Good reps matter more than the clock.',
    ];
  }
  if (intent === 'duration') {
    return [
      'The sessions need to fit your day. For now, do the main lifts in full and cut the rest to two sets each, and I’ll trim the plan.',
      'Let’s shorten them. Start with the big lifts, pair up the smaller exercises, and stop when your time is up.',
    ];
  }
  if (intent === 'frequency') {
    return [
      'Fewer days that you can keep to will do more for you than a week you dread, so let’s take one out.',
    ];
  }
  if (intent === 'volume') {
    return [
      'Drop one set from each exercise for now and put your energy into the first few. I’d rather you finish feeling good.',
    ];
  }
  const regression = findRegression(facts);
  if (regression) {
    return [`Do ${regression} for now, and we’ll build up to the ${exercise.label} from there.`];
  }
  if (loadSteps && (exercise || statedLoad)) {
    const { label, last, easier } = loadSteps;
    return [
      `You last logged ${last} on the ${label}, so drop to ${easier} next time and we’ll build back up with clean reps.`,
      `Your last top set on the ${label} was ${last}. Come down to ${easier} and stop each set before your form slips.`,
    ];
  }
  if (!exercise && !statedLoad) {
    return [
      'Ease off a step on the weight, reps or pace, so that you finish with a little left. We’ll build back up from there.',
    ];
  }
  const target = exercise ? ` on the ${exercise.label}` : '';
  if (!statedLoad && exercise.kind !== 'weighted') {
    return [
      `Do what you can with good form${target}, take a breather when you need one, and we’ll build up from there.`,
    ];
  }
  return [
    `Take about 10% off ${statedLoad ? `the ${statedLoad}` : 'the weight'}${target} and stop each set before your form slips. We’ll build back up from there.`,
    `Go a step or two lighter${statedLoad ? ` than ${statedLoad}` : ''}${target}, so that you finish with a couple of good reps left.`,
  ];
}

function getEasierClosers({ exercise, statedLoad }, intent) {
  if (intent === 'duration') return ['How long do you have for a session?'];
  if (intent === 'frequency') return ['How many days a week would suit you?'];
  if (intent === 'general' && !exercise && !statedLoad) return ['Which part was the toughest?'];
  return ['Let me know how that feels.', 'Tell me if it’s still too much.'];
}

export function buildTooHardWording(facts, intent) {
  const { address } = facts;
  return {
    openers: [
      `Thanks for telling me${address}, that’s easy to adjust.`,
      `Good call speaking up${address}.`,
      `That’s useful to know${address}, let’s dial it back.`,
    ],
    advice: getEasierAdvice(facts, intent),
    closers: getEasierClosers(facts, intent),
  };
}
