import { ConnectionError } from '../../utils/errors';
import Button from '../common/Button';
import Column from '../common/Column';
import ErrorNotice from '../common/ErrorNotice';

/** `failure` is `{ error, unreadSources }`, where the first source is the one that failed. */
export default function ReadingFailureNotice({ failure, onRetry, onSkip }) {
  const { error, unreadSources } = failure;
  return (
    <Column>
      <ErrorNotice error={error} onRetry={error instanceof ConnectionError ? onRetry : null} />
      {unreadSources.length > 1 && (
        <Button
          label={`Skip ${unreadSources[0].name}`}
          variant="tonal"
          isCompact
          onPress={onSkip}
        />
      )}
    </Column>
  );
}
