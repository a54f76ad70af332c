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
import TextField from '../common/TextField';

const SEARCH_THRESHOLD = 6;

function describeCurrentProgram({ liveStartDate, currentTitle }) {
  if (liveStartDate) return 'On this program';
  return currentTitle ? `On ${currentTitle}` : 'No program';
}

/** Until it is expanded, lists the first `collapsedCount` recipients and the selected ones. */
export default function ClientPicker({ recipients, collapsedCount, onChange }) {
  const [searchText, setSearchText] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const matches = recipients.filter(({ name }) => matchesQuery([name], searchText));
  const rows = matches.filter(
    ({ isSelected }, index) => isExpanded || isSelected || index < collapsedCount,
  );
  const liveRecipients = recipients.filter(({ liveStartDate }) => liveStartDate);
  const areAllSelected = matches.every(({ isSelected }) => isSelected);

  function setSelected(changedRecipients, isSelected) {
    const selection = recipients.filter((recipient) =>
      changedRecipients.includes(recipient) ? isSelected : recipient.isSelected,
    );
    onChange(selection.map(({ linkId }) => linkId));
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
        <TextField
          label="Search clients"
          isLabelHidden
          placeholder="Search clients"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {liveRecipients.some(({ isSelected }) => !isSelected) && (
        <Button
          label={`Select everyone on this program (${liveRecipients.length})`}
          variant="tonal"
          isCompact
          onPress={() => setSelected(liveRecipients, true)}
        />
      )}
      <Card role="group" aria-label="Clients" gap="xs">
        {rows.map((recipient) => (
          <CheckRow
            key={recipient.linkId}
            title={recipient.name}
            subtitle={describeCurrentProgram(recipient)}
            leading={<Avatar name={recipient.name} />}
            isChecked={recipient.isSelected}
            onPress={() => setSelected([recipient], !recipient.isSelected)}
          />
        ))}
        {matches.length === 0 && <AppText tone="secondary">No client has that name.</AppText>}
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
