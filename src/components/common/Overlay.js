import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { KeyboardAvoidingView } from './keyboardViews';

/** A modal panel. Escape, Android's back button and a tap outside it call `onClose`. */
export default function Overlay({ label, isCentered, maxWidth, onClose, children, ...modalProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isMotionReduced } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      {...modalProps}
    >
      <View
        style={styles.backdrop}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.position,
          isCentered && styles.centeredPosition,
          { paddingTop: insets.top + SPACING.lg },
        ]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { maxWidth },
            isCentered ? styles.centeredPanel : { paddingBottom: insets.bottom },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  position: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centeredPosition: { justifyContent: 'center', paddingHorizontal: SPACING.md },
  panel: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  centeredPanel: { borderRadius: RADIUS.sheet, marginBottom: SPACING.lg },
}));
