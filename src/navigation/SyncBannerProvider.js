import { useNavigation, useRoute } from '@react-navigation/native';
import SyncBanner from '../components/common/SyncBanner';
import { ScreenBannerContext } from '../context/ScreenBannerContext';
import { useSyncAnnouncements } from '../hooks/common/useSyncAnnouncements';
import { useSyncStatus } from '../hooks/common/useSyncStatus';

function ConnectedSyncBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const status = useSyncStatus();
  if (route.name === 'NotSynced') return null;
  return <SyncBanner status={status} onPress={() => navigation.navigate('NotSynced')} />;
}

const BANNER = <ConnectedSyncBanner />;

export default function SyncBannerProvider({ children }) {
  useSyncAnnouncements();
  return <ScreenBannerContext value={BANNER}>{children}</ScreenBannerContext>;
}
