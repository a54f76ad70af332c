import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import Button from '../../../components/common/Button';
import { getContentStyle } from '../../../components/common/Screen';
import { useToday } from '../../../hooks/common/useNow';
import CheckInReview from './tracking/CheckInReview';
import HabitHistory from './tracking/HabitHistory';

export default function HabitsTab({ link }) {
  const navigation = useNavigation();
  const today = useToday(link.summary.timeZone);
  // Fixed when the tab opens, so that reviewing the check-in does not move it.
  const [isCheckInFirst] = useState(Boolean(link.summary.lastCheckIn?.isWaiting));
  const checkInReview = <CheckInReview link={link} today={today} />;

  return (
    <ScrollView contentContainerStyle={getContentStyle()}>
      {isCheckInFirst && checkInReview}
      <HabitHistory link={link} today={today} />
      <Button
        label="Set up habits & check-in"
        icon="options-outline"
        variant="tonal"
        onPress={() => navigation.navigate('HabitSetup', { linkId: link.id })}
      />
      {!isCheckInFirst && checkInReview}
    </ScrollView>
  );
}
