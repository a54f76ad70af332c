export const CORE_GROUPS = [
  {
    pattern: 'core-stability',
    joints: [],
    rows: `
Dead bug | none
Bird dog | none
Pallof press | cable | pallof, anti rotation press
Hollow hold | none timed | hollow body hold, hollow body, dish hold
Hollow rock | none | hollow body rock
McGill curl-up | none | curl up
Pelvic tilt | none
Kegel | none | pelvic floor squeeze
Stomach vacuum | none timed | vacuum
Boat pose | none timed | boat hold, v sit, v hold`,
  },
  {
    pattern: 'core-stability',
    joints: ['shoulder'],
    rows: `
Plank | none timed | front plank, forearm plank, plank hold, elbow plank, planking
Side plank | none timed | side bridge, side plank hold
RKC plank | none timed
Weighted plank | plate timed
Plank hip dip | none | hip dip
Body saw | none
Stir the pot | ball bodyweight`,
  },
  {
    pattern: 'core-stability',
    joints: ['shoulder', 'wrist'],
    rows: `
High plank | none timed | straight arm plank
Reverse plank | none timed
Bear hold | none timed | bear plank
Shoulder tap | none | plank shoulder tap, plank tap
Up-down plank | none | plank up, commando, plank to push up
Plank jack | none
Ab wheel rollout | other bodyweight | ab wheel, rollout, ab rollout, ab roller
L-sit | none timed | l sit hold
Bear crawl | none
Inchworm | none | walkout`,
  },
  {
    pattern: 'core-flexion',
    joints: ['back', 'hip'],
    rows: `
Crunch | none | ab crunch, abdominal crunch
Sit-up | none | abmat sit up
Leg raise | none | lying leg raise, leg lift, leg lower
Cable crunch | cable | rope crunch, kneeling cable crunch
Machine crunch | machine | ab machine, ab crunch machine
Reverse crunch | none
Bicycle crunch | none | bicycle, bicycle kick
Oblique crunch | none | side crunch
Decline sit-up | none | decline crunch
GHD sit-up | machine bodyweight
Hanging leg raise | bar | hlr
Hanging knee raise | bar | knee raise, captain chair
Toes to bar | bar | t2b, ttb
Knees to elbows | bar | k2e
Garhammer raise | bar
V-up | none | jackknife
Tuck-up | none | knee tuck
Toe touch | none
Toe tap | none
Heel tap | none | heel touch, ankle tap
Flutter kick | none
Scissor kick | none | scissor
Dragon flag | none`,
  },
  {
    pattern: 'core-rotation',
    joints: ['back'],
    rows: `
Russian twist | none
Oblique twist | none
Medicine ball twist | ball
Cable woodchop | cable | woodchop, woodchopper, cable chop
Cable lift | cable
Landmine rotation | barbell | landmine twist, landmine 180
Torso rotation | machine | rotary torso
Side bend | dumbbell
Windmill | kettlebell
Windshield wiper | none | windscreen wiper`,
  },
];
