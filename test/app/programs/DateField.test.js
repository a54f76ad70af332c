import { toDateString } from '@chalkpost/domain/dates';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateField from '../../../src/components/program/DateField';
import { PALETTES } from '../../../src/constants/theme';
import { ThemeContext } from '../../../src/context/ThemeContext';

jest.mock('../../../src/components/common/Icon', () => () => null);

afterEach(() => jest.restoreAllMocks());

const LATE_EVENING = new Date(2027, 0, 11, 23, 30);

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

test('the iOS picker shows the current date', () => {
  renderField(jest.fn());
  const { date } = screen.getByLabelText('Start date').props;
  expect(toDateString(new Date(date))).toBe('2027-01-08');
});

test('the iOS picker reports the local date', () => {
  const onChange = jest.fn();
  renderField(onChange);
  const nativeEvent = { timestamp: LATE_EVENING.getTime() };
  fireEvent(screen.getByLabelText('Start date'), 'change', { nativeEvent });
  expect(onChange).toHaveBeenCalledWith('2027-01-11');
});

test('the Android dialog reports the local date', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, LATE_EVENING));
  const onChange = jest.fn();
  renderField(onChange);
  fireEvent.press(screen.getByRole('button', { name: /Start date/ }));
  expect(onChange).toHaveBeenCalledWith('2027-01-11');
});
