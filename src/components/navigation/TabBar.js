import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../context/ThemeContext';
import NavigationItem from './NavigationItem';

export default function TabBar({ tabs, selectedName, onSelect }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
    >
      {tabs.map((tab) => (
        <NavigationItem
          key={tab.name}
          tab={tab}
          isSelected={tab.name === selectedName}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
