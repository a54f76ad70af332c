import { StyleSheet } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import TextField from '../common/TextField';

const PLACEHOLDER = `Paste or type a program the way you'd text it, or tap + to read a photo or a file.

Mon: Squat 3x5 100kg, Plank 3x45s
Tue rest`;

export default function ProgramTextBox(inputProps) {
  return (
    <TextField
      label="Program text"
      isLabelHidden
      multiline
      autoCorrect={false}
      placeholder={PLACEHOLDER}
      style={styles.field}
      inputStyle={styles.input}
      contentStyle={styles.content}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // With a definite height the text scrolls inside the box, and the caret stays in view.
  field: { flexGrow: 1, height: 140 },
  input: { flex: 1 },
  content: {
    flex: 1,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    lineHeight: TYPOGRAPHY.body.lineHeight,
  },
});
