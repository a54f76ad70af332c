export const CONDITIONING_GROUPS = [
  {
    pattern: 'cardio',
    joints: [],
    rows: `
Walk | none timed | walking, brisk walk
Bike | machine timed | cycling, cycle, stationary bike, exercise bike, spin bike, spin, spinning, bike ride, ride, biking
Elliptical | machine timed | cross trainer, elliptical trainer
Incline walk | machine timed | incline treadmill walk, incline treadmill
Recumbent bike | machine timed
Cardio | none timed | liss, steady state cardio`,
  },
  {
    pattern: 'cardio',
    joints: ['shoulder', 'back'],
    rows: `
Rowing machine | machine timed | rower, rowing, erg, row erg
Swim | none timed | swimming
Ski erg | machine timed | ski
Air bike | machine timed | assault bike, echo bike, airdyne, fan bike
Battle ropes | other timed | battling rope
Shadow boxing | none timed
Heavy bag | other timed | boxing, bag work`,
  },
  {
    pattern: 'cardio',
    joints: ['knee', 'ankle', 'hip'],
    rows: `
Run | none timed | running, ran, parkrun
Jog | none timed | jogging
Treadmill | machine timed | treadmill run
Tempo run | none timed
Long run | none timed
Fartlek | none timed
Sprint | none timed
Hill sprint | none timed | hill repeat
Stride | none timed
Shuttle run | none timed | shuttle
Stair climber | machine timed | stairmaster, stepper, stair, stepmill
Hike | none timed | hiking
Ruck | none timed | rucking
HIIT | none timed | interval`,
  },
  {
    pattern: 'conditioning',
    joints: ['knee', 'ankle'],
    rows: `
Jumping jack | none | star jump
Jump rope | other bodyweight | skipping, skipping rope, single under, skip rope
Double under | other bodyweight | du
High knees | none
Butt kick | none | butt kicker
Marching in place | none timed | march, marching
A-skip | none
Lateral shuffle | none
Carioca | none
Fast feet | none timed
Agility ladder | other timed | ladder drill`,
  },
  {
    pattern: 'conditioning',
    joints: ['knee', 'shoulder', 'wrist'],
    rows: `
Burpee | none
Mountain climber | none
Burpee broad jump | none
Squat thrust | none | sprawl, up down
Frogger | none
Rope slam | other bodyweight`,
  },
  {
    pattern: 'mobility',
    joints: [],
    rows: `
Cat cow | none | cat camel
World's greatest stretch | none
90/90 hip switch | none | 90 90, hip switch
90/90 hip lift | none
Thread the needle | none
Open book | none
Thoracic rotation | none | t spine rotation
Thoracic extension | none
Shoulder dislocate | band | dislocate, pass through, shoulder dislocation
Arm circle | none
Arm swing | none
Hip circle | none
Wrist circle | none
Shoulder circle | none
Hip opener | none
Spinal twist | none
Knee hug | none
Ankle circle | none
Ankle rock | none | knee to wall
Leg swing | none
Shoulder roll | none
Neck roll | none
Torso twist | none | trunk rotation, trunk twist
Pendulum swing | none | pendulum exercise, shoulder pendulum
Nerve glide | none | nerve floss
Sun salutation | none
Scorpion | none
Foam rolling | other timed | foam roll, foam roller
Yoga | none timed
Pilates | none timed
Mobility | none timed | mobility work, mobility flow`,
  },
  {
    pattern: 'stretch',
    joints: [],
    rows: `
Stretching | none timed | stretch
Hamstring stretch | none timed
Hip flexor stretch | none timed
Quad stretch | none timed
Calf stretch | none timed
Couch stretch | none timed
Pigeon stretch | none timed | pigeon, pigeon pose
Figure 4 stretch | none timed | piriformis stretch, figure 4
90/90 stretch | none timed
Butterfly stretch | none timed
Frog stretch | none timed
Pancake stretch | none timed
Chest stretch | none timed | doorway stretch, pec stretch
Lat stretch | none timed
Child's pose | none timed
Downward dog | none timed | down dog, downward facing dog
Cobra | none timed | cobra pose, cobra stretch
Forward fold | none timed
Knee to chest | none timed`,
  },
  {
    pattern: 'balance',
    joints: ['ankle'],
    rows: `
Single leg balance | none timed | single leg stand, single leg stance
Tandem stance | none timed
Heel to toe walk | none | tandem walk`,
  },
];
