export const UPPER_BODY_SWAPS = {
  'horizontal-push': {
    similar: 'Dumbbell bench press, Chest press, Dumbbell floor press, Push-up',
    easier: 'Incline push-up',
    shoulder: 'Dumbbell floor press',
    wrist: 'Dumbbell floor press',
    elbow: 'Pec deck',
    variants: [
      {
        names: /push-up/,
        similar: 'Dumbbell floor press, Chest press, Dumbbell bench press, Incline push-up',
        easier: 'Push-up, Incline push-up, Knee push-up, Wall push-up',
        elbow: null,
      },
      {
        names: /incline/,
        similar: 'Incline dumbbell press, Incline chest press, Landmine press, Decline push-up',
      },
      {
        names: /dip/,
        similar: 'Bench dip, Diamond push-up, Close grip bench press, Triceps pushdown',
        easier: 'Bench dip',
        shoulder: 'Triceps pushdown, Band pushdown',
      },
    ],
  },
  'vertical-push': {
    similar: 'Seated dumbbell press, Landmine press, Machine shoulder press, Pike push-up',
    easier: 'Seated dumbbell press',
    shoulder: 'Landmine press',
    back: 'Seated dumbbell press',
    elbow: 'Lateral raise',
    wrist: 'Lateral raise',
    variants: [{ names: /handstand|pike|wall walk/, easier: 'Pike push-up, Incline push-up' }],
  },
  fly: {
    similar: 'Dumbbell fly, Cable fly, Pec deck, Wide push-up',
    shoulder: 'Dumbbell floor press',
  },
  'shoulder-raise': {
    similar: 'Lateral raise, Cable lateral raise, Seated dumbbell press, Pike push-up',
    shoulder: 'Scapular retraction',
  },
  'elbow-extension': {
    similar: 'Triceps pushdown, Overhead triceps extension, Band pushdown, Diamond push-up',
    easier: 'Band pushdown',
    elbow: 'Band pushdown',
    shoulder: 'Band pushdown',
  },
  'horizontal-pull': {
    similar: 'Dumbbell row, Seated cable row, Chest-supported row, Band row, Reverse snow angel',
    easier: 'Chest-supported row, Band row',
    back: 'Chest-supported row',
    shoulder: 'Band row',
    elbow: 'Reverse fly',
  },
  'vertical-pull': {
    similar: 'Lat pulldown, Assisted pull-up, Dumbbell row, Band pulldown, Reverse snow angel',
    easier: 'Band assisted pull-up, Lat pulldown, Band pulldown',
    shoulder: 'Seated cable row, Band row',
    elbow: 'Straight arm pulldown',
    variants: [
      { names: /pulldown/, easier: 'Band pulldown' },
      { names: /^assisted/, easier: 'Lat pulldown, Band pulldown' },
      { names: /hang/, similar: "Farmer's hold", easier: "Farmer's hold", elbow: null },
    ],
  },
  'upper-back': {
    similar: 'Reverse fly, Band pull-apart, Face pull, Prone Y-T-W, Wall slide',
    easier: 'Scapular retraction',
    shoulder: 'Scapular retraction',
  },
  shrug: { similar: "Shrug, Farmer's carry, Barbell shrug" },
  'elbow-flexion': {
    similar: 'Hammer curl, Cable curl, Biceps curl, Band curl',
    elbow: 'Hammer curl',
    wrist: 'Hammer curl',
    variants: [{ names: /hammer/, elbow: null, wrist: null }],
  },
  grip: { similar: "Farmer's hold, Dead hang, Plate pinch" },
};
