export default function PhotosTab() {
  return null;
}
