export default function HealthTab() {
  return null;
}
