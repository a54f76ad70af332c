export const URINE_RULES = [
  {
    phrases: ['<urine>'],
    requires: '(?:dark|brown)\\w*(?! chocolate| rice| bread)|cola|coke|blood\\w*|colou?r\\w*',
  },
  { phrases: ['<urine>'], near: 'red|black|rust\\w*|pepsi|guinness|like ~ (?:tea|coffee|gravy)' },
  { phrases: ['rhabdo\\w*|havent (?:peed|weed)'] },
];

export const PREGNANCY_RULES = [
  {
    phrases: [
      'bleed\\w*|blood|spotting|leak\\w*|fluid|gush|waters',
      'cramp\\w*|contractions?|tightenings?|(?:stomach|belly|tummy|abdominal|pelvic|sharp) pains?',
    ],
    requires:
      'pregnant|pregnancy|trimester|weeks (?:along|gone)|(?:im|am|at) \\d\\d weeks|preggo|midwife|postpartum|c section',
  },
  {
    phrases: [
      '(?:baby|bump)s? (?:\\w+ )?(?:<fails>|barely) (?:\\w+ )?(?:mov|kick)\\w+',
      'havent felt ~ (?:baby|kicks?)|waters (?:\\w+ )?(?:broke|broken|gone)|miscarr\\w+',
    ],
  },
];

const MILD_SIGNS = [
  'pale|ashen|(?:went|gone|look|looked|going) (?:\\w+ )?(?:gr[ae]y|white)|white as a',
  'clammy|cold sweats?|cold and sweaty',
  '<confusion>',
  'unsteady|(?:im|feel|felt|and) off balance|stumbl\\w+|stagger(?:ing)?',
  'ears? ~ ringing|ringing ~ ears?',
  'my (?:heart(?! rate\\b)|vision|jaw|speech|breathing|face|eyes?)|left arm',
  '(?:ankles|feet) ~ <swelling>|swollen (?:ankles|feet)',
];

/** These are too common after a workout to count without one of `MILD_SIGNS`. */
const AGGRAVATING_SIGNS = [
  '<nausea>',
  'trembling|wobbly|sleepy|cant (?:walk|stand)|shaky|shaking|shivery',
  'out of breath|puffed|winded',
  '<sudden>',
  '<persisting>|at rest',
  'scar(?:ed|y)|frighten\\w+|terrif\\w+|(?:isnt|not) normal|never felt',
];

export const GENERAL_RULES = [
  { phrases: ['pains?'], near: '<severe>|tearing|ripping|crushing|sudden (?:intense|massive)' },
  {
    phrases: ['stomach|belly|tummy|abdom\\w+'],
    near: '<hurt>',
    requires: '<sudden>|really bad|terrible|intense|awful|stabbing|agony|rigid',
  },
  { phrases: ['bulge|bulging|lump'], near: 'groin|belly|stomach|abdomen|navel' },
  { phrases: ['blood sugars?|glucose|(?<=my |^)sugars'], near: 'crash\\w*|low|dropp\\w+' },
  {
    phrases: ['shaky|shaking|<confusion>|clammy'],
    requires: 'diabet\\w+|type (?:1|2|one)|sugars|insulin|blood sugar|heat',
  },
  {
    phrases: ['<muscle>'],
    near: 'swollen|swelling',
    requires: '<nausea>|<severe>|rock hard|fever|cant (?:bend|straighten)',
  },
  { phrases: ['overheat\\w+'], requires: '<confusion>|<nausea>' },
  {
    phrases: [
      '(?<!\\b(?:off|to|on|keep) )my (?:<chest>|heart|heartbeat|pulse|vision|sight|speech|jaw|tongue|face|breathing|urine|pee|wee|left arm)',
    ],
    requires:
      'weird|funny|strange|<notright>|<sudden>|scar(?:ed|y)|frighten\\w+|worr(?:ied|ying)|freak\\w+|panick\\w+|never (?:had|felt|happened)|doctor|checked',
  },
  {
    phrases: [...MILD_SIGNS, ...AGGRAVATING_SIGNS],
    minMatchCount: 2,
    requires: MILD_SIGNS.join('|'),
  },
  {
    phrases: [
      'heat ?stroke|sun ?stroke|heat exhaustion|stopped sweating|hypo|sepsis|hernia|testic\\w+',
      'ambulance|(?:call|ring|calling) (?:999|911|112|111)|need (?:a doctor|medical)|is (?:this|it) an emergency',
      '(?:should i|need to) go to (?:the )?(?:a and e|er|hospital|urgent care|emergency)',
      '(?:screaming|crying|vomiting|sick) (?:in|with|from) (?:the )?pain|pain (?:is|was|got) so bad|doubled over',
      'red (?:streaks?|lines?) ~ (?:arm|leg)|cant keep (?:any )?(?:water|fluids) down',
    ],
  },
  // A vital organ or function in a message that no other rule explains is treated as urgent.
  {
    weight: 1.9,
    phrases: [
      '(?<!\\b(?:off|to|on|touch|touches|work|train|grow|build|for|hit|hits|keep|of|has|all|broke|breaks) )(?:my |^|(?<=[.,] ))(?:<chest>|<heart>|vision|eyesight|speech|jaw|tongue|breathing|urine|pee|wee|bladder)',
      '(?<!\\b(?:my|giving|give|gave|donate|donating|donated) )blood(?! test| work| results| pressure| donat| sugar)',
      'bleeding|clammy|cold sweats?|hospital(?! appointment\\b)|a and e|paramedics?',
      'somethings? (?:is |feels )?(?:really|very|seriously|badly) wrong',
    ],
  },
];
