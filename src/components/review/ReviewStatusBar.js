import { formatCount } from '@chalkpost/domain/format';
import { StyleSheet } from 'react-native';
import { getTint, MAX_BAR_FONT_SCALE, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import AlertRegion from '../common/AlertRegion';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Row from '../common/Row';

export default function ReviewStatusBar({ readCount, uncheckedCount, onNext }) {
  const { colors } = useTheme();
  const isComplete = uncheckedCount === 0;
  const tone = isComplete ? 'success' : 'warning';
  const text = `${formatCount(readCount, 'line')} read · ${uncheckedCount || 'nothing'} to check`;
  return (
    <Row style={[styles.bar, { backgroundColor: getTint(colors[tone]) }]}>
      <Icon name={isComplete ? 'checkmark-circle' : 'warning'} tone={tone} />
      <AlertRegion role="status" spokenText={text} style={styles.text}>
        <AppText variant="label" tone={tone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {text}
        </AppText>
      </AlertRegion>
      {!isComplete && (
        <Button
          label="Next"
          aria-label="Next line to check"
          icon="arrow-down"
          variant="text"
          tone={tone}
          isCompact
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={onNext}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: SIZES.touchTarget, paddingLeft: SPACING.md, borderRadius: RADIUS.control },
  text: { flex: 1, paddingRight: SPACING.xs },
});
