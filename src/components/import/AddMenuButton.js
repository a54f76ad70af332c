import { useState } from 'react';
import IconButton from '../common/IconButton';
import AddMenuSheet from './AddMenuSheet';
import PhotoSourceSheet from './PhotoSourceSheet';

/** The + control. `onPhoto` is called with 'camera' or 'library'. */
export default function AddMenuButton({ disabled, maxPageCount, onPhoto, ...menuProps }) {
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  return (
    <>
      <IconButton
        icon="add"
        label="Add a photo, file or day"
        disabled={disabled}
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && (
        <AddMenuSheet onPhoto={() => setSheetName('photo')} onClose={closeSheet} {...menuProps} />
      )}
      {sheetName === 'photo' && (
        <PhotoSourceSheet maxPageCount={maxPageCount} onChoose={onPhoto} onClose={closeSheet} />
      )}
    </>
  );
}
