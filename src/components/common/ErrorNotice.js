import { describeError } from '../../utils/errors';
import AlertRegion from './AlertRegion';
import Button from './Button';
import Notice from './Notice';

/** Shows and announces `error`. Renders nothing without one. */
export default function ErrorNotice({ error, onRetry }) {
  if (!error) return null;
  const { message, detail } = describeError(error);
  return (
    <AlertRegion spokenText={[message, detail].filter(Boolean).join('. ')}>
      <Notice tone="danger" title={message} detail={detail}>
        {onRetry && <Button label="Try again" tone="danger" isCompact onPress={onRetry} />}
      </Notice>
    </AlertRegion>
  );
}
