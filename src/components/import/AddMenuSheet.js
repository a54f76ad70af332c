import ActionSheet from '../common/ActionSheet';

const OFFLINE_SUBTITLE = 'Needs a connection';

export default function AddMenuSheet({ isOnline, onPhoto, onFile, onAddDay, onClose }) {
  const actions = [
    {
      title: 'Photo',
      subtitle: isOnline ? 'Whiteboard, notebook or screenshot' : OFFLINE_SUBTITLE,
      icon: 'camera-outline',
      disabled: !isOnline,
      onPress: onPhoto,
    },
    {
      title: 'File',
      subtitle: isOnline ? 'PDF, Word, spreadsheet or text, up to 10 MB' : OFFLINE_SUBTITLE,
      icon: 'document-text-outline',
      disabled: !isOnline,
      onPress: onFile,
    },
    {
      title: 'Add day',
      subtitle: 'Start the next day at the end of your text',
      icon: 'calendar-outline',
      onPress: onAddDay,
    },
  ];
  return <ActionSheet title="Add to program" actions={actions} onClose={onClose} />;
}
