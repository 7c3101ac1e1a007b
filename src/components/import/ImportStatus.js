import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useImportProgress } from '../../hooks/useImportProgress';
import AppText from '../AppText';
import EmptyState from '../EmptyState';
import ProgressRing from '../ProgressRing';

/** The progress of a song that is uploading or processing. `children` are its actions. */
export default function ImportStatus({ song, children }) {
  const { progress, stage, isWaitingForNetwork } = useImportProgress(song);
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
          ? 'Your file is saved. The import carries on by itself once the connection is back.'
          : 'You can leave this screen. The song will be in your library.'
      }
      style={styles.fill}
    >
      <View style={styles.actions}>{children}</View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { minWidth: 240, gap: 12, marginTop: spacing.sm },
  fill: { flexGrow: 1 },
});
