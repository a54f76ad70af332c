import { formatCount } from '@chalkpost/domain/format';
import { listLoggedSets } from '@chalkpost/domain/sessions';
import { formatClock } from '@chalkpost/domain/workout/timer';
import { findResumableSession } from '@chalkpost/domain/workout/totals';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/common/AppText';
import Column from '../components/common/Column';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import { MAX_BAR_FONT_SCALE, SPACING } from '../constants/theme';
import { createStylesHook, useIsWide } from '../context/ThemeContext';
import { useNow } from '../hooks/common/useNow';
import { useRemainingSeconds } from '../hooks/workout/useRemainingSeconds';
import { useKnownSessions } from '../hooks/workout/useSessionQueries';
import { useWorkoutTimer } from '../hooks/workout/useWorkoutTimer';

function RemainingTime({ sessionId }) {
  const { timer } = useWorkoutTimer(sessionId);
  const seconds = useRemainingSeconds(timer);
  if (seconds === 0) return null;
  return (
    <AppText variant="title" tone="onFill">
      {formatClock(seconds)}
    </AppText>
  );
}

export default function ResumeWorkoutBar() {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // A wide screen has no tab bar below this one.
  const paddingBottom = SPACING.sm + (useIsWide() ? insets.bottom : 0);
  const isFocused = useIsFocused();
  const session = findResumableSession(useKnownSessions(), useNow());
  if (!session) return null;

  return (
    <Touchable
      style={[styles.bar, { paddingBottom }]}
      onPress={() => navigation.navigate('Workout', { sessionId: session.id })}
    >
      <Icon name="play-circle" size={32} tone="onFill" />
      <Column gap="none" flex={1}>
        <AppText variant="strong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} tone="onFill">
          Resume workout
        </AppText>
        <AppText
          variant="small"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          tone="onFill"
          numberOfLines={1}
        >
          {formatCount(listLoggedSets(session).length, 'set')} logged · {session.dayName}
        </AppText>
      </Column>
      {isFocused && <RemainingTime sessionId={session.id} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.fill,
  },
}));
