import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Banner from '../components/Banner';
import Button from '../components/Button';
import DiscardDraftGuard from '../components/import/DiscardDraftGuard';
import FreeLimitNotice from '../components/import/FreeLimitNotice';
import ImportFailure from '../components/import/ImportFailure';
import ImportStatus from '../components/import/ImportStatus';
import LevelsPreview from '../components/import/LevelsPreview';
import PickedFileList from '../components/import/PickedFileList';
import SourceChooser from '../components/import/SourceChooser';
import TitleField from '../components/import/TitleField';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { getImportError } from '../constants/importMessages';
import { useServices } from '../contexts/ServicesContext';
import { useImportAllowance } from '../hooks/useImportAllowance';
import { useImportDraft } from '../hooks/useImportDraft';
import { useSong } from '../hooks/useSong';
import { getTitleError } from '../services/songs/songFormat';

export default function ImportScreen({ navigation }) {
  const { importer, songs, systemSettings, toasts } = useServices();
  const requestImportAllowance = useImportAllowance();
  const isFocused = useIsFocused();
  const draft = useImportDraft();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isStarting, setIsStarting] = useState(false);
  const [songId, setSongId] = useState(null);
  const song = useSong(songId);
  const titleError = getTitleError(draft.title);
  const scrollRef = useRef(null);
  const isReady = song?.status === 'ready';

  useEffect(() => {
    if (isReady && isFocused) navigation.replace('SongDetail', { songId });
  }, [isReady, isFocused, navigation, songId]);

  // Errors show at the top, which a long list of pages can have scrolled out of view.
  useEffect(() => {
    if (draft.errorCode) scrollRef.current?.scrollTo({ y: 0 });
  }, [draft.errorCode]);

  async function handleStart() {
    setHasSubmitted(true);
    if (titleError) scrollRef.current.scrollTo({ y: 0 });
    if (titleError || isStarting) return;
    setIsStarting(true);
    try {
      if (await requestImportAllowance()) {
        setSongId(await importer.importFiles(draft.pickedFiles, draft.title));
        draft.clear();
        setHasSubmitted(false);
      }
    } catch {
      draft.setErrorCode('not_saved');
    }
    setIsStarting(false);
  }

  const header = <ScreenHeader title="Import a song" onBack={navigation.goBack} />;
  const handleRemove = () => songs.remove(songId).catch(toasts.showSaveError);

  if (song?.status === 'failed') {
    return (
      <Screen header={header}>
        <ImportFailure song={song} onChooseFile={handleRemove} />
      </Screen>
    );
  }
  if (song) {
    return (
      <Screen header={header}>
        <ImportStatus song={song}>
          <Button
            title="Go to Library"
            onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
          />
          <Button title="Cancel import" variant="secondary" onPress={handleRemove} />
        </ImportStatus>
      </Screen>
    );
  }

  const hasFiles = draft.pickedFiles.length > 0;
  const footer = hasFiles && (
    <Button title="Create lesson" isBusy={isStarting} onPress={handleStart} style={styles.fill} />
  );
  const settingsAction = { label: 'Settings', onPress: systemSettings.open };

  return (
    <Screen isWide={!hasFiles} header={header} footer={footer} scrollRef={scrollRef}>
      {draft.errorCode && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          action={draft.errorCode === 'camera_denied' && settingsAction}
          {...getImportError(draft.errorCode)}
        />
      )}
      {hasFiles ? (
        <>
          <TitleField
            value={draft.title}
            onChangeText={draft.setTitle}
            error={hasSubmitted ? titleError : null}
          />
          <PickedFileList
            pickedFiles={draft.pickedFiles}
            onRemove={draft.removeFile}
            onAddPage={(pickerName) => draft.pickFiles(pickerName, { isAppending: true })}
          />
          <LevelsPreview />
          <DiscardDraftGuard isEnabled={draft.hasUserInput && !isStarting} />
        </>
      ) : (
        <>
          <FreeLimitNotice />
          <SourceChooser onPick={draft.pickFiles} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
