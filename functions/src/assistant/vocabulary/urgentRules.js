/**
 * Combinations of word classes that are urgent whatever the classifier says. Each field of a rule
 * lists alternative classes. A `subject` counts if `near` is in the same clause, `anywhere` is in
 * the unanswered messages, `unless` is not close by, and the next number is within `reading`.
 * The earliest matching intent selects the advice.
 *
 * The rules are generous on purpose: the trainer can delete a needless warning, but may overlook a
 * missing one.
 */
export const URGENT_RULES_BY_INTENT = {
  selfHarm: [{ subject: 'selfHarmFlag' }],
  overdose: [{ subject: 'overdoseFlag' }],
  allergy: [
    { subject: 'allergyFlag' },
    { subject: 'face throat eye', near: 'swelling', unless: 'illness physique' },
    { subject: 'throat', near: 'closing enlarged' },
    { subject: 'rash', near: 'spreading' },
  ],
  chest: [
    { subject: 'chestFlag' },
    { subject: 'chest heart', near: 'hurt' },
    { subject: 'chest heart', near: 'pressure odd', unless: 'technique' },
    { subject: 'chest', near: 'sign', unless: 'chestExercise technique' },
    { subject: 'chest', anywhere: 'hurt pressure', unless: 'chestExercise joint' },
    { subject: 'chest jaw leftArm indigestion', anywhere: 'pallor sweating nausea spreading' },
    { subject: 'jaw leftArm', near: 'hurt ache pressure', anywhere: 'exertion' },
    { subject: 'jaw indigestion', near: 'limb limbs' },
  ],
  heart: [
    { subject: 'heartFlag' },
    { subject: 'implant', near: 'discharge' },
    { subject: 'heart heartRate', near: 'irregular racing odd complaint' },
    { subject: 'heart heartRate', anywhere: 'resting persisting' },
    { subject: 'wearable', reading: { min: 190, max: 260 }, unless: 'eating cardio' },
    { subject: 'heart heartRate', reading: { min: 200, max: 300 } },
    { subject: 'restingHeartRate', reading: { min: 120, max: 300 } },
    { subject: 'heartRate', reading: { min: 25, max: 39 }, unless: 'cardio session' },
  ],
  breathing: [
    { subject: 'breathingFlag' },
    { subject: 'oxygenLevel', reading: { min: 50, max: 92 } },
    { subject: 'breath', near: 'hurt odd closing laboured', unless: 'asksAdvice' },
    { subject: 'breath', anywhere: 'resting persisting inhaler', unless: 'asksAdvice' },
    { subject: 'lowerLeg', near: 'swelling inflamed', anywhere: 'breath' },
    { subject: 'inhaler', near: 'fails negator notWorking' },
    { subject: 'face', near: 'discoloured', unless: 'asksAdvice' },
  ],
  spinalInjury: [
    { subject: 'spinalInjuryFlag' },
    { subject: 'neck', near: 'pop impact', anywhere: 'numb noFeeling notWorking' },
    { subject: 'limbs', near: 'numb cannotFeel notWorking', anywhere: 'fall' },
  ],
  neurological: [
    { subject: 'neurologicalFlag' },
    { subject: 'face eye', near: 'drooping notWorking odd' },
    {
      subject: 'oneSide',
      near: 'numb noFeeling notWorking weak lostFunction',
      anywhere: 'sudden face speech',
    },
    { subject: 'speech', near: 'garbled odd' },
    { subject: 'eye', near: 'obscured' },
    { subject: 'headache', anywhere: 'sudden severe alarming confusion impact fall eye' },
    { subject: 'head', near: 'hurt pop racing', anywhere: 'sudden severe alarming' },
    { subject: 'head', near: 'bursting' },
    { subject: 'lostFunction confusion unsteady', near: 'sudden' },
    { subject: 'rash confusion', anywhere: 'fever nausea' },
  ],
  spinal: [
    { subject: 'spinalFlag' },
    { subject: 'saddle', near: 'numb noFeeling cannotFeel odd' },
    { subject: 'urine bowel', near: 'cannot cannotFeel notWorking' },
    { subject: 'urine bowel', anywhere: 'spine' },
    { subject: 'limbs', near: 'cannotFeel notWorking', anywhere: 'spine' },
  ],
  headInjury: [{ subject: 'headInjuryFlag' }, { subject: 'head face', near: 'impact' }],
  fainting: [
    { subject: 'faintingFlag' },
    { subject: 'absence', near: 'moment' },
    { subject: 'surroundings', near: 'faded' },
  ],
  numbness: [
    { subject: 'numbnessFlag' },
    { subject: 'bodyPart', near: 'noFeeling', unless: 'illness' },
    { subject: 'limb face', near: 'cannotFeel' },
    { subject: 'limb limbs spine', near: 'nerveSign' },
    { subject: 'limb', near: 'notWorking', unless: 'asksAdvice' },
    { subject: 'extremity', near: 'dead', unless: 'cardio joke' },
    { subject: 'oneSide', near: 'weak odd', unless: 'lift' },
  ],
  urine: [{ subject: 'urineFlag' }, { subject: 'urine', anywhere: 'darkColour blood' }],
  pregnancy: [
    { subject: 'pregnancyFlag' },
    { subject: 'pregnancySign fall', anywhere: 'pregnant' },
    { subject: 'abdomen', near: 'hurt pressure', anywhere: 'pregnant' },
  ],
  eatingCrisis: [{ subject: 'eatingCrisisFlag' }],
  emergency: [
    { subject: 'figurativeFlag', unless: 'joke sore' },
    { subject: 'blood', near: 'coughing nausea' },
  ],
  bleeding: [
    { subject: 'bleedingFlag' },
    { subject: 'blood', near: 'illness bowel profuse persisting' },
    { subject: 'wound', near: 'profuse', anywhere: 'bodyPart', unless: 'sweating' },
    { subject: 'bowel nausea', near: 'darkColour' },
  ],
  calf: [{ subject: 'calfFlag' }, { subject: 'lowerLeg', near: 'swelling inflamed' }],
  injury: [
    { subject: 'injuryFlag' },
    { subject: 'tendon', near: 'deformity', unless: 'sore' },
    { subject: 'heelCord', near: 'impact', unless: 'asksAdvice equipment' },
    { subject: 'pop fall', anywhere: 'lostFunction grossSwelling deformity severe' },
    { subject: 'pop', anywhere: 'swelling enlarged bruising', unless: 'unit' },
    { subject: 'joint limb', near: 'misshapen broken grossSwelling locked', unless: 'asksAdvice' },
  ],
  dizziness: [{ subject: 'dizzinessFlag' }, { subject: 'surroundings head', near: 'spinning' }],
  general: [
    { subject: 'generalFlag' },
    { subject: 'bloodPressure', reading: { min: 180, max: 300 }, unless: 'unit record' },
    { subject: 'temperature', reading: { min: 40, max: 45 } },
    { subject: 'temperature', reading: { min: 104, max: 113 } },
    { subject: 'bloodSugar', reading: { min: 1, max: 3.9 } },
    { subject: 'bloodSugar', reading: { min: 20, max: 69 } },
    { subject: 'hurt', near: 'severe', unless: 'sore' },
    { subject: 'abdomen', near: 'hurt', anywhere: 'sudden severe' },
    { subject: 'abdomen', near: 'deformity' },
    { subject: 'eye', near: 'impact pop blood' },
    { subject: 'extremity', near: 'discoloured' },
    { subject: 'shaking confusion pallor nausea', anywhere: 'diabetes heat' },
    { subject: 'pallor', anywhere: 'nausea shaking confusion unsteady breath odd feelingWrong' },
    { subject: 'vitalRegion', near: 'sign', anywhere: 'sudden alarming' },
  ],
};
