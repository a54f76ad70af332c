import { formatDate } from '@chalkpost/domain/dates';
import { useNavigation } from '@react-navigation/native';
import Button from '../../../../components/common/Button';
import Column from '../../../../components/common/Column';
import ErrorNotice from '../../../../components/common/ErrorNotice';
import { useMarkCheckInReviewed } from '../../../../hooks/checkIns/useCheckInReview';

export default function CheckInActions({ link, checkIn }) {
  const navigation = useNavigation();
  const review = useMarkCheckInReviewed(link);
  const { lastCheckIn } = link.summary;
  const isWaiting = lastCheckIn?.weekStart === checkIn.weekStart && lastCheckIn.isWaiting;

  function answerInChat() {
    if (isWaiting) review.mutate(checkIn);
    const prefill = `About your check-in for the week of ${formatDate(checkIn.weekStart, 'd MMM')}: `;
    navigation.navigate('Thread', { linkId: link.id, prefill });
  }

  return (
    <Column>
      <ErrorNotice error={review.error} />
      <Button
        label="Answer in chat"
        icon="chatbubble-outline"
        variant={isWaiting ? 'filled' : 'tonal'}
        onPress={answerInChat}
      />
      {isWaiting && (
        <Button
          label="Mark as reviewed"
          variant="text"
          isLoading={review.isPending}
          onPress={() => review.mutate(checkIn)}
        />
      )}
    </Column>
  );
}
