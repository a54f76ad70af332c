import { useNavigation } from '@react-navigation/native';
import EmptyState from '../../../components/common/EmptyState';

export default function NoTrainerState({ message }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="key-outline"
      title="You have no trainer"
      message={message}
      action={{ label: 'Join a trainer', onPress: () => navigation.navigate('JoinTrainer') }}
    />
  );
}
