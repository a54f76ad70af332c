import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import { useStoredReview } from '../../hooks/import/useReview';
import { openTab } from '../../utils/navigation';
import ReviewContent from './review/ReviewContent';

export default function ReviewScreen({ navigation, route }) {
  const [review] = useStoredReview();
  if (review) {
    return (
      <ReviewContent
        key={review.program.id}
        review={review}
        linkId={route.params?.linkId}
        navigation={navigation}
      />
    );
  }
  return (
    <Screen title="Review">
      <EmptyState
        icon="clipboard-outline"
        title="Nothing to review"
        message="Paste a program on Import and tap Parse."
        action={{ label: 'Go to Import', onPress: () => openTab(navigation, 'Import') }}
      />
    </Screen>
  );
}
