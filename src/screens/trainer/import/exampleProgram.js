/** One line is vague on purpose, so that a new trainer sees how Review asks. */
export const EXAMPLE_PROGRAM = `Strength starter

Mon - Lower
Squat 3x5 100kg, rest 3 min
RDL 3x8-10 70kg
keep the bar close on the way down
Plank 3x45s

Wed - Upper
Bench press 4x6 @ RPE 8
A1 Pull-ups 3xAMRAP
A2 Dips 3x10
that shoulder thing I showed you

Sat off`;
