import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AlertRegion from './AlertRegion';
import AppText from './AppText';
import Touchable from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
const HEADER_BUTTON_CLEARANCE = SPACING.md + SIZES.touchTarget + SPACING.xs;

/** Covers the header's title, so that it hides no control and the keyboard cannot hide it. */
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
    <View style={[styles.position, { top: insets.top + SPACING.xs }]}>
      <AlertRegion spokenText={text} style={styles.toast}>
        <AppText
          variant="small"
          tone="background"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.text}
        >
          {text}
        </AppText>
        {action && (
          <Touchable onPress={handleAction} style={styles.action}>
            <AppText
              variant="label"
              tone="background"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.actionLabel}
            >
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
    left: HEADER_BUTTON_CLEARANCE,
    right: HEADER_BUTTON_CLEARANCE,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    width: '100%',
    maxWidth: SIZES.form,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm, pointerEvents: 'none' },
  action: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
}));
