/** Loose associations. They decide the topic only when no rule matches the message. */
export const HINTS_BY_TOPIC = {
  pain: '^<joint> (?:is|went|has)|physio\\w*|chiro\\w*|osteo\\w*|ibuprofen|painkillers?|iced|icing|(?:my|left|right|the) (?:knee|shoulder|elbow|wrist|ankle|hip|neck|lower back|achilles|collarbone)(?! press| thrust| sleeves?| wraps?| raises?)',
  soreness:
    '(?:my|these|poor) <muscle>|quads|hamstrings|calves|glutes|legs|after (?:yesterday\\w*|leg day)|what did you do to me',
  illness:
    'doctors?|gp|germs|sneez\\w+|nose|throat|contagious|bedridden|recovering|on the mend|meds|symptoms|bug|tissues',
  missed:
    'sorry(?! (?:wrong|to bother|just saw|for the late))|oops|confession|apolog\\w+|forgot|skip\\w*|(?:havent|didnt) (?:been|done|do|go|get)|no excuses?|behind|lazy|(?:bad|crazy|mad|hectic|busy|manic) week|dont (?:hate|kill) me|dont be mad',
  reschedule:
    '(?:can|could|cant|need|possible|chance|mind|prefer|only) ~ ~ <when>|(?:bring|push|put) it (?:forward|back)|slots?|earlier|later|diary|calendar|book\\w*|availab\\w+|appointment|shifts?',
  travel: 'away|beach|plane|villa|pool|visiting|passport|pack',
  swap: '<equipment>|options?|version|variation|switch\\w*|similar|else',
  'too-easy':
    'light|add|increase|harder|challenge|more (?:weight|reps|sets)|go up|comfortabl\\w+|all day|warm ?up|in my sleep|rpe ~ [3-6]',
  'too-hard':
    'heavy|hard|tough|difficult|struggl\\w+|too much|a lot|gassed|dying|i died|fail\\w*|intense|cruel|torture|easier',
  form: 'should the bar|feel it (?:more |mostly |only )?in|<extremity> ~ sli[dp]\\w+|<lift> ~ (?:<odd>|awkward)|(?:im|am i) \\w+ing ~ right|should (?:i|my) ~ <joint>|how ~ <lift>|<joint> ~ (?:on|in|during) (?:the |my )?<lift>|position|angle|straight|bent|range|set ?up|correct\\w*|properly|wrong|slow\\w*|palms|pause|at the (?:top|bottom)|mirror|demo',
  progress:
    'notic\\w+|smaller|looser|stronger|fitter|leaner|toned|results|gains|did it|managed|nailed|smashed|best|never thought|cant believe|guess what|better|used to|size \\d+|weighed in|<heartrate> ~ lower|<load> (?:up|down)|notch(?:es)?',
  motivation:
    'feel (?:so |like (?:a |an )?)?(?:stupid|silly|weak|sad|bad|idiot|joke|blob|whale)|mood|everyone|than me|mentally|headspace|excuses|sofa|couch|netflix|care|doubt\\w*|confidence|trying|point|cant do this|crying|discipline\\w*',
  nutrition:
    'fridge|cook\\w*|drink\\w*|fats?|grams|grocer\\w+|tracking|kitchen|junk|treats?|healthy|intake|maintenance|cut|cutting|juice|nuts',
  thanks: 'helped|helpful|helps|support\\w*|kind|the best|lucky to have|you rock|star|hero',
};
