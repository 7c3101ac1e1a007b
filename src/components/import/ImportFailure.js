import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { getImportError } from '../../constants/importMessages';
import { spacing } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useImportAllowance } from '../../hooks/useImportAllowance';
import Button from '../Button';
import EmptyState from '../EmptyState';

/** Why `song` failed. The primary action is a retry only where the same file can succeed. */
export default function ImportFailure({ song, onChooseFile }) {
  const { importer, toasts } = useServices();
  const requestImportAllowance = useImportAllowance();
  const { title, message, isTransient } = getImportError(song.errorCode, song.sourceType);

  async function handleRetry() {
    if (await requestImportAllowance()) importer.retryImport(song.id).catch(toasts.showSaveError);
  }

  const retry = { title: 'Try again', icon: RotateCw, onPress: handleRetry };
  const chooseFile = { title: 'Choose another file', onPress: onChooseFile };
  const [primaryAction, secondaryAction] = isTransient ? [retry, chooseFile] : [chooseFile, retry];

  return (
    <EmptyState icon={FileX} tone="danger" title={title} message={message} style={styles.fill}>
      <View style={styles.actions}>
        <Button {...primaryAction} />
        <Button {...secondaryAction} variant="secondary" />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { minWidth: 240, gap: 12, marginTop: spacing.sm },
  fill: { flexGrow: 1 },
});
