import { mentionsClass } from '../classify/tagText.js';

function getCondolences(facts) {
  if (!mentionsClass(facts, ['bereavement'])) return null;
  return [`I’m so sorry${facts.address}.`, `I’m sorry for your loss${facts.address}.`];
}

export function buildMissedWording(facts) {
  const { address, nextWorkout } = facts;
  const restart = nextWorkout ?? 'your next workout';
  return {
    openers: getCondolences(facts) ?? [
      `No stress${address}, it happens.`,
      `Thanks for being straight with me${address}.`,
      `Don’t beat yourself up${address}.`,
    ],
    advice: [
      `There’s no need to double up, just pick back up with ${restart}.`,
      `What counts is the next one, so ease back in with ${restart}.`,
    ],
    closers: [
      'Is there anything I can change to make it easier to fit in?',
      'Would a shorter version help you get going again?',
    ],
    aside: `Don’t worry about what you missed${nextWorkout ? `; next on the plan is ${nextWorkout}, if you’re up to it` : ''}.`,
  };
}

function getRescheduleParts({ requestedDay, nextWorkout, normalizedText }, intent) {
  if (intent === 'late') {
    return {
      advice: ['Don’t rush, we’ll make the most of the time we have.'],
      closers: ['Message me when you’re close.'],
    };
  }
  if (intent === 'availability') {
    return {
      advice: [
        'The plan should fit your week, so let’s rebuild it around your new schedule.',
        'We can move your sessions to suit.',
      ],
      closers: ['Which days and times are realistic for you now?'],
    };
  }
  if (requestedDay) {
    return {
      advice: [
        `Let’s aim for ${requestedDay} then. I’d much rather move a session than lose it.`,
        `Let’s try for ${requestedDay}, and keep the rest of the week as it is.`,
      ],
      closers: [
        'Does the rest of your week still work?',
        'Tell me if anything else needs to move.',
      ],
    };
  }
  if (/\b(?:swap|switch|flip)\b.{0,60} (?:and|a?round)\b/.test(normalizedText)) {
    return {
      advice: [
        'Switching them round is fine. Just try not to train the same muscles hard two days running.',
      ],
      closers: [
        'Tell me if you’d like it that way every week.',
        'Does the rest of your week still work?',
      ],
    };
  }
  if (
    intent !== 'cancellation' &&
    /\d|earlier|later|morning|afternoon|evening|next week/.test(normalizedText)
  ) {
    return {
      advice: ['Let me check that time against my diary and I’ll confirm shortly.'],
      closers: ['Is there a second option that would work, just in case?'],
    };
  }
  return {
    advice: [
      `We can move things around.${nextWorkout ? ` Next on the plan is ${nextWorkout}.` : ''}`,
    ],
    closers: ['Which day and time would suit you best?', 'When are you free instead?'],
  };
}

export function buildRescheduleWording(facts, intent) {
  const { address, requestedDay } = facts;
  return {
    openers: getCondolences(facts) ?? [
      `Thanks for the heads-up${address}.`,
      `No problem${address}.`,
      `Thanks for letting me know${address}.`,
    ],
    ...getRescheduleParts(facts, intent),
    aside: requestedDay
      ? `Let’s pencil in ${requestedDay}.`
      : 'We’ll move things to a day that works.',
  };
}

export function buildTravelWording({ address, normalizedText }) {
  const namesEquipment = /gym|equipment|dumbbell|band|weights|treadmill/.test(normalizedText);
  return {
    openers: [
      `Thanks for letting me know${address}.`,
      `We can work with that${address}.`,
      `Good to know${address}.`,
    ],
    advice: [
      'While you’re away, a couple of short sessions a week and plenty of walking will keep things ticking over. I can put a travel version together for you.',
      'Time away won’t undo your progress. I can give you a short workout that needs next to no kit, and anything beyond that is a bonus.',
    ],
    closers: namesEquipment
      ? ['How much time will you have for a session?']
      : [
          'What equipment will you have, if any?',
          'Will you have a gym, or should I plan for bodyweight only?',
        ],
    aside: 'I can put together a short travel workout for when you’re away.',
  };
}
