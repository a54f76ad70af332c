/** Body regions and kinds of sign. The urgent rules pair one of each. */
export const URGENT_TERMS = {
  heart: 'hearts?(?! ?rate)|heartbeats?|ticker|(?<!the )pulse(?! squats?| lunges?| reps?)',
  heartrate: 'heart ?rates?|pulse|(?<!\\d )hr|bpm',
  face: '(?<!\\b(?:cant|couldnt|to|i|palms|should) )face(?! ?pulls?| down| up| it| the)|mouth|smile|lips?|cheek|eyelids?',
  eye: '(?<!an |your )eyes?(?! (?:level|on|open)\\b)|vision|sight|eyesight',
  extremity: 'hands?|foot|feet|fingers?|fingertips?|thumbs?|pinky|toes?|soles?|palm',
  oneside:
    '(?<!with )(?:left|right|one|whole) (?:arm|leg|hand|foot|side)(?! <lift>\\b)|(?:side|half) of (?:my )?body|half my body',
  urine: 'urine|pees?|peed|peeing|wees?|weeing|piss|pissing|toilet (?:water|bowl)',
  saddle: 'between my legs|down there|privates|crotch|genitals|inner thighs?|groin|wipe|wiping',

  resting:
    'at rest|(?<=im |just |while |even |been )(?:resting|sitting|sat)|resting and|(?:sitting|sat) (?:still|down|here|on the (?:sofa|couch)|at my desk)|lying|in bed|doing nothing|for no reason',
  exertion:
    'stairs|hills?|uphill|cardio|exert\\w*|(?:when|whenever|time) i (?:walk|run|jog|rest|stop)',
  persisting:
    '<fails> (?:\\w+ )?(?:stop\\w*|settl\\w+|slow\\w*|calm\\w*|(?:com|go)\\w* (?:back|down|away))|(?:hours?|mins?|minutes) (?:after|later|ago)',
  sudden: 'sudden\\w*|instant\\w*|out of (?:nowhere|the blue)',
  severe:
    'severe|excruciating|unbearable|agoni[sz]ing|worst|blinding|horrendous|horrific|most (?:awful|intense|horrible)|(?:9|10) (?:out of )?10',
  notworking:
    '<fails> (?:\\w+ )?(?:work|mov|respond|cooperat|obey|grip)\\w*|<fails> (?:\\w+ )?do\\w* (?:what|anything)|limp|floppy|useless',
  nofeeling:
    '(?:lost|losing|loss of|no|barely any|zero|reduced|<fails> (?:had|have|got)) (?:\\w+ )?(?:feeling|sensation)|(?:feeling|sensation) ~ (?:gone|(?:hasnt|not|isnt) com\\w+ back)|cant (?:tell|feel) ~ touch\\w*|ana?esthe\\w+|novocaine|like ~ (?:cotton wool|wood|rubber|static|dentist|someone elses)|(?:not|isnt|arent) mine',
  nausea: 'nause\\w+|queasy|sick|vomit\\w*|(?:threw|throwing|thrown) up|puk\\w+',
  confusion:
    'confused(?! (?:about|by|on|with)\\b)|confusion|cant think straight|<fails> mak\\w+ (?:any )?sense|spaced out|(?:bit|really|totally|so|feel) out of it|drowsy|dazed?|groggy',
  impact:
    'hit(?! a (?:new )?p[br]| <load>)|hitting|bang(?:ed)?|smack\\w*|whack\\w*|crack(?:ed)?|bash\\w*|bump\\w*|smash\\w*|knock(?:ed)?|split(?! squat\\b)|clocked|clonked|bonked|slammed|struck|blow|kicked|kneed|elbowed|punched|caught me|bounced|(?:fell|dropped|landed|came down) ~ on(?:to)?',
};
