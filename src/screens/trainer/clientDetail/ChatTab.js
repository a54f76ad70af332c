export default function ChatTab() {
  return null;
}
