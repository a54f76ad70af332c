import { matchesQuery } from '@chalkpost/domain/search';
import { useState } from 'react';
import { SIZES } from '../../constants/theme';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import Card from '../common/Card';
import CheckRow from '../common/CheckRow';
import Column from '../common/Column';
import SectionTitle from '../common/SectionTitle';
import ClientSearchField, { SEARCH_THRESHOLD } from '../roster/ClientSearchField';

function describeCurrentProgram({ isOnProgram, liveTitles }) {
  if (isOnProgram) return 'On this program';
  return liveTitles.length > 0 ? `On ${liveTitles.join(', then ')}` : 'No program';
}

/** Programs are searched only if no name matches, since "gra" is in both Grace and "program". */
function searchRecipients(recipients, searchText) {
  const nameMatches = recipients.filter(({ name }) => matchesQuery([name], searchText));
  if (nameMatches.length > 0) return nameMatches;
  return recipients.filter((recipient) =>
    matchesQuery([describeCurrentProgram(recipient)], searchText),
  );
}

/** Until it is expanded or searched, lists the first `collapsedCount` recipients and the selected. */
export default function ClientPicker({ recipients, collapsedCount, onChange }) {
  const [searchText, setSearchText] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  // An unticked row stays listed, so that it keeps the focus and can be ticked again.
  const [toggledIds, setToggledIds] = useState([]);
  const matches = searchRecipients(recipients, searchText);
  const listedCount = isExpanded || searchText !== '' ? matches.length : collapsedCount;
  const rows = matches.filter(
    ({ linkId, isSelected }, index) =>
      index < listedCount || isSelected || toggledIds.includes(linkId),
  );
  const liveRecipients = recipients.filter(({ isOnProgram }) => isOnProgram);
  const areAllSelected = matches.every(({ isSelected }) => isSelected);

  function setSelected(changedRecipients, isSelected) {
    const selection = recipients.filter((recipient) =>
      changedRecipients.includes(recipient) ? isSelected : recipient.isSelected,
    );
    onChange(selection.map(({ linkId }) => linkId));
  }

  function toggleRecipient(recipient) {
    setToggledIds([...toggledIds, recipient.linkId]);
    setSelected([recipient], !recipient.isSelected);
  }

  return (
    <Column>
      <SectionTitle title="Clients" minHeight={SIZES.touchTarget}>
        {matches.length > 1 && (
          <Button
            label={areAllSelected ? 'Select none' : `Select all ${matches.length}`}
            variant="text"
            isCompact
            onPress={() => setSelected(matches, !areAllSelected)}
          />
        )}
      </SectionTitle>
      {recipients.length > SEARCH_THRESHOLD && (
        <ClientSearchField
          placeholder="Search by name or program"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {recipients.length > 1 && liveRecipients.length > 0 && (
        <Button
          label={`Select everyone on this program (${liveRecipients.length})`}
          variant="tonal"
          isCompact
          disabled={liveRecipients.every(({ isSelected }) => isSelected)}
          onPress={() => setSelected(liveRecipients, true)}
        />
      )}
      <Card role="group" aria-label="Clients" gap="xs">
        {rows.map((recipient) => (
          <CheckRow
            key={recipient.linkId}
            title={recipient.name}
            caption={recipient.nameQualifier}
            subtitle={describeCurrentProgram(recipient)}
            leading={<Avatar name={recipient.name} />}
            isChecked={recipient.isSelected}
            onPress={() => toggleRecipient(recipient)}
          />
        ))}
        {matches.length === 0 && (
          <AppText tone="secondary">No client has that name or program.</AppText>
        )}
        {rows.length < matches.length && (
          <Button
            label={`Show all ${matches.length}`}
            variant="text"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Column>
  );
}
