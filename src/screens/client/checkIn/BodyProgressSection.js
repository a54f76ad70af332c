export default function BodyProgressSection() {
  return null;
}
