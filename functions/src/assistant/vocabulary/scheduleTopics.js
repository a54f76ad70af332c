export const MISSED_RULES = [
  {
    weight: 3,
    phrases: [
      '(?:couldnt|didnt|never|wasnt able to) (?:get (?:there|in|to the|out of bed)|go(?! on| any| lower| heavier| up| down)|come(?! up| off)|face it|find (?:the )?time|fit (?:it|them|any\\w*|the \\w+) in)|(?:had|was) no time|instead of (?:the gym|training|going|working out)(?<!(?:can|could|ok) .{0,60})|(?:week|days|weeks|fortnight|ages|months?|while) since (?:i|my) (?:last )?(?:trained|went|<session>|worked out)|(?:<session>|gym) (?:went|has gone|fell) (?:out the window|by the wayside|off)|(?:was|were) (?:meant|supposed) to (?:train|go|do) ~ ~ but|been (?:\\w+ )?(?:awol|mia|inconsistent|off track|naughty)|dropped the ball|blew off|sacked (?:it |\\w+ )?off|<count> (?:out )?of (?:the |my )?<count> (?:sessions|workouts|(?:this|last) week)',
      'missed(?! (?:the |my |a |your )?(?:last |final |\\d+ )?(?:reps?|lift|call|message|text|breakfast|lunch|meal|protein))|skipped(?! breakfast| lunch| dinner)|skived|(?:spaced|blanked) on|did none of|bunked|ditched (?:the gym|today|it)|chickened out|wimped out|(?:never|didnt) (?:got|get) to it|didnt manage (?:any|it|a single|one)|bailed|flaked|no show|overslept|slept (?:in|through)|slack(?:ed|ing)|(?:fell|fallen) (?:off(?! the (?:box|bike|bench))|behind)|off the wagon|(?:been|keep) (?:skipping|missing) ~ <session>',
      '(?:didnt|havent|never|not|couldnt) (?:\\w+ ){0,3}(?:train(?:ed)?|work(?:ed)? ?out|(?:make|made) it(?! through| past)|exercised?|lifted|to the gym|set foot|show(?:ed)? up|turn(?:ed)? up)(?<!not (?:going|able|sure|want\\w*) .{0,30})(?<!to train)|(?:didnt|havent) (?:manage|managed|get|been able|had time|have time) to (?:train|go|do|fit)|(?:didnt|havent) (?:go|gone|been)(?= in| for| at all| since| this| all| today| yesterday| last| once| on <weekday>| [.,]|$)',
      '(?:didnt|havent|not|never) (?:do|done|did|get|got|touched|started|logged) ~ (?:<session>|any of|anything|a thing|<weekday>|yesterday\\w*|round to|around to|program|plan|a chance)|forgot (?:all )?(?:about|to (?:train|do|go|work))|(?:zero|no|0) (?:training|workouts?|sessions?|exercise)|only (?:managed|did|got|done|made|trained|went) (?:in |it )?(?:once|twice|<count> (?:\\w+ ){0,3}(?:<session>|days?))|<session> (?:didnt|never|hasnt) happen\\w*|<count> <session> behind|behind (?:on|with) ~ (?:<session>|program|plan)|(?:did|done) (?:nothing|sod all|bugger all)',
    ],
  },
  {
    weight: 1.5,
    phrases: [
      'write off|got away from me|got in the way|mia|awol|out the window|ran out of time|(?:to|will|might) (?:miss|skip)|skipping (?:today|tonight)|(?:totally|completely) forgot|didnt happen|off the radar|slipped my mind',
    ],
  },
];

export const RESCHEDULE_RULES = [
  {
    weight: 3,
    intent: 'availability',
    phrases: [
      '<when> ~ (?:wont|dont|doesnt|no longer|isnt going to|arent going to) (?:\\w+ )?(?:work|suit)s?|<when> (?:is|are) (?:no good|out|tricky|a no go)|(?:shifts?|rota|roster|hours|schedule|timetable) ~ chang\\w+|new (?:shifts?|rota|hours|schedule)|on (?:nights|lates|earlies)|can only (?:do|train|make|come) ~ (?:<when>|days)|(?:go|drop|down|change|switch) to \\w+ (?:days|times|sessions) a week',
    ],
  },
  {
    weight: 3,
    phrases: [
      're ?schedul\\w+|re ?book\\w*|re ?arrang\\w+|postpon\\w+|rain ?check|(?:another|different|other|earlier|later) (?:day|time|slot)s?(?<!the other day)|make (?:it|that|them) up|(?:hour|bit|mins?|minutes|come|start|go|do|it|anything) (?:earlier|later)|later (?:in the|this) week|(?:any|a|free|spare) (?:slots?|availability|openings?|spaces?)|fit me in|squeeze me in',
      '(?<!(?:cant|barely|hardly) )(?:move|moving|shift|push|bump|switch|swap|change|bring|flip|shuffle) ~ (?:<when>|days|times?|sessions?)(?<!(?:push|shift) (?:day )?\\w+)(?<!push ups? .{0,40})|(?:move|push|bump|shift) (?:it |us |things |<when> )?(?:back |forward )?(?:to|till|until|by) (?:<when>|\\d|an hour|half)|push (?:it |<when> )?back',
      '(?:can|could|shall) (?:we|i|you) (?:\\w+ )?(?:do|say|make it|meet|train|come|come in|go|start) (?:it |on |at |in the )?(?:<when>|sat|sun|half \\w+|\\d{1,4}(?= instead| not| rather| <when>| [?.,]|$))|(?:<when>|sat|sun) (?:instead|rather than)|instead of (?:<when>|sat|sun|\\d{1,2}(?= <when>| [?.,]|$))|(?:are you|you) (?:free|available|around)|(?:does|would|is) <when> (?:\\w+ )?(?:work|suit|ok|free|available|possible|any good)|(?:skip|leave|miss|rest) <when> and (?:do|train|go)|(?:we|to) (?:move|shift) (?:it|things|ours|mine)(?= [?.,]|$| please| around)|(?:how|what) about <when>|(?:any (?:way|chance)|possible|mind if|ok if) ~ (?:do|train|come|meet|start) ~ (?:on|at) (?:the )?<when>',
    ],
  },
  {
    weight: 2.5,
    intent: 'cancellation',
    phrases: [
      '(?:cant|wont|not going to|wont be able to|unable to|might not) (?:make (?:it|our|the|my)|come|(?:make|do|train) (?:on |this |the )?<when>)|cancel ~ (?:<when>|sessions?)|(?:need|have|got) to cancel(?! my)|double booked|clash\\w*|somethings? (?:has )?(?:come|came) up',
    ],
  },
  {
    weight: 2.5,
    intent: 'late',
    phrases: ['running (?:\\w+ ){0,3}(?:late|behind)|be (?:\\w+ ){0,3}late|stuck in traffic'],
  },
  {
    weight: 1,
    phrases: [
      '(?:can|could|ok if|ok to) ~ (?:do|train|go) ~ <when>|stuck (?:at|in)|meeting|dentist|childcare|working late|<when> [?]',
    ],
  },
];

export const TRAVEL_RULES = [
  {
    weight: 3.2,
    phrases: [
      '(?<!bank )holidays?|travel\\w*|trip|abroad|overseas|hotels?|airbnb|all inclusive|cruise|honeymoon|camping|backpacking|jet ?lag\\w*|airport|long haul|out of (?:town|the country)|on the road|another city|resort|caravan|road ?trip|layover|(?:stag|hen) (?:do|party|weekend) in|(?:sending|posted|posting) me to|city break|getaway|^in \\w+ (?:till|until) the \\d\\w+',
      '(?:im|be|am|were|was|going|go|working|while|been|are|weekend|week) away|away (?:for|next|this|from (?:home|the \\d|<weekday>)|with|until|till|all|on|<weekday>)|(?:fly|flying|flew) (?:out|to|back|home|on|<when>)|(?<!(?:up|down|climbed) \\w+ )flights?(?! of)|at my (?:parents|in ?laws|mums|moms|dads|sisters|brothers) (?:\\w+ )?(?:for|all|until|till|this|next)|(?:visiting|staying (?:at|with)) ~ (?:family|parents|in ?laws|<person>s?)|(?:off|heading|going|headed|driving) (?:up |down |over |out |back |home )?to (?!the gym|be |do |try |train |rest |go )\\w+(?: \\w+)? (?:for (?:<count>|the) (?:days|weeks?|weekend|months?|fortnight|nights)|for work)|(?:im|be) in (?!bed|pain|agony|meetings|work|the|a |so |on )\\w+(?: \\w+)? (?:for work|<weekday> (?:to|till|until) <weekday>|from (?:the \\d\\w+|<weekday>)|this weekend|all week|until|till|all next week|next week|for <count> (?:days|weeks?))',
    ],
  },
  {
    weight: 1.5,
    phrases: [
      'emojitravel|conference|festival|skiing|suitcase|packing|spain|italy|france|greece|portugal|mexico|thailand|bali|dubai|japan|india|australia|new york|vegas|london|paris|berlin|europe|the states|tenerife|ibiza|majorca|mallorca|lanzarote|cyprus|croatia|florida|hawaii|cancun|canada|germany|ireland|scotland|wales|cornwall|amsterdam|rome|lisbon|barcelona|singapore|chicago|nyc|tokyo',
    ],
  },
];
