import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import ListRow from './ListRow';

/** A ListRow that is one switch, so that the whole row is the touch target. */
export default function SwitchRow({ value, onValueChange, ...rowProps }) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, value && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={indicator}
      {...rowProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.fill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.onGradient },
}));
