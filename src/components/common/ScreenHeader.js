import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

export default function ScreenHeader({ title, subtitle, onBack, actions }) {
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      <Row style={styles.side}>
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
      </Row>
      <View style={styles.titles}>
        {title ? (
          <AppText variant="heading" align="center" role="heading" numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" tone="secondary" align="center" numberOfLines={1}>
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
  header: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  side: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  titles: { flex: 1 },
});
