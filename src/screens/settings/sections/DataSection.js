import { formatCount } from '@chalkpost/domain/format';
import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../components/common/ListRow';
import SettingsGroup from '../../../components/settings/SettingsGroup';

export default function DataSection({ unsyncedCount }) {
  const navigation = useNavigation();
  return (
    <SettingsGroup title="Your data">
      <ListRow
        icon="shield-checkmark-outline"
        title="Privacy"
        subtitle="What is stored and who sees it"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon="download-outline"
        title="Export my data"
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon="cloud-upload-outline"
        title="Not synced"
        subtitle={unsyncedCount > 0 ? formatCount(unsyncedCount, 'item') : 'Nothing is waiting'}
        onPress={() => navigation.navigate('NotSynced')}
      />
    </SettingsGroup>
  );
}
