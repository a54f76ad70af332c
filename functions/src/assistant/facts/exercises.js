import { findExercise, findExerciseMentions } from '@chalkpost/domain/exercises';

const PROPER_NOUN = /Romanian|Bulgarian|Russian|Turkish|Nordic|Swiss|Pallof|Arnold|Pendlay|Smith/;
const UNCOUNTABLE_NAME = /(?:s|(?<!sw)ing|bench|deck|machine|stand|rope|in place)$/;
const ACTIVITY_NAMES = { Run: 'running', Jog: 'jogging', Swim: 'swimming', Walk: 'walking' };

/** Returns an exercise `name` as a coach writes it inside a sentence: "Lunge" gives "lunges". */
export function formatExerciseName(name) {
  const inlineName = name.replace(/\b[A-Z][a-z]+/g, (word) =>
    PROPER_NOUN.test(word) ? word : word.toLowerCase(),
  );
  if (Object.hasOwn(ACTIVITY_NAMES, name)) return ACTIVITY_NAMES[name];
  if (UNCOUNTABLE_NAME.test(name) || findExercise(name)?.pattern === 'cardio') return inlineName;
  return /(?:ch|fly)$/i.test(name) ? `${inlineName}es` : `${inlineName.replace(/rry$/, 'rrie')}s`;
}

function getMentionedName({ name, matchedText }, programExercises) {
  const writtenName = matchedText.toLowerCase().replace(/(?<!s)s$/, '');
  const namesVariant = (fullName) =>
    fullName
      .toLowerCase()
      .replace(/(?<!s)s$/, '')
      .endsWith(writtenName);
  // "Squats" means the goblet squat when that is the program's only squat.
  const programVariants = programExercises.filter((exercise) => namesVariant(exercise.name));
  if (programVariants.length === 1) return programVariants[0].name;
  return namesVariant(name) ? name.slice(-writtenName.length) : name;
}

/** Returns the catalogue entries named in `text`, each with a `label` to use in a sentence. */
export function findMentionedExercises(text, programExercises) {
  return findExerciseMentions(text).map((mention) => {
    const name = getMentionedName(mention, programExercises);
    return { ...(findExercise(name) ?? mention), name, label: formatExerciseName(name) };
  });
}
