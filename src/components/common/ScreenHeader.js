import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';
import ScreenTitle from './ScreenTitle';

export default function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
  maxWidth = SIZES.content,
}) {
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.header, { maxWidth, paddingTop: insets.top + SPACING.sm }]}>
      <Row style={styles.side}>
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
      </Row>
      <View style={styles.titles}>
        {title ? (
          <ScreenTitle variant="heading" align="center" numberOfLines={2}>
            {title}
          </ScreenTitle>
        ) : null}
        {subtitle ? (
          <AppText
            variant="caption"
            tone="secondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <Row justify="flex-end" style={styles.side}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    alignSelf: 'center',
    width: '100%',
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  side: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  titles: { flex: 1 },
});
