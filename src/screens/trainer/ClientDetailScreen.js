import { getNameQualifier } from '@chalkpost/domain/clientNames';
import EmptyState from '../../components/common/EmptyState';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import SplitView from '../../components/common/SplitView';
import { useActiveLinksQuery } from '../../hooks/links/useLinks';
import { openTab } from '../../utils/navigation';
import ClientTabs from './clientDetail/ClientTabs';
import RosterList from './clients/RosterList';

export default function ClientDetailScreen({ navigation, route }) {
  const { linkId, tab, category } = route.params;
  const linksQuery = useActiveLinksQuery();
  const links = linksQuery.data ?? [];
  // Taken from the roster, so that the client's data unmounts the moment the link ends.
  const link = links.find(({ id }) => id === linkId);

  const roster = links.length > 0 && (
    <RosterList
      links={links}
      selectedLinkId={linkId}
      initialCategory={category}
      onSelect={navigation.setParams}
    />
  );

  return (
    <SplitView list={roster}>
      {link ? (
        <ClientTabs
          key={linkId}
          link={link}
          nameQualifier={getNameQualifier(link, links)}
          tabName={tab}
        />
      ) : (
        <Screen title="Client">
          <QueryBoundary queries={[linksQuery]}>
            {() => (
              <EmptyState
                icon="person-remove-outline"
                title="No longer your client"
                message="Their history stays with them. Your chat is in the Inbox, under Past chats."
                action={{ label: 'Back to Clients', onPress: () => openTab(navigation, 'Clients') }}
              />
            )}
          </QueryBoundary>
        </Screen>
      )}
    </SplitView>
  );
}
