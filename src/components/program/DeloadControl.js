import { getDeloadPercent } from '@chalkpost/domain/deload';
import { DEFAULT_DELOAD_FACTOR } from '@chalkpost/domain/limits';
import { deloadFactorSchema } from '@chalkpost/domain/schemas/fields';
import { useAnnouncer } from '../../context/ToastContext';
import AppText from '../common/AppText';
import Column from '../common/Column';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import SwitchRow from '../common/SwitchRow';

const PERCENT_STEP = 5;

export default function DeloadControl({ week, onChange }) {
  const announce = useAnnouncer();
  const deloadFactor = week.deloadFactor ?? DEFAULT_DELOAD_FACTOR;
  const percent = getDeloadPercent(deloadFactor);

  function getStepProps(nextPercent) {
    return {
      disabled: !deloadFactorSchema.safeParse(nextPercent / 100).success,
      onPress() {
        onChange({ isDeload: true, deloadFactor: nextPercent / 100 });
        announce(`${nextPercent}% of normal`);
      },
    };
  }

  return (
    <Column>
      <SwitchRow
        title="Deload week"
        icon="trending-down"
        tone="info"
        value={Boolean(week.isDeload)}
        onValueChange={(isDeload) => onChange({ isDeload, deloadFactor })}
      />
      {week.isDeload && (
        <>
          <Row justify="space-between">
            <IconButton
              icon="remove"
              label="Lighter deload"
              {...getStepProps(percent - PERCENT_STEP)}
            />
            <AppText variant="heading" align="center">
              {percent}% of normal
            </AppText>
            <IconButton
              icon="add"
              label="Heavier deload"
              {...getStepProps(percent + PERCENT_STEP)}
            />
          </Row>
          <AppText variant="small" tone="secondary">
            Loads drop to {percent}% of what each client last lifted. Bodyweight and timed exercises
            get fewer sets.
          </AppText>
        </>
      )}
    </Column>
  );
}
