import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../components/common/ListRow';
import SettingsGroup from '../../../components/settings/SettingsGroup';
import { usePlanUsage } from '../../../hooks/plans/usePlanUsage';

export default function SubscriptionSection() {
  const navigation = useNavigation();
  const { statusText, seatText } = usePlanUsage();
  return (
    <SettingsGroup title="Subscription">
      <ListRow
        icon="card-outline"
        title={statusText}
        subtitle={seatText}
        onPress={() => navigation.navigate('Paywall')}
      />
    </SettingsGroup>
  );
}
