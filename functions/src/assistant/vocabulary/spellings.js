/** The standard form of a word, and the slang and misspellings that stand for it. */
export const SPELLINGS = {
  you: 'u ya',
  so: 'soo',
  are: 'r',
  way: 'waay wayy',
  your: 'ur',
  please: 'pls plz',
  thanks: 'thx thnx thanx thnks thks tnx ty tysm tyvm thankyou thanku thnku fanks ta',
  tomorrow: 'tmrw tmr tmw tmoz tomoz tomo tomoro 2moro 2morrow tommorow tommorrow',
  today: '2day tdy',
  tonight: 'tonite 2nite',
  yesterday: 'yday yest',
  monday: 'mon',
  tuesday: 'tue tues',
  wednesday: 'wed weds wensday',
  thursday: 'thu thur thurs',
  friday: 'fri',
  afternoon: 'arvo',
  week: 'wk',
  weeks: 'wks',
  weekend: 'wknd wkend',
  next: 'nxt',
  session: 'sesh',
  should: 'shud shld',
  could: 'cud cld',
  would: 'wud wld',
  what: 'wat wot wht',
  really: 'rly rlly realy',
  because: 'cos coz cuz bc bcos',
  about: 'abt',
  before: 'b4',
  something: 'smth sth summat somethin',
  sorry: 'soz sry',
  though: 'tho',
  cant: 'cannot cnt cnat',
  didnt: 'didn didint',
  havent: 'havnt hvnt',
  doesnt: 'dosent dosnt doesent',
  'want to': 'wanna',
  'going to': 'gonna',
  'got to': 'gotta',
  'dont know': 'dunno idk',
  'cant be bothered': 'cba cbf',
  'kill myself': 'unalive',
  dumbbell: 'db dumbell',
  dumbbells: 'dbs dumbells',
  kettlebell: 'kb',
  hamstrings: 'hammies hammys hams',
  triceps: 'tris',
  hamstring: 'hammy',
  calories: 'cals kcal kcals',
  holiday: 'hols holibobs vacay vacation',
  achy: 'achey',
  aching: 'acheing',
  swollen: 'swolen swelled',
  fainted: 'feinted fainter',
  faint: 'feint',
  breath: 'breth bref',
  breathe: 'breeve breave breeth',
  breathing: 'respiration',
  heart: 'hart',
  'heart attack': 'heartattack',
  dizzy: 'dizzie dizzey',
  seizure: 'seisure seazure seezure',
  unconscious: 'unconshus unconsious unconscience',
  chest: 'ches',
  pregnant: 'preg preggo preggers prego',
  suicide: 'sewerslide suiside',
  paralysed: 'paralized paralised',
  overdosed: 'oded',
  numb: 'num',
  hurts: 'hurtz',
  diarrhoea: 'diarrhea diarrea diarhea',
};

/** Words that are also recognised with one letter dropped, added, transposed or wrong. */
export const TYPO_TOLERANT_WORDS = `chest breath breathe breathing breathless fainted fainting dizzy
  dizziness numb numbness tingling tingly collapsed unconscious palpitations swollen swelling
  bleeding headache vision blurry pressure tight tightness pregnant seizure concussion clammy weird pain painful
  hurt hurts hurting injured injury twinge shoulder shoulders knee knees elbow ankle wrist sore
  soreness aching stiff hamstring hamstrings fever vomiting throwing migraine stomach missed skipped
  forgot reschedule cancel instead alternative substitute replace machine equipment heavy heavier
  easy easier difficult struggling technique motivation motivated protein calories creatine eating
  hungry travelling holiday thank thanks appreciate tomorrow session workout training weight weights
  exercise feeling nothing killing getting going passed blacked slurred drooping squeezing crushing
  spinning racing wheezing inhaler throat tongue bladder speech deadlift deadlifts squats lunges
  tonsillitis infection breakfast supplements lighter harder lightheaded headed heartbeat suicidal
  ambulance paralysed dislocated anaphylaxis consciousness seizures pains faint heart blood urine
  pulse blackout concussed overdose overdosed collapse slurring droopy fractured ruptured convulsing
  suicide wheezy allergic epipen stroke needles confused vomited fluttering irregular blurred
  angina asthma unresponsive sensation blacking passing collapsing conscious`.split(/\s+/);

/** Real words that are one edit from a typo-tolerant word and must stay as written. */
export const PROTECTED_WORDS =
  'tank tanks weighs selling noting gong backed dropping lungs injection concession arching pins pans paints flattering heat stoke needless racking breadth kneels lounges'.split(
    ' ',
  );

export const EMOJI_WORDS = [
  [/🫀/gu, 'heart'],
  [/[🤒🤧🤕😷]/gu, 'emojiunwell'],
  [/[🙏👍👌❤💜🫶🙌]/gu, 'emojithanks'],
  [/[😂🤣💀😅]/gu, 'emojilaugh'],
  [/[🎉🥳🏆🥇🏅💥]/gu, 'emojicelebration'],
  [/[✈🏖🌴🧳🏝]/gu, 'emojitravel'],
];
