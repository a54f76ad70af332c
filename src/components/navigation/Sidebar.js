import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Logo from '../common/Logo';
import Row from '../common/Row';
import NavigationItem from './NavigationItem';

export default function Sidebar({ tabs, selectedName, onSelect }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.sidebar, { paddingTop: insets.top + SPACING.md }]}>
      <Row style={styles.brand}>
        <Logo size={36} />
        <AppText variant="heading">Chalkpost</AppText>
      </Row>
      <Column gap="xs" role="tablist" aria-label="Main">
        {tabs.map((tab) => (
          <NavigationItem
            key={tab.name}
            isInSidebar
            tab={tab}
            isSelected={tab.name === selectedName}
            onSelect={onSelect}
          />
        ))}
      </Column>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  sidebar: {
    width: SIZES.sidebar,
    gap: SPACING.lg,
    padding: SPACING.md,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  brand: { paddingHorizontal: SPACING.sm },
}));
