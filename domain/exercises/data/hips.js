export const HIP_GROUPS = [
  {
    pattern: 'hinge',
    joints: ['hip', 'back'],
    rows: `
Deadlift | barbell | conventional deadlift, dead, comp deadlift
Romanian deadlift | barbell | romanian
Dumbbell Romanian deadlift | dumbbell
Trap bar deadlift | barbell | hex bar deadlift
Kettlebell swing | kettlebell | swing, russian swing, two hand swing
Sumo deadlift | barbell | sumo
Stiff leg deadlift | barbell | sldl, straight leg deadlift
Deficit deadlift | barbell
Pause deadlift | barbell
Snatch grip deadlift | barbell
Rack pull | barbell
Block pull | barbell
Good morning | barbell
Dumbbell deadlift | dumbbell
Single leg Romanian deadlift | dumbbell | single leg deadlift
B-stance Romanian deadlift | dumbbell | kickstand romanian deadlift
Kettlebell deadlift | kettlebell
Suitcase deadlift | kettlebell
American swing | kettlebell
Single arm swing | kettlebell
Cable pull-through | cable | pull through
Jefferson curl | dumbbell
Back extension | none | hyperextension, hyper, 45 degree back extension, 45 hyper, back raise
Reverse hyperextension | machine | reverse hyper
Hip hinge | none
Superman | none | supermen
Superman hold | none timed | arch hold, arch body hold
Sorensen hold | none timed`,
  },
  {
    pattern: 'bridge',
    joints: ['hip'],
    rows: `
Hip thrust | barbell | hip thruster
Glute bridge | none | bridge, hip bridge, hip raise
Single leg glute bridge | none | single leg bridge
Single leg hip thrust | none
Dumbbell hip thrust | dumbbell
Machine hip thrust | machine | glute drive
Barbell glute bridge | barbell
Kas glute bridge | barbell
Glute bridge march | none
Glute bridge hold | none timed
Frog pump | none
Cable kickback | cable | cable glute kickback
Donkey kick | none | glute kickback
Hip extension | none`,
  },
  {
    pattern: 'hip-isolation',
    joints: ['hip'],
    rows: `
Hip abduction | machine | abductor, abduction, hip abductor
Hip adduction | machine | adductor, adduction, hip adductor
Cable abduction | cable | cable hip abduction
Cable adduction | cable
Band abduction | band
Lateral band walk | band | band walk, crab walk, band side step
Monster walk | band
X-band walk | band
Clamshell | none | clam
Fire hydrant | none
Side-lying leg raise | none | side leg raise, side lying hip abduction, side leg lift
Straight leg raise | none | slr
Hip hike | none | hip hitch
Hip airplane | none
Psoas march | band
Copenhagen plank | none timed | copenhagen`,
  },
  {
    pattern: 'olympic',
    joints: ['hip', 'knee', 'back', 'shoulder', 'wrist'],
    rows: `
Power clean | barbell
Clean | barbell | squat clean, full clean
Hang clean | barbell
Hang power clean | barbell
Clean and jerk | barbell | c and j
Clean and press | barbell
Clean pull | barbell
Snatch | barbell | squat snatch, full snatch
Power snatch | barbell
Hang snatch | barbell
Hang power snatch | barbell
Muscle snatch | barbell
Snatch pull | barbell
Snatch balance | barbell
High pull | barbell
Sumo deadlift high pull | barbell | sdhp
Split jerk | barbell | jerk
Push jerk | barbell | power jerk
Shoulder to overhead | barbell | stoh
Ground to overhead | barbell | gtoh
Dumbbell snatch | dumbbell
Dumbbell clean | dumbbell
Devil press | dumbbell
Man maker | dumbbell
Kettlebell clean | kettlebell
Kettlebell snatch | kettlebell
Turkish get-up | kettlebell | tgu, get up
Sandbag to shoulder | sandbag
Atlas stone | other | stone load
Tire flip | other | tyre flip`,
  },
  {
    pattern: 'carry',
    joints: ['back', 'wrist'],
    rows: `
Farmer's carry | dumbbell | farmer walk, farmer, loaded carry
Suitcase carry | dumbbell
Rack carry | kettlebell | front rack carry
Overhead carry | dumbbell | waiter walk, waiter carry
Sandbag carry | sandbag | bear hug carry
Yoke carry | other | yoke walk, yoke
Farmer's hold | dumbbell timed
Suitcase hold | dumbbell timed`,
  },
  {
    pattern: 'carry',
    joints: ['knee', 'hip', 'ankle'],
    rows: `
Sled push | sled | prowler, prowler push
Sled pull | sled
Sled drag | sled
Backward sled drag | sled | reverse sled drag`,
  },
];
