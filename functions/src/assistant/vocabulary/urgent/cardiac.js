export const CHEST_RULES = [
  {
    phrases: [
      '(?<!\\b(?:off|to|keep|touch|touches) (?:my |the )?|(?:went|go|going) heavy on )<chest>(?! drops)',
    ],
    near: '<sensation>|<odd>|<notright>|elephant|explod\\w+|pressing (?:on|down)|like ~ (?:sitting|sat|standing|pressing|band|belt|weight|bricks?|fist|knife)',
  },
  {
    phrases: [
      '(?<!\\b(?:off|to|keep|touch|touches) )(?:my|the) <chest>(?! (?:is|was|feels) (?:fine|ok|(?:so |still |really )?sore))',
    ],
    requires:
      'pains?|painful|hurts?|hurting|tight|tightness|pressure|crush\\w+|squeezed|stabb\\w+|discomfort|uncomfortable|spread\\w+|cramp\\w*|seiz\\w+|caving in|closing',
  },
  {
    phrases: ['ribs|rib ?cage|lungs?|<heart>'],
    near: 'tightness|tightening|pressure|pressing on|squeez\\w+|crushing|vice|(?:band|belt|tight) (?:a?round|across|behind)',
  },
  { phrases: ['<heart>|lungs?'], near: '<hurt>|stab\\w*|sharp|aches?' },
  { phrases: ['jaw'], near: 'arms?|spread\\w*|radiat\\w+' },
  {
    phrases: ['jaw|teeth|left arm'],
    near: '<hurt>|aches?|aching|tight\\w*',
    requires: '<exertion>',
  },
  { phrases: ['left arm'], near: 'heavy|weird|funny|strange' },
  {
    phrases: ['indigestion|heartburn|reflux'],
    requires: 'jaw|arms?|breath|<exertion>',
  },
  {
    phrases: [
      '<chest>|jaw|left arm|indigestion|heartburn|tightness|pressure|between my shoulder blades',
    ],
    requires: 'clammy|cold sweats?|sweaty|sweating|nause\\w+|queasy|feel sick|gone gr[ae]y',
  },
  {
    phrases: [
      'heart attack|angina|cardiac|chestpains?|(?:tight|heavy) chested',
      'crushing (?:weight|feeling|sensation|pressure)(?! of)',
      '(?:clutch|grabb|hold)ing (?:at )?my chest(?! up\\b)',
      '(?:<hurt>|aches?|aching|pressure|tight\\w*) ~ (?:down|into|up|to) (?:my |the )?(?:left arm|jaw|chest)',
      'aching ~ (?:in|across|behind|a?round|through|over|under) ~ <chest>',
      '(?:spread|radiat)\\w* ~ arms?',
    ],
  },
];

export const HEART_RULES = [
  {
    phrases: ['<heart>'],
    near: 'pounding|hammering|thump\\w*|thud\\w*|banging|jackhammer|skip\\w*|jump\\w*|flip\\w*|lurch\\w*|paus\\w+|stopp\\w+|burst|explod\\w+',
  },
  {
    phrases: ['<heart>'],
    near: '<odd>|<notright>|fast|crazy|mad|mental|nuts|haywire|going like|all over the|out of (?:rhythm|sync|my chest)',
  },
  {
    phrases: ['<heart>'],
    requires:
      'racing|irregular\\w*|flutter\\w*|erratic|uneven|stutter\\w*|quiver\\w*|<resting>|<persisting>',
  },
  {
    phrases: ['<heartrate>'],
    near: '<persisting>|<fails> ~ (?:down|drop\\w*)|irregular|erratic|racing|haywire|crazy|all over the|2\\d\\d(?:bpm)?',
  },
  {
    phrases: ['<heartrate> ~ 1[2-9]\\d|(?:1[2-9]|2\\d)\\d ?bpm'],
    requires: '<resting>|<persisting>|rest|resting|sitting|sat|still|stuck',
  },
  { phrases: ['blood pressure|bp'], near: '(?:1[89]|2\\d)\\d|sky high|through the roof' },
  {
    phrases: [
      'palpitations?|palps|arrh?ythmia|a ?fib|svt',
      '(?:irregular|erratic|uneven|fluttery|skip\\w*|miss\\w*|extra) (?:a )?(?:rhythm|beats?)',
    ],
  },
];

export const FAINTING_RULES = [
  {
    phrases: [
      'woke(?! up (?:early|late|at))|came (?:to|round|around)|next thing|ended up(?! doing)|found (?:me|myself)',
    ],
    near: 'floor(?! work| press)|ground|deck|tiles|pavement|(?:people|staff|everyone) ~ (?:around|round|over) me',
  },
  {
    phrases: ['everything|it all|room|world|things|head'],
    near: '(?:went|goes|going|turned) ~ (?:black|dark|white|gr[ae]y|sparkly|fuzzy|spotty|starry|hazy|dim|quiet|sideways)|faded|fading',
  },
  {
    phrases: [
      'fainted|fainting|(?<!\\b(?:a|the) )faint|syncope|unconscious|(?:lost|losing) consciousness',
      '(?:pass|black|grey|gray|white)(?:ed|ing|d)? out|blackouts?',
      'collaps(?:ed|ing)|(?:going to|about to|might) collapse|keel(?:ed|ing)? over|crumpled',
      'out cold|(?:conked|spark|sparked|flaked|zonked|konked) out|lights went out',
      'went down like|dropped (?:like a|to the (?:floor|ground))|hit the deck|next thing i remember|(?:then|and) i was out(?= [.,]|$)|floor came up|legs ~ from under',
      'came (?:to|round) (?:with|and|on|in)|(?:bring|brought) me round|(?:had a|funny) turn',
      '(?:nearly|almost) went (?:over|down)(?! on\\b)',
      '(?:was|went) out for ~ (?:sec|min)\\w*(?! walk| run| jog)',
      '(?:lost|missing) (?:a few|a couple of|\\d+) (?:seconds|secs)',
    ],
  },
];

export const DIZZINESS_RULES = [
  { phrases: ['dizzy|dizziness|light ?headed\\w*|woozy|swimmy|head ?rush\\w*|vertigo'] },
  {
    phrases: ['rooms?|heads?|everythings?|world|ceiling|walls'],
    near: 'spinning|spins|spun|sway\\w+|tilt(?:ed|ing)(?! back| up| down| forward)',
  },
];

export const CALF_RULES = [
  { phrases: ['calfs?'], requires: '<swelling>|(?:hot|warm) to (?:the )?touch' },
  {
    phrases: ['calfs?|(?:lower|one|left|right|whole) leg|(?:back of|behind) (?:my|the) knee'],
    near: '<swelling>|hot(?! yoga| bath| tub)|warm(?! up\\b)|red',
  },
  { phrases: ['dvt|clot'] },
];
