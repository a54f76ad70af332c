export const PUSH_GROUPS = [
  {
    pattern: 'horizontal-push',
    joints: ['shoulder', 'elbow', 'wrist'],
    rows: `
Bench press | barbell | bench, flat bench, flat bench press, bp, comp bench, competition bench
Dumbbell bench press | dumbbell | dumbbell bench, dumbbell chest press, flat dumbbell press, flat dumbbell bench press
Push-up | none | press up
Chest press | machine | seated chest press
Incline bench press | barbell | incline bench, incline press, incline
Incline dumbbell press | dumbbell | incline dumbbell, incline dumbbell bench, incline dumbbell bench press
Decline bench press | barbell | decline bench, decline press
Decline dumbbell press | dumbbell
Close grip bench press | barbell | close grip bench, cgbp
Wide grip bench press | barbell | wide grip bench
Pause bench press | barbell | pause bench
Touch and go bench press | barbell | tng bench, touch and go bench
Feet up bench press | barbell | feet up bench
Larsen press | barbell
Spoto press | barbell
Board press | barbell
Pin press | barbell
Floor press | barbell
Swiss bar bench press | barbell | swiss bar bench
Dumbbell floor press | dumbbell
Dumbbell press | dumbbell
Squeeze press | dumbbell | hex press, crush press
Svend press | plate
Incline chest press | machine | incline machine press
Smith bench press | machine | smith bench, smith machine bench press
Smith incline press | machine | incline smith, smith machine incline press
Cable chest press | cable
Knee push-up | none | kneeling push up, knee press up
Incline push-up | none | incline press up
Decline push-up | none | feet elevated push up, decline press up
Wall push-up | none | wall press up
Diamond push-up | none | close grip push up, triangle push up
Wide push-up | none
Archer push-up | none
Clap push-up | none | plyo push up, clapping push up
Hand release push-up | none | hrpu
Hindu push-up | none | dive bomber
Pseudo planche push-up | none | pppu
Ring push-up | suspension
Dip | bar | parallel bar dip, chest dip, tricep dip, bar dip
Weighted dip | bar weighted
Assisted dip | machine bodyweight
Ring dip | suspension
Support hold | bar timed | ring support hold
Planche | none timed
Planche lean | none timed
Crow pose | none timed`,
  },
  {
    pattern: 'vertical-push',
    joints: ['shoulder', 'elbow', 'wrist'],
    rows: `
Overhead press | barbell | press, military press, strict press, standing press, barbell shoulder press, military
Dumbbell shoulder press | dumbbell | dumbbell overhead press
Landmine press | barbell
Machine shoulder press | machine
Shoulder press | dumbbell
Seated dumbbell press | dumbbell | seated dumbbell shoulder press
Seated overhead press | barbell | seated press
Arnold press | dumbbell | arnold
Push press | barbell
Dumbbell push press | dumbbell
Behind the neck press | barbell | btn press
Z press | barbell
Bradford press | barbell
Sots press | barbell
Viking press | machine
Log press | other
Half kneeling press | dumbbell
Kettlebell press | kettlebell
Bottoms-up press | kettlebell
Pike push-up | none | pike press up
Handstand push-up | none | hspu
Handstand | none timed | handstand hold, wall handstand
Handstand walk | none
Wall walk | none`,
  },
  {
    pattern: 'fly',
    joints: ['shoulder'],
    rows: `
Dumbbell fly | dumbbell | fly, chest fly, flat fly
Cable fly | cable | cable crossover, crossover, cable chest fly
Pec deck | machine | machine fly, pec fly, machine chest fly, pec dec, butterfly
Incline dumbbell fly | dumbbell | incline fly
Low to high cable fly | cable | low cable fly
High to low cable fly | cable | high cable fly
Pullover | dumbbell
Around the world | dumbbell`,
  },
  {
    pattern: 'shoulder-raise',
    joints: ['shoulder'],
    rows: `
Lateral raise | dumbbell | lateral, side lateral, side raise, lat raise, side lateral raise, side delt raise
Cable lateral raise | cable | cable lateral
Machine lateral raise | machine
Front raise | dumbbell | front delt raise
Plate front raise | plate | plate raise
Y raise | dumbbell
Lu raise | dumbbell
Scaption | dumbbell
Upright row | barbell
Halo | kettlebell`,
  },
  {
    pattern: 'elbow-extension',
    joints: ['elbow'],
    rows: `
Triceps pushdown | cable | pushdown, pressdown, tricep pressdown, tricep pulldown
Rope pushdown | cable | tricep rope pushdown, tricep rope, rope pressdown
Overhead triceps extension | dumbbell | overhead extension, overhead tricep
Skull crusher | barbell | lying tricep extension, skull, lte
Triceps extension | dumbbell
Cable triceps extension | cable
Overhead cable extension | cable | overhead cable tricep extension
V-bar pushdown | cable
Straight bar pushdown | cable
French press | barbell
JM press | barbell
Tate press | dumbbell
Rolling dumbbell extension | dumbbell
Triceps kickback | dumbbell | kickback
Triceps press | machine | machine dip, seated dip
Band pushdown | band
Bench dip | none | chair dip`,
  },
  {
    pattern: 'throw',
    joints: ['shoulder', 'back'],
    rows: `
Medicine ball slam | ball | ball slam, slam
Medicine ball chest pass | ball | chest pass
Rotational throw | ball | medicine ball rotational throw
Overhead throw | ball | medicine ball throw
Scoop toss | ball`,
  },
];
