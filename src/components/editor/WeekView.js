import { addWeek } from '@chalkpost/domain/editing/weeks';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { useIsWide } from '../../context/ThemeContext';
import Button from '../common/Button';
import ColumnPair from '../common/ColumnPair';
import { getContentStyle } from '../common/Screen';
import DayCard from './DayCard';
import ProgramHeading from '../program/ProgramHeading';
import WeekCard from './WeekCard';
import WeekTabs from './WeekTabs';

/** From this window width three day cards fit beside the sidebar. */
const THREE_COLUMN_WIDTH = 1200;

/** One week of a program, below its overview and `children`. Wide screens show days side by side. */
export default function WeekView({ children, ...editorProps }) {
  const { program, week, weekIndex, createId, onEdit, onOpen, onSelectWeek } = editorProps;
  const isWide = useIsWide();
  const { width } = useWindowDimensions();

  function handleAddWeek() {
    const newIndex = program.weeks.length;
    onEdit(addWeek(program, createId), `Week ${newIndex + 1} added`, newIndex);
  }

  const header = (
    <ColumnPair aside={week && <WeekCard {...editorProps} />}>
      <ProgramHeading
        program={program}
        notes={program.notes}
        onPressEdit={() => onOpen('details')}
      />
      {children}
      <WeekTabs
        weeks={program.weeks}
        selectedIndex={weekIndex}
        onSelect={onSelectWeek}
        onAdd={handleAddWeek}
      />
    </ColumnPair>
  );
  const footer = week && (
    <Button label="Add day" icon="add" variant="tonal" onPress={() => onOpen('day')} />
  );

  if (!isWide) {
    return (
      <FlatList
        data={week?.days}
        renderItem={({ item }) => <DayCard day={item} {...editorProps} />}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={getContentStyle()}
      />
    );
  }

  // A FlatList with columns would remount a day that moves to another row, and lose its focus.
  const hasThreeColumns = width >= THREE_COLUMN_WIDTH && week?.days.length > 2;
  const cellStyle = [styles.cell, { width: hasThreeColumns ? '33.33%' : '50%' }];
  return (
    <ScrollView contentContainerStyle={getContentStyle(SIZES.wideContent)}>
      {header}
      <View style={styles.grid}>
        {week?.days.map((day) => (
          <View key={day.id} style={cellStyle}>
            <DayCard day={day} {...editorProps} />
          </View>
        ))}
        <View style={cellStyle}>{footer}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.sm },
  cell: { padding: SPACING.sm },
});
