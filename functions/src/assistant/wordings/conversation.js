// Texts often leave out the question mark, and put a greeting before the question.
const QUESTION_PATTERNS = [
  /\?|\b(?:question|wondering|thoughts on|(?:any|your) (?:ideas?|tips|advice|chance|opinion))\b/,
  /(?:^|[.,] |\b(?:hi|hey|coach|btw|so|also) )(?:(?:what|when|where|who|how)s?|which|why|is|are|does)\b/,
  /\b(?:(?:do|did|can|could|should|shall|would|will|are|have|am) (?:i|you|we)|is (?:it|there))\b/,
  /\b(?:tell me|let me know|not sure) (?:if|what|when|where|which|how|whether)\b/,
];

function getNextWorkoutSentence(nextWorkout) {
  return nextWorkout ? `Next up is ${nextWorkout}.` : null;
}

export function buildThanksWording({ address, nextWorkout }, intent) {
  const openers = {
    general: [`Any time${address}!`, `You’re very welcome${address}!`, `My pleasure${address}!`],
    praise: [
      `So glad to hear that${address}!`,
      `Love that${address}!`,
      `That’s great to hear${address}!`,
    ],
    acknowledgement: [`Great stuff${address}.`, `Perfect${address}.`, `Nice one${address}.`],
  }[intent];
  return {
    openers,
    advice: [getNextWorkoutSentence(nextWorkout)],
    closers: ['Shout if you need anything.', 'I’m here whenever you need me.'],
    aside: 'I’m always glad to help.',
  };
}

/** These messages need knowledge that only the trainer has, so each wording leaves room for it. */
export function buildOtherWording({ address, nextWorkout, normalizedText }, intent) {
  const isQuestion = QUESTION_PATTERNS.some((pattern) => pattern.test(normalizedText));
  const checkOpeners = [
    `Let me check and come straight back to you${address}.`,
    `One moment${address}, I’ll check and let you know.`,
  ];
  const neutralOpeners = [
    `Thanks for the message${address}.`,
    `Good to hear from you${address}.`,
    `Thanks for letting me know${address}.`,
  ];
  const questionOpeners = [
    `Good question${address}. Let me check and come back to you with a proper answer.`,
    `Leave that one with me${address}, and I’ll get back to you shortly.`,
  ];
  const openers = {
    billing: [
      `Thanks${address}. I’ll check the payment details and come back to you.`,
      `Thanks for raising it${address}. Let me check my records and confirm.`,
    ],
    referral: [
      `Thanks for thinking of me${address}! Let me check my availability and come back to you.`,
      `That’s kind of you${address}! I’ll look at my diary and let you know.`,
    ],
    lostProperty: [
      `I’ll have a look for it${address}, and let you know if it turns up.`,
      `Leave it with me${address}, I’ll ask around.`,
    ],
    app: [
      `Let’s get that sorted${address}. What do you see when you try?`,
      `Thanks for flagging it${address}. Which screen are you on?`,
    ],
    schedule: nextWorkout
      ? [`Next up is ${nextWorkout}${address}.`, `You’ve got ${nextWorkout}${address}.`]
      : [
          `Your Today tab shows what’s on${address}. I’ll double-check the plan too.`,
          ...checkOpeners,
        ],
    confirmation: checkOpeners,
    sympathy: [
      `I’m sorry to hear that${address}. Training can fit around it, so tell me what you need.`,
      `That sounds like a lot${address}. I hope they’re okay, and we can adjust your week if it helps.`,
    ],
    condition: [
      `Thanks for telling me${address}. Please check with whoever looks after you medically, and I’ll fit the plan around what they advise.`,
      `That’s important to know${address}. What has your doctor said about exercise? I’ll adapt the plan to match.`,
    ],
    farewell: [`See you then${address}!`, `Looking forward to it${address}!`],
    greeting: [
      `Good to hear from you${address}! How are things?`,
      `Hi${address}! How’s your week going?`,
    ],
    birthday: [`Thank you${address}, that’s kind of you!`, `That’s made my day${address}, thanks!`],
    wishes: [`Thanks${address}, same to you!`, `And to you${address}!`],
    general: isQuestion ? questionOpeners : neutralOpeners,
  }[intent];
  return {
    openers,
    aside: intent === 'sympathy' ? 'I hope they’re okay.' : 'I’ll come back to you on the rest.',
  };
}

export function buildCheckInWording({ address, nextWorkout }) {
  return {
    openers: [
      `Hi${address}! Just checking in.`,
      `Hey${address}, hope your week is going well.`,
      `Quick check-in from me${address}.`,
    ],
    advice: [getNextWorkoutSentence(nextWorkout)],
    closers: ['How are you feeling?', 'Is there anything you need from me?'],
  };
}
