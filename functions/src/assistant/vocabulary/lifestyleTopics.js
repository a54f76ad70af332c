export const MOTIVATION_RULES = [
  {
    weight: 3,
    intent: 'nerves',
    phrases: [
      'talk myself into|(?:sat|sitting) (?:in|outside) ~ (?:car|gym|parking)|intimidat\\w+|self conscious|anxious|anxiety|nervous|embarrass\\w+|(?:everyone|people)s? ~ (?:staring|watching|judging|looking at)|dont belong|out of place|(?:scared|afraid) (?:to go|of the (?:gym|weights))',
    ],
  },
  {
    weight: 3,
    intent: 'plateau',
    phrases: [
      'plateau\\w*|not (?:improving|progressing|getting (?:any )?(?:better at|fitter))|(?:not|dont|cant|havent|arent) (?:\\w+ )?(?:see|seeing|seen|making|made|getting|noticed) (?:any |much |a )?(?:results|progress|changes?|difference|anywhere|stronger)|(?:no|zero) (?:results|progress|difference|change)|nothings? (?:is |has |seems to be )?(?:chang|work|happen)\\w+|(?:scales?|weight) ~ (?:hasnt|havent|wont|isnt|not|arent) (?:mov|budg|shift|chang)\\w+|going (?:backwards|nowhere)|getting nowhere|look (?:exactly )?the same|stalled|stuck at the same|spinning my wheels',
    ],
  },
  {
    weight: 3,
    phrases: [
      '(?:un|de)motivated|motivation|(?:not|stay|get|staying) (?:\\w+ )?motivated|mojo|cant be (?:bothered|arsed|assed)|(?:like|to|about|of|just|well|i) (?:give up|giving up|quit|quitting)|(?:whats|see) the point|why (?:do )?i (?:even )?bother\\w*|why bother|pointless|(?:down|sad|upset) about|(?:scared|terrified|afraid) of (?:going|the gym)|im (?:so |just )?(?:useless|rubbish|crap|terrible|no good) at (?:this|it)|cant focus|why am i (?:even )?(?:doing|bothering|trying)|like im failing|meh|(?:dont|not) enjoy\\w* (?:it|this|training)|think\\w* (?:of|about) (?:stopping|taking a break)|is (?:this|it|any of this) (?:even|actually|really) working|(?:low|down|flat|off) (?:week|day|mood)(?<!(?:a|an|my|on) off day)|(?:make|drag|force|bring|get|motivate) myself|cant face|dread\\w*|not feeling it(?! in)|(?:dont|didnt) (?:\\w+ )?(?:feel like|want to) (?:go|going|train\\w*|it|do|doing|work\\w*)|not in the mood|in a (?:rut|slump|funk)|los[ti]\\w* (?:my |the |all )?(?:drive|spark|interest|will|steam|momentum|heart)|throw\\w* in the towel|(?:pack|jack)\\w* it (?:all )?in|pep talk|kick up the|willpower|not cut out',
      'cut out for|(?:head|heart|mind)s? (?:is )?(?:just )?(?:not|isnt) (?:really )?in it|(?:just want to|would rather|id rather|rather) (?:stay|be|lie|sit|curl|hide|watch)|(?:hard|struggl\\w+|cant seem) (?:\\w+ )?to (?:care|get going|get started|get back into|keep going|stick|show up|find the (?:energy|will))|talk\\w* myself out|(?:wasting|waste of) (?:my |your |our )?(?:time|money)|(?:this|it|gym|training) (?:just )?(?:isnt|is not|not) for me|start\\w* (?:all )?(?:over|from scratch)|square one|(?:always|keep) (?:fail|quit|giv|fall|sabotag|mess)\\w* (?:up|off|at this|it)|fall\\w* out of love|dont care any ?more|(?:dont know|not sure) (?:why im|if i can keep|i can keep)|need (?:a push|a boost|a kick|some encouragement|accountability)|down on myself|down in the dumps|cant get (?:going|into it|back into|off the (?:sofa|couch))|(?:zero|no|find the|find any) (?:drive|desire|will|enthusiasm)|then (?:i )?(?:quit|give up|stop going)',
      'discourag\\w+|dishearten\\w+|deflated|defeated|hopeless|fed up|burn(?:t|ed) out|overwhelmed|(?:a|such a) (?:failure|fraud|loser)|ruined (?:everything|it|all)|(?:let|letting) (?:you|myself) down|hate (?:my body|myself|how i look|the way i)|(?:feel|feeling|felt) (?:so |really |a bit |pretty |very )?(?:down|low|flat|fat|useless|meh|blah|stuck|rubbish about|crap about|worthless|disgusting)|never going to|(?:even|all) worth it|everyone else|comparing myself|(?:stay|be|being|staying) consistent',
    ],
  },
  {
    weight: 2,
    intent: 'boredom',
    phrases: ['bored|boring|stale|repetitive|samey|a chore|through the motions|not enjoying'],
  },
  {
    weight: 1.5,
    intent: 'fatigue',
    phrases: [
      'tired|exhausted|knackered|shattered|drained|(?:no|zero|low) energy|stress\\w*|(?:not|barely|havent) sle\\w+',
    ],
  },
  {
    weight: 1.5,
    phrases: ['struggling|frustrat\\w+|guilty|depress\\w+|gutted|over it|ugh|cried|disappoint\\w+'],
  },
];

export const NUTRITION_RULES = [
  {
    weight: 3,
    intent: 'supplements',
    phrases: [
      'creatine|supplements?|supps|bcaas?|(?:multi)?vitamins?|pre ?workout(?! meal| snack)|fat burners?|omega|fish oil|electrolytes|magnesium|collagen|caffeine',
    ],
  },
  {
    weight: 3,
    intent: 'overeating',
    phrases: [
      'binge\\w*|over ?ate|overeat\\w*|pigged out|(?:ate|eaten|demolished|inhaled) (?:a whole|an entire|the whole|so much|way|too much|loads|like|everything|my|rubbish|crap|junk)|(?:blew|blown|over) (?:my|the|on) (?:diet|calories|macros)|cheat (?:meal|day)',
    ],
  },
  {
    weight: 3,
    intent: 'hunger',
    phrases: ['starving|hungry|hunger|hangry|ravenous|crav\\w+|snacking|appetite|sweet tooth'],
  },
  {
    weight: 3,
    intent: 'eatingOut',
    phrases: [
      'buffet|restaurant|(?:eat|eating|meal|dinner) out|out for (?:dinner|a meal|lunch|a curry)|what (?:should|do|can) i order|menu|bbq',
    ],
  },
  { weight: 3, intent: 'protein', phrases: ['protein|whey|casein'] },
  {
    weight: 3,
    intent: 'timing',
    phrases: [
      '(?:eat|eating|food|meal|snack|breakfast|carbs) ~ (?:before|after) ~ (?:<session>|train|run|lifting)|(?:pre|post) ?workout (?:meal|snack)|what (?:should|do|can) i (?:have|drink) (?:before|after|for)|fasted|empty stomach',
    ],
  },
  {
    weight: 2,
    intent: 'alcohol',
    phrases: ['alcohol|wine|beers?|pints?|booze|cocktails?|few drinks|prosecco'],
  },
  {
    weight: 2.5,
    intent: 'water',
    phrases: ['(?:much|enough|more|of) water|water intake|hydrat\\w+'],
  },
  {
    weight: 2.5,
    phrases: [
      'calories?|macros?|\\d+ ?g|carbs?|diet\\w*|nutrition|eat|eating|(?<!work )ate|meal (?:prep\\w*|plan|ideas?)|deficit|surplus|bulk(?:ing)?|keto|fasting|vegan|vegetarian|recipes?|portions?|myfitnesspal|mfp|fibre|fiber|gluten',
    ],
  },
  { weight: 1.5, phrases: ['<food>(?<!piece of cake)'] },
];

export const THANKS_RULES = [
  {
    weight: 2,
    phrases: [
      'thanks(?! to )|thank you|cheers|appreciat\\w+|grateful|(?:youre|your|you are) (?:the best|a star|a legend|amazing|awesome|a lifesaver|brilliant|a gem)|(?:best|better|great|amazing|brilliant) (?:coach|trainer|pt)|without you|changed my life|legend|lifesaver|means a lot|much obliged|owe you',
    ],
  },
  {
    weight: 1.5,
    intent: 'praise',
    phrases: [
      '(?:love|loved|loving|enjoyed|enjoying) ~ (?:<session>|plan|program\\w*|block|today|it|that)|(?:great|good|brilliant|awesome|amazing|fab) (?:session|workout)',
    ],
  },
  {
    weight: 0.7,
    intent: 'acknowledgement',
    phrases: [
      'emojithanks|^(?:ok|okay|kk?|cool|perfect|great|brilliant|awesome|nice one|lovely|sweet|noted|got it|gotcha)(?!.*[?])|will do|sounds (?:good|great)|makes sense',
    ],
  },
];

export const OTHER_RULES = [
  {
    weight: 3,
    intent: 'billing',
    phrases: [
      'invoices?|payments?|pay|paid|prices?|pricing|refund|receipt|direct debit|bank details|charged?|your rates|discount|vouchers?|how much (?:is|are|do you|do i owe|for)',
    ],
  },
  {
    weight: 3,
    intent: 'referral',
    phrases: [
      '(?:new|more|any|another) clients?|(?:gave|give|pass|passed) ~ your (?:number|details)|recommended you',
    ],
  },
  {
    weight: 3,
    intent: 'lostProperty',
    phrases: [
      '(?:left|leave|lost|forgot|seen|find|found) (?:my|a) (?:\\w+ )?(?:bottle|keys|phone|jacket|hoodie|jumper|towel|headphones|airpods|earbuds|bag|wallet|watch|shoes|shaker|glasses)',
    ],
  },
  {
    weight: 3,
    intent: 'app',
    phrases: [
      'apps? ~ (?:crash\\w*|wont|isnt|not|keeps|frozen?|doesnt|didnt|logged)|(?:cant|how do i) (?:log|sign|upload|open|sync|(?:find|see) (?:the|my) (?:plan|program|workout))|my password|(?:in|on) the app',
    ],
  },
  {
    weight: 2,
    intent: 'schedule',
    phrases: [
      'is it ~ day|(?:what|which)s? ~ (?:doing|on|plan|<session>|day) (?:is it |for |is )?(?:today|tomorrow|next)|whens my next|what(?:s| is) (?:next|todays|tomorrows)|is (?:today|tomorrow) (?:a )?(?:rest|legs?|upper|lower|push|pull)',
    ],
  },
  {
    weight: 2,
    intent: 'confirmation',
    phrases: ['what time|still (?:on|good|ok) for|are we on|is the (?:gym|studio) open'],
  },
  { weight: 1, intent: 'farewell', phrases: ['see you|on my way|omw'] },
  {
    weight: 0.7,
    intent: 'greeting',
    phrases: [
      '^(?:hi|hey|hello|hiya|yo|morning|good morning)(?: \\w+)?(?: [.?])?$|how are you|how was your',
    ],
  },
  {
    weight: 1,
    intent: 'wishes',
    phrases: [
      'happy (?:new year|christmas|easter|friday)|merry christmas|have a (?:good|great|lovely|nice)',
    ],
  },
];
