/**
 * Signs that call for medical help, grouped by the `intent` that selects the advice. The list is
 * generous on purpose: the trainer can delete a needless warning, but may overlook a missing one.
 */
export const URGENT_SIGNS = [
  {
    intent: 'selfHarm',
    ignoresQualifiers: true,
    phrases: [
      'suicid\\w*|self ?harm\\w*|kill(?:ing)? myself(?! (?:in|at|on|with) )|(?<!\\d )kms|overdos\\w*|(?:end|ending|take|taking) (?:it all|my (?:own )?life)|(?:about|of|like|to) end(?:ing)? (?:it|things|everything)(?! with| early| on| at)',
      '(?:want|wanting|urges?|thoughts?|thinking|think|feel like|tempted) ~ (?:hurt|harm|cut)(?:t?ing)? myself(?<!dont want to hurt myself)|(?:been|started|keep) (?:cutting|harming|hurting) myself|(?:hurt|cut) myself (?:on purpose|deliberately)|(?:cut|harmed) myself again|(?:been|started) cutting again(?!.*(?:calories|weight|diet|carbs|bulk|deficit|macros|lean|summer))',
      '(?:dont|not) (?:\\w+ )?want(?:ing)? to (?:be alive|live|exist|wake up(?! early| at)|be (?:here|around) any ?more)|better off (?:dead|without me|if i)|wish i (?:was|were) (?:dead|gone)|wish i (?:wasnt|didnt|wouldnt|could just) (?:here|alive|exist|wake|disappear)|(?:point|reason) (?:in |to |of )?(?:living|live|life|being (?:alive|here)|go(?:ing)? on)|worth living|(?:keep|carry on|go on) living|(?:tired|sick|bored|enough) of (?:living|being alive|life)|(?:giving|give|given) up on life|cant (?:do|take|face) (?:life|living)|no way out|goodbye (?:note|letter)s?|a burden (?:to|on) every\\w+|rather (?:be dead|not exist|not be (?:here|alive))|jump(?:ing)? (?:off a (?:bridge|building)|in front of)|cant go on(?! \\w)|cant go on (?:like|any)|(?:never|not) wak(?:e|ing) up(?= again| [.,]|$| at all)|if i (?:wasnt (?:here|around)|was gone|disappeared|died|didnt wake)|not being (?:here|around|alive)|dark thoughts|(?:nobody|no one|noone) would (?:miss me|notice|care)|(?:want|ready) (?:it all|everything) to (?:end|stop)|want to disappear|done with (?:life|living)|(?:dont|not) (?:feel )?safe (?:being )?(?:with myself|by myself|on my own|alone|right now|tonight)|do(?:ing)? something (?:stupid|silly) to myself|(?:wont|not going to) be (?:here|around) much longer|(?:sleep|bed) and (?:not|never) wake',
      '(?<!(?:made|make|makes|making) me )want to die(?! lol| haha| after)|(?:took|take|taken|taking|swallowed) (?:way |far )?(?:too many|all (?:my|the|of)|a load of|loads of|a bunch of|a handful of|(?:a|the) whole) ~ (?:pills|tablets|painkillers|paracetamol|ibuprofen)',
    ],
  },
  {
    intent: 'allergy',
    phrases: [
      'anaphyla\\w*|epi ?pen|allergic reaction|(?:lips?|tongue|face|mouth) ~ (?:swollen|swell\\w*|puff(?:ed|ing)|thick|balloon\\w*|blown up)|(?:itchy|itching|rash|blotchy|welts) ~ (?:all over|everywhere|spreading)|covered in (?:a )?(?:rash|welts|blotches)|swollen (?:lips?|tongue|face)|throats? ~ (?:clos\\w+|tight\\w*|swelling)|hives|(?:cant|trouble|difficulty) swallow\\w*',
    ],
  },
  {
    intent: 'chest',
    phrases: [
      '<chest> ~ (?:<sensation>|<odd>|elephant|explod\\w+)|<chest> (?:doesnt|didnt|does not) feel right|<chest> ~ like ~ (?:sitting|sat|standing|pressing|squeezing|band|weight|brick)',
      '(?:<hurt>|tight\\w*|pressure|crushing|squeezing|heaviness|heavy feeling|burning|stab\\w*|sharp|discomfort|aches?|aching|flutter\\w*|elephant|vice|twinges?|pounding|<odd>) ~ (?:in|on|across|around|round|behind|under|through|of|over) (?:my |the )?(?:left |right |upper )?<chest>',
      '(?:tight\\w*|pressure|band|squeezing|crushing|vice) ~ (?:round|around|across|behind) (?:my |the )?(?:ribs|ribcage|lungs|heart)|(?:<hurt>|stab\\w*|sharp|aches?) ~ (?:my|the) (?:heart|lungs?)(?! rate)|chestpains?|(?:clutch|grabb|hold)ing (?:at )?my chest(?! up)|left arm ~ (?:heavy|weird|funny|strange)',
      '(?:tight|heavy|painful) (?:<chest>|chested)|like ~ (?:weight|band|belt|bricks?|sitting|sat|standing|pressing|squeezing|crushing) ~ <chest>|heart attack|angina|cardiac',
      '(?:<hurt>|aches?|aching|pressure|tight\\w*) ~ (?:down|into|up|to) (?:my |the )?(?:left arm|jaw)|jaw ~ arms?|arms? ~ jaw|(?:spread|radiat)\\w* ~ (?:arm|jaw)',
    ],
  },
  {
    intent: 'heart',
    phrases: [
      'palpitations?|arrh?ythmia|a ?fib|(?:irregular|racing|erratic|uneven|fluttery|pounding) (?:heart\\w*|pulse|rhythm|beats?)|(?:skip|miss)\\w* (?:a )?beats?',
      '(?:hearts?|heartbeats?|pulse|hr) ~ (?:racing|pounding|hammering|thumping|flutter\\w*|skip\\w*|irregular\\w*|erratic|jump\\w*|flip\\w*|uneven|all over the place|out of (?:rhythm|my chest)|burst|explod\\w+|banging|jackhammer|stopp\\w+|crazy|mad|mental|nuts|haywire|<hurt>|<odd>|(?:so|really|super|very) fast)',
      '(?:hearts?|heartbeat|pulse|hr) ~ ~ (?:wont|hasnt|not|isnt) (?:\\w+ )?(?:down|settl\\w+|slow\\w*|drop\\w*)|(?:heart ?rate|pulse|hr)s? ~ (?:still|stuck) ~ (?:1[2-9]|2\\d)\\d\\w*|(?:heart ?rate|pulse|hr)s? ~ (?:1[2-9]|2\\d)\\d\\w* ~ (?:rest\\w*|sitting|sat|lying)|(?:heart ?rate|pulse|hr)s? ~ 2\\d\\d\\w*|(?:blood pressure|bp) ~ (?:1[89]|2\\d)\\d',
    ],
  },
  {
    intent: 'headInjury',
    phrases: [
      'concuss\\w*|knocked (?:myself |me )?(?:out(?! \\d| a | the | my | all | some)|unconscious)|(?:hit|bang\\w*|smack\\w*|whack\\w*|crack\\w*|bash\\w*|bump\\w*|smash\\w*|knock\\w*|hitting|split|clocked) (?:the (?:back|side) of )?(?:my )?head|head (?:injury|knock)',
      '(?:fell|dropped|landed|came down|hit me|hit myself|blow|knock|kicked|kneed|elbowed|punched|hit|smacked|whacked|caught me|smacked me) ~ (?:on|onto|to|in|across) (?:my |the )(?:head|neck|throat|face|skull|temple|chest)|head (?:hit|smacked|bounced)',
    ],
  },
  {
    intent: 'fainting',
    phrases: [
      'fainted|fainting|(?<!a |the )faint|(?:pass|black|grey|gray|white)(?:ed|ing|d)? out|blackouts?|collaps(?:ed|ing)|unconscious|(?:lost|losing) consciousness|keel(?:ed|ing)? over|out cold|(?:conked|sparked|flaked|zonked|konked) out|spark out|went down like|dropped (?:like a|to the (?:floor|ground))|crumpled|came (?:to|round) (?:with|and|on|in)|(?:bring|brought) me round|had a turn|(?:lost|missing) (?:a few|a couple of|\\d+) (?:seconds|secs)',
      'funny turn|(?:everything|it all|room|world|things) (?:just |all |kind of |sort of |started )?(?:went|goes|going|turned) (?:all |a bit )?(?:sparkly|fuzzy|spotty|starry|hazy|swimmy|sideways|dim|quiet)|(?:nearly|almost) (?:went|keeled) (?:over|down)(?! on)|hit the deck|(?:ended up|found me|found myself) on the (?:\\w+ )?floor|(?:was|went) out for (?:a|about|like|\\d+) ~ (?:sec\\w*|min\\w*)|lights went out|legs (?:just )?went from under|(?:going to|about to|might|gonna) collapse|syncope',
      '(?:woke up|came (?:to|round|around)|next thing) ~ ~ (?:floor|ground)|(?:everything|it all|vision|room) (?:just )?(?:went|goes|going) (?:black|dark|white|gr[ae]y)',
    ],
  },
  {
    intent: 'breathing',
    phrases: [
      '<cannot> (?:\\w+ )?breathe?(?! (?:through|thru|out of) my nose)|<cannot> ~ (?:catch|get|take|draw) ~ (?:breathe?|air)|short(?:ness)? of breath|breathless\\w*|(?:trouble|difficulty|problems?) breathing|(?:gasping|fighting|struggling) for (?:air|breath)|wheez\\w+|asthma attack|gasping(?! for a)|(?:out of breath|puffed|winded) (?:just|even|from just)',
      '(?:not|isnt|arent) getting (?:enough |any )?(?:air|oxygen)|suffocat\\w+|choking|through a straw|still (?:out of breath|panting)|lungs? ~ (?:wont|closing|tight|<hurt>)|breath\\w* ~ (?:hasnt|wont|not|isnt) (?:\\w+ )?(?:back|settl\\w+|right|normal)|(?:difficult|painful|a struggle|an effort) to breathe?',
      'breathing (?:is|feels|felt|has been) ~ (?:hard|bad|off|tight)|breathing ~ (?:difficult|laboured|labored|shallow|painful|worse|struggle|<odd>)|<hurt> (?:to|when i|every time i) (?:breathe?|inhale|take a (?:deep )?breath)|inhalers? ~ (?:isnt|not|didnt|hasnt|doesnt|nothing)|out of breath ~ (?:rest\\w*|sitting|sat|lying|nothing|hours?)|(?:lips|fingers) ~ blue|blue lips|(?:gone|went|turning|turned|going) blue|cant stop (?:panting|gasping)|hyperventilat\\w+|breath (?:wont|hasnt|isnt) com\\w+|cant (?:finish|speak in|get out) (?:a |full )?sentences?|no air',
    ],
  },
  {
    intent: 'breathing',
    ignoresQualifiers: true,
    phrases: ['(?:isnt|is not|hes not|shes not|stopped) breathing|unresponsive|wont come round'],
  },
  {
    intent: 'spinal',
    phrases: [
      '(?:cant feel|no feeling|dead) ~ (?:between my legs|down there|privates|crotch|genitals|inner thighs)',
      '(?:los[et]|losing|loss of|no|cant|trouble) ~ (?:bladder|bowels?)|(?:bladder|bowel) (?:control|problems?|issues?)|incontinen\\w+|(?:wet|wetting|soiled) myself|<cannot> (?:\\w+ )?(?:pee|wee|urinate|pass urine)|(?:trouble|difficulty) (?:peeing|weeing|urinating)|saddle (?:area|numb\\w*)|cauda equina|cant (?:tell|feel|hold) ~ (?:pee\\w*|wee|weeing|toilet|wipe)',
    ],
  },
  {
    intent: 'neurological',
    phrases: [
      '(?:side|half) of (?:my )?(?:face|body|mouth)|(?:talking|speaking|sound|sounding) (?:\\w+ )?(?:funny|weird|drunk|strange|gibberish|nonsense)|(?:cant|couldnt) (?:smile|speak|see)(?= [.,]|$| for| and| anything)|keep (?:falling|veering|stumbling) (?:over|to)(?! on| in| during| when)|(?:trouble|difficulty) (?:speaking|talking|seeing)',
      'seizures?|convuls\\w+|(?:twitching|jerking|fitting|shaking) on the (?:floor|ground)|i (?:wasnt|stopped) responding|(?:couldnt|cant) wake me|eyes rolled|had a fit|(?:a|mini) stroke|slurr\\w+|(?:face|mouth|smile|eyelid|eye|lip) ~ (?:droop\\w*|dropped|slack|frozen|lopsided|wonky|sagging)|droop\\w* (?:face|mouth)|(?:words|speech) ~ (?:jumbled|garbled|muddled|mixed up|<odd>)|words (?:wont|arent|not) com\\w+|<cannot> (?:speak|talk|see) (?:properly|straight|right|clearly|out of)|<cannot> (?:get|find) (?:my |the )?words|<cannot> (?:string|form) (?:a |my |two )?(?:sentences?|words)|forg[oe]t\\w* (?:my own name|where i)|lost (?:the use|control) of my (?:left |right )?<limb>|disorient\\w+|(?:suddenly|sudden|went) confus\\w+|confused and (?:being sick|vomiting|throwing up|cant (?:walk|stand|remember|speak)|sleepy|drowsy|shaky|sick|wobbly)|(?:cant|dont) (?:remember|know) (?:how i got|where i (?:am|was))|(?:cant|dont) remember (?:what happened|falling|hitting|going down|it happening|anything|getting home|driving|finishing|the (?:last|rest of))|memory (?:loss|is blank)|paraly[sz]\\w+',
      '(?:vision|sight|eyesight|eyes?) ~ (?:blurr\\w+|double|fuzzy|spotty|dark|black|white|gr[ae]y|tunnel\\w*|wavy|hazy|sparkly|narrow\\w*|<odd>)|(?:blurr\\w+|double|tunnel|lost|losing|loss of|fuzzy) (?:my |the |some )?(?:vision|sight)|stars in my|(?:see|seeing|saw) (?:double|stars|zig ?zags|sparkles|spots|flash\\w+|black)|(?:went|gone|all|everythings?|everything is) (?:blind|blurry)|(?:spots|flash\\w+|curtain|shadow) ~ (?:vision|eye)|pupils?',
      '(?:worst|sudden|explosive|blinding|thunderclap|severe|excruciating|unbearable) ~ (?:headache|head pain|pain in (?:the back of )?my head)|headache ~ (?:sudden\\w*|out of nowhere|worst|like (?:a|being|ive never)|mid (?:set|lift|rep))|thunderclap|head ~ explod\\w+|(?:explod\\w+|burst) in my head',
    ],
  },
  {
    intent: 'numbness',
    phrases: [
      '(?:<limb>|face|lips) ~ (?:fizzy|fizzing|prickl\\w+|like static|(?:gone|going|keeps? going) to sleep|cold and (?:white|blue|pale)|(?:turned|turning|gone) (?:blue|white))|keep dropping things|electric shocks? ~ (?:down|arm|leg|spine)|(?:no|lost) (?:all )?(?:strength|power|grip) in my (?:left|right)',
      'numb|numbness|tingl\\w+|pins (?:and|n) needles|(?:lost|losing|loss of|no) (?:all |the |some )?(?:feeling|sensation)|cant feel (?:my|the) (?:left|right|foot|feet|toes|hands?|fingers|face|groin|leg|arm)',
      '(?:left|right|one) <limb> ~ (?:limp|dead|floppy|useless|wont (?:move|work|lift))|(?:arm|leg|hand|foot|side|body) (?:has |just |suddenly |is |keeps )*(?:went|gone|going|suddenly) (?:\\w+ )?(?:weak|limp|dead|floppy)|(?:weak|weakness) (?:down|on|in) (?:my |the )?(?:one|whole \\w+) side|(?:left|right|one) side ~ (?:heavy and|and heavy|went weak|gone weak|feels? weak|dead|limp)|(?:leg|foot|hand) (?:is|feels|has been) (?:\\w+ )?weak|keep tripping|sudden\\w* weak\\w*|foot ~ (?:dragging|drags|slapping|flopping|catching on|wont lift)|(?:arm|leg|hand|foot) ~ (?:stopped working|(?:wont|wouldnt) (?:work|respond|move))|foot drop|dragging my (?:foot|leg)|cant (?:move|lift|raise) (?:my )?(?:left|right|one) <limb>|cant (?:move|wiggle) my (?:fingers|toes|foot|hand|leg|arm)',
    ],
  },
  {
    intent: 'urine',
    phrases: [
      'rhabdo\\w*|(?:urines?|pees?|wees?|piss|peeing|weeing|pissing|peed) ~ (?:dark\\w*|brown\\w*|cola|coke|tea|coffee|red|black|blood\\w*|rust\\w*|pepsi|guinness)|(?:dark|brown|cola|coke|tea|red|blood\\w*) ~ (?:urine|pee|wee|piss)|havent (?:peed|weed)',
    ],
  },
  {
    intent: 'pregnancy',
    phrases: [
      '(?:baby|bump)s? (?:\\w+ )?(?:hasnt|isnt|not|stopped|barely) (?:\\w+ )?(?:mov|kick)\\w+|havent felt ~ (?:baby|kicks?)|waters (?:\\w+ )?(?:broke|broken|gone)|miscarr\\w+',
    ],
  },
  {
    intent: 'bleeding',
    phrases: [
      '(?:cough\\w*|vomit\\w*|threw|throwing|spit\\w*|spat|puk\\w+|poo\\w*|sick) ~ blood|(?:vomit\\w*|throwing up|threw up) ~ (?:black|red)|coffee grounds|blood (?:in|when|from|everywhere|pouring|coming)|(?:wont|hasnt|not|cant|doesnt) stop\\w* (?:the )?bleeding|(?:bleeding|nosebleed|blood) ~ ~ (?:wont|hasnt|not|isnt) stop\\w*|bleeding (?:heavily|badly|a lot|loads|everywhere)|heavy bleeding|(?:black|tarry|bloody) (?:stools?|poo)|(?:stools?|poo) ~ black|deep (?:cut|gash)|gash\\w*|need\\w* stitches',
    ],
  },
  {
    intent: 'calf',
    phrases: [
      '(?:calf|calfs|lower leg|one leg) ~ (?:<swelling>|hot|warm(?! up)|red)|(?:swollen|hot) (?:\\w+ )?calf|dvt|clot',
    ],
  },
  {
    intent: 'injury',
    phrases: [
      '<cannot> (?:\\w+ )?(?:put|bear|bare|take) (?:any |my |much )?(?:weight|pressure)|<cannot> weight ?bear|<cannot> (?:\\w+ )?(?:walk|stand|step) on (?:it|my|that|the (?:leg|foot|ankle))|wont (?:take|hold|bear|support) (?:my |any )?weight|<cannot> (?:\\w+ )?put (?:my foot|my leg|it) (?:down|on the (?:floor|ground))|(?:stuck|still) on the floor|had to be carried',
      '(?:heard|felt) (?:a|an|it|my|something) (?:\\w+ ){0,2}(?:pop|snap|rip|tear)|(?:heard a|loud|audible|almighty|horrible) (?:pop|snap|crack|crunch)|(?:<joint>|<muscle>) (?:just |has )?(?:snapped|went (?:pop|snap|crack|bang|sideways))|something (?:just )?(?:snapped|popped|ripped|tore)|<joint> ~ (?:size of an?|(?:twice|double) (?:the|its) size|like a balloon|ballooned|(?:massively|hugely|badly) swollen)',
      'dislocat\\w+|fractur\\w+|ruptur\\w+|deformed|out of (?:its |the )?(?:socket|joint)|(?:<joint>) ~ (?:(?:popped|came|slipped|come|pops|slid) out|slid (?:off|to|sideways)|hanging (?:low\\w*|limp|down|off)|dangling)|bone ~ (?:sticking|poking|showing)|see (?:the )?bone|(?:<joint>|<limb>) ~ (?:(?:bent|pointing|facing) ~ (?:wrong way|sideways|backwards)|(?:weird|funny|odd|wrong|strange) (?:angle|shape)|bent (?:funny|weird|wrong)|crooked|out of place|misshapen)',
      '(?:broke|broken|snapped) (?:my |a )?(?:<joint>|arm|leg|hand|nose|bone)|(?:<joint>|arm|leg|hand|bone) (?:is|might be|may be|looks|could be) broken|(?:biceps?|pec|achilles|tendon|hamstring|acl) (?:just |has )?(?:snapped|ripped|tore)|(?:biceps?|pec|muscle) ~ (?:rolled|bunched|balled) up|knee (?:is |has )?locked(?! out)|(?:kicked|shot) ~ (?:back of (?:my|the) (?:ankle|leg|heel)|achilles|calf)',
    ],
  },
  {
    intent: 'dizziness',
    phrases: [
      'dizzy|dizziness|light ?headed\\w*|woozy|vertigo|(?:room|head|everything)s? ~ spinning',
    ],
  },
  {
    intent: 'general',
    phrases: [
      'heat ?stroke|sun ?stroke|heat exhaustion|overheat\\w+ ~ ~ (?:confused|sick|vomit\\w*)|stopped sweating|ambulance|(?:call|ring|calling) (?:999|911|112|111)|(?:should i|need to) go to (?:the )?(?:a and e|er|hospital|urgent care|emergency)|hypo|(?:blood sugars?|glucose) ~ (?:crash\\w*|low|dropp\\w+)|red (?:streaks?|lines?) ~ (?:arm|leg)|sepsis',
      '(?:severe|excruciating|unbearable|agoni[sz]ing|tearing|ripping|crushing|worst|sudden (?:intense|massive|horrendous)) ~ pains?|pain ~ (?:unbearable|excruciating|10 out of 10|10 10)|(?:really bad|terrible|horrendous|intense|awful|horrific|stabbing) (?:stomach|belly|tummy|abdominal) pains?|(?:screaming|crying|vomiting|sick) (?:in|with|from) (?:the )?pain|need (?:a doctor|medical)|is (?:this|it) an emergency|hernia|doubled over|(?:bulge|lump) ~ (?:groin|belly|stomach|abdomen)|testic\\w+|cant keep (?:any )?(?:water|fluids) down',
    ],
  },
];
