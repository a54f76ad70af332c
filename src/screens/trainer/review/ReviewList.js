import { countLinesToCheck } from '@chalkpost/domain/review/flags';
import { findNextFlagRow, getWeekLineRange, listReviewRows } from '@chalkpost/domain/review/rows';
import { countWrittenLines } from '@chalkpost/domain/review/sourceLines';
import { useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import ChipGroup from '../../../components/common/ChipGroup';
import Column from '../../../components/common/Column';
import ReviewRow from '../../../components/review/ReviewRow';
import ReviewStatusBar from '../../../components/review/ReviewStatusBar';
import ProgramHeading from '../../../components/program/ProgramHeading';
import SourcePanel from '../../../components/review/SourcePanel';
import { SIZES, SPACING } from '../../../constants/theme';
import { useIsWide } from '../../../context/ThemeContext';
import { useAnnouncer } from '../../../context/ToastContext';
import { useScrollToRow } from '../../../hooks/import/useScrollToRow';

function listWeekOptions(weeks, rows) {
  return weeks.map((week, weekIndex) => {
    const flags = rows.flatMap((row) =>
      row.flag && row.weekIndex === weekIndex ? [row.flag] : [],
    );
    const suffix = flags.length > 0 ? ` · ${countLinesToCheck(flags)} to check` : '';
    const icon = week.isDeload ? 'trending-down' : null;
    return { value: weekIndex, label: `Week ${weekIndex + 1}${suffix}`, icon };
  });
}

/** The program under review, one week at a time. `rowProps` go to each ReviewRow. */
export default function ReviewList({ program, flags, onRename, ...rowProps }) {
  const isWide = useIsWide();
  const announce = useAnnouncer();
  const [weekIndex, setWeekIndex] = useState(0);
  const visitedFlagIdRef = useRef(null);
  const rows = useMemo(() => listReviewRows({ program, flags }), [program, flags]);
  const weekRows = useMemo(
    () => rows.filter((row) => row.weekIndex === weekIndex),
    [rows, weekIndex],
  );
  const { scrollToRow, listProps } = useScrollToRow(weekRows.length);

  function handleNext() {
    const flagRow = findNextFlagRow(rows, visitedFlagIdRef.current);
    visitedFlagIdRef.current = flagRow.flag.id;
    setWeekIndex(flagRow.weekIndex);
    scrollToRow(rows.filter((row) => row.weekIndex === flagRow.weekIndex).indexOf(flagRow));
    announce(`${flagRow.flag.text}. ${flagRow.flag.reason}`);
  }

  return (
    <View style={styles.layout}>
      {isWide && (
        <SourcePanel
          sourceText={program.sourceText}
          lineRange={getWeekLineRange(program, weekIndex)}
          flags={flags}
        />
      )}
      <View style={styles.program}>
        <Column style={styles.controls}>
          <ReviewStatusBar
            readCount={countWrittenLines(program.sourceText)}
            uncheckedCount={countLinesToCheck(flags)}
            onNext={handleNext}
          />
          {program.weeks.length > 1 && (
            <ChipGroup
              label="Weeks"
              role="tablist"
              isScrollable
              isEdgeToEdge
              options={listWeekOptions(program.weeks, rows)}
              value={weekIndex}
              onChange={setWeekIndex}
            />
          )}
        </Column>
        <FlatList
          key={weekIndex}
          data={weekRows}
          renderItem={({ item: { key, ...row } }) => <ReviewRow {...row} {...rowProps} />}
          ListHeaderComponent={<ProgramHeading program={program} onPressEdit={onRename} />}
          ListHeaderComponentStyle={styles.title}
          contentContainerStyle={styles.rows}
          initialNumToRender={12}
          windowSize={7}
          {...listProps}
        />
      </View>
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
  program: { flex: 3 },
  controls: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  title: { paddingVertical: SPACING.sm },
  rows: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
