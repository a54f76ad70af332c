export const LEG_GROUPS = [
  {
    pattern: 'squat',
    joints: ['knee', 'hip', 'back'],
    rows: `
Back squat | barbell | squat, comp squat, competition squat
Goblet squat | dumbbell | goblet
Front squat | barbell
Box squat | barbell
High bar squat | barbell | high bar back squat
Low bar squat | barbell | low bar back squat
Pause squat | barbell | pause back squat
Pin squat | barbell | anderson squat
Tempo squat | barbell
Safety bar squat | barbell | ssb squat, ssb, safety squat
Zercher squat | barbell | zercher
Overhead squat | barbell | ohs
Hatfield squat | barbell
Landmine squat | barbell
Dumbbell squat | dumbbell
Dumbbell front squat | dumbbell
Sumo squat | dumbbell | plie squat
Cyclist squat | dumbbell
Kettlebell front squat | kettlebell
Smith squat | machine | smith machine squat
Thruster | barbell
Dumbbell thruster | dumbbell | squat to press, squat and press
Wall ball | ball | wall ball shot`,
  },
  {
    pattern: 'squat',
    joints: ['knee', 'hip'],
    rows: `
Leg press | machine | 45 degree leg press
Bodyweight squat | none | air squat, free squat
Hack squat | machine
Belt squat | machine
Pendulum squat | machine | pendulum
V-squat | machine
Single leg press | machine | single leg leg press
Sit to stand | none | chair squat, chair stand
Prisoner squat | none
Hindu squat | none
Squat pulse | none | pulse squat
Mini squat | none
Spanish squat | band
Wall sit | none timed | wall squat
Squat hold | none timed | deep squat hold
Horse stance | none timed`,
  },
  {
    pattern: 'lunge',
    joints: ['knee', 'hip', 'ankle'],
    rows: `
Lunge | none | forward lunge, front lunge
Reverse lunge | none | backward lunge, back lunge, rear lunge
Split squat | none | static lunge, stationary lunge
Step-up | none | box step up
Walking lunge | none | lunge walk
Bulgarian split squat | none | bulgarian, bss, rfess, rear foot elevated split squat, bulgarian squat
Lateral lunge | none | side lunge
Curtsy lunge | none | curtsey lunge
Deficit reverse lunge | none
Front foot elevated split squat | none | ffess
ATG split squat | none
Dumbbell lunge | dumbbell
Barbell lunge | barbell
Overhead lunge | dumbbell
Dumbbell step-up | dumbbell
Lateral step-up | none
Poliquin step-up | none
Step-down | none
Cossack squat | none | cossack
Pistol squat | none | pistol, single leg squat
Skater squat | none
Shrimp squat | none`,
  },
  {
    pattern: 'knee-extension',
    joints: ['knee'],
    rows: `
Leg extension | machine | quad extension, knee extension
Single leg extension | machine
Sissy squat | none
Reverse Nordic | none | reverse nordic curl
Terminal knee extension | band | tke
Quad set | none
Short arc quad | none
Long arc quad | none
Heel slide | none`,
  },
  {
    pattern: 'knee-flexion',
    joints: ['knee'],
    rows: `
Leg curl | machine | hamstring curl
Lying leg curl | machine | lying hamstring curl, prone leg curl
Seated leg curl | machine | seated hamstring curl
Standing leg curl | machine
Swiss ball leg curl | ball bodyweight | ball leg curl, swiss ball hamstring curl, ball hamstring curl
Slider leg curl | none | slider hamstring curl, sliding leg curl
Nordic curl | none | nordic, nordic hamstring curl
Glute ham raise | machine bodyweight | ghr
Hamstring walkout | none`,
  },
  {
    pattern: 'calf',
    joints: ['ankle'],
    rows: `
Calf raise | none | calf, heel raise
Standing calf raise | machine | standing calf
Seated calf raise | machine | seated calf
Single leg calf raise | none
Donkey calf raise | machine
Calf press | machine | leg press calf raise, calf extension
Bent knee calf raise | none | soleus raise
Tibialis raise | none | tib raise, toe raise
Heel drop | none
Ankle pump | none`,
  },
  {
    pattern: 'jump',
    joints: ['knee', 'ankle', 'hip'],
    rows: `
Box jump | none
Jump squat | none | squat jump
180 jump squat | none | 180 jump, 180 squat jump
Broad jump | none | standing long jump
Vertical jump | none | countermovement jump
Depth jump | none | drop jump
Tuck jump | none
Jump lunge | none | jumping lunge, split jump
Skater hop | none | skater, speed skater, skater jump
Pogo hop | none | pogo, pogo jump
Lateral bound | none
Hurdle hop | none
Box jump over | none
Trap bar jump | barbell`,
  },
];
