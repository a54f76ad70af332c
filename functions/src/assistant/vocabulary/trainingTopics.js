export const SWAP_RULES = [
  {
    weight: 3,
    intent: 'equipment',
    phrases: [
      '(?:no|(?:dont|doesnt|didnt|wont) (?:have|own)|(?:havent|hasnt) got|without|got rid of|isnt a|no access to) (?:\\w+ ){0,3}<equipment>|<equipment> ~ (?:broken?|taken|busy|in use|occupied|out of (?:order|action|service)|bust|missing|unavailable|being used)|only (?:have|got|has|own) ~ <equipment>|hogg\\w+|(?:queue|line|wait) for the|cant get (?:on|near) (?:the|a)|someones? (?:is )?(?:always )?(?:on|using) the|gyms? (?:is )?(?:closed|shut)|home (?:version|workout|option)',
    ],
  },
  {
    weight: 3,
    intent: 'easier',
    phrases: [
      '(?:easier|simpler|beginner|modified|low impact) (?:version|variation|option|alternative|one)|regression|modif(?:y|ication)',
    ],
  },
  {
    weight: 2.8,
    phrases: [
      'alternatives?|alt|substitut\\w+|sub|replac\\w+|in place of|(?:swap|switch|change|trade|ditch|drop|skip|remove|get rid of|take out)\\w* (?:out )?(?:the |my |those |these |that |this )?(?:\\w+ ){0,2}(?:<lift>|<equipment>|running|run|cardio)|(?:something|anything|what) else ~ (?:do|use|try|for|instead)|(?:do|use|try|me|have) (?:something|anything) (?:else|different)|(?:another|different|other) (?:exercise|option|movement|move|variation)s?|what (?:do|can|should|could) i use',
      '(?:<lift>|<equipment>|swim\\w*|cycl\\w+|walk\\w*|run\\w*|yoga|elliptical|do|use|try) (?:instead|rather than)|instead of ~ (?:<lift>|<equipment>|run\\w*)',
    ],
  },
  {
    weight: 1.5,
    phrases: [
      'instead|swap\\w*|(?:hate|cant stand|dont like|despise|not a fan of) ~ (?:<lift>|running|bulgarians)|(?:can|could) i (?:just )?use',
    ],
  },
];

export const TOO_EASY_RULES = [
  {
    weight: 3,
    phrases: [
      '(?:too|to|bit|so|really|pretty|very|super|way|kinda|quite|felt|feels?|feeling|was|were|getting|stupidly|is|are|dead) (?:easy|light)(?! to | headed)|(?:feels?|felt|feeling) like (?:nothing|a warm ?up|air|a feather|feathers|toys)|breez\\w+|(?:flew|flying|sailed|cruised|cruising) through|piece of cake|walk in the park|doddle|easy peasy|too comfortable|on the (?:light|easy) side',
      '(?:not|isnt|arent|wasnt|doesnt|dont|didnt|no longer) (?:\\w+ ){0,3}(?:challeng\\w+|(?:hard|heavy|tough|intense) enough)|(?:barely|didnt|not|hardly|without|never) (?:even )?(?:br\\w+ a sweat|sweat\\w*|tired|out of breath|felt (?:it|anything|a thing))|could (?:have |of |ve )?(?:easily )?(?:done|do|did|kept|keep|gone|go) ~ (?:more|going|heavier|all day|forever|double|another)|couldve ~ (?:more|going|heavier)|(?:loads|plenty|lots|more|reps|\\d) (?:left|in the tank|to spare|in reserve)',
      '(?:go|going|something|ready for|need|want|try) (?:a bit |any )?(?:heavier|harder|tougher)|(?:can|should|could|shall|time to|ready to|ok to|want to|lets) (?:i |we |you )?(?:add (?:more |some |another |a )?(?:weight|load|sets?|reps|<load>)|(?:up|increase|bump|bump up|raise) (?:the|my|it|weight)|(?:go|move) up|(?:step|ramp|crank) it up)|make ~ (?:harder|tougher|more challenging)|more of a challenge|(?:bigger|need a|want a) challenge|push me|outgrown|ready for more|harder (?:version|variation)|maxed out the',
    ],
  },
  { weight: 1.5, phrases: ['easy(?<!(?:it|go) easy)|easily|ez|heavier|effortless|no effort'] },
];

export const TOO_HARD_RULES = [
  {
    weight: 3,
    intent: 'rest',
    phrases: [
      'rests? ~ (?:(?:not|isnt|arent|wasnt|near) (?:long )?enough|too short)|(?:need|needed|have|get) (?:\\w+ )?(?:more|longer) (?:rests?|breaks?|recovery)|not enough (?:rest|recovery)',
    ],
  },
  {
    weight: 3,
    intent: 'volume',
    phrases: [
      'too (?:many|much) (?:sets|reps|exercises|volume|days|cardio|rounds)|(?:<session>|it|program|plan) ~ (?:too long|forever)|(?:took|taking|takes) (?:me )?(?:\\w+ )?(?:2|two|3) (?:hours|hrs)|days a week is (?:\\w+ )?(?:much|lot)',
    ],
  },
  {
    weight: 3,
    phrases: [
      '(?:too|way to) (?:hard|heavy|tough|difficult|intense|advanced|fast|ambitious)|(?:is|was|are|were|its|bit|way|all|just) too much|(?:bit|little) much|impossible|<cannot> (?:even |quite )?(?:finish|complete|keep up|handle|manage|cope|budge|get through|get past|hold (?:it|the|a)|lift (?:it|the|that)|do (?:a single|one|any|all|the (?:last|full)|more than|\\d+ (?:reps|sets))|(?:hit|get|make|reach) (?:all )?(?:the |my )?(?:\\d+|reps|last|bar))|fail(?:ed|ing)? ~ (?:reps?|sets?|<lift>|<load>|at \\d+)|keep failing|got (?:pinned|stuck under)',
      'only (?:got|managed|get|manage|do|did|hold|held|lasted) ~ (?:\\d+ ?(?:s|secs?|seconds)|reps?|rounds?|sets?|of the \\d+|out of \\d+)|(?:drop|lower|reduce|decrease|lighten)\\w* (?:the |my )?(?:weights?|load|reps|volume|intensity)|go (?:a bit )?lighter|(?:dial|scale|tone|ease|knock) (?:it |things )?(?:back|down|off)|make ~ easier|had to (?:stop|quit|give up|bail|drop)|(?:gave up|quit|died|gassed|stopped) (?:out )?(?:half ?way|after|by|on round)|out of my (?:depth|league)|beyond me|not (?:strong|fit) enough|(?:big|much of) a jump|struggl\\w+ (?:with|on|through) ~ (?:<lift>|<load>|sets?|reps|weights?|circuit|intervals|finisher)',
    ],
  },
  {
    weight: 1.5,
    phrases: [
      'brutal|savage|insane|killer|trying to kill me|(?:nearly|almost) (?:died|killed me)|(?:so|really|very|felt|feels|super) (?:hard|heavy|tough)|a struggle|grind\\w*|killing me|lighter|no way i can|want to die',
    ],
  },
];

export const FORM_RULES = [
  {
    weight: 3,
    intent: 'video',
    phrases: [
      'form check|(?:check|look at|watch|review|critique) (?:my|this|the) ~ (?:form|technique|video|vid|clip)|(?:sent|send|sending|filmed|recorded|heres) ~ (?:video|vid|clip)',
    ],
  },
  {
    weight: 3,
    intent: 'breathing',
    phrases: ['(?:when|how|should|do) ~ (?:breathe?|brace|exhale|inhale)|hold my breath|bracing'],
  },
  {
    weight: 3,
    intent: 'muscleFeel',
    phrases: [
      '(?:only|dont|cant|not|never|mostly|mainly|should i|supposed to|meant to) (?:be |really )?feel(?:ing)? ~ (?:in my|working|firing|engag\\w+)|feel (?:it|them|these|<lift>) (?:\\w+ ){0,2}in my|where ~ feel\\w*|(?:engage|activate) my',
    ],
  },
  {
    weight: 2.8,
    phrases: [
      '(?<!(?:in|the|a|consent|intake|that) )form|technique|posture|cues?|stance|tempo|bar path|range of motion|butt wink|depth|parallel|(?:doing|do|did) ~ (?:wrong|right(?! now)|correctly|properly)|(?:right|correct|proper) way|looks? (?:wrong|right|off|weird)|how (?:wide|low|deep|far|high|close|narrow|straight)|(?:low|deep) enough|overhand|underhand|(?:which|what|mixed|hook|wide|narrow|neutral) grip|(?:high|low) bar|sumo or|what angle|lock(?:ing)? ?out',
      '(?:knees?|back|heels?|hips?|elbows?|wrists?|shoulders?|feet|bar|chest|bum|butt) ~ (?:cav\\w+|round(?:s|ing|ed)?|arch\\w*|lift(?:s|ing)?|com\\w+ (?:up|off)|flar\\w+|drift\\w*|shoot\\w* up|ris\\w+|sag\\w*|bend\\w*|go(?:es|ing)? (?:in|over|past)|tuck\\w*|tilt\\w*|roll\\w*|touch\\w*|scrap\\w+|hitting)|(?:should|do|does|are|is|where) (?:my|the) (?:knees?|back|heels?|hips?|elbows?|wrists?|feet|hands|bar|toes|head|palms|arms|grip) ~ (?:be|go|sit|point|face|stay|touch|meant|supposed)|where (?:do|should) i (?:put|look|hold|place)',
      '(?:lean|leaning|tip|tipping|fall|falling) (?:too far )?(?:forwards?|backwards?|over)|los\\w+ (?:my )?balance|wobbl\\w+ ~ <lift>|how (?:do|should) (?:i|you) (?:do|set up|perform|hold|grip|hinge|stop my|keep my (?:back|chest|knees|elbows))|all the way (?:down|up)',
    ],
  },
  {
    weight: 1,
    phrases: [
      'grip|awkward|balance|supposed to|meant to|tips ~ <lift>|difference between|what(?:s| is| are) (?:a |an )?(?:\\w+ )?<lift>',
    ],
  },
];

export const PROGRESS_RULES = [
  {
    weight: 3,
    intent: 'body',
    phrases: [
      '(?:lost|down|dropped|shed) (?:\\w+ )?(?:<load>|<count> ?(?:stone|st|inch\\w*|cm|pounds?|kilos?|(?:dress |belt )?(?:sizes?|notch\\w*|holes?)|percent))(?<!to \\w+)|(?:<load>|stone|inch(?:es)?|\\d+ ?cm) (?:down|lighter|off|lost|gone)|(?:jeans|trousers|pants|dress|clothes|shirts?|suit|belt|shorts) ~ ~ (?:fits?|fitting|loose\\w*|baggy|too big|falling)|fit (?:back )?(?:in|into) my|(?:goal|target|lowest) weight|(?:see|seeing) (?:my |some |a |real |the )*(?:abs|definition|results|difference|changes?|muscles?)(?<!(?:not|cant|dont) see.{0,25})|(?:noticed|commented|said|says|asked if) ~ (?:look\\w*|arms|lost|working out|difference|leaner|bigger)|compliment\\w*|scales? ~ (?:finally|moving)',
    ],
  },
  {
    weight: 3,
    intent: 'consistency',
    phrases: [
      'streak|(?:havent|not|didnt|never|without) miss\\w*|(?:did|done|hit|completed|finished|smashed|got|made) (?:all|every) ~ (?:<session>|steps)|(?:weeks|days) (?:in a row|straight) of',
    ],
  },
  {
    weight: 3,
    phrases: [
      'pbs?|prs?|personal (?:best|record)|new (?:max|best|record|1rm)|(?:first|1st) (?:ever |full |proper |unassisted |strict |real )*(?:<lift>|\\d+k|muscle up|parkrun|marathon|handstand)|first time(?! (?:at|in the|trying))|finally (?:got|hit|did|managed|nailed|cracked|broke|touched|ran|\\w+ed)|(?:feel|feeling|getting|felt|got) (?:so |much |way |a lot |really |loads )*(?:strong|stronger|fitter|leaner|faster|confident)|(?:knocked|shaved|took) ~ off my|more energy|sleeping (?:\\w+ ){0,2}better|without stopping|(?:best|strongest|fittest|fastest) (?:\\w+ )?(?:ive|i have|ever|yet)',
    ],
  },
  {
    weight: 2.5,
    phrases: [
      '(?<!only |cant |couldnt )(?:got|hit|pulled|benched|squatted|deadlifted|pressed|lifted|managed|repped|nailed|smashed|ran|held) (?:a |the |up to )?(?:<load>|\\d{2,3}(?! ?min)|\\d+ ?km?|\\d+ <lift>|\\d+x\\d+|bodyweight|plank)|<lift> ~ (?:went|gone|is|are) up',
    ],
  },
  {
    weight: 2,
    intent: 'session',
    phrases: [
      '(?:smashed|nailed|crushed|killed|aced) (?:it|that|today\\w*|the)|(?:<session>|week \\d+) (?:is )?(?:done|complete\\w*|finished|in the bag|ticked)|(?:felt|feel|feeling|feels|went) (?:so |really )?(?:great|amazing|awesome|incredible|fantastic|well)',
    ],
  },
  {
    weight: 1,
    phrases: [
      'emojicelebration|lets go+|proud|buzzing|chuffed|progress|improv\\w+|finally|<load> <lift>|yay|woo+\\w*|can now|getting easier|milestone',
    ],
  },
];
