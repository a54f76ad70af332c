import { View } from 'react-native';
import { getTint, RADIUS } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from './AppText';

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase()).join('');
}

export default function Avatar({ name, size = 44 }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText variant="strong" tone="primary" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: getTint(colors.primary),
  },
}));
