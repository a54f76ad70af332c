import { Pressable, StyleSheet } from 'react-native';

/** The base of every custom control: a role, a pressed state and keyboard activation. */
export default function Touchable({ role = 'button', style, ...pressableProps }) {
  const { disabled, onPress } = pressableProps;

  // react-native-web handles Space only for the button role.
  function handleKeyDown(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      onKeyDown={handleKeyDown}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
