import { addDays, formatDate, getWeekStart } from '@chalkpost/domain/dates';
import ChipGroup from '../common/ChipGroup';

export default function StartDateChips({ value, today, ...groupProps }) {
  const weekStart = getWeekStart(today);
  const options = [
    { value: today, label: 'Today' },
    weekStart !== today && { value: weekStart, label: 'This Monday' },
    { value: addDays(weekStart, 7), label: 'Next Monday' },
  ].filter(Boolean);
  if (!options.some((option) => option.value === value)) {
    options.push({ value, label: formatDate(value) });
  }
  return <ChipGroup label="Starts" options={options} value={value} {...groupProps} />;
}
