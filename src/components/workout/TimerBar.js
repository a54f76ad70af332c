import { formatClock } from '@chalkpost/domain/workout/timer';
import { StyleSheet } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../constants/theme';
import AppText from '../common/AppText';
import Column from '../common/Column';
import FractionBar from '../common/FractionBar';
import Row from '../common/Row';

/** Has the same height while idle, so that starting it moves no row. `children` are its actions. */
export default function TimerBar({ label, seconds, fraction = 0, children }) {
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
      <FractionBar fraction={fraction} />
    </Column>
  );
}

const styles = StyleSheet.create({
  clock: { fontVariant: ['tabular-nums'] },
});
