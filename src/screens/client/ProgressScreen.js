import Card from '../../components/common/Card';
import ColumnPair from '../../components/common/ColumnPair';
import Icon from '../../components/common/Icon';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import { SIZES } from '../../constants/theme';
import { useToday } from '../../hooks/common/useNow';
import BodyProgressSection from './checkIn/BodyProgressSection';
import ExerciseProgress from './progress/ExerciseProgress';

export default function ProgressScreen({ navigation }) {
  const today = useToday();
  const aside = (
    <>
      <Card onPress={() => navigation.navigate('History')}>
        <ListRow
          icon="time-outline"
          title="History"
          subtitle="Review or correct a past workout"
          trailing={<Icon name="chevron-forward" tone="secondary" />}
        />
      </Card>
      <BodyProgressSection />
    </>
  );
  return (
    <Screen title="Progress" maxWidth={SIZES.wideContent}>
      <ColumnPair aside={aside}>
        <ExerciseProgress today={today} />
      </ColumnPair>
    </Screen>
  );
}
