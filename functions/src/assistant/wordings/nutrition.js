const PARTS_BY_INTENT = {
  supplements: {
    advice: [
      'Food, sleep and training do most of the work, so treat any supplement as an extra. Check with a doctor or pharmacist first if you take medication or have a condition.',
    ],
    closers: ['What are you hoping it will help with?'],
  },
  overeating: {
    isSetback: true,
    advice: [
      'One blowout doesn’t undo your progress. Don’t skip meals or train extra to make up for it, just go back to normal at your next meal.',
    ],
    closers: ['Was there anything that set it off?'],
  },
  hunger: {
    isSetback: true,
    advice: [
      'You shouldn’t have to fight that every day. Try more protein and fibre at your meals and plan a snack for when it hits, and if that isn’t enough we’ll review your intake.',
    ],
    closers: ['What does a normal day of food look like?'],
  },
  eatingOut: {
    advice: [
      'Start with protein and veg, pick the treats you really want, and enjoy them. It doesn’t need to be perfect.',
    ],
    closers: [
      'Which part do you think will be hardest?',
      'Then it’s just back to your usual routine afterwards.',
    ],
  },
  protein: {
    advice: [
      'Aim for a palm or two of protein at each meal, from things like eggs, yoghurt, fish, lean meat, tofu or beans. A shake is a handy top-up, but not a must.',
    ],
    closers: ['Roughly how much are you getting at the moment?'],
  },
  timing: {
    advice: [
      'Most people do well on something light with carbs an hour or two before training, then a proper meal with protein afterwards.',
    ],
    closers: ['What have you tried so far?'],
  },
  alcohol: {
    advice: [
      'The odd drink can fit. Set a limit beforehand, have water in between, and keep hard sessions away from the morning after.',
    ],
    closers: ['What does a typical week look like for you?'],
  },
  water: {
    advice: [
      'Sip through the day, and have extra when you train or it’s hot. Keeping a bottle in sight helps a lot.',
    ],
    closers: ['How much are you drinking at the moment?'],
  },
  foodChoice: {
    advice: [
      'No single food makes or breaks your results. It comes down to the portion and what the rest of your day looks like.',
    ],
    closers: ['How much are you having, and how often?'],
  },
  targets: {
    advice: [
      'The right numbers depend on you and your goal, so I’d rather work them out than guess.',
    ],
    closers: ['Can you log three normal days of food and send them over?'],
  },
  mealIdeas: {
    advice: [
      'Pick a protein, add fruit or veg and a carb you enjoy, and rotate two or three versions that are quick to make.',
    ],
    closers: ['Which foods do you like, and is there anything you don’t eat?'],
  },
  tracking: {
    advice: [
      'Close is good enough. Pick the nearest match, measure it the same way each time, and don’t sweat the last few grams.',
    ],
    closers: ['How are you finding the tracking otherwise?'],
  },
  gaining: {
    advice: [
      'Smaller meals more often are easier than big ones, and smoothies or a little extra oil add energy without filling you up.',
    ],
    closers: ['What does a normal day of food look like?'],
  },
  general: {
    advice: [
      'With food, simple and repeatable wins: regular meals built around protein and veg, in a way you can stick to.',
    ],
    closers: ['Can you send me a typical day of eating, so that I can be specific?'],
  },
};

export function buildNutritionWording({ address }, intent) {
  const { isSetback, ...parts } = PARTS_BY_INTENT[intent];
  const openers = isSetback
    ? [
        `Thanks for telling me${address}.`,
        `That’s really common${address}.`,
        `I hear you${address}.`,
      ]
    : [
        `Glad you brought it up${address}.`,
        `Happy to help with that${address}.`,
        `Let’s keep it simple${address}.`,
      ];
  return { openers, ...parts };
}
