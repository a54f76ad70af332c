import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AlertRegion from './AlertRegion';
import AppText from './AppText';
import Touchable from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
const HEADER_CLEARANCE = 64;

/** Shows below the header, where neither the keyboard nor a screen's main action is. */
export default function Toast({ toast, onDismiss }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { text, action } = toast;

  useEffect(() => {
    const timer = setTimeout(onDismiss, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  function handleAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <View style={[styles.position, { top: insets.top + HEADER_CLEARANCE }]}>
      <AlertRegion spokenText={text} style={styles.toast}>
        <AppText variant="small" tone="background" style={styles.text}>
          {text}
        </AppText>
        {action && (
          <Touchable onPress={handleAction} style={styles.action}>
            <AppText variant="label" tone="background" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </AlertRegion>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  position: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: SIZES.form,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, paddingVertical: SPACING.sm, pointerEvents: 'none' },
  action: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
}));
