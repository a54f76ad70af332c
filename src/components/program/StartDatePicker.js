import { addDays } from '@chalkpost/domain/dates';
import Column from '../common/Column';
import DateField from './DateField';
import StartDateChips from './StartDateChips';

const MAX_OFFSET_DAYS = 365;

export default function StartDatePicker({ value, today, followOnDate, onChange }) {
  return (
    <Column>
      <StartDateChips value={value} today={today} followOnDate={followOnDate} onChange={onChange} />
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
