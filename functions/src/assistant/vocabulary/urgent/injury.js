const BONE_OR_JOINT = '<joint>|arm|forearm|leg|hands?|nose|bone';

export const INJURY_RULES = [
  // An accident, and then a loss of function or a visible change.
  {
    phrases: [
      '<pop>|twang\\w*|clunk|gunshot|gave (?:way|out)|buckled|<joint> went',
      'felt (?:something|it|my \\w+) (?:go|give)|like ~ (?:kicked|shot|stabbed)',
      'fell|(?:the|a|my) fall|landed|crash\\w*|stacked it|came off (?:my|the)|dropped ~ on my',
    ],
    requires: [
      '(?:<cannot>|wont) (?:\\w+ )?(?:walk|stand|move|lift|raise|straighten|bend|get up|get off|push off|hold m[ey]|support|use|grip|point|go up on)',
      '<swelling>|(?:is|its) (?:now )?(?:huge|massive|enormous)',
      'bruis\\w+|purple|black|dent|gap|hole|bulge|lump|agony|excruciating|hurts like',
    ].join('|'),
  },
  {
    phrases: ['knee|ankle|foot|hip|wrist|elbow|shoulder|achilles|(?:my|lower) back(?! are\\b)'],
    requires:
      '(?:cant|unable to) (?:even )?(?:walk|stand up|get up|get off the floor|push off|go (?:up )?on (?:my )?(?:tip ?)?toes?|move|turn)(?= [.,]|$| at all| it| now| and| or| without)',
  },
  {
    phrases: [BONE_OR_JOINT],
    near: '(?<!keeps? )(?:bent|pointing|facing|sticking) ~ (?:<odd>|sideways|backwards)|<odd> (?:angle|shape)|crooked|looks ~ (?:bent|wonky)|out of place|misshapen',
  },
  {
    phrases: ['<joint>'],
    near: '(?:popped|came|slipped|come|pops) out|slid (?:out|off|to|a?round|sideways)|hanging (?:low\\w*|limp|down|off)|dangling',
  },
  {
    phrases: ['<joint>'],
    near: 'size of an?|(?:twice|double) (?:the|its) size|balloon\\w*|(?:massively|hugely|badly) swollen|<swelling> ~ (?:instantly|immediately|straight away)',
  },
  {
    phrases: ['knee|elbow'],
    near: '(?<!be )locked(?! out\\b)|(?<!gets )stuck(?! (?:at|on)\\b)|wont (?:straighten|unbend|go straight)',
  },
  {
    phrases: ['achilles|calf|heel|back of (?:my|the) (?:left |right )?(?:ankle|leg)'],
    near: '(?:like|thought) ~ (?:<impact>|whip|elastic)|(?:kicked|shot) (?:me )?in',
  },
  {
    phrases: ['biceps?|pec|muscle|calf|tendon|achilles'],
    near: 'gap|(?:rolled|bunched|balled) up|dent|popeye',
  },
  {
    phrases: [
      '(?:<cannot>|wont) (?:\\w+ )?(?:put|bear|bare|take|support) (?:any |my |much )?(?:weight|pressure)',
      '<cannot> weight ?bear|wont (?:hold|support) (?:me|(?:my |any )?weight)|(?:have|having|had) to hop(?! on| off| in)',
      '<cannot> (?:\\w+ )?(?:walk|stand|step) on (?:it|my|that|the (?:leg|foot|ankle))',
      '<cannot> (?:\\w+ )?put (?:my foot|my leg|it) (?:down|on the (?:floor|ground))',
      '(?:stuck|still) on the floor|had to be carried',
      '(?:heard|felt) (?:a|an|it|my|something) (?:\\w+ ){0,2}(?:pop|snap|rip|tear)',
      '(?:heard a|loud|audible|almighty|horrible) (?:pop|snap|crack|crunch|bang)',
      '(?:<joint>|<muscle>) (?:just |has )?(?:snapped|went (?:pop|snap|crack|bang|sideways))',
      '(?:something|biceps?|pec|achilles|tendon|hamstring|acl) (?:just |has )?(?:snapped|popped|ripped|tore)',
      'dislocat\\w+|fractur\\w+|ruptur\\w+|deformed|out of (?:its |the )?(?:socket|joint)',
      '(?:tore|torn|ripped) (?:my|a) ~ (?:tendon|ligament|acl|achilles|pec|biceps?)',
      'bone ~ (?:sticking|poking|showing)|see (?:the )?bone',
      `(?:broke|broken|snapped) (?:my |a )?(?:${BONE_OR_JOINT})`,
      `(?:${BONE_OR_JOINT}) (?:is|might be|may be|looks|could be) broken`,
    ],
  },
];

export const BLEEDING_RULES = [
  { phrases: ['blood'], near: 'cough\\w*|<nausea>|spit\\w*|spat|poo\\w*|stools?' },
  {
    phrases: ['vomit\\w*|(?:threw|throwing) up|puke\\w*|poop?|stools?'],
    near: '(?:black|red)(?! beans| meat| wine| coffee)|tarry|bloody',
  },
  {
    phrases: ['bleeding|nosebleed|blood'],
    near: '<persisting>|cant stop|heav(?:y|ily)|badly|a lot|loads|everywhere|pouring|gushing|soak\\w+',
  },
  { phrases: ['blood (?:in|when|from|coming)|coffee grounds|deep cut|gash\\w*|need\\w* stitches'] },
];
