export default function CheckInDueCard() {
  return null;
}
