import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from './AppText';
import CountBadge from './CountBadge';
import OptionScroller from './OptionScroller';
import Row from './Row';
import Touchable from './Touchable';

/** Underlined tabs below a screen's header. Each of `tabs` is `{ value, label, badgeCount }`. */
export default function SectionTabs({ label, tabs, value, onChange }) {
  const styles = useStyles();

  function renderTab(tab, selectedRef) {
    const isSelected = tab.value === value;
    return (
      <Touchable
        key={tab.value}
        ref={isSelected ? selectedRef : undefined}
        role="tab"
        aria-selected={isSelected}
        aria-label={tab.badgeCount ? `${tab.label}, ${tab.badgeCount} new` : undefined}
        onPress={() => onChange(tab.value)}
        style={[styles.tab, isSelected && styles.selectedTab]}
      >
        <AppText
          variant="label"
          tone={isSelected ? 'primary' : 'secondary'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {tab.label}
        </AppText>
        <CountBadge count={tab.badgeCount} />
      </Touchable>
    );
  }

  return (
    <View style={styles.bar}>
      <OptionScroller style={styles.scroller}>
        {(selectedRef) => (
          <Row role="tablist" aria-label={label} gap="none" align="stretch" style={styles.row}>
            {tabs.map((tab) => renderTab(tab, selectedRef))}
          </Row>
        )}
      </OptionScroller>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.border },
  scroller: { alignSelf: 'center', width: '100%', maxWidth: SIZES.content },
  row: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  selectedTab: { borderColor: colors.fill },
}));
