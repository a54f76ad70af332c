import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/common/Card';
import ErrorNotice from '../../../components/common/ErrorNotice';
import ListRow from '../../../components/common/ListRow';
import { useServices } from '../../../context/ServicesContext';
import { useOpenHealthSettings } from '../../../hooks/health/useHealthConsent';

/** `onRequestAccess` repeats the system prompt for the shared types, which a new phone needs. */
export default function ConsentLinks({ onRequestAccess }) {
  const navigation = useNavigation();
  const { health } = useServices();
  const openSettings = useOpenHealthSettings();
  return (
    <Card>
      {health && onRequestAccess && (
        <ListRow icon="refresh-outline" title="Ask for access again" onPress={onRequestAccess} />
      )}
      {health && (
        <ListRow
          icon="open-outline"
          title={`Open ${health.name}`}
          onPress={() => openSettings.mutate()}
        />
      )}
      <ErrorNotice error={openSettings.error} />
      <ListRow
        icon="shield-checkmark-outline"
        title="Privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
    </Card>
  );
}
