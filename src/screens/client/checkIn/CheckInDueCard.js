import { useNavigation } from '@react-navigation/native';
import CheckInCard from '../../../components/checkIns/CheckInCard';
import { useCheckInWeek } from '../../../hooks/checkIns/useCheckInWeek';

export default function CheckInDueCard() {
  const navigation = useNavigation();
  const { week } = useCheckInWeek();
  if (week?.status !== 'due' && week?.status !== 'overdue') return null;
  return <CheckInCard week={week} isHighlighted onPress={() => navigation.navigate('CheckIn')} />;
}
