import { addDays, formatDate, getWeekStart } from '@chalkpost/domain/dates';
import ChipGroup from '../common/ChipGroup';

/** `followOnDate` is the day after the recipients' current program ends, or null. */
export default function StartDateChips({ value, today, followOnDate, ...groupProps }) {
  const weekStart = getWeekStart(today);
  const candidates = [
    { value: today, label: 'Today' },
    followOnDate && { value: followOnDate, label: 'After current' },
    { value: addDays(weekStart, 7), label: 'Next Monday' },
    { value: weekStart, label: 'Last Monday' },
    { value, label: formatDate(value) },
  ].filter(Boolean);
  const options = candidates.filter(
    (option) => option === candidates.find((candidate) => candidate.value === option.value),
  );
  return <ChipGroup label="Starts" options={options} value={value} {...groupProps} />;
}
