/** Roundabout wordings and figures of speech, each with the plain words that replace it. */
export const IDIOMS = [
  ['(?:cant|couldnt) seem to', 'cant'],
  [
    '(?:start\\w+|began|beginning) (?:to go|going)(?= (?:all |a bit )?(?:black|dark|gr[ae]y|white|blue|weak|dead|fuzzy|blind))',
    'went',
  ],
  ['<cannot> breathe (?:from|for|with) laughing', 'laughed'],
  ['banging my head against (?:a|the) (?:brick )?wall', 'getting nowhere'],
  [
    'pain in the (?:ass|arse|butt|bum|backside)|no pain ,? ?no gain|(?:such|what|bit of) a pain(?! in)',
    'annoying',
  ],
  [
    '(?:nearly|almost|about) (?:had|gave me) a (?:heart attack|stroke)|(?:give|gave|giving) me a heart attack',
    'was shocked',
  ],
  [
    '(?:nearly|almost) (?:fainted|passed out) (?:when i (?:saw|read|heard)|at the (?:price|bill|cost))',
    'was shocked at',
  ],
  [
    '(?:(?:passed|crashed|conked|zonked|flaked) out|collapsed?) (?:straight )?(?:on|onto|in|into) (?:the |my )?(?:sofa|couch|bed|settee)',
    'slept',
  ],
  [
    'chest (?:is |feels )?(?:so |still |absolutely )?(?:killing me|aches|on fire)(?= (?:after|from) ~ (?:bench\\w*|fl(?:y|yes|ies)|push ?ups|press ?ups|dips|chest day))',
    'pecs are sore',
  ],
  ['fell (?:off the wagon|off track|behind|asleep)', 'slacked'],
  ['(?:just )?landed (?:in(?! a| the)|back)', 'travelled to'],
  ['cracked(?= <load>| \\d| it)', 'hit'],
  ['chest (?:is |has )?(?:gone )?(?:up|down|grown) <count> ?(?:inch\\w*|cm)', 'new gains'],
  ['<cannot> find the words(?= ~ ,? ?thank)', 'thanks'],
  ['wee bit', 'little'],
  ['feel(?:ing)? numb (?:about|inside|to)|emotionally numb', 'feel flat'],
  ['mind numbing\\w*', 'boring'],
  ['(?:sick and tired|sick|tired) of', 'bored of'],
  [
    '(?:that|session|workout|which|playlist|pump|song|plan|program) (?:was|is) (?:so )?sick|sick (?:session|workout|pump|program|plan)',
    'great session',
  ],
  ['(?:back|breast|swim|swimming|rowing) stroke|stroke (?:rate|of luck)', 'technique'],
  [
    '(?:pride|ego|feelings|wallet) (?:is |are )?(?:hurts?|bruised)|(?:hurts?|bruised) (?:my )?(?:pride|ego|feelings)',
    'embarrassed',
  ],
  ['(?:would|will|cant|wouldnt) (?:it )?hurt to', 'is it ok to'],
  ['(?:my )?hearts? (?:is )?(?:just )?(?:not|isnt) in it', 'lost my motivation'],
  ['blood ,? ?sweat', 'effort'],
  ['pop(?:ped|ping)? (?:in(?! my| the)|into|by|over|round|to the)', 'come'],
  [
    '(?<=(?:band|cable|strap|rope|lace|belt|ball) (?:just |has |finally )?)(?:snapped|popped|tore|ripped)',
    'broke',
  ],
  ['(?<=(?:form|knees?|arch|arches|chest) )collaps(?:ed|es?|ing)', 'caving'],
];
