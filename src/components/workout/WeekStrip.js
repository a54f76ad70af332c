import { addDays, formatDate, getWeekStart, listDates } from '@chalkpost/domain/dates';
import { MARK_STYLES } from '../../constants/statusStyles';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

const REST_STYLE = { label: 'Rest', tone: 'secondary', icon: 'remove' };
const MARK_PRIORITY = ['unfinished', 'upcoming', 'missed', 'done'];
/** The link's summary has the completions of about this many earlier weeks. */
const PAST_WEEK_COUNT = 3;

function getDayStyle(workouts, date) {
  const marks = workouts.filter((workout) => workout.date === date).map(({ mark }) => mark);
  return MARK_STYLES[MARK_PRIORITY.find((mark) => marks.includes(mark))] ?? REST_STYLE;
}

/** The week of `selectedDate`. `workouts` are that week's, each with its `mark`. */
export default function WeekStrip({ workouts, selectedDate, today, onSelect }) {
  const styles = useStyles();
  const dates = listDates(getWeekStart(selectedDate), 7);
  const title = dates.includes(today)
    ? 'This week'
    : `${formatDate(dates[0], 'd MMM')} – ${formatDate(dates[6], 'd MMM')}`;

  function selectWeek(dayOffset) {
    const weekStart = addDays(dates[0], dayOffset);
    onSelect(weekStart === getWeekStart(today) ? today : weekStart);
  }

  function renderDay(date) {
    const { label, tone, icon } = getDayStyle(workouts, date);
    const isSelected = date === selectedDate;
    const getTone = (restingTone) => (isSelected ? 'onFill' : restingTone);
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${formatDate(date, 'EEE d MMMM')}${date === today ? ', today' : ''}: ${label}`}
        onPress={() => onSelect(date)}
        style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
      >
        <AppText variant="caption" tone={getTone('secondary')} maxFontSizeMultiplier={1.3}>
          {formatDate(date, 'EEE')}
        </AppText>
        <AppText variant="heading" tone={getTone('text')} maxFontSizeMultiplier={1.3}>
          {formatDate(date, 'd')}
        </AppText>
        <Icon name={icon} size={18} tone={getTone(tone)} />
      </Touchable>
    );
  }

  return (
    <Column gap="xs">
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label="Previous week"
          variant="plain"
          disabled={dates[0] <= addDays(today, -7 * PAST_WEEK_COUNT)}
          onPress={() => selectWeek(-7)}
        />
        <AppText variant="strong">{title}</AppText>
        <IconButton
          icon="chevron-forward"
          label="Next week"
          variant="plain"
          onPress={() => selectWeek(7)}
        />
      </Row>
      <Row role="radiogroup" aria-label="Day" gap="none" style={styles.days}>
        {dates.map(renderDay)}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Seven 44 px targets need part of the screen's padding at 320 px.
  days: { alignSelf: 'center', width: '100%', minWidth: 7 * 44 },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.fill },
  selected: { backgroundColor: colors.fill },
}));
