import { formatModifiers, formatPrescription } from '@chalkpost/domain/format';
import { getDisplayUnit } from '@chalkpost/domain/units';
import { attachUnits } from '../../utils/text';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Row from '../common/Row';
import Tag from '../common/Tag';

export default function SlotSummary({ slot, preferredUnit }) {
  const unit = getDisplayUnit(preferredUnit, slot.loadUnit);
  const details = [formatModifiers(slot).join(' · '), slot.notes].filter(Boolean).join('\n');
  return (
    <Column gap="xs">
      <Row wrap>
        <AppText variant="strong">{slot.name}</AppText>
        {slot.group ? <Tag label={`Superset ${slot.group}`} icon="link" /> : null}
        {slot.demoUrl ? <Tag label="Has demo" icon="videocam-outline" tone="secondary" /> : null}
      </Row>
      <AppText variant="small">{attachUnits(formatPrescription(slot, unit).join('\n'))}</AppText>
      {details ? (
        <AppText variant="small" tone="secondary">
          {details}
        </AppText>
      ) : null}
    </Column>
  );
}
