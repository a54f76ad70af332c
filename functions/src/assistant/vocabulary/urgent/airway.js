export const ALLERGY_RULES = [
  {
    phrases: ['<face>|tongue|eyes'],
    near: 'swollen|swell\\w*|puff(?:ed|ing)|balloon\\w*|blown up',
  },
  { phrases: ['tongue|lips'], near: 'thick|fat|huge|massive|too big' },
  { phrases: ['throats?|airways?|windpipe'], near: 'clos\\w+|tight\\w*|swelling|narrow\\w*|shut' },
  { phrases: ['itch\\w+|rash|blotch\\w+|welts'], near: 'all over|everywhere|spreading|covered' },
  {
    phrases: [
      'anaphyla\\w*|epi ?pen|allergic reaction|hives',
      '(?:cant|trouble|difficulty) swallow\\w*',
    ],
  },
];

export const BREATHING_RULES = [
  {
    phrases: ['breathe?|breathing|breaths|inhal(?:e|ing)|puffed|winded|panting'],
    requires: '<resting>|<persisting>|worse|<hurt>|rattl\\w+|whistl\\w+|inhaler|asthma',
  },
  {
    phrases: [
      '(?<!(?:when|how) to )breathe(?! (?:through|thru|out of) my nose)|breathing|air(?! bike| squat| con)|oxygen',
    ],
    near: '<cannot>|trouble|difficult\\w*|problems?|struggl\\w+|effort|fighting|labou?red|shallow|<fails> get\\w*',
  },
  {
    phrases: ['(?<!am i )breathing|breath|lungs?'],
    near: '<odd>|<notright>|<fails> (?:com\\w+|back)|tight|closing|wont',
  },
  { phrases: ['inhalers?|puffer'], near: '<fails>|nothing' },
  { phrases: ['lips|fingers|fingertips|nails'], near: 'blue\\w*|bluish|purple|gr[ae]y' },
  {
    phrases: [
      '(?:<cannot>|trouble|difficulty|fighting|struggling|effort) ~ (?<!(?:hold|holding) my )breath',
      'short(?:ness)? of breath|breathless\\w*|no air|(?:gone|went|turn\\w+) blue|breathing (?:is|feels|felt|has been) ~ (?:hard|bad|off)',
      'wheez\\w+|asthma attack|gasping(?! for a )|suffocat\\w+|choking|hyperventilat\\w+|through a straw',
      '(?:out of breath|puffed|winded) (?:from |when |while )?(?:just|even|sitting|sat|resting)|(?:still|cant stop) (?:out of breath|panting)',
      'cant (?:finish|speak in|get out) (?:a |full )?sentences?',
    ],
  },
  {
    ignoresQualifiers: true,
    phrases: ['(?:isnt|is not|hes not|shes not|stopped) breathing|unresponsive|wont come round'],
  },
];
