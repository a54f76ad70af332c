import { formatClock } from '@chalkpost/domain/workout/timer';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE, RADIUS } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Row from '../common/Row';

/** Has the same height while idle, so that starting it moves no row. `children` are its actions. */
export default function TimerBar({ label, seconds, fraction = 0, children }) {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Row justify="space-between" wrap>
        <Row accessible role="timer">
          <AppText
            variant="headline"
            tone={fraction > 0 ? 'primary' : 'secondary'}
            style={styles.clock}
          >
            {formatClock(seconds)}
          </AppText>
          <AppText variant="label" tone="secondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {label}
          </AppText>
        </Row>
        <Row gap="xs">{children}</Row>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${100 * fraction}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  clock: { fontVariant: ['tabular-nums'] },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  fill: { height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
