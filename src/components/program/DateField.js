import { formatDate, toDateObject, toDateString } from '@chalkpost/domain/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import ListRow from '../common/ListRow';

/** The platform's date picker. All dates are `YYYY-MM-DD` strings. */
export default function DateField({ label, value, minDate, maxDate, onChange }) {
  const { colors, isDark } = useTheme();
  const pickerProps = {
    mode: 'date',
    value: toDateObject(value),
    minimumDate: toDateObject(minDate),
    maximumDate: toDateObject(maxDate),
    onValueChange: (_event, dateObject) => onChange(toDateString(dateObject)),
  };

  if (Platform.OS === 'android') {
    return (
      <ListRow
        icon="calendar-outline"
        title={label}
        subtitle={formatDate(value, 'EEEE d MMMM yyyy')}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }

  const picker = (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.primary}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
  return <ListRow icon="calendar-outline" title={label} trailing={picker} />;
}
