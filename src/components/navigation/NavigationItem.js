import { View } from 'react-native';
import { getTint, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from '../common/AppText';
import CountBadge from '../common/CountBadge';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** One destination of the tab bar or, with `isInSidebar`, of the sidebar. */
export default function NavigationItem({ tab, isSelected, isInSidebar = false, onSelect }) {
  const styles = useStyles();
  const { name, title, icon, unreadCount } = tab;
  const tone = isSelected ? 'primary' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount ? `${title}, ${unreadCount} unread` : title}
      onPress={() => onSelect(name)}
      style={isInSidebar ? [styles.sidebarItem, isSelected && styles.selected] : styles.barItem}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
      <AppText
        variant={isInSidebar ? 'strong' : 'caption'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {title}
      </AppText>
      <View style={isInSidebar ? styles.sidebarBadge : styles.barBadge}>
        <CountBadge count={unreadCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  barItem: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  barBadge: { position: 'absolute', top: 2, left: '55%' },
  sidebarItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: getTint(colors.primary) },
  sidebarBadge: { marginLeft: 'auto' },
}));
