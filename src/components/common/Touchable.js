import { Platform, Pressable, StyleSheet } from 'react-native';
import { moveFocusInGroup } from './focus';

/** The base of every custom control: a role, a pressed state and keyboard activation. */
export default function Touchable({
  role = 'button',
  disabled,
  isDimmed = disabled,
  onPress,
  style,
  ...pressableProps
}) {
  function handleKeyDown(event) {
    moveFocusInGroup(event);
    // react-native-web handles Space only for the button role.
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress(event);
  }

  return (
    <Pressable
      // iOS has no tab trait, so VoiceOver would read a tab as plain text.
      role={Platform.OS === 'ios' && role === 'tab' ? 'button' : role}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={handleKeyDown}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.dimmed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  dimmed: { opacity: 0.4 },
});
