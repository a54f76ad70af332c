export const LOWER_BODY_SWAPS = {
  squat: {
    similar: 'Goblet squat, Leg press, Front squat, Split squat, Reverse lunge',
    easier: 'Goblet squat, Bodyweight squat, Sit to stand, Mini squat',
    knee: 'Glute bridge',
    hip: 'Leg extension',
    back: 'Split squat, Leg extension',
    shoulder: 'Leg press, Split squat',
    wrist: 'Leg press, Split squat',
    ankle: 'Glute bridge',
    variants: [
      { names: /hack|belt|pendulum|v-squat/, similar: 'Leg press, Goblet squat, Split squat' },
      { names: /thruster|wall ball/, similar: 'Dumbbell thruster, Goblet squat, Jump squat' },
      {
        names: /bodyweight|prisoner|hindu|pulse|wall sit|hold|stance|stand|mini/,
        similar: 'Bodyweight squat, Sit to stand, Wall sit, Step-up',
        easier: 'Bodyweight squat, Sit to stand, Mini squat',
        hip: null,
      },
    ],
  },
  lunge: {
    similar: 'Split squat, Reverse lunge, Step-up, Goblet squat, Leg press',
    easier: 'Split squat, Step-up, Bodyweight squat',
    knee: 'Glute bridge',
    ankle: 'Glute bridge',
  },
  'knee-extension': {
    similar: 'Leg press, Goblet squat, Split squat, Wall sit',
    easier: 'Sit to stand',
    knee: 'Straight leg raise',
  },
  'knee-flexion': {
    similar: 'Slider leg curl, Swiss ball leg curl, Dumbbell Romanian deadlift, Leg curl',
    easier: 'Hamstring walkout, Glute bridge',
    knee: 'Glute bridge',
  },
  calf: {
    similar: 'Single leg calf raise, Calf raise, Seated calf raise, Calf press',
    easier: 'Calf raise',
  },
  jump: {
    similar: 'Step-up, Bodyweight squat, Reverse lunge, Kettlebell swing',
    easier: 'Step-up',
    knee: 'Glute bridge',
    ankle: 'Glute bridge',
    variants: [
      {
        names: /squat/,
        similar: 'Bodyweight squat, Squat pulse, Step-up, Kettlebell swing',
        easier: 'Bodyweight squat',
      },
    ],
  },
  hinge: {
    similar: 'Dumbbell Romanian deadlift, Trap bar deadlift, Hip thrust, Single leg glute bridge',
    easier: 'Dumbbell Romanian deadlift, Glute bridge',
    back: 'Glute bridge',
    knee: 'Glute bridge',
    hip: 'Leg curl',
    variants: [
      {
        names: /single leg|b-stance/,
        similar: 'B-stance Romanian deadlift, Single leg glute bridge',
        easier: 'B-stance Romanian deadlift, Dumbbell Romanian deadlift',
      },
      {
        names: /extension|superman|sorensen|hip hinge/,
        similar: 'Bird dog, Glute bridge, Superman, Dumbbell Romanian deadlift',
        easier: 'Bird dog',
        back: 'Bird dog',
      },
    ],
  },
  bridge: {
    similar: 'Dumbbell hip thrust, Single leg glute bridge, Donkey kick, Cable pull-through',
    easier: 'Glute bridge',
    back: 'Clamshell',
    variants: [
      { names: /kick|hip extension|^glute|frog/, similar: 'Donkey kick, Glute bridge, Frog pump' },
    ],
  },
  'hip-isolation': {
    similar: 'Lateral band walk, Side-lying leg raise, Clamshell, Hip abduction',
    easier: 'Clamshell',
    variants: [
      { names: /adduction|copenhagen/, similar: 'Lateral lunge, Sumo squat', easier: null },
    ],
  },
  olympic: {
    similar: 'Kettlebell swing, Dumbbell snatch, Dumbbell clean, Jump squat',
    easier: 'Kettlebell swing',
    wrist: 'Jump squat',
    shoulder: 'Jump squat',
    back: 'Glute bridge',
    variants: [
      {
        names: /(?:split|push) jerk|shoulder to overhead/,
        similar: 'Dumbbell push press, Push press, Pike push-up',
        easier: 'Dumbbell push press',
      },
      {
        names: /get-up/,
        similar: 'Overhead carry, Side plank',
        easier: 'Side plank',
        wrist: 'Side plank',
        shoulder: 'Dead bug',
      },
    ],
  },
  carry: {
    similar: "Farmer's carry, Suitcase carry, Side plank",
    wrist: 'Side plank',
    back: 'Dead bug',
    variants: [{ names: /sled/, similar: 'Walking lunge, Incline walk, Step-up', back: 'Bike' }],
  },
};
