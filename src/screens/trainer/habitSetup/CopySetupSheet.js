import { getNameQualifier } from '@chalkpost/domain/clientNames';
import { formatCount } from '@chalkpost/domain/format';
import { sortByClientName } from '@chalkpost/domain/roster';
import { useState } from 'react';
import AppText from '../../../components/common/AppText';
import Avatar from '../../../components/common/Avatar';
import BottomSheet from '../../../components/common/BottomSheet';
import Button from '../../../components/common/Button';
import CheckRow from '../../../components/common/CheckRow';
import Column from '../../../components/common/Column';
import ErrorNotice from '../../../components/common/ErrorNotice';
import { useToast } from '../../../context/ToastContext';
import { useCopySetup } from '../../../hooks/habits/useHabitSetup';

export default function CopySetupSheet({ links, habits, template, onClose }) {
  const showToast = useToast();
  const copying = useCopySetup(habits, template);
  const [selection, setSelection] = useState({});
  const selectedIds = links.map(({ id }) => id).filter((id) => selection[id]);
  const isAllSelected = selectedIds.length === links.length;
  const countText = formatCount(selectedIds.length, 'client');

  function toggleAll() {
    setSelection(Object.fromEntries(links.map(({ id }) => [id, !isAllSelected])));
  }

  function handleSuccess() {
    showToast(`Copied to ${countText}`);
    onClose();
  }

  const footer = (
    <>
      <ErrorNotice error={copying.error} />
      <Button
        label={selectedIds.length > 0 ? `Copy to ${countText}` : 'Copy'}
        disabled={selectedIds.length === 0}
        isLoading={copying.isPending}
        onPress={() => copying.mutate(selectedIds, { onSuccess: handleSuccess })}
      />
    </>
  );

  return (
    <BottomSheet title="Copy this setup" footer={footer} onClose={onClose}>
      <AppText tone="secondary">
        These habits are added to theirs.
        {template && ' Their check-in questions and due day are replaced.'}
      </AppText>
      <Column gap="none">
        {links.length > 1 && (
          <CheckRow title="All clients" isChecked={isAllSelected} onPress={toggleAll} />
        )}
        {sortByClientName(links).map((link) => (
          <CheckRow
            key={link.id}
            title={link.clientName}
            caption={getNameQualifier(link, links)}
            leading={<Avatar name={link.clientName} />}
            isChecked={Boolean(selection[link.id])}
            onPress={() => setSelection({ ...selection, [link.id]: !selection[link.id] })}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}
