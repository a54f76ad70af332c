import { useState } from 'react';
import { RADIUS, SIZES } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** `onPress` gets a callback for when the set is stored, which is a frame before `isLogged`. */
export default function SetCheckbox({ label, isLogged, onPress }) {
  const styles = useStyles();
  const [isNewlyLogged, setIsNewlyLogged] = useState(false);
  if (isLogged && isNewlyLogged) setIsNewlyLogged(false);
  const isChecked = isLogged || isNewlyLogged;

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress(() => setIsNewlyLogged(true))}
      style={[styles.box, isChecked && styles.checked]}
    >
      <Icon
        name={isChecked ? 'checkmark-sharp' : 'ellipse-outline'}
        size={26}
        tone={isChecked ? 'onFill' : 'primary'}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: SIZES.button,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.fill,
  },
  checked: { borderColor: colors.success, backgroundColor: colors.success },
}));
