import { useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { checkPickedFiles } from '../services/songs/checkPickedFiles';
import { suggestTitle } from '../services/songs/suggestTitle';

/** The files and title of an import that has not started, and why the last choice was rejected. */
export function useImportDraft() {
  const { filePicker } = useServices();
  const [pickedFiles, setPickedFiles] = useState([]);
  const [title, setTitle] = useState('');
  const [errorCode, setErrorCode] = useState(null);

  /** Runs `pickerName` of the file picker. With `isAppending`, the result adds pages to the draft. */
  async function pickFiles(pickerName, { isAppending = false } = {}) {
    try {
      const newFiles = await filePicker[pickerName]();
      if (newFiles.length === 0) return;
      const nextFiles = isAppending ? [...pickedFiles, ...newFiles] : newFiles;
      const rejectionCode = checkPickedFiles(nextFiles);
      setErrorCode(rejectionCode);
      if (rejectionCode) return;
      setPickedFiles(nextFiles);
      if (!isAppending)
        setTitle(pickerName === 'pickDocument' ? suggestTitle(newFiles[0].name) : '');
    } catch (error) {
      setErrorCode(error.code ?? 'unreadable');
    }
  }

  function removeFile(removedFile) {
    setErrorCode(null);
    setPickedFiles(pickedFiles.filter((file) => file !== removedFile));
  }

  return {
    pickedFiles,
    title,
    // True for a typed title, and for photos, whose title is never suggested.
    hasUserInput: pickedFiles.length > 0 && title !== suggestTitle(pickedFiles[0].name),
    errorCode,
    setTitle,
    setErrorCode,
    pickFiles,
    removeFile,
    clear: () => setPickedFiles([]),
  };
}
