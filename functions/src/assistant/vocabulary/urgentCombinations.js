/**
 * Words that are urgent only together, in any order and across messages. A rule counts when its
 * `requires` phrase is also in the text, and `minMatchCount` different phrases match.
 */
export const URGENT_COMBINATIONS = [
  {
    intent: 'chest',
    phrases: [
      '(?<!(?:off|to|keep|touch|touches) )(?:my|the) <chest>(?! (?:is|was|feels) (?:fine|ok|(?:so |still |really )?sore))',
    ],
    requires:
      'pains?|painful|hurts?|hurting|tight|tightness|pressure|crush\\w+|squeezed|stabb\\w+|discomfort|uncomfortable|spread\\w+|cramp\\w*|seiz\\w+|caving in|closing',
  },
  {
    intent: 'heart',
    phrases: ['heart(?! rate)|heartbeat|pulse(?! squats?| lunges?)'],
    requires:
      'racing|irregular|flutter\\w*|erratic|uneven|stutter\\w*|quiver\\w*|jumping|resting and|at rest|lying|sitting|in bed|hours? (?:after|later)',
  },
  {
    intent: 'breathing',
    phrases: ['breathe?|breathing|breaths'],
    requires:
      'worse|at rest|resting|lying down|sitting (?:still|down)|sat still|hours? (?:after|later)|pain|hurts|rattl\\w+|whistl\\w+|inhaler|asthma',
  },
  {
    intent: 'neurological',
    phrases: ['headache|head (?:is|was|started|pain|hurts)'],
    requires:
      'worst|sudden\\w*|instant\\w*|never (?:had|felt)|vision|confused|weak on|unbearable|hit|bang\\w*|knock\\w*|fell',
  },
  {
    intent: 'urine',
    phrases: ['urine|pee|peeing|peed|wee|weeing|piss'],
    requires: 'dark\\w*|brown\\w*|cola|coke|blood\\w*|colou?r\\w*',
  },
  {
    intent: 'headInjury',
    phrases: ['my head|forehead|temple|skull'],
    requires: 'dazed|foggy|groggy|sleepy|drowsy|lump|egg|bleeding|slipped|landed',
  },
  {
    intent: 'chest',
    phrases: [
      '<chest>|jaw|left arm|indigestion|heartburn|tightness|pressure|between my shoulder blades',
    ],
    requires: 'clammy|cold sweats?|sweaty|sweating|nause\\w+|feel sick|gone gr[ae]y',
  },
  {
    intent: 'spinal',
    phrases: ['leak\\w*|accidents?|bladder|bowels?|pee|peeing|wee|weeing|urine'],
    requires: 'back (?:pain|is|went|hurts?|injury)|my back|lower back|sciatica|dis[ck]',
  },
  {
    intent: 'neurological',
    phrases: ['stiff neck|neck ~ stiff|rash|confused'],
    requires: 'fever|high temp\\w*|burning up|lights? hurts?|drowsy|vomit\\w*|throwing up',
  },
  {
    intent: 'numbness',
    phrases: [
      'cant (?:feel|move) my (?:legs|arms)|legs ~ (?:(?:wont|dont|arent) (?:work|mov)\\w*|weak|giving (?:way|out))',
    ],
    requires: 'my back|lower back|back (?:pain|went)|spine|neck|fell|fall',
  },
  {
    intent: 'pregnancy',
    phrases: [
      'bleed\\w*|blood|spotting|cramp\\w*|contractions?|tightenings?|leak\\w*|fluid|gush|waters|(?:stomach|belly|tummy|abdominal|pelvic|sharp) pains?',
    ],
    requires:
      'pregnant|pregnancy|trimester|weeks (?:along|gone)|(?:im|am|at) \\d\\d weeks|preggo|midwife|postpartum|c section',
  },
  {
    intent: 'calf',
    phrases: ['calf|calfs'],
    requires: '<swelling>|(?:hot|warm) to (?:the )?touch',
  },
  {
    intent: 'injury',
    phrases: [
      '<pop>|gave (?:way|out)|buckled|felt something go|back went|fell|(?:the|a|my) fall|landed|crash\\w*|dropped ~ on my',
    ],
    requires:
      '<swelling>|(?:<cannot>|wont) (?:\\w+ )?(?:walk|stand|move|lift|raise|straighten|bend|get up|get off|push off|hold me|hold my|support|use|grip|point|go up on)|bruis\\w+|purple|black and blue|agony|excruciating|dent|(?:is|its) (?:now )?(?:huge|massive|enormous)|gap|hole|bulge|lump|hurts like',
  },
  {
    intent: 'injury',
    phrases: ['knee|ankle|foot|hip|achilles|(?:my|lower) back(?! are)'],
    requires:
      '(?:cant|unable to) (?:even )?(?:walk|stand up|get up|get off the floor|move)(?= [.,]|$| at all| it| now| and| or| without)',
  },
  {
    intent: 'general',
    phrases: ['shaky|shaking|confused|clammy|drowsy'],
    requires: 'diabet\\w+|type (?:1|2|one)|sugars|insulin|blood sugar|heat|cold sweats?',
  },
  {
    intent: 'general',
    phrases: [
      '(?<!(?:off|to|on|keep) )my (?:<chest>|heart|heartbeat|pulse|vision|sight|speech|jaw|tongue|face|breathing|urine|pee|wee|left arm)',
    ],
    requires:
      'weird|funny|strange|scar(?:ed|y)|frighten\\w+|worr(?:ied|ying)|freak\\w+|panick\\w+|sudden\\w*|(?:not|isnt|doesnt feel) (?:right|normal)|never (?:had|felt|happened)|doctor|checked',
  },
  // Each of these is ordinary on its own.
  {
    intent: 'general',
    minMatchCount: 2,
    requires:
      'my (?:heart|vision|jaw|speech|breathing|face|eyes?|head)|left arm|ears|clammy|pale|ashen|gr[ae]y|sweats?|drowsy|unsteady|trembling|shaking|stumbl\\w+|spaced out',
    phrases: [
      'clammy|pale|ashen|(?:went|gone|look|looked) (?:gr[ae]y|white)|cold sweats?|ringing|drowsy|confused(?! about| by| on)|unsteady|off balance|stumbl\\w+|spaced out|out of it|trembling|cant stop shaking|my (?:heart|vision|jaw|speech|breathing|face|eyes?)|left arm|out of nowhere|all of a sudden|suddenly|scar(?:ed|y)|frighten\\w+|terrif\\w+|(?:isnt|not) normal|never felt|at rest|(?:wont|hasnt) (?:stop|stopped|settle|settled|go away|gone away)',
    ],
  },
  // A vital organ or function in a message that no other rule explains is treated as urgent.
  {
    intent: 'general',
    weight: 1.9,
    phrases: [
      '(?<!(?:off|to|on|touch|touches|work|train|grow|build|for|hit|hits|keep|of|has|all|broke|breaks) )(?:my |^|(?<=[.,] ))(?:<chest>|heart(?! rate)|heartbeat|pulse|vision|eyesight|speech|jaw|tongue|breathing|urine|pee|wee|bladder)|(?<!(?:my|giving|give|gave|donate|donating|donated) )blood(?! test| work| results| pressure| donat| sugar)|bleeding|clammy|cold sweats?|somethings? (?:is |feels )?(?:really|very|seriously|badly) wrong|hospital(?! appointment)|a and e|paramedics?',
    ],
  },
];
