import { URGENT_TERMS } from './urgent/terms.js';

/** Word classes. A phrase refers to one as `<name>`; see `compilePhrase`. */
export const TERMS = {
  ...URGENT_TERMS,
  joint:
    'knee ?caps?|knees?|shoulder blades?|shoulder|rotator cuff|elbows?|wrists?|ankles?|hip flexors?|hips?(?! thrust| hinge)|lower back|low back|upper back|(?<=my |^)backs?(?! squat| day| session| to | from | in the| at | on | home)|back(?= pain| ache| is | has | hurt| spasm| went| feels| twinge)|necks?|spine|tailbone|achilles|shins?|heels?|groin|foot|toes?|thumbs?|fingers?|ribs?|collarbone|joints?|tendons?|it band',
  muscle:
    'legs?|quads?|hamstrings?|glutes?|bum|butt|arse|ass|booty|calf|calves|thighs?|abs|core|obliques|arms?|biceps?|triceps?|forearms?|pecs?|lats?|traps?|delts?|shoulders|muscles?|body|everything|everywhere',
  limb: 'arms?|legs?|hands?|foot|feet|fingers?|toes?|side',
  chest:
    'chests?(?! day| press| fly| flye| flies| session| workout| support| exercise| machine| infection| cold| up\\b| to (?:the )?(?:bar|floor)| strap| and (?:back|tri|arm|shoulder|bi)\\w* (?:day|session|workout|are (?:so |still )?(?:sore|fried|wrecked|dead))| pump)|breast ?bone|sternum|(?:behind|under) my (?:left )?(?:boob|breast)',
  hurt: 'hurts?|hurting|pains?|painful|agony|killing me|ouch|ow',
  ache: 'sore|sorer|soreness|aches?|aching|achy|stiff|stiffness|tender|tight|tightness',
  sensation:
    '<hurt>|tight\\w*|pressure|crush\\w*|squeez\\w*|heavy|heaviness|burn\\w*|stab\\w*|sharp|discomfort|aches?|vice|vise|clamp\\w*|clench\\w*|constrict\\w*|flutter\\w*|gripp\\w*|pounding|thump\\w*|twinges?',
  odd: 'weird\\w*|funny|strange\\w*|odd|wrong',
  notright:
    '(?:not|isnt|arent|wasnt|doesnt|dont|didnt) (?:feel\\w* |been |quite )*(?:right|normal)|(?:feels?|felt|feeling) (?:really |a bit |very )?off',
  pop: 'pop|popped|popping|snap|snapped|snapping|crack|cracked|crunch|rip|ripped|ripping|tear|tearing|tore|bang|ping',
  swelling:
    'swollen|swell\\w*|balloon\\w*|puff(?:y|ed)|size of an?|(?:twice|double) (?:the|its|in) size|blown up|blew up',
  weekday: 'mondays?|tuesdays?|wednesdays?|thursdays?|fridays?|saturdays?|sundays?',
  when: '<weekday>|todays?|tomorrows?|tonights?|mornings?|afternoons?|evenings?|lunchtimes?|weekends?|next week|this week|noon|\\d{1,2}(?:[:.]\\d\\d)? ?[ap]m|\\d{1,2}:\\d\\d|\\d{1,2}\\.(?:00|15|30|45)',
  session:
    'sessions?|workouts?|training|gym|appointment|slot|class|pt|cardio|(?:leg|push|pull|upper|lower|chest|back|arm|rest|training|gym) days?|day \\d',
  equipment:
    'bands?|barbells?|bars?|dumbbells?|kettlebells?|bench|benches|racks?|machines?|cables?|smith|rower|treadmills?|bikes?|box|sled|trx|rings|ropes?|ball|plates|weights|equipment|kit|leg press|pulldown|leg curl|leg extension|hack squat|pec deck|roller|wheel|landmine|attachment|platform',
  lift: '\\w*squat\\w*|dead ?lift\\w*|deads|bench\\w*|press\\w*|rows?|lunges?|curls?|rdls?|ohp|(?:pull|push|chin|press|sit|step) ?ups?|dips?|planks?|thrusts?|raises?|swings?|burpees?|fl(?:y|ies|yes)|pull ?downs?|extensions?|cleans?|snatch\\w*|crunch(?:es)?|bridges?|pulls|jumps?|exercises?|movement|lifts?',
  food: 'foods?|meals?|breakfast|lunch|dinner|snacks?|pizza|cakes?|chocolate|biscuits?|cookies|crisps|chips|sweets|candy|ice cream|takeaways?|takeout|burgers?|mcdonalds|kfc|bread|pasta|rice|oats|porridge|eggs|chicken|meat|fish|tofu|milk|dairy|cheese|yogh?urt|fruit|bananas?|veg|veggies|vegetables|salad|sugar|dessert|buffet|shakes?|smoothies?|peanut butter|doughnuts?|donuts?|coffee|tea|salt|coke|soda|restaurant|curry',
  person:
    'mum|mom|mother|dad|father|wife|husband|hubby|partner|boyfriend|girlfriend|bf|gf|son|daughter|kid|child|children|baby|toddler|little one|youngest|eldest|sister|brother|friend|mate|buddy|colleague|coworker|boss|nan|gran|grandma|grandad|grandpa|uncle|aunt|neighbou?r|dog|cat|guy|bloke|lady|someone|he|she',
  negator: 'no|not|never|without|zero|dont|doesnt|didnt|isnt|wasnt|arent|werent|nothing',
  fails:
    'wont|wouldnt|isnt|arent|wasnt|werent|doesnt|dont|didnt|hasnt|havent|not|stopped|refus(?:es?|ed|ing) to',
  cannot:
    'cant|couldnt|(?:can|could) (?:barely|hardly)|barely|hardly|unable to|(?:not|wasnt|havent|hasnt) (?:being |been |even )?able to|struggl(?:e|ed|ing) to|(?:hard|difficult|impossible) to',
  load: '\\d+(?:\\.\\d+)? ?(?:kgs?|kilos?|lbs?|pounds?)',
  count:
    '\\d+(?:\\.\\d+)?|a|an|one|two|three|four|five|six|ten|a few|a couple(?: of)?|half a|another',
};
