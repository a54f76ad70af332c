import { addDays, getWeekStart } from '@chalkpost/domain/dates';
import ChipGroup from '../common/ChipGroup';
import Column from '../common/Column';
import DateField from './DateField';

const MAX_OFFSET_DAYS = 365;

export default function StartDatePicker({ value, today, onChange }) {
  const weekStart = getWeekStart(today);
  const options = [
    { value: today, label: 'Today' },
    weekStart !== today && { value: weekStart, label: 'This Monday' },
    { value: addDays(weekStart, 7), label: 'Next Monday' },
  ].filter(Boolean);
  return (
    <Column>
      <ChipGroup label="Common start dates" options={options} value={value} onChange={onChange} />
      <DateField
        label="Start date"
        value={value}
        minDate={addDays(today, -MAX_OFFSET_DAYS)}
        maxDate={addDays(today, MAX_OFFSET_DAYS)}
        onChange={onChange}
      />
    </Column>
  );
}
