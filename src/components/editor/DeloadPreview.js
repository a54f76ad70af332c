import { getDeloadSlot } from '@chalkpost/domain/deload';
import { formatPrescription } from '@chalkpost/domain/format';
import { getDisplayUnit } from '@chalkpost/domain/units';
import { memo } from 'react';
import { attachUnits } from '../../utils/text';
import AppText from '../common/AppText';

/** Shows `slot` as a client without history gets it in the deload `week`. */
function DeloadPreview({ slot, week, weeks, preferredUnit }) {
  const unit = getDisplayUnit(preferredUnit, slot.loadUnit);
  const lines = formatPrescription(getDeloadSlot(slot, { week, weeks, unit }), unit);
  return (
    <AppText variant="label" tone="info">
      Deload: {attachUnits(lines.join(', '))}
    </AppText>
  );
}

// getDeloadSlot searches the other weeks, so it must not run each time a sheet opens.
export default memo(DeloadPreview);
