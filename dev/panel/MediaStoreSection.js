export default function MediaStoreSection() {
  return null;
}
