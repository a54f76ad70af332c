export const PULL_GROUPS = [
  {
    pattern: 'horizontal-pull',
    joints: ['shoulder', 'elbow', 'back'],
    rows: `
Barbell row | barbell | row, bent over row, bent row, bor
Pendlay row | barbell | pendlay
T-bar row | barbell
Yates row | barbell
Meadows row | barbell
Landmine row | barbell
Bent-over dumbbell row | dumbbell
Kroc row | dumbbell
Renegade row | dumbbell
Gorilla row | kettlebell
Kettlebell row | kettlebell`,
  },
  {
    pattern: 'horizontal-pull',
    joints: ['shoulder', 'elbow'],
    rows: `
Seated cable row | cable | seated row, cable row, low row, low pulley row
Dumbbell row | dumbbell | single arm row, 3 point row
Chest-supported row | dumbbell | incline row
Inverted row | bar | australian pull up, bodyweight row, body row, horizontal row
Machine row | machine
High row | machine
Seal row | barbell
Helms row | dumbbell
Batwing row | dumbbell
Single arm cable row | cable
Ring row | suspension
TRX row | suspension | suspension row
Band row | band
Front lever | bar timed
Back lever | bar timed`,
  },
  {
    pattern: 'vertical-pull',
    joints: ['shoulder', 'elbow'],
    rows: `
Lat pulldown | cable | pulldown, lat machine, lat pull, lateral pulldown
Pull-up | bar
Chin-up | bar | chin
Assisted pull-up | machine bodyweight
Band assisted pull-up | band | band pull up
Negative pull-up | bar | eccentric pull up
Neutral grip pull-up | bar
Wide grip pull-up | bar
Jumping pull-up | bar
High pull-up | bar | explosive pull up
Weighted pull-up | bar weighted
Weighted chin-up | bar weighted | weighted chin
Chest to bar pull-up | bar | chest to bar, c2b, ctb
Muscle-up | bar | bar muscle up
Ring muscle-up | suspension
Wide grip pulldown | cable | wide pulldown, wide grip lat pulldown
Close grip pulldown | cable | close grip lat pulldown
Neutral grip pulldown | cable | neutral grip lat pulldown
Underhand pulldown | cable | reverse grip pulldown
Single arm pulldown | cable | single arm lat pulldown
Straight arm pulldown | cable | lat prayer, cable pullover, lat pushdown
Band pulldown | band
Rope climb | other bodyweight
Skin the cat | suspension
Dead hang | bar timed | hang, bar hang, passive hang
Active hang | bar timed
Arch hang | bar
False grip hang | bar timed
Flexed arm hang | bar timed`,
  },
  {
    pattern: 'upper-back',
    joints: ['shoulder'],
    rows: `
Face pull | cable
Reverse fly | dumbbell | rear delt fly, rear delt raise, rear delt, rear fly, bent over lateral raise
Reverse pec deck | machine | machine reverse fly, rear delt machine
Band pull-apart | band | pull apart
Cable reverse fly | cable | cable rear delt fly
Rear delt row | dumbbell
Powell raise | dumbbell
Trap 3 raise | dumbbell
Prone Y-T-W | none | ytw, iyt, ytwl
External rotation | band | shoulder external rotation
Internal rotation | band | shoulder internal rotation
Cuban press | dumbbell | cuban rotation
Scapular pull-up | bar | scapular pull
Scapular push-up | none
Scapular retraction | none | scapular squeeze, shoulder blade squeeze
Wall angel | none
Reverse snow angel | none
Wall slide | none`,
  },
  {
    pattern: 'shrug',
    joints: ['neck', 'shoulder'],
    rows: `
Shrug | dumbbell | shoulder shrug
Barbell shrug | barbell
Trap bar shrug | barbell
Neck curl | plate | neck flexion
Neck extension | plate
Chin tuck | none`,
  },
  {
    pattern: 'elbow-flexion',
    joints: ['elbow', 'wrist'],
    rows: `
Biceps curl | dumbbell | curl, arm curl
Hammer curl | dumbbell | hammer
Barbell curl | barbell | barbell bicep curl, straight bar curl
Cable curl | cable | cable bicep curl
EZ bar curl | barbell | ez curl, ez bar bicep curl
Preacher curl | barbell | scott curl, preacher
Incline dumbbell curl | dumbbell | incline curl
Concentration curl | dumbbell
Spider curl | dumbbell
Zottman curl | dumbbell
Cross body hammer curl | dumbbell | pinwheel curl
Drag curl | barbell
Reverse curl | barbell
Bayesian curl | cable
Rope hammer curl | cable | rope curl
Machine curl | machine | machine bicep curl
Band curl | band | band bicep curl
21s | barbell | bicep 21s, ez bar 21s`,
  },
  {
    pattern: 'grip',
    joints: ['wrist'],
    rows: `
Wrist curl | dumbbell | forearm curl
Reverse wrist curl | dumbbell | wrist extension
Wrist roller | plate
Plate pinch | plate timed
Gripper | other | hand gripper`,
  },
];
