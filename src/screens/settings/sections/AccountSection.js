import { formatCount } from '@chalkpost/domain/format';
import { useState } from 'react';
import ConfirmDialog from '../../../components/common/ConfirmDialog';
import ListRow from '../../../components/common/ListRow';
import SettingsGroup from '../../../components/settings/SettingsGroup';
import { useSignOut } from '../../../hooks/auth/useSignOut';
import DeleteAccountDialog from './DeleteAccountDialog';

export default function AccountSection({ unsyncedCount }) {
  const signOut = useSignOut();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  function handleSignOut() {
    if (unsyncedCount > 0) setOpenDialog('signOut');
    else signOut.mutate();
  }

  return (
    <SettingsGroup title="Account">
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        trailing={null}
        disabled={signOut.isPending}
        onPress={handleSignOut}
      />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title="Delete account"
        trailing={null}
        onPress={() => setOpenDialog('delete')}
      />
      {openDialog === 'signOut' && (
        <ConfirmDialog
          title={`Sign out with ${formatCount(unsyncedCount, 'item')} not synced?`}
          message="Unsynced work stays on this device, and is sent only when you sign in here again."
          confirmLabel="Sign out anyway"
          isDestructive
          isLoading={signOut.isPending}
          onConfirm={signOut.mutate}
          onCancel={closeDialog}
        />
      )}
      {openDialog === 'delete' && <DeleteAccountDialog onClose={closeDialog} />}
    </SettingsGroup>
  );
}
