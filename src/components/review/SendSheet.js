import { getNameQualifier } from '@chalkpost/domain/clientNames';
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

/** Chooses one client from `linksQuery`. `children` are the start date controls. */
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
        <Column>
          <AppText variant="label" tone="secondary">
            Starts
          </AppText>
          {children}
        </Column>
        <Column>
          <AppText variant="label" tone="secondary">
            Client
          </AppText>
          {links.length > SEARCH_THRESHOLD && (
            <ClientSearchField value={searchText} onChangeText={setSearchText} />
          )}
        </Column>
        {matches.length === 0 && <AppText tone="secondary">No client has that name.</AppText>}
        <Column gap="none" role="radiogroup" aria-label="Client">
          {sortByClientName(matches).map((link) => (
            <CheckRow
              key={link.id}
              role="radio"
              title={link.clientName}
              caption={getNameQualifier(link, links)}
              leading={<Avatar name={link.clientName} size={40} />}
              isChecked={link.id === linkId}
              onPress={() => onChoose(link.id)}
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
