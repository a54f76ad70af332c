const UNSPECIFIC_PART = /^(?:muscle|joint|tendon|ligament|disc)/;
const HEALTHY_AFTER =
  /^(?:(?:is|are|was|were|feels?|felt) )?(?:fine|ok|okay|good|great|doesnt hurt|dont hurt|pain free)/;
// In "the ache is back", the last word is not a body part.
const RECURRENCE = /^(?:is|are) back(?! pain| ache)/;

const STANDARD_NAMES = [
  [/\b(?:bum|butt|arse|ass|booty)$/, 'glutes'],
  [/^(?:.*my .*)?back(?:s| out)?$/, 'back'],
  [/^it band/, 'IT band'],
  [/^si joint/, 'SI joint'],
];

/** The catalogue's joint for each body part that clients name. */
const CATALOGUE_JOINTS = [
  [/knee|IT band/, 'knee'],
  [/shoulder|rotator|collarbone/, 'shoulder'],
  [/elbow/, 'elbow'],
  [/wrist|thumb|finger/, 'wrist'],
  [/ankle|achilles|shin|heel|foot|toe/, 'ankle'],
  [/hip|groin/, 'hip'],
  [/back|spine|tailbone/, 'back'],
  [/neck/, 'neck'],
];

function findAffectedPart({ words, tags }, className) {
  const tag = tags.find(
    ({ classes, phrase, qualifier, start, end }) =>
      classes.includes(className) &&
      qualifier === null &&
      !UNSPECIFIC_PART.test(phrase) &&
      !RECURRENCE.test(words.slice(start - 1, end + 1).join(' ')) &&
      !HEALTHY_AFTER.test(words.slice(end, end + 2).join(' ')),
  );
  if (!tag) return null;
  const name = STANDARD_NAMES.reduce(
    (result, [slang, standard]) => result.replace(slang, standard),
    tag.phrase,
  );
  const side = words[tag.start - 1];
  return ['left', 'right'].includes(side) ? `${side} ${name}` : name;
}

/**
 * Returns `{ bodyPart, muscle, joint }`, each null if absent. `bodyPart` and `muscle` are in the
 * client's words, and `joint` is the catalogue's name for `bodyPart`.
 */
export function findBodyParts(taggedText) {
  const muscle = findAffectedPart(taggedText, 'muscle');
  const bodyPart = findAffectedPart(taggedText, 'joint') ?? muscle;
  const joint = CATALOGUE_JOINTS.find(([pattern]) => pattern.test(bodyPart ?? ''))?.[1] ?? null;
  return { bodyPart, muscle, joint };
}
