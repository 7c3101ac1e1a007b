import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { getImportError } from '../../constants/importMessages';
import { useServices } from '../../contexts/ServicesContext';
import { useImportProgress } from '../../hooks/useImportProgress';
import { useImportAllowance } from '../../hooks/useImportAllowance';
import AppText from '../AppText';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ProgressRing from '../ProgressRing';

/** The progress or the failure of a song that is not ready. `children` are further actions. */
export default function ImportStatus({ song, children }) {
  const { importer, toasts } = useServices();
  const requestImportAllowance = useImportAllowance();
  const { progress, stage, isWaitingForNetwork } = useImportProgress(song);

  async function handleRetry() {
    if (await requestImportAllowance()) importer.retryImport(song.id).catch(toasts.showSaveError);
  }

  if (song.status === 'failed') {
    return (
      <EmptyState
        icon={FileX}
        tone="danger"
        {...getImportError(song.errorCode)}
        style={styles.fill}
      >
        <View style={styles.actions}>
          <Button title="Try again" icon={RotateCw} onPress={handleRetry} />
          {children}
        </View>
      </EmptyState>
    );
  }

  const ring = (
    <ProgressRing progress={progress} size={148}>
      <AppText variant="title" tabular>
        {Math.round(progress * 100)}%
      </AppText>
    </ProgressRing>
  );

  return (
    <EmptyState
      icon={CloudOff}
      illustration={isWaitingForNetwork ? undefined : ring}
      title={stage}
      message={
        isWaitingForNetwork
          ? `“${song.title}” is saved, and carries on by itself once the connection is back.`
          : `You can leave this screen. “${song.title}” will be in your library.`
      }
      style={styles.fill}
    >
      <View style={styles.actions}>{children}</View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { minWidth: 240, gap: 12, marginTop: 8 },
  fill: { flexGrow: 1 },
});
