export const HEAD_INJURY_RULES = [
  {
    phrases: [
      '(?<!\\b(?:over|above|behind) (?:my )?|nail on the )head(?! (?:in and|to|out|home|off|round|around)\\b)',
      'forehead|temple|cranium|skull(?! ?crush)|(?:my|the) (?:face|throat)|(?<=on |onto )my neck',
    ],
    near: '<impact>',
  },
  {
    phrases: ['my head|forehead|temple|skull(?! ?crush)'],
    requires: '<confusion>|foggy|sleepy|lump|egg|bleeding|slipped|landed',
  },
  {
    phrases: [
      'concuss\\w*|head injury|head ?butt\\w+|clash\\w* (?:of )?heads',
      'knocked (?:myself |me )?out(?! \\d| a | the | my | all | some)',
      '(?:fell|dropped|landed|came down|blow|kicked|kneed|elbowed|punched|hit me) ~ (?:on|onto|across|in|to) (?:my|the) (?:chest|neck)',
    ],
  },
];

export const SPINAL_RULES = [
  {
    phrases: ['neck'],
    near: 'cant (?:move|turn)|<severe>',
    requires: 'fell|fall|land(?:ed|ing)|crash\\w*|crack|crunch',
  },
  { phrases: ['<saddle>'], near: '<cannot> feel|<nofeeling>|numb\\w*|dead' },
  {
    phrases: ['bladder|bowels?'],
    near: 'los[et]|losing|loss|cant|trouble|control|problems?|issues?',
  },
  {
    phrases: ['leak\\w*|accidents?|bladder|bowels?|<urine>'],
    requires: 'back (?:pain|is|went|hurts?|injury|thing)|my back|lower back|sciatica|dis[ck]',
  },
  {
    phrases: [
      'incontinen\\w+|cauda equina|saddle (?:area|numb\\w*)|(?:wet|wetting|soiled) (?:myself|the bed)',
      '(?:<cannot>|trouble|difficulty) (?:\\w+ )?(?:<urine>|urinat\\w+|pass\\w* (?:urine|water))',
      'cant (?:tell|feel|hold) ~ (?:<urine>|toilet)',
    ],
  },
];

export const NEUROLOGICAL_RULES = [
  {
    phrases: ['<face>|eye'],
    near: 'droop\\w*|dropp(?:ed|ing)|slack|frozen?|lopsided|wonky|crooked|uneven|sagg\\w+|<notworking>',
  },
  {
    phrases: ['words|speech|sentences?'],
    near: 'jumbl\\w+|garbled|muddl\\w+|mix\\w+ up|scrambled|<odd>|<cannot> (?:get|string|form|say|find)|<fails> com\\w+',
  },
  { phrases: ['(?:talk|speak|sound)\\w* ~ (?:drunk|gibberish|garbled)'] },
  {
    phrases: ['<eye>'],
    near: 'blur\\w*|double|fuzzy|hazy|wavy|cloudy|dark|black|white|gr[ae]y|blind|tunnel\\w*|narrow\\w*|lost(?! sight of\\b)|losing|loss|<odd>',
  },
  {
    phrases: ['<eye>|seeing'],
    near: 'spot(?:s|ty)|stars|sparkl\\w+|flash\\w+|zig ?zag\\w*|curtain|shadow|veil|two of',
  },
  {
    phrases: ['headache|head (?:is|was|started|pain|hurts)|pain ~ ~ my (?:head|skull)'],
    requires:
      '<sudden>|<severe>|<confusion>|explosive|never (?:had|felt)|like (?:a|being|ive never)|mid (?:set|rep|<lift>)|vision|weak on|hit|bang(?:ed)?|knock\\w*|fell',
  },
  { phrases: ['head|skull|brain'], near: 'explod\\w+|burst|pop(?:ped)?' },
  {
    phrases: ['stiff neck|neck ~ stiff|rash|confused'],
    requires: 'fever|high temp\\w*|burning up|lights? hurts?|drowsy|vomit\\w*|throwing up',
  },
  {
    phrases: [
      '(?:a|mini) stroke|slurr\\w+|(?:began|started|suddenly) (?:stammer|stutter)ing|paraly[sz]\\w+|thunderclap|(?:side|half) (?:of )?(?:my )?(?:face|body|mouth)',
      '(?:talking|speaking|sounding|i sound) (?:\\w+ )?(?:funny|weird|strange|nonsense)',
      '(?:cant|couldnt) (?:smile|speak|see)(?= [.,]|$| for| and| anything)',
      '<cannot> (?:speak|talk|see) (?:properly|straight|right|clearly|out of)|<cannot> walk (?:in a )?straight',
      '<cannot> see ~ (?:half|one side|edges)|<cannot> (?:read|understand|make sense of) ~ (?:letters|words|people)',
      '(?:i|im) ~ (?:not|wasnt) making (?:any )?sense|stopped making sense|(?:dribbl|drool)\\w* ~ side',
      '(?:trouble|difficulty) (?:speaking|talking|seeing)',
      '(?:see|seeing|saw) (?:double|stars|zig ?zags|sparkles|spots|flash\\w+|black)|floaters|pupils?',
      '(?:went|gone|suddenly) deaf|lost ~ hearing|hearing ~ (?:went|gone|cut out)|cant hear ~ ear',
      '(?:went|gone|all) (?:blind|blurry)|everythings? ~ blurry',
      'keep (?:falling|veering|stumbling) (?:over|to)(?! (?:on|in|during|when)\\b)',
      'seizures?|convuls\\w+|had (?:a|some \\w+ of) fit|eyes rolled',
      '(?:twitching|jerking|fitting|shaking) on the (?:floor|ground)',
      'i (?:wasnt|stopped) responding|(?:couldnt|cant) wake me',
      '<sudden> ~ <cannot> (?:stand|walk|see|speak|talk|move|hear)',
      'disorient\\w+|(?:suddenly|sudden|went) confus\\w+|memory (?:loss|is blank)',
      '(?:forg[oe]t\\w*|(?:cant|couldnt|dont|didnt) (?:remember|know)) (?:my own name|how i got|where i (?:am|was|live))',
      '(?:(?:cant|dont) remember|no memory of) (?:what happened|falling|hitting|going down|it happening|anything|much|getting \\w+|driving|finishing|the (?:last|rest of))',
    ],
  },
];

export const NUMBNESS_RULES = [
  // "Cant feel my glutes" is about technique and "cant feel my legs" about effort, so neither counts.
  {
    phrases: [
      '<extremity>|<face>|<oneside>|arm|leg(?! day| press| curl| ext)|shin|skin|(?:left|right) (?:thigh|calf|knee|ankle)',
    ],
    near: '<cannot> feel(?! (?:it in )?my (?:glutes|lats|abs|core|quads|hamstrings|chest))',
  },
  { phrases: ['<extremity>|<face>|<limb>|<muscle>|<joint>|skin'], near: '<nofeeling>' },
  {
    phrases: ['<extremity>|<face>|arms?|legs?(?! day\\b)'],
    near: 'fizz\\w+|prickl\\w+|asleep|(?:gone|going|goes|went) to sleep|(?:cold and|turned|turning|gone|went) (?:white|blue\\w*|pale|purple)',
  },
  { phrases: ['<oneside>|hands?|foot|fingers'], near: 'dead(?! ?lift| hang| bug)|<notworking>' },
  {
    phrases: ['<oneside>'],
    near: '(?:<cannot>|wont) (?:move|lift|raise|use|close)|(?:no|lost) ~ (?:strength|power|grip|use|control)',
  },
  {
    phrases: ['<limb>'],
    near: '(?:no|lost|losing) (?:\\w+ )?(?:control|use) (?:of|over|in) my|<cannot> control my|<fails> (?:close|open)',
  },
  { phrases: ['foot|leg'], near: '(?:drag|slap|flop)\\w*(?! the bar| over)' },
  { phrases: ['foot|toes|fingers'], near: '(?:cant|wont) (?:lift|move|wiggle)' },
  {
    phrases: ['electric(?:al)? (?:shock|feeling|pain|jolt)s?|like electricity|zaps?|lightning'],
    near: 'down|arms?|legs?|spine',
  },
  {
    phrases: [
      'cant (?:feel|move) my (?:legs|arms)|legs ~ (?:<notworking>|weak|giving (?:way|out))',
    ],
    requires: 'my back|lower back|back (?:pain|went|is)|spine|neck|fell|fall',
  },
  {
    phrases: [
      'numb|numbness|tingl\\w+|pins (?:and|n) needles',
      '(?:lost|losing|loss of|no) (?:all |the |some )?(?:feeling|sensation)',
      '<cannot> feel (?:(?:anything|much) (?:below|down|from)|(?:part|half|some|one|a patch|a bit|the \\w+) o[fn] my)',
      '(?:arm|leg) ~ <notworking>|cant move my (?:hand|leg|arm)',
      '(?:arm|leg|hand|foot|side|body|both \\w+) ~ (?:went|gone|going|suddenly) (?:\\w+ )?(?:weak|dead|limp|floppy)',
      '(?:leg|foot|hand|side) (?:is|feels?|felt|has been) (?:\\w+ )?weak|sudden\\w* weak\\w*',
      '(?:weak|weakness) (?:down|on|in) (?:my |the )?(?:one|whole \\w+) side',
      '(?:left|right|one) side ~ (?:heavy and|and heavy)',
      'foot drop|keep (?:tripping|dropping things)',
    ],
  },
];
