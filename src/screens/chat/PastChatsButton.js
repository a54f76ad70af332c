import { useNavigation } from '@react-navigation/native';
import IconButton from '../../components/common/IconButton';

export default function PastChatsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="archive-outline"
      label="Past chats"
      onPress={() => navigation.navigate('PastChats')}
    />
  );
}
