import { stepSetInput } from '@chalkpost/domain/workout/setValues';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MAX_FONT_SCALE_BY_VARIANT, TYPOGRAPHY } from '../../constants/theme';
import { useAnnouncer } from '../../context/ToastContext';
import AppText from '../common/AppText';
import Column from '../common/Column';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import TextField from '../common/TextField';

/** The set field `name` of a react-hook-form `control`, between a minus and a plus button. */
export default function StepperField({ control, name, label, unit, onSubmit }) {
  const announce = useAnnouncer();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  function renderStepButton(icon, verb, direction) {
    const nextText = stepSetInput({ field: name, text: value, direction, unit });
    function handlePress() {
      onChange(nextText);
      announce(nextText);
    }
    return (
      <IconButton
        icon={icon}
        label={`${verb} ${label.toLowerCase()}`}
        variant="filled"
        disabled={nextText === null}
        onPress={handlePress}
        style={styles.button}
      />
    );
  }

  return (
    <Column gap="xs">
      <AppText variant="label" tone="secondary" align="center" aria-hidden>
        {label}
      </AppText>
      <Row align="flex-start">
        {renderStepButton('remove', 'Decrease', -1)}
        <TextField
          ref={ref}
          label={label}
          isLabelHidden
          value={value}
          error={error?.message}
          inputMode={name === 'loadKg' || name === 'distanceM' ? 'decimal' : 'numeric'}
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT.title}
          onChangeText={onChange}
          onBlur={onBlur}
          onSubmitEditing={onSubmit}
          style={styles.field}
          contentStyle={styles.input}
        />
        {renderStepButton('add', 'Increase', 1)}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { width: 64, height: 48 },
  field: { flex: 1 },
  input: {
    minWidth: 0,
    textAlign: 'center',
    fontSize: TYPOGRAPHY.title.fontSize,
    fontWeight: TYPOGRAPHY.title.fontWeight,
  },
});
