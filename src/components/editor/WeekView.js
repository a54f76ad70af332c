import { addWeek } from '@chalkpost/domain/editing/weeks';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { useIsWide } from '../../context/ThemeContext';
import Button from '../common/Button';
import Column from '../common/Column';
import { getContentStyle } from '../common/Screen';
import DayCard from './DayCard';
import ProgramHeading from '../program/ProgramHeading';
import WeekCard from './WeekCard';
import WeekTabs from './WeekTabs';

/** One week of a program. On a wide screen it stands beside the overview and `children`. */
export default function WeekView({ children, ...editorProps }) {
  const { program, week, weekIndex, createId, onEdit, onOpen, onSelectWeek } = editorProps;
  const isWide = useIsWide();

  function handleAddWeek() {
    const newIndex = program.weeks.length;
    onEdit(addWeek(program, createId), `Week ${newIndex + 1} added`, newIndex);
  }

  const overview = (
    <Column gap="md">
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
    </Column>
  );

  return (
    <View style={styles.layout}>
      {isWide && (
        <ScrollView style={styles.overview} contentContainerStyle={styles.overviewContent}>
          {overview}
        </ScrollView>
      )}
      <FlatList
        data={week?.days}
        renderItem={({ item }) => <DayCard day={item} {...editorProps} />}
        ListHeaderComponent={
          <Column gap="md">
            {!isWide && overview}
            {week && <WeekCard {...editorProps} />}
          </Column>
        }
        ListFooterComponent={
          week && (
            <Button label="Add day" icon="add" variant="tonal" onPress={() => onOpen('day')} />
          )
        }
        contentContainerStyle={getContentStyle()}
        style={styles.days}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layout: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.wideContent,
  },
  overview: { flexGrow: 2, flexBasis: 0 },
  overviewContent: { padding: SPACING.md },
  days: { flexGrow: 3, flexBasis: 0 },
});
