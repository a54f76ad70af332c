import { StyleSheet } from 'react-native';
import { useIsWide } from '../../context/ThemeContext';
import ChipGroup from '../common/ChipGroup';
import Column from '../common/Column';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

/** The "Add week" button is shown only with `onAdd`. */
export default function WeekTabs({ weeks, selectedIndex, onSelect, onAdd }) {
  const isWide = useIsWide();
  const options = weeks.map(({ isDeload }, index) => ({
    value: index,
    label: isDeload ? `Week ${index + 1} · Deload` : `Week ${index + 1}`,
  }));
  return (
    <Row align="flex-start">
      <Column flex={isWide ? undefined : 1} style={styles.tabs}>
        <ChipGroup
          role="tablist"
          label="Weeks"
          options={options}
          value={selectedIndex}
          isScrollable={!isWide}
          onChange={onSelect}
        />
      </Column>
      {onAdd && <IconButton icon="add" label="Add week" onPress={onAdd} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { flexShrink: 1 },
});
