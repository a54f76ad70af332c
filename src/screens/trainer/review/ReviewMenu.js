import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ActionSheet from '../../../components/common/ActionSheet';
import IconButton from '../../../components/common/IconButton';
import { openTab } from '../../../utils/navigation';

const DESTINATIONS = [
  {
    routeName: 'ProgramEditor',
    title: 'Open in Program Editor',
    subtitle: 'Reorder, and add exercises, days or weeks',
    icon: 'create-outline',
  },
  {
    routeName: 'Assign',
    title: 'Send to several clients',
    subtitle: 'Choose them on the next screen',
    icon: 'people-outline',
  },
  { title: 'Save for later', subtitle: 'Keep it in Programs', icon: 'bookmark-outline' },
];

/** Moves `program` to the library with the mutation `save`, which ends the review. */
export default function ReviewMenu({ program, linkId, hasFlags, save, onSaved }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function leaveReview(routeName) {
    openTab(navigation, 'Programs');
    if (routeName)
      navigation.navigate(routeName, { programId: program.id, ...(linkId && { linkId }) });
    onSaved();
  }

  const actions = DESTINATIONS.map(({ routeName, ...action }) => ({
    ...action,
    ...(hasFlags && { disabled: true, subtitle: 'Check the amber lines first' }),
    onPress: () => save.mutate(program, { onSuccess: () => leaveReview(routeName) }),
  }));

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        disabled={save.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title={program.title} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
