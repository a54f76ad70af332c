import { formatDate } from '@chalkpost/domain/dates';
import Row from '../common/Row';
import Tag from '../common/Tag';
import StatusTag from './StatusTag';

/** `children` are further tags. */
export default function ClientTags({ client, children }) {
  const { status, isCheckInWaiting, imminentEndDate } = client;
  return (
    <Row gap="xs" wrap>
      <StatusTag status={status} />
      {children}
      {isCheckInWaiting && <Tag label="Check-in waiting" icon="clipboard" />}
      {imminentEndDate && (
        <Tag label={`Program ends ${formatDate(imminentEndDate)}`} icon="flag" tone="warning" />
      )}
    </Row>
  );
}
