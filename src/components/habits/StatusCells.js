import { View } from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';

/** One cell for each status: filled if 'done', outlined if 'missed' and a dash if 'notDue'. */
export default function StatusCells({ statuses, height = 24 }) {
  const styles = useStyles();
  return (
    <View style={[styles.cells, { height }]}>
      {statuses.map((status, index) => (
        <View key={index} style={[styles.cell, styles[status]]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cells: { flex: 1, flexDirection: 'row', gap: 2 },
  cell: { flex: 1, borderRadius: 4, borderWidth: 1 },
  done: { borderColor: colors.fill, backgroundColor: colors.fill },
  missed: { borderColor: colors.outline },
  notDue: { alignSelf: 'center', height: 2, borderColor: colors.divider },
}));
