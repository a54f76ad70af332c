import { useState } from 'react';
import ActionSheet from '../../../components/common/ActionSheet';
import IconButton from '../../../components/common/IconButton';
import EndLinkDialog from '../../settings/sections/EndLinkDialog';
import ClientNotesSheet from './ClientNotesSheet';

export default function ClientMenu({ link }) {
  const [openOverlay, setOpenOverlay] = useState(null);
  const closeOverlay = () => setOpenOverlay(null);

  const actions = [
    {
      title: 'Private notes',
      icon: 'document-text-outline',
      onPress: () => setOpenOverlay('notes'),
    },
    {
      title: 'Remove client',
      icon: 'person-remove-outline',
      tone: 'danger',
      onPress: () => setOpenOverlay('remove'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Notes and options"
        onPress={() => setOpenOverlay('menu')}
      />
      {openOverlay === 'menu' && (
        <ActionSheet title={link.clientName} actions={actions} onClose={closeOverlay} />
      )}
      {openOverlay === 'notes' && <ClientNotesSheet link={link} onClose={closeOverlay} />}
      {openOverlay === 'remove' && (
        <EndLinkDialog
          linkId={link.id}
          title={`Remove ${link.clientName}?`}
          message="They keep their own history and lose your program. You lose their logs, photos and health data. You both keep the chat to read."
          confirmLabel="Remove"
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
