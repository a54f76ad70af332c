import { findSwapLabel } from '../facts/swaps.js';

// In "benches are taken, another option for step-ups?" neither exercise is a proposal.
const OPEN_QUESTION = /\b(?:option|alternative|else|(?:do|can) i (?:do|use))s? for\b/;
const REPLACEMENT_FIRST = /instead of|rather than|in place of|\bsub\w* .{0,60} for\b/;
const EQUIPMENT_SUBSTITUTES = { kettlebell: 'A dumbbell', cable: 'A band', barbell: 'Dumbbells' };
const MISSING_ITEM = /\b(?:no|(?:dont|doesnt|havent) \w+ a) (?<item>kettlebell|cable|barbell)/;
const HOUSEHOLD_ITEM =
  /(?:^|\b(?:use|would|will|is|are|about|with|on|off) (?:\w+ ){0,2})(?<item>chairs?|sofa|couch|stool|table|stairs|towel|backpack|rucksack|bottles|cans|tins|books|broom|cushion|pillow)\b/;

/** Tells whether the client names their own replacement from the word class `className`. */
function proposesReplacement({ words, tags }, className) {
  return tags.some(
    ({ classes, start, end }) =>
      classes.includes(className) &&
      !['not', 'than', 'for'].includes(words[start - 1]) &&
      (['instead', 'rather', 'ok', 'fine', 'alright'].includes(words[end]) ||
        [words[start - 2], words[start - 1]].some((word) =>
          ['use', 'prefer', 'rather'].includes(word),
        )),
  );
}

function findProposedSwap({ exercises: [first, second], normalizedText }) {
  if (!second || first.id === second.id) return null;
  if (OPEN_QUESTION.test(normalizedText)) return { original: second };
  return REPLACEMENT_FIRST.test(normalizedText)
    ? { original: second, proposed: first }
    : { original: first, proposed: second };
}

/** Returns the answer to a replacement that the client proposes, or null if they propose none. */
function answerProposal(facts, original, proposed) {
  if (proposed && proposed.pattern === original.pattern) {
    return `Go with the ${proposed.label} in place of the ${original.label}, at about the same effort.`;
  }
  if (original?.pattern === 'horizontal-push' && /\bfloor\b/.test(facts.normalizedText)) {
    return 'Pressing from the floor works well. Keep the same sets and reps, and let your elbows touch down gently.';
  }
  const item = facts.normalizedText.match(HOUSEHOLD_ITEM)?.groups.item;
  if (item) {
    return `The ${item} can work for many exercises, as long as nothing can slip, tip or break. Test it with an easy set first.`;
  }
  if (proposesReplacement(facts, 'equipment')) {
    return 'Use what you’ve got. Keep the same sets and reps, and adjust the resistance until the effort matches.';
  }
  const namesBoth = proposed && REPLACEMENT_FIRST.test(facts.normalizedText);
  if (namesBoth || proposesReplacement(facts, 'lift') || proposesReplacement(facts, 'cardio')) {
    return 'Go with that this time, at about the same effort, and I’ll check that it fits the rest of your plan.';
  }
  return null;
}

function getOpenEndedParts({ exercise, normalizedText }, intent) {
  const item = !exercise && normalizedText.match(MISSING_ITEM)?.groups.item;
  const asksForEquipment = !item && (exercise || intent === 'equipment');
  return {
    advice: [
      item
        ? `${EQUIPMENT_SUBSTITUTES[item]} can cover most ${item} work.`
        : 'We can get the same work done another way, so I’ll find you an option that fits.',
    ],
    closers: [
      asksForEquipment
        ? 'What equipment have you got to hand?'
        : 'Which exercises do you need covered?',
    ],
  };
}

function getSwapParts(facts, intent) {
  const closers = ['Let me know how it feels.', 'Tell me how you get on.'];
  const { original = facts.exercise, proposed } = findProposedSwap(facts) ?? {};
  const answer = answerProposal(facts, original, proposed);
  if (answer) return { advice: [answer], closers };
  const reason = intent === 'general' ? 'similar' : intent;
  const swap = original && findSwapLabel(original, reason, facts.normalizedText);
  if (!swap) return getOpenEndedParts(facts, intent);
  if (intent === 'easier') {
    return {
      advice: [
        `Everyone starts somewhere. Do ${swap} for now and we’ll build up to the ${original.label} from there.`,
        `Start with ${swap} to build the strength you need for the ${original.label}.`,
      ],
      closers,
    };
  }
  return {
    advice: [
      `Swap the ${original.label} for ${swap}, and start easy while you get the feel of it.`,
      `Go with ${swap} in place of the ${original.label}, at about the same effort.`,
    ],
    closers: intent === 'equipment' ? ['Will that work with the kit you have?'] : closers,
  };
}

export function buildSwapWording(facts, intent) {
  const { address } = facts;
  return {
    openers: [`No problem${address}.`, `Easy fix${address}.`, `We can work around that${address}.`],
    ...getSwapParts(facts, intent),
  };
}
