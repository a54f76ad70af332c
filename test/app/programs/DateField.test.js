import { toDateString } from '@chalkpost/domain/dates';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateField from '../../../src/components/program/DateField';
import { PALETTES } from '../../../src/constants/theme';
import { ThemeContext } from '../../../src/context/ThemeContext';

jest.mock('../../../src/components/common/Icon', () => () => null);

/** Each returns the picker's `shownDate`, and `pickDate(dateObject)`. */
const openPicker = Platform.select({
  ios() {
    const picker = screen.getByLabelText('Start date');
    return {
      shownDate: new Date(picker.props.date),
      pickDate: (dateObject) =>
        fireEvent(picker, 'change', { nativeEvent: { timestamp: dateObject.getTime() } }),
    };
  },
  android() {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
    fireEvent.press(screen.getByRole('button', { name: /Start date/ }));
    const [{ value, onValueChange }] = open.mock.lastCall;
    return { shownDate: value, pickDate: (dateObject) => onValueChange({}, dateObject) };
  },
});

function renderField(onChange) {
  render(
    <ThemeContext value={{ colors: PALETTES.dark, isDark: true }}>
      <DateField
        label="Start date"
        value="2027-01-08"
        minDate="2026-01-08"
        maxDate="2028-01-08"
        onChange={onChange}
      />
    </ThemeContext>,
  );
}

test('the picker opens on the current date', () => {
  renderField(jest.fn());
  expect(toDateString(openPicker().shownDate)).toBe('2027-01-08');
});

test('a time late in the day is reported as its local date', () => {
  const onChange = jest.fn();
  renderField(onChange);
  openPicker().pickDate(new Date(2027, 0, 11, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-01-11');
});
