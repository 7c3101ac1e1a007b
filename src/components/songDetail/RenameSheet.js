import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { SAVE_ERROR_MESSAGE } from '../../services/createToasts';
import { getTitleError } from '../../services/songs/songFormat';
import Button from '../Button';
import TitleField from '../import/TitleField';
import Sheet from '../Sheet';

/** Mounted while it is open. */
export default function RenameSheet({ song, onClose }) {
  const { songs } = useServices();
  const [title, setTitle] = useState(song.title);
  const [error, setError] = useState(null);

  function handleSave() {
    const titleError = getTitleError(title);
    setError(titleError);
    if (titleError) return;
    songs.rename(song.id, title).then(onClose, () => setError(SAVE_ERROR_MESSAGE));
  }

  return (
    <Sheet
      visible
      title="Rename song"
      onClose={onClose}
      footer={<Button title="Save" onPress={handleSave} style={styles.fill} />}
    >
      <TitleField
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={handleSave}
        error={error}
        autoFocus
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
