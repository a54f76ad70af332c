import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE, RADIUS } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from './AppText';

/** Renders nothing for a count of zero. The enclosing control says what is counted. */
export default function CountBadge({ count }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={styles.badge}>
      <AppText
        variant="caption"
        tone="onFill"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
}));
