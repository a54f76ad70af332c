import { stepWeekLoads } from '@chalkpost/domain/editing/repeatWeek';
import { formatCount } from '@chalkpost/domain/format';
import { listSlots } from '@chalkpost/domain/programs';
import { formatLoad, getDisplayUnit } from '@chalkpost/domain/units';
import Notice from '../common/Notice';

const EXAMPLE_COUNT = 3;

/** Shows the first loads of `week` beside those of its last copy. `options` are repeatWeek's. */
export default function RepeatPreview({ week, weekIndex, options, preferredUnit }) {
  const { repeatCount, stepKg, unit } = options;
  const lastSlots = listSlots({ weeks: [stepWeekLoads(week, stepKg * repeatCount, unit)] });
  const changes = listSlots({ weeks: [week] }).flatMap(({ name, loadKg, loadUnit }, index) => {
    const formatSlotLoad = (kilograms) =>
      formatLoad(kilograms, getDisplayUnit(preferredUnit, loadUnit));
    const lastLoadKg = lastSlots[index].loadKg;
    return lastLoadKg === loadKg
      ? []
      : [`${name}: ${formatSlotLoad(loadKg)} to ${formatSlotLoad(lastLoadKg)}`];
  });
  if (changes.length === 0) return null;

  const lines = changes.slice(0, EXAMPLE_COUNT);
  const hiddenCount = changes.length - lines.length;
  if (hiddenCount > 0) lines.push(`and ${formatCount(hiddenCount, 'more exercise')}`);
  return (
    <Notice
      icon={stepKg > 0 ? 'trending-up' : 'trending-down'}
      title={`By week ${weekIndex + 1 + repeatCount}`}
      detail={lines.join('\n')}
    />
  );
}
