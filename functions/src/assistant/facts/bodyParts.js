import { compilePhrase } from '../classify/compilePhrase.js';
import { getQualifier } from '../classify/getQualifier.js';

const JOINT = compilePhrase('(?:left |right )?<joint>', 'g');
const MUSCLE = compilePhrase(
  '(?:left |right )?(?:<muscle>|<chest>)(?! days?| press| curls?| extensions?)',
  'g',
);
const UNSPECIFIC_PART = /^(?:every|body|muscle|joint|tendon)/;
const HEALTHY_AFTER =
  /^ (?:(?:is|are|was|were|feels?|felt) )?(?:fine|ok|okay|good|great|doesnt hurt|dont hurt)/;

const STANDARD_NAMES = [
  [/\b(?:bum|butt|arse|ass|booty)$/, 'glutes'],
  [/backs$/, 'back'],
];

/** The catalogue's joint for each body part that clients name. */
const CATALOGUE_JOINTS = [
  [/knee|it band/, 'knee'],
  [/shoulder|rotator|collarbone/, 'shoulder'],
  [/elbow/, 'elbow'],
  [/wrist|thumb|finger/, 'wrist'],
  [/ankle|achilles|shin|heel|foot|toe/, 'ankle'],
  [/hip|groin/, 'hip'],
  [/back|spine|tailbone/, 'back'],
  [/neck/, 'neck'],
];

function findAffectedPart(normalizedText, pattern) {
  const match = [...normalizedText.matchAll(pattern)].find(
    (candidate) =>
      !UNSPECIFIC_PART.test(candidate[0]) &&
      !HEALTHY_AFTER.test(normalizedText.slice(candidate.index + candidate[0].length)) &&
      getQualifier(candidate) === null,
  );
  if (!match) return null;
  return STANDARD_NAMES.reduce(
    (name, [slang, standard]) => name.replace(slang, standard),
    match[0],
  );
}

/**
 * Returns `{ bodyPart, muscle, joint }`, each null if absent. `bodyPart` and `muscle` are in the
 * client's words, and `joint` is the catalogue's name for `bodyPart`.
 */
export function findBodyParts(normalizedText) {
  const muscle = findAffectedPart(normalizedText, MUSCLE);
  const bodyPart = findAffectedPart(normalizedText, JOINT) ?? muscle;
  const joint = CATALOGUE_JOINTS.find(([pattern]) => pattern.test(bodyPart ?? ''))?.[1] ?? null;
  return { bodyPart, muscle, joint };
}
