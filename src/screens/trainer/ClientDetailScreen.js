import { useCallback } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import EmptyState from '../../components/common/EmptyState';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import { createStylesHook, useIsWide } from '../../context/ThemeContext';
import { useActiveLinksQuery } from '../../hooks/links/useLinks';
import { openTab } from '../../utils/navigation';
import ClientTabs from './clientDetail/ClientTabs';
import RosterList from './clients/RosterList';

export default function ClientDetailScreen({ navigation, route }) {
  const { linkId, tab } = route.params;
  const styles = useStyles();
  const isWide = useIsWide();
  const linksQuery = useActiveLinksQuery();
  const links = linksQuery.data ?? [];
  // Taken from the roster, so that the client's data unmounts the moment the link ends.
  const link = links.find(({ id }) => id === linkId);

  const selectClient = useCallback((id) => navigation.setParams({ linkId: id }), [navigation]);

  return (
    <View style={styles.layout}>
      {isWide && links.length > 0 && (
        <SafeAreaView edges={['top']} style={styles.roster}>
          <RosterList links={links} selectedLinkId={linkId} onSelect={selectClient} />
        </SafeAreaView>
      )}
      {link ? (
        <ClientTabs key={linkId} link={link} tabName={tab} />
      ) : (
        <Screen title="Client">
          <QueryBoundary queries={[linksQuery]}>
            {() => (
              <EmptyState
                icon="person-remove-outline"
                title="No longer your client"
                message="Their history stays with them. Your chat is still in the Inbox to read."
                action={{ label: 'Back to Clients', onPress: () => openTab(navigation, 'Clients') }}
              />
            )}
          </QueryBoundary>
        </Screen>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  layout: { flex: 1, flexDirection: 'row' },
  roster: {
    width: '32%',
    minWidth: 280,
    maxWidth: 400,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
}));
