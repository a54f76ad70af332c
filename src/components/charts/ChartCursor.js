import { useState } from 'react';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from '../common/AppText';

const DOT_SIZE = 12;

function findNearestPosition(positions, x) {
  return positions.reduce((nearest, position) =>
    Math.abs(position.x - x) < Math.abs(nearest.x - x) ? position : nearest,
  );
}

/** Covers a chart, and labels the one of `positions` nearest to a touch with `describePoint`. */
export default function ChartCursor({ positions, width, height, describePoint }) {
  const styles = useStyles();
  const [touchX, setTouchX] = useState(null);
  const handleTouch = ({ nativeEvent }) => setTouchX(nativeEvent.locationX);

  function renderCursor({ x, y, point }) {
    const isOnLeft = x < width / 2;
    const labelPosition = {
      [isOnLeft ? 'left' : 'right']: (isOnLeft ? x : width - x) + SPACING.sm,
      [y < height / 2 ? 'bottom' : 'top']: SPACING.md,
    };
    return (
      <View style={styles.cursor}>
        <View style={[styles.line, { left: x }]} />
        <View style={[styles.dot, { left: x - DOT_SIZE / 2, top: y - DOT_SIZE / 2 }]} />
        <View style={[styles.label, labelPosition]}>
          <AppText variant="caption" tone="background" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {describePoint(point)}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <View
      testID="chart-cursor"
      onStartShouldSetResponder={() => true}
      onResponderMove={handleTouch}
      onResponderRelease={handleTouch}
      // The enclosing list has taken the touch in order to scroll.
      onResponderTerminate={() => setTouchX(null)}
      style={[styles.touchArea, { height }]}
    >
      {touchX !== null && renderCursor(findNearestPosition(positions, touchX))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchArea: { position: 'absolute', width: '100%', userSelect: 'none' },
  cursor: { flex: 1, pointerEvents: 'none' },
  line: { position: 'absolute', width: 1, height: '100%', backgroundColor: colors.outline },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
  label: {
    position: 'absolute',
    maxWidth: '48%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
  },
}));
