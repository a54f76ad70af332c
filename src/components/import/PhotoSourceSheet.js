import ActionSheet from '../common/ActionSheet';

/** Calls `onChoose` with 'camera' or 'library'. */
export default function PhotoSourceSheet({ maxPageCount, onChoose, onClose }) {
  const actions = [
    {
      title: 'Take a photo',
      subtitle: 'Fill the frame with the writing, in even light',
      icon: 'camera-outline',
      onPress: () => onChoose('camera'),
    },
    {
      title: 'Choose from library',
      subtitle: `Up to ${maxPageCount} pages, read in the order you pick them`,
      icon: 'images-outline',
      onPress: () => onChoose('library'),
    },
  ];
  return <ActionSheet title="Photo" actions={actions} onClose={onClose} />;
}
