import { mentionsClass } from '../classify/tagText.js';
import { findSwapLabel } from '../facts/swaps.js';

function getPainAdvice(facts) {
  const { exercise, joint, normalizedText } = facts;
  const referral =
    'See a doctor today if it’s severe or getting worse, or a physio if it hasn’t eased in a few days.';
  if (!exercise) {
    return [
      `Stop anything that brings it on for now, and don’t push through it. ${referral}`,
      `For now, stop any movement that sets it off and we’ll train around it. ${referral}`,
    ];
  }
  const swap = joint && findSwapLabel(exercise, joint, normalizedText);
  if (!swap) {
    const promise = mentionsClass(facts, ['substitute'])
      ? ' I’ll pick a replacement once I know more.'
      : '';
    return [
      `Stop the ${exercise.label} for now, and anything else that brings it on.${promise} ${referral}`,
      `Let’s stop the ${exercise.label} until it settles and train around it.${promise} ${referral}`,
    ];
  }
  return [
    `Stop the ${exercise.label} for now and try ${swap} instead, as long as that’s pain-free. ${referral}`,
    `Let’s stop the ${exercise.label} and swap in ${swap}, nice and easy and only if nothing hurts. ${referral}`,
  ];
}

export function buildPainWording(facts) {
  const { address, bodyPart } = facts;
  const subject = bodyPart ? `your ${bodyPart}` : 'that';
  return {
    openers: [
      `Thanks for telling me about ${subject}${address}.`,
      `Sorry to hear about ${subject}${address}.`,
      `I’m glad you flagged ${subject}${address}.`,
    ],
    advice: getPainAdvice(facts),
    closers: [
      'How bad is it out of 10?',
      'Do you still feel it when you’re resting?',
      'Is it getting better, getting worse or staying the same?',
    ],
  };
}

export function buildSorenessWording({ address, muscle, normalizedText }) {
  const asksToTrain =
    /\b(?:ok|okay|should i|can i|shall i|still)\b.{0,60} (?:train|go|do|work|rest|lift)/.test(
      normalizedText,
    );
  const trainingAdvice =
    'You can train if it eases as you warm up, just go a bit lighter. If it changes how you move, take another day.';
  return {
    openers: [
      `Sounds like ${muscle ? `your ${muscle}` : 'you'} did some proper work${address}!`,
      `That one left its mark${muscle ? ` on your ${muscle}` : ''}${address}!`,
      `Ouch, I feel for you${address}!`,
    ],
    advice: asksToTrain
      ? [trainingAdvice]
      : [
          'Soreness usually eases in two or three days, and easy movement, water and a good night’s sleep all help.',
          'Keep moving gently today, eat well and get an early night. It usually fades within a few days.',
        ],
    closers: [
      'Is it a general ache, or sharp in one spot?',
      'Tell me if it turns sharp or keeps getting worse.',
    ],
    aside: 'For the soreness, easy movement and sleep will help most.',
  };
}

export function buildIllnessWording({ address }) {
  return {
    openers: [
      `Sorry you’ve been unwell${address}.`,
      `That sounds rough${address}.`,
      `Oh no, look after yourself${address}.`,
    ],
    advice: [
      'Training can wait until you’re properly better, so rest, keep your fluids up and see a doctor if it gets worse or drags on. We’ll ease back in with a light session.',
      'Rest and fluids are the plan until it has cleared, and check with a doctor if it isn’t improving. A few days off won’t undo your work, and we’ll restart gently.',
    ],
    closers: ['How are you feeling today?', 'Message me when you’re on the mend.'],
    aside: 'While you’re unwell, rest comes first.',
  };
}

/** For a symptom that was not understood. It may be harmless or urgent, so this assumes neither. */
export function buildSymptomCheckWording({ address, bodyPart }) {
  const subject = bodyPart ? ` about your ${bodyPart}` : '';
  return {
    openers: [
      `Thanks for telling me${subject}${address}. What exactly are you feeling, and when did it start?`,
      `I want to be sure I understand${address}. What does it feel like, and where?`,
      `I’m glad you mentioned it${address}. Can you describe what you’re feeling right now?`,
    ],
    advice: [
      'If it’s severe or came on suddenly, stop training and get medical help now.',
      'If it’s severe, sudden or getting worse, stop and get medical help without waiting for my reply.',
    ],
  };
}
