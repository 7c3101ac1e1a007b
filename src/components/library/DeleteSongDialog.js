import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import ConfirmDialog from '../ConfirmDialog';

/** Mounted while it is open. */
export default function DeleteSongDialog({ song, onClose }) {
  const { songs, toasts } = useServices();
  const [isDeleting, setIsDeleting] = useState(false);

  async function handleConfirm() {
    setIsDeleting(true);
    await songs.remove(song.id).catch(toasts.showSaveError);
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      title={`Delete “${song.title}”?`}
      message="Its levels, takes and PDFs go with it. Your streak and medals stay."
      confirmTitle="Delete song"
      cancelTitle="Keep"
      isBusy={isDeleting}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
