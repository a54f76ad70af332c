import { STATUS_LABELS } from '@chalkpost/domain/status';
import { STATUS_STYLES } from '../../constants/statusStyles';
import Tag from '../common/Tag';

export default function StatusTag({ status }) {
  return <Tag label={STATUS_LABELS[status]} {...STATUS_STYLES[status]} />;
}
