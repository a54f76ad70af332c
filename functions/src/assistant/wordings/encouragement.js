const PROGRESS_PARTS = {
  recovery: {
    advice: ['Let’s keep it that way, so build up gradually and don’t rush the weights.'],
    closers: ['Tell me straight away if anything changes.'],
  },
  body: {
    advice: [
      'Changes like that come from the work you keep putting in, so keep doing what you’re doing.',
    ],
    closers: [
      'How are you feeling in yourself?',
      'What do you think has made the biggest difference?',
    ],
  },
  consistency: {
    advice: ['Showing up like that is what gets results.'],
    closers: ['What’s been helping you stick with it?'],
  },
  session: {
    advice: ['That’s another one in the bank. Get some good food and sleep in.'],
    closers: ['What felt best?'],
  },
  general: {
    advice: ['You earned that, so take a moment to enjoy it.', 'That’s your work paying off.'],
    closers: ['What do you want to go after next?', 'How did it feel?'],
  },
};

function describeLift({ statedLoad, exercise }, intent) {
  return intent === 'general' && statedLoad && exercise
    ? `${statedLoad} on the ${exercise.label}`
    : null;
}

export function buildProgressWording(facts, intent) {
  const { address } = facts;
  const lift = describeLift(facts, intent);
  const headline = lift ? `${lift}! ` : '';
  return {
    openers: [
      `${headline}That’s brilliant${address}!`,
      `${headline}Love to hear it${address}!`,
      `${headline}That’s made my day${address}!`,
    ],
    ...PROGRESS_PARTS[intent],
    aside: lift ? `And well done on ${lift}!` : 'And well done, that’s real progress!',
  };
}

function getMotivationParts({ nextWorkout }, intent) {
  const reminder = nextWorkout ? ` Next up is ${nextWorkout}.` : '';
  return {
    nerves: {
      advice: [
        'Walking in is the hardest part, and lots of people feel the same. Just do the warm-up, and if you want to leave after ten minutes, that still counts.',
      ],
      closers: ['Message me when you’ve started.', 'What would make it feel easier?'],
    },
    plateau: {
      advice: [
        'Flat patches are frustrating, and everyone gets them. Let’s look at the last few weeks together and pick one thing to change.',
      ],
      closers: ['How have sleep and food been lately?'],
    },
    boredom: {
      advice: ['Training should be something you look forward to, so let’s freshen it up.'],
      closers: ['What would you enjoy doing more of?'],
    },
    fatigue: {
      advice: [
        'When you’re running on empty, a walk or a lighter session is plenty, and sleep comes first.',
      ],
      closers: ['How long have you been feeling like this?'],
    },
    general: {
      advice: [
        `Everyone has spells like this, and it doesn’t undo your work.${reminder} Let’s start small: the warm-up and one exercise counts as a win.`,
        `A rough patch doesn’t mean you’re failing.${reminder} Aim for just ten minutes, and anything more is a bonus.`,
      ],
      closers: ['What’s feeling hardest right now?', 'What’s one thing I could change to help?'],
    },
  }[intent];
}

export function buildMotivationWording(facts, intent) {
  const { address } = facts;
  return {
    openers: [
      `I’m glad you told me${address}.`,
      `I hear you${address}.`,
      `Thanks for being honest with me${address}.`,
    ],
    ...getMotivationParts(facts, intent),
    aside: 'Go easy on yourself: everyone has dips, and one small step is enough to get going.',
  };
}
