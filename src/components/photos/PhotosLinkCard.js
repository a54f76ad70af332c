import { useNavigation } from '@react-navigation/native';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

export default function PhotosLinkCard() {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon="images-outline"
        title="Progress photos"
        subtitle="Compare any two side by side"
        onPress={() => navigation.navigate('Photos')}
      />
    </Card>
  );
}
