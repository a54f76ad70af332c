export default function ResumeWorkoutBar() {
  return null;
}
