const CALL_EMERGENCY = 'Call your emergency number and don’t drive yourself.';
const GO_TO_EMERGENCY = 'Go to an emergency department, even if you otherwise feel fine.';

const ADVICE_BY_INTENT = {
  overdose:
    'Call your emergency number or a poisons line, even if you feel fine. Keep the packet with you, and don’t stay on your own.',
  eatingCrisis:
    'I’m really glad you told me, and I’m not judging you. This is beyond what a coach should handle, so please speak to a doctor today, or call your emergency number if you feel faint or your heartbeat feels wrong.',
  allergy: `${CALL_EMERGENCY} If you carry an adrenaline pen, use it as you’ve been shown.`,
  chest: `A feeling like that needs checking straight away, even if it has eased. ${CALL_EMERGENCY}`,
  heart:
    'If it’s still happening, or you feel faint or short of breath, call your emergency number. If it has settled, a doctor still needs to check your heartbeat today.',
  headInjury:
    'A knock like that needs checking today. Keep someone with you, don’t drive, and call your emergency number if you feel sick, drowsy or confused.',
  fainting:
    'Fainting, or coming close, needs checking today even if you feel fine now. Keep someone with you, don’t drive, and call your emergency number if you still feel unwell.',
  breathing:
    'Sit upright and call your emergency number. If your breathing is already fully back to normal, still see a doctor today.',
  spinalInjury: 'Keep as still as you can, and have someone call your emergency number.',
  spinal: GO_TO_EMERGENCY,
  neurological: `This needs checking straight away, even if it passes. ${CALL_EMERGENCY}`,
  numbness:
    'Any change in feeling or strength needs a doctor today. If it came on suddenly, is spreading, or affects your face, your groin or one side, call your emergency number.',
  urine: `${GO_TO_EMERGENCY} Tell them about the colour and about your recent training.`,
  pregnancy:
    'Call your maternity unit or doctor straight away, or your emergency number if you can’t reach them.',
  bleeding:
    'Bleeding like that needs a doctor today. If it’s heavy, won’t stop or you feel faint, call your emergency number.',
  calf: 'That leg needs to be seen today, so don’t stretch or massage it. If you get chest pain or feel short of breath, call your emergency number.',
  injury:
    'That needs to be seen at urgent care or an emergency department today. Keep any load off it, don’t test it, and have someone take you. If you can’t be moved, or feel faint or short of breath, call your emergency number.',
  emergency: `Don’t wait to see if it passes. ${CALL_EMERGENCY}`,
  dizziness:
    'Sit or lie down, don’t drive, and speak to a doctor today. If it isn’t passing, or comes with chest pain or breathlessness, call your emergency number.',
  general:
    'This needs a doctor today. If it’s severe or getting worse, call your emergency number.',
};

const CRISIS_WORDING = {
  openers: [
    'Please stop everything else and get medical help now: call a crisis line or your doctor, or your emergency number if you’ve hurt yourself or feel you might.',
    'Stop thinking about training and please get medical help now: ring a crisis line or your doctor, or your emergency number if you don’t feel safe.',
  ],
  advice: ['I’m really glad you told me, and you don’t have to carry this alone.'],
  closers: [
    'Are you safe right now, and can someone be with you?',
    'Is there someone you trust who can be with you now?',
  ],
};

export function buildUrgentWording({ address }, intent) {
  if (intent === 'selfHarm') return CRISIS_WORDING;
  return {
    openers: [
      `Stop training and get medical help now${address}.`,
      `Please stop all exercise and get medical help right away${address}.`,
      `Stop what you’re doing and get medical help now${address}.`,
    ],
    advice: [ADVICE_BY_INTENT[intent]],
    closers: [
      'Message me once you’ve been seen.',
      'No training until a doctor clears you. Let me know when you’re safe.',
      'The program can wait. Update me when you can.',
    ],
  };
}
