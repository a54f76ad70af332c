export default function HabitsTab() {
  return null;
}
