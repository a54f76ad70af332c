import { useCallback } from 'react';
import { ScrollView } from 'react-native';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import GreetingHeader from '../../components/common/GreetingHeader';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen, { getContentStyle } from '../../components/common/Screen';
import UpgradePrompt from '../../components/plans/UpgradePrompt';
import { SIZES } from '../../constants/theme';
import { useProfileQuery } from '../../hooks/auth/useProfile';
import { useNow } from '../../hooks/common/useNow';
import { useActiveLinksQuery } from '../../hooks/links/useLinks';
import { usePlanUsage } from '../../hooks/plans/usePlanUsage';
import OpenInvitesRow from './clients/OpenInvitesRow';
import RosterList from './clients/RosterList';

export default function ClientsScreen({ navigation }) {
  const linksQuery = useActiveLinksQuery();
  const profile = useProfileQuery().data;
  const { statusText, sendRefusal } = usePlanUsage();
  const now = useNow();

  const openPaywall = () => navigation.navigate('Paywall');
  const openInvite = () => navigation.navigate('Invite');
  const openClient = useCallback(
    (params) => navigation.navigate('ClientDetail', params),
    [navigation],
  );

  const header = (
    <GreetingHeader
      name={profile?.displayName}
      subtitle={statusText}
      now={now}
      maxWidth={SIZES.wideContent}
    >
      <Button
        label="Invite"
        icon="person-add"
        variant="tonal"
        tone="onGradient"
        isCompact
        onPress={openInvite}
      />
    </GreetingHeader>
  );
  const banner = (
    <>
      {sendRefusal && <UpgradePrompt refusal={sendRefusal} onUpgrade={openPaywall} />}
      <OpenInvitesRow onPress={openInvite} />
    </>
  );

  return (
    <Screen header={header} maxWidth={SIZES.wideContent} isScrollable={false}>
      <QueryBoundary queries={[linksQuery]}>
        {(links) =>
          links.length > 0 ? (
            <RosterList links={links} banner={banner} onSelect={openClient} />
          ) : (
            <ScrollView contentContainerStyle={getContentStyle(SIZES.wideContent)}>
              {banner}
              <EmptyState
                icon="people-outline"
                title="Invite your first client"
                message="Send them a code. Once they join, you'll see here who has trained and who needs a nudge."
                action={{ label: 'Invite a client', icon: 'person-add', onPress: openInvite }}
              />
            </ScrollView>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
