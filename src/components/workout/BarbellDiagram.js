import { PLATE_WEIGHTS } from '@chalkpost/domain/workout/plates';
import { View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import AppText from '../common/AppText';

const PLATE_TONES = ['danger', 'info', 'warning', 'success', 'text', 'primary', 'secondary'];
const MAX_PLATE_HEIGHT = 128;
const PLATE_HEIGHT_STEP = 14;

/** One side of a loaded bar. It is decorative: the sheet lists the plates in words. */
export default function BarbellDiagram({ plates, unit }) {
  const styles = useStyles();
  const { colors } = useTheme();

  function renderPlate(weight, index) {
    const sizeIndex = PLATE_WEIGHTS[unit].indexOf(weight);
    const height = MAX_PLATE_HEIGHT - sizeIndex * PLATE_HEIGHT_STEP;
    return (
      <View
        key={index}
        style={[styles.plate, { height, backgroundColor: colors[PLATE_TONES[sizeIndex]] }]}
      >
        <AppText variant="caption" tone="background" align="center" allowFontScaling={false}>
          {weight}
        </AppText>
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.diagram}>
      <View style={styles.bar} />
      <View style={styles.collar} />
      {plates.map(renderPlate)}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  diagram: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    height: MAX_PLATE_HEIGHT,
  },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 14,
    borderRadius: SPACING.xs,
    backgroundColor: colors.outline,
  },
  collar: { width: 12, height: 36, borderRadius: SPACING.xs, backgroundColor: colors.outline },
  plate: { flexShrink: 1, justifyContent: 'center', width: 34, borderRadius: 6 },
}));
