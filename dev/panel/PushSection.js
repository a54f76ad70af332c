export default function PushSection() {
  return null;
}
