const WORN_OUT =
  'dead|on strike|still heavy|so heavy|gone|wrecked|destroyed|fried|toast|ruined|battered|smashed|cooked|trashed|shot|jelly|jello|on fire|screaming|burning|noodles?|like lead|like concrete|hate (?:me|you)|in bits|in pieces|broken|crying|dying|wobbly|obliterated|finished|done for|killing|not happy|feeling (?:it|that|yesterday\\w*)';

export const PAIN_RULES = [
  {
    weight: 4,
    phrases: [
      '<joint> ~ (?:<hurt>|sore|aches?|aching|achy|tender)|(?:<hurt>|aches?|aching|soreness|(?:sore|tender) spot \\w+|discomfort|burning) ~ <joint>|(?:sore|bad|dodgy|achy|tender|stiff|gammy) (?:left |right )?<joint>',
      '<joint> ~ (?:playing up|acting up|grumbl\\w+|grumpy|cranky|angry|unhappy|complain\\w+|bother\\w+|bugging|dodgy|iffy|irritated|seiz\\w+|locked up|gave (?:way|out)|giv\\w+ (?:way|out|me (?:grief|trouble|gyp|jip|issues))|grind\\w+|catch(?:es|ing)|killing|kills?|screaming|funny|weird|uncomfortable|unstable|inflamed|puffy|(?:wak|keep)\\w+ me (?:up|awake)|(?:not|isnt|arent) (?:happy|loving|liking|right|great|a fan)|hates?|moaning|protest\\w*|nagging|nags|gone again|in bits|on fire|buggered|knackered|messed up|issues?|problems?|thing)|<muscle> (?:feels?|is) (?:pulled|torn)|(?:aggravat|irritat|bother|bugg|wreck|kill)\\w* my (?:left |right )?<joint>|<joint> (?:doesnt|dont|didnt|isnt|still isnt) (?:feel right|like|happy|right|love)|back (?:went|has gone|is out)|backs gone',
      'twing\\w+|tweak(?:ed|y)(?! (?:the|my) (?:plan|program|diet|form))|niggl\\w+|stabb\\w+|sharp(?! at)(?<![\\dm] sharp)|shooting (?:pain|down)|shoots down|pinch\\w*(?! of)|throb\\w*|sprain\\w*|strain(?:ed)?|injur\\w+|spasm\\w*|swollen(?! glands)|swelling|bruis\\w+|limping|flar(?:e[ds]?|ing) up|sciatica?|\\w*(?:tendin|tendon|burs|fasci|arthr)itis|shin splints|tennis elbow|impinge\\w+|(?:trapped|pinched) nerve|<joint> ~ ~ (?:and|,) (?:its |is )?(?:a bit |quite |really )?(?:sore|tender)|(?:slipped|bulging|herniated) (?:a )?dis[ck]|crick\\w*|blisters?',
      '(?:hamstring|calf|quad|bicep|pec|glute|trap|lat|groin) (?:just )?(?:grabbed|went|pinged|twanged|seized|locked up|pulled)|somethings? ~ (?:not right|wrong|off|up|going on) (?:with|in) my (?:left |right )?<joint>|(?:issues?|problems?|trouble) with my (?:left |right )?<joint>',
      '(?:pulled|rolled|twisted|jarred|jammed|tore|torn|wrenched|hurt|done|did|threw|put|banged|stubbed|went over on|landed \\w+ on|something to|hyperextended) (?:out )?my (?:left |right )?<joint>|(?:pulled|tore|torn|hurt|something to|pinged) (?:my|a) (?:left |right )?<muscle>|(?:pulled|torn|tore) something|hurt myself|felt (?:something|it|a|my \\w+) (?:\\w+ )?(?:go|pull|ping|pop|twang|tear)|(?:ripped|tore|torn) ~ callus\\w*|not (?:the )?(?:normal|usual|good) (?:kind|soreness|sore|doms|pain)',
    ],
  },
  {
    weight: 2,
    phrases: [
      '<hurt>(?<!killing me)|<joint> ~ (?:click\\w*|crunch\\w*|clunk\\w*|pop\\w*|stiff|tight|feels off)',
    ],
  },
];

export const SORENESS_RULES = [
  {
    weight: 3,
    phrases: [
      'aches?(?<!(?:head|stomach|tummy|tooth|ear) aches?)|tender|<muscle> (?:are|is|feels?|felt|went|have turned|turned) (?:\\w+ )?(?:like|to|heavy)(?! nothing)|<muscle> (?:dont|wont|no longer|have stopped|stopped|refuse to) (?:work|straighten|bend|function|move)\\w*|getting (?:out of|off|on|up from|down) (?:the |a |my )?(?:bed|chair|toilet|loo|sofa|car|stairs) ~ (?:was|is|took)|paying for ~ (?:<lift>|yesterday\\w*|it|<session>)|like (?:a|an) (?:\\d+ year old|old (?:man|woman|lady)|baby (?:deer|giraffe)|cowboy|penguin)|john wayne|bambi|been run over',
      'doms|(?:sore|sorer|soreness)(?! throat| head)|achy|achiness|aching|stiff(?! leg)|stiffness|<muscle> ~ <ache>|<ache> <muscle>',
      `<muscle> ~ (?:${WORN_OUT})|(?:jelly|jello|dead|wobbly|bambi|noodle|t rex) (?:legs|arms)|rip (?:to )?(?:my )?<muscle>|(?:destroyed|killed|wrecked|murdered|done to|do to) my <muscle>`,
      '(?:legs|quads|glutes|abs|arms|thighs|calves|hamstrings|pecs|lats|triceps|biceps|bum|butt|arse|ass|booty|traps|muscles|everything|everywhere|body) ~ <hurt>|hurts? (?:to|when i) (?:laugh|sneeze|cough|sit)|(?:laughing|sneezing|sitting down) (?:hurts|is)|hurts? (?:all over|everywhere|in places)|muscles i (?:didnt|never)|(?:didnt know|never knew) i had muscles|good (?:kind of )?(?:pain|hurt)',
      '<cannot> (?:even )?(?:walk|sit|move(?! (?:it|the|my session))|feel my (?:legs|arms)|(?:lift|raise|straighten) my arms|get (?:off|on|up|down) the (?:toilet|loo|stairs)|(?:wash|brush|dry) my (?:hair|teeth)|(?:hold|lift|pick up) (?:my|a|the) (?:coffee|tea|cup|mug|phone|pen|fork|kettle|toothbrush)|put (?:on )?my (?:socks|bra|coat|shoes|top|shirt)|get (?:dressed|out of (?:my|the) (?:chair|car))|laugh|bend (?:down|over))|lower\\w* myself|still feel (?:it|<weekday>|yesterday\\w*|those)|walking (?:like|funny)|waddl\\w+|hobbl\\w+|crawl\\w* ~ stairs|(?:stairs|toilet|loo) (?:are|is|was|were)|hit by a (?:bus|truck|train)|(?:still|really|definitely|def) feeling (?:it|those|that|the|yesterday\\w*|<weekday>)|feeling (?:it|(?:those|the|yesterdays) ~ \\w+) (?:today|this morning)',
    ],
  },
  {
    weight: 1,
    phrases: [
      'stairs|toilet|loo|foam roll\\w*|massage|epsom|ice bath|stretch\\w*|cramp\\w*|(?:killed|destroyed|wrecked|broke|ruined) me|(?:omg|oh|poor) (?:my )?<muscle>|recover\\w*',
    ],
  },
];

export const ILLNESS_RULES = [
  {
    weight: 3.5,
    phrases: [
      '(?:not|dont|didnt|havent) (?:been |feel |feeling |felt )*(?:very |too |at all |so )?well(?! enough)|flu\\w{1,3}(?<!fluid|fluids|fluke|fluff|fluffy|flush|fluent)|coldy|^cold (?:has|is|wont)|chesty|on the (?:toilet|loo) all|(?:both|either) ends?|cant keep (?:anything|food) down|sneezing|laid up|(?:picked up|got|caught) (?:something|whatever) (?:from|off|the|my)|going (?:round|around) (?:the|at)|lateral flow|ear ?ache|(?:stomach|tummy) (?:ache|cramps)|not (?:feeling )?100|spewing|sickness|illness',
      'covid|rona|flu|manflu|fever\\w*|unwell|poorly|under the weather|lurgy|virus|viral|\\w*(?:tonsill?|bronch|sinus|laryng|gastroenter)itis|strep|noro\\w*|gastro|shingles|pneumonia|chicken ?pox|infection|antibiotics|food poisoning|migraines?|diarrhoea|the (?:runs|shits)(?! (?:are|were|feel))|vomit\\w*|throwing up|threw up|puking|emojiunwell|tested positive|hay ?fever',
      'sick|(?<=(?:im|am|feel|feeling|felt|been|was|is|are|really|bit|got|getting|still|quite|very|too|being|not|proper|fell) )ill|so ill(?= [.,]|$)|(?:a|this|head|bad|stinking|heavy|my|of|nasty|horrible|rotten|chest) cold(?! shower| plunge| day| morning)|(?:stomach|tummy|sickness|a|this|that|the|some) bug|cough\\w*(?<!i cough)|sniffl\\w+|snot\\w*|(?:runny|blocked|stuffy) nose|bunged up|congest\\w+|(?:sore|scratchy) throat|throats? ~ (?:sore|killing|razor\\w*|hurts?|scratchy)|(?:com\\w+|came) down with|caught (?:something|whatever)|(?:a|high) temp(?:erature)?|temp(?:erature)? (?:of|is)|chills|shiver\\w*|(?:upset|dodgy|bad) (?:stomach|tummy)|(?:stomach|tummy)s? ~ (?:upset|off|bad|dodgy)|glands|sinus\\w*|lost my voice|phlegm',
    ],
  },
  {
    weight: 1.5,
    phrases: [
      'headaches?|nause\\w+|queasy|run down|(?:feel|feeling|felt) (?:\\w+ )?(?:rough|awful|rotten|grim|lousy|dreadful|like death|like crap)|in bed (?:all|since|with)|lemsip|period|hungover',
    ],
  },
];
