import { formatDate } from '@chalkpost/domain/dates';
import { useState } from 'react';
import { RADIUS, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Column from '../common/Column';
import FieldError from '../common/FieldError';

function describeRange(...dates) {
  const [minText, maxText, valueText] = dates.map((date) => formatDate(date, 'd MMM yyyy'));
  return `Enter a date from ${minText} to ${maxText}. Until then it stays ${valueText}.`;
}

// @react-native-community/datetimepicker has no web implementation.
export default function DateField({ label, value, minDate, maxDate, onChange }) {
  const { colors, isDark } = useTheme();
  // A partly typed date is shown until `value` changes, and is not reported.
  const [invalidInput, setInvalidInput] = useState(null);
  if (invalidInput && invalidInput.lastValue !== value) setInvalidInput(null);

  function handleChange({ target }) {
    setInvalidInput(target.validity.valid ? null : { text: target.value, lastValue: value });
    if (target.validity.valid) onChange(target.value);
  }

  const style = {
    boxSizing: 'border-box',
    minHeight: SIZES.button,
    paddingInline: SPACING.md,
    border: `1px solid ${invalidInput ? colors.danger : colors.outline}`,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    font: `${TYPOGRAPHY.body.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
  };
  return (
    <Column gap="xs">
      <input
        type="date"
        required
        aria-label={label}
        aria-invalid={Boolean(invalidInput)}
        value={invalidInput?.text ?? value}
        min={minDate}
        max={maxDate}
        onChange={handleChange}
        style={style}
      />
      <FieldError message={invalidInput && describeRange(minDate, maxDate, value)} />
    </Column>
  );
}
