import AlertRegion from './AlertRegion';
import AppText from './AppText';

export default function FieldError({ message }) {
  if (!message) return null;
  return (
    <AlertRegion spokenText={message}>
      <AppText variant="small" tone="danger">
        {message}
      </AppText>
    </AlertRegion>
  );
}
