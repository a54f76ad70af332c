export default function ShareSection() {
  return null;
}
