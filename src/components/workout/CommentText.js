import NoteText from './NoteText';

export default function CommentText({ comment }) {
  return <NoteText text={comment && `“${comment}”`} icon="chatbubble-ellipses" tone="primary" />;
}
