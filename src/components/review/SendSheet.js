import { sortByClientName } from '@chalkpost/domain/roster';
import { matchesQuery } from '@chalkpost/domain/search';
import { useState } from 'react';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import BottomSheet from '../common/BottomSheet';
import CheckRow from '../common/CheckRow';
import Column from '../common/Column';
import EmptyState from '../common/EmptyState';
import QueryBoundary from '../common/QueryBoundary';
import ClientSearchField, { SEARCH_THRESHOLD } from '../roster/ClientSearchField';

/** Chooses one client from `linksQuery`. `children` stand above the list. */
export default function SendSheet({
  linksQuery,
  linkId,
  onChoose,
  onInvite,
  children,
  ...sheetProps
}) {
  const [searchText, setSearchText] = useState('');

  function renderLinks(links) {
    if (links.length === 0) {
      return (
        <EmptyState
          icon="people-outline"
          title="No clients yet"
          message="Your review is kept while you invite one."
          action={{ label: 'Invite a client', onPress: onInvite }}
        />
      );
    }
    const matches = links.filter(({ clientName }) => matchesQuery([clientName], searchText));
    return (
      <>
        {children}
        {links.length > SEARCH_THRESHOLD && (
          <ClientSearchField value={searchText} onChangeText={setSearchText} />
        )}
        {matches.length === 0 && <AppText tone="secondary">No client has that name.</AppText>}
        <Column gap="none" role="radiogroup" aria-label="Client">
          {sortByClientName(matches).map(({ id, clientName }) => (
            <CheckRow
              key={id}
              role="radio"
              title={clientName}
              leading={<Avatar name={clientName} size={40} />}
              isChecked={id === linkId}
              onPress={() => onChoose(id)}
            />
          ))}
        </Column>
      </>
    );
  }

  return (
    <BottomSheet title="Start date and client" {...sheetProps}>
      <QueryBoundary queries={[linksQuery]}>{renderLinks}</QueryBoundary>
    </BottomSheet>
  );
}
