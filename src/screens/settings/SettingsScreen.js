import ColumnPair from '../../components/common/ColumnPair';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import { SIZES } from '../../constants/theme';
import { useAccount } from '../../hooks/auth/useAccount';
import { useProfileQuery } from '../../hooks/auth/useProfile';
import { useUnsyncedCount } from '../../hooks/common/useOutbox';
import AccountSection from './sections/AccountSection';
import AppearanceSection from './sections/AppearanceSection';
import DataSection from './sections/DataSection';
import NotificationsSection from './sections/NotificationsSection';
import ProfileSection from './sections/ProfileSection';
import SubscriptionSection from './sections/SubscriptionSection';
import TrainerSection from './sections/TrainerSection';
import UnitsSection from './sections/UnitsSection';

export default function SettingsScreen() {
  const { role } = useAccount();
  const profileQuery = useProfileQuery();
  const unsyncedCount = useUnsyncedCount();

  const aside = (
    <>
      <AppearanceSection />
      <DataSection unsyncedCount={unsyncedCount} />
      <AccountSection unsyncedCount={unsyncedCount} />
    </>
  );

  return (
    <Screen title="Settings" maxWidth={SIZES.wideContent}>
      <ColumnPair aside={aside}>
        <QueryBoundary queries={[profileQuery]}>
          {(profile) => (
            <>
              <ProfileSection displayName={profile.displayName} />
              {role === 'trainer' ? <SubscriptionSection /> : <TrainerSection />}
              <UnitsSection profile={profile} />
              <NotificationsSection profile={profile} />
            </>
          )}
        </QueryBoundary>
      </ColumnPair>
    </Screen>
  );
}
