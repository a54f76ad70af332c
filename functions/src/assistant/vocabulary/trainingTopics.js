export const SWAP_RULES = [
  {
    weight: 3,
    intent: 'equipment',
    phrases: [
      '(?:no|(?:dont|doesnt|didnt|wont) (?:have|own)|(?:havent|hasnt) got|without|got rid of|isnt a|no access to) (?:\\w+ ){0,3}<equipment>|<equipment> ~ (?:broken?|taken|busy|in use|occupied|out of (?:order|action|service)|bust|missing|unavailable|being used)|only (?:have|got|has|own) ~ <equipment>|<equipment> ~ only go(?:es)? (?:up )?to|hogg\\w+|(?:queue|line|wait) for the|cant get (?:on|near) (?:the|a)|someones? (?:is )?(?:always )?(?:on|using) the|gyms? (?:is )?(?:closed|shut)|home (?:version|workout|option)',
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
      '(?:something|anything|what can i do) (?:other than|besides|apart from|similar|that isnt)|(?:dont have|havent got) (?:anywhere|anything|room|space|a way)|(?:nowhere|nothing|no room|no space) (?:to|for) (?:do|hang|anchor|attach|<lift>)|(?:ok|okay|fine|alright) (?:to|if i) use|(?:would|will|does|do|can) ~ (?:<equipment>|<lift>) (?:\\w+ )?(?:work|do|count|be ok)(?= [?.,]| for| as| too|$)|do i (?:really )?have to do (?:the )?<lift>|equivalent|work ?around|ceilings? ~ low',
      'alternatives?|alt|substitut\\w+|sub(?! \\d)|replac\\w+|in place of|(?:swap|switch|change|trade|ditch|drop|skip|remove|get rid of|take out)\\w* (?:out )?(?:the |my |those |these |that |this )?(?:\\w+ ){0,2}(?:<lift>|<equipment>|running|run|cardio)|(?:something|anything|what) else ~ (?:do|use|try|for|instead)|(?:do|use|try|me|have) (?:something|anything) (?:else|different)|(?:another|different|other) (?:exercise|option|movement|move|variation)s?|what (?:do|can|should|could) i use',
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
      '(?:too|to|bit|so|really|pretty|very|super|way|kinda|quite|felt|feels?|feeling|was|were|getting|stupidly|is|are|dead) (?:easy|light)(?! to | headed)|(?:feels?|felt|feeling) like (?:nothing|a warm ?up|air|a feather|feathers|toys)|(?:was|is|were) (?:nothing|a joke|a warm ?up|no effort|childs play)(?= [.,]|$| lol| tbh| now)|breez\\w+|(?:flew|flying|sailed|cruised|cruising) through|piece of cake|walk in the park|doddle|easy peasy|too comfortable|on the (?:light|easy) side',
      '(?:not|isnt|arent|wasnt|doesnt|dont|didnt|no longer) (?:\\w+ ){0,3}(?:challeng\\w+|(?:hard|heavy|tough|intense) enough)|(?:barely|didnt|not|hardly|without|never) (?:even )?(?:br\\w+ a sweat|sweat\\w*|get (?:warm|tired|sweaty)|tired|out of breath|felt (?:it|that|anything|a thing))|could (?:have |of |ve )?(?:easily )?(?:done|do|did|kept|keep|gone|go) ~ (?:more|going|heavier|all day|forever|double|another)|couldve ~ (?:more|going|heavier)|(?:loads|plenty|lots|more|reps|\\d) (?:left|in the tank|to spare|in reserve)',
      '(?:wasnt|werent|not|didnt|never) (?:even |really |feel |get |that |remotely )+(?:tired|puffed|sweating|a workout|like a workout|like much|worked|taxing|pushed)|(?:wasnt|isnt|not|didnt feel|doesnt feel) (?:very |that |really |at all )?(?:hard|heavy|difficult|tough) (?:at all|any ?more|now)|(?:reps|sets|<load>) ~ (?:no (?:problem|bother|sweat|trouble)|with ease|comfortably|easily)|(?:weights?|bar|<load>) (?:just |is |was )?(?:flew|flying|flies)|(?:feel|felt) like i could ~ more|more (?:volume|intensity|sets|weight) please|(?:is|was) that (?:it|all)|expect\\w* (?:it to be )?(?:more|harder)|(?:give me|handle|take) more|underestimat\\w+ me|coasting|still had (?:more|loads|plenty)|(?:arent|isnt|not) doing (?:anything|much) (?:for me )?(?:any ?more|now)|(?:bit|too|pretty|quite) (?:tame|gentle|basic|soft|chill)|(?:can|could) (?:definitely |easily |probably )?(?:do|lift|manage|handle) (?:way |a lot |loads |much )?more|rpe (?:of |was |is )?[3-6]|(?<!only )go up(?= [?]| in weight| a weight| to \\d)',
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
    phrases: ['too (?:many|much) (?:sets|reps|exercises|volume|cardio|rounds)'],
  },
  // These outweigh the general rule, which also matches the "too much" that tends to follow them.
  {
    weight: 3.2,
    intent: 'duration',
    phrases: [
      '(?:<session>|it|they|program|plan) ~ (?:too long(?! since)|tak\\w+ (?:me )?(?:forever|ages))',
      '(?:<session>|it|they|these|this|^) ?(?:is |are )?(?:took|tak\\w+) ~ (?:(?:[23]|two|three|[12]\\.5) ?(?:hours|hrs?|h)|(?:[89]|1\\d)\\d ?min\\w*|hour and a half|over an hour)',
      'shorter <session>|(?:<session>|need|make) ~ shorter(?! rest)|shorten ~ <session>|(?:run|running) out of time',
      '(?:<cannot>|not) ~ (?:finish\\w*|fit\\w*|through|done) ~ in (?:under )?(?:an hour|\\d+ ?min\\w*)',
    ],
  },
  {
    weight: 3.2,
    intent: 'frequency',
    phrases: [
      'too many (?:days|sessions|workouts)',
      '(?:days|times|sessions|workouts|\\dx) a week ~ (?:much|lot|too many|more than i can)',
    ],
  },
  {
    weight: 3,
    phrases: [
      '(?:too|way to) (?:hard|heavy|tough|difficult|intense|advanced|fast|ambitious)|(?:is|was|are|were|its|bit|way|all|just) too much|(?:bit|little) much|impossible|<cannot> (?:even |quite )?(?:finish|complete|keep up|handle|manage|cope|budge|get through|get past|hold (?:it|the|a)|lift (?:it|the|that)|do (?:a single|one|any|all|the (?:last|full)|more than|\\d+ (?:reps|sets))|(?:hit|get|make|reach) (?:all )?(?:the |my )?(?:\\d+|reps|last|bar))|fail(?:ed|ing)? ~ (?:reps?|sets?|<lift>|<load>|at \\d+)|keep failing|got (?:pinned|stuck under)',
      '(?:jump|increase|step up) ~ too (?:big|much|steep)|(?:barely|hardly|only just) (?:got|made|finished|managed|survived|moved)|(?:bar|weight|<load>|it) ~ (?:wouldnt|wont|didnt) (?:budge|move|go up|come off|leave)|(?:didnt|never) (?:finish|complete|(?:hit|get|make|manage) (?:all )?(?:the|my) (?:reps|last|target))|(?:nowhere near|miles off|way off|short of) (?:the )?(?:\\d+|reps|target)|(?:arms|legs|grip) (?:just |keeps? )?(?:gave|gives?|giving) (?:out|up)|ran out of (?:steam|gas)|more than i can|(?:reps|targets?|weights?|numbers) (?:are|is) (?:way |a bit )?too high|(?:cant|couldnt) do (?:that (?:many|much|weight)|them all|it all|\\d+(?= [.,]|$| of))|<cannot> get (?:the (?:weight|bar)|it) (?:off|up)|not ready for|(?:bit|way) (?:ambitious|optimistic)|(?:fewer|less) (?:reps|sets|rounds|weight)|cut (?:it|them|the \\w+) (?:down|back)|overestimat\\w+|(?:cant|couldnt) do (?:the |\\d+ |these |those )?(?:\\w+ )?(?:<lift>|<load>)|crushed me|buried me',
      'only (?:got|managed|get|manage|do|did|hold|held|lasted) ~ (?:\\d+ ?(?:s|secs?|seconds)|reps?|rounds?|sets?|of the \\d+|out of \\d+)|(?:drop|lower|reduce|decrease|lighten)\\w* (?:the |my )?(?:weights?|load|reps|volume|intensity)|go (?:a bit )?lighter|(?:dial|scale|tone|ease|knock) (?:it |things )?(?:back|down|off)|make ~ easier|had to (?:stop|quit|give up|bail|drop)|(?:gave up|quit|died|gassed|stopped) (?:out )?(?:half ?way|after|by|on round)|out of my (?:depth|league)|dont think i can (?:keep up|handle|manage|lift|finish|do \\d+)|beyond me|(?:above|beyond) my (?:level|ability)|not (?:strong|fit) enough|(?:big|much of) a jump|struggl\\w+ (?:with|on|through) ~ (?:<lift>|<load>|sets?|reps|weights?|circuit|intervals|finisher|volume|pace|intensity|program|plan|block|workouts?)|rpe (?:of |was |is )?1[01]',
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
      '(?:only|dont|cant|not|never|mostly|mainly|should i|supposed to|meant to) (?:be |really )?feel(?:ing)? ~ (?:in my|my (?:lats|glutes|chest|abs|core|back|hamstrings|quads|biceps|triceps|delts)|working|firing|engag\\w+)|feel (?:it|them|these|<lift>) (?:\\w+ ){0,2}in my|where ~ feel\\w*|(?:engage|activate) my',
    ],
  },
  {
    weight: 2.8,
    phrases: [
      '(?<!(?:in|the|a|consent|intake|that) )form|technique|posture|cues?|stance|tempo|bar path|range of motion|butt wink|depth|parallel|(?:doing|do|did) ~ (?:wrong|right(?! now)|correctly|properly)|am i \\w+ing (?:right|wrong|correctly|properly)|(?:right|correct|proper) way|looks? (?:wrong|right|off|weird)|how (?:wide|low|deep|far|high|close|narrow|straight)|(?:low|deep) enough|overhand|underhand|(?:which|what|mixed|hook|wide|narrow|neutral) grip|(?:high|low) bar|sumo or|what angle|lock(?:ing)? ?out|lock my',
      '(?:knees?|back|heels?|hips?|elbows?|wrists?|shoulders?|feet|bar|chest|bum|butt) ~ (?:cav\\w+|round(?:s|ing|ed)?|arch\\w*|lift(?:s|ing)?|com\\w+ (?:up|off)|flar\\w+|drift\\w*|shoot\\w* up|ris\\w+|sag\\w*|bend\\w*|go(?:es|ing)? (?:in|over|past)|tuck\\w*|tilt\\w*|roll\\w*|touch\\w*|scrap\\w+|hitting)|(?:should|do|does|are|is|where) (?:my|the) (?:knees?|back|heels?|hips?|elbows?|wrists?|feet|hands|bar|toes|head|palms|arms|shoulders|legs|grip) ~ (?:be|go|sit|point|face|stay|touch|meant|supposed)|where (?:do|should) i (?:put|look|hold|place)',
      '(?:do|should|shall|am) i (?:\\w+ ){0,3}(?:keep|keeping|lock|bend|tuck|arch|point|squeeze|pause|lean|look|touch|bounce|turn|flare|grip|hold|stand|straighten)(?:ing)? (?:my|the|at|up|down|forwards?|back|it|with|them)|(?:toes|feet|elbows|palms|hands|knees|thumbs|head) (?:\\w+ )?(?:out|in|up|down|forwards?|straight|together|apart|tucked|flared|wide) or|(?:meant|supposed) to (?:feel|look|touch|be (?:straight|bent|flat))|(?:one|left|right) (?:side|arm|leg|hip) ~ (?:higher|faster|first|lags?|takes over|more than)|(?:does|do) (?:this|these|that|my <lift>) look|(?:explain|show me|talk me through|dont (?:get|understand)) ~ <lift>|hang of|(?:what|which) muscles?|how (?:fast|slow)\\w* should|how to (?:do|hold|set up)|(?:seat|pad|bench) (?:height|angle|setting)|swinging|momentum',
      '(?:lean|leaning|tip|tipping|fall|falling) (?:too far )?(?:forwards?|backwards?|over)|los\\w+ (?:my )?balance|wobbl\\w+ ~ ~ <lift>|<cannot> keep my (?:chest|back|heels|elbows|knees|core|hips|balance|wrists)|(?:do|should) i (?:pull|press|lower|bring|push) (?:it |the bar )?(?:to|from|behind|in front|through)|how (?:do|should) (?:i|you) (?:do|set up|perform|hold|grip|hinge|stop my|keep my (?:back|chest|knees|elbows))|all the way (?:down|up)',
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
    weight: 2.5,
    intent: 'recovery',
    phrases: [
      '<joint> ~ (?:(?:hasnt|havent|didnt|no longer|stopped) (?:been )?(?:hurt|ache|bother|twinge|play)\\w*|(?:doesnt|dont) hurt (?:any ?more|at all|now)|(?:much|loads|way|lot|feels?|feeling|is|all) better|held up|behav\\w+|back to normal|(?:felt|feels?|feeling) (?:\\w+ly |so |all )?(?:fine|great|good))',
    ],
  },
  {
    weight: 3,
    intent: 'body',
    phrases: [
      '(?:lost|down|dropped|shed) (?:\\w+ )?(?:<load>|<count> ?(?:stone|st|inch\\w*|cm|pounds?|kilos?|(?:dress |belt )?(?:sizes?|notch\\w*|holes?)|percent))(?<!to \\w+)|(?:<load>|stone|inch(?:es)?|\\d+ ?cm) (?:down|lighter|off|lost|gone)|(?:jeans|trousers|pants|dress|clothes|shirts?|suit|belt|shorts) ~ ~ (?:zips?|zipped|does up|fits?|fitting|loose\\w*|baggy|too big|falling)|fit (?:back )?(?:in|into) my|(?:goal|target|lowest) weight|(?:see|seeing) (?:my |some |a |real |the )*(?:abs|definition|results|difference|changes?|muscles?)(?<!(?:not|cant|dont) see.{0,25})|(?:noticed|commented|said|says|asked if) ~ (?:look\\w*|arms|lost|working out|difference|leaner|bigger)|compliment\\w*|(?:have|got|getting) (?:some |actual )?(?:shape|definition|abs|biceps|muscles|a waist)(?! (?:today|tomorrow|on|day))|look(?:s|ing)? (?:so |much |way |more )*(?:leaner|slimmer|toned|defined|bigger|smaller)|scales? ~ (?:finally|moving)',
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
      '(?:blood pressure|cholesterol|resting (?:heart rate|hr|pulse)|body ?fat|a1c|waist|bmi|bloods) ~ (?:down|dropped|normal|improv\\w+|lower|better)|(?:couldnt|could barely|used to) ~ ~ (?:when (?:i|we) started|months? ago|weeks ago|last year|in january)|(?:now i can|i can now|can finally|can actually)|(?:people|everyone|colleagues|friends) ~ notic\\w+|(?:smaller|next) (?:belt|size|notch)|(?:size|notch) (?:smaller|down)|(?:hit|reached|beat|smashed) my (?:\\w+ )?(?:goal|target|record|time|best)|(?:added|up) <load> (?:on|to|since|from)|(?:wasnt|without (?:getting|being)) (?:even )?out of breath|touch my toes',
      'pbs?|prs?|personal (?:best|record)|new (?:max|best|record|1rm)|(?:first|1st) (?:ever |full |proper |unassisted |strict |real )*(?:<lift>|\\d+k|muscle up|parkrun|marathon|handstand)|first time(?! (?:at|in|trying))|finally (?:got|hit|did|managed|nailed|cracked|broke|touched|ran|\\w+ed)|(?:feel|feeling|getting|felt|got) (?:so |much |way |a lot |really |loads )*(?:strong|stronger|fitter|leaner|faster|confident)|(?:knocked|shaved|took) ~ off my|more energy|sleeping (?:\\w+ ){0,2}better|without stopping|(?:mins|minutes|\\d+ ?km?|miles?) non ?stop|(?<!only )did (?:\\d+|an?) (?:full|proper|strict|real|unassisted) <lift>|\\d+ ?km? in (?:under )?\\d+|sub \\d+|\\d+ (?:\\w+ )?<lift> (?:in a row|unbroken|straight)|(?:ran|jogged|swam) the (?:whole|entire|full)|(?:best|strongest|fittest|fastest) (?:\\w+ )?(?:ive|i have|ever|yet)',
    ],
  },
  {
    weight: 2.5,
    phrases: [
      '(?<!only |cant |couldnt )(?:got|hit|pulled|benched|squatted|deadlifted|pressed|lifted|managed|repped|knocked out|banged out|nailed|smashed|ran|held) (?:a |the |my |up to )?(?:<load>|\\d{2,3}(?! ?min)|\\d+ ?km?|\\d+ <lift>|\\d+x\\d+|bodyweight|plank)|<lift> ~ (?:went|gone|is|are) up',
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
      'emojicelebration|\\d plates|lets go+|proud|buzzing|chuffed|progress|improv\\w+|finally|at last|(?:<load>|\\d{2,3}) <lift>|yay|woo+\\w*|can now|getting easier|milestone',
    ],
  },
];
