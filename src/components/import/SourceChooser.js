import AudioLines from 'lucide-react-native/icons/audio-lines';
import Camera from 'lucide-react-native/icons/camera';
import FileMusic from 'lucide-react-native/icons/file-music';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import Button from '../Button';
import Card from '../Card';
import EmptyState from '../EmptyState';
import ImportIllustration from '../library/ImportIllustration';
import ListRow from '../ListRow';
import ListSection from '../ListSection';
import Panes from '../Panes';

/** `onPick` gets the name of a function of the file picker. */
export default function SourceChooser({ onPick }) {
  return (
    <Panes>
      <Card style={styles.card}>
        <EmptyState
          illustration={<ImportIllustration />}
          title="Any song becomes a lesson"
          message="Fermata works out the hands and fingering, and arranges three levels."
        />
        <Button title="Choose a file" icon={FolderOpen} onPress={() => onPick('pickDocument')} />
      </Card>
      <View style={styles.sections}>
        <ListSection
          title="From printed music"
          footnote="Lay the page flat in even light, and fill the frame with it, straight on."
        >
          <ListRow icon={Camera} title="Take a photo" onPress={() => onPick('takePhoto')} />
          <ListRow icon={Images} title="Choose photos" onPress={() => onPick('pickPhotos')} />
        </ListSection>
        <ListSection title="Files that work" footnote="Each file can be up to 50 MB.">
          <ListRow
            icon={FileMusic}
            tone="info"
            title="MIDI and MusicXML"
            detail="The most exact, and they work offline"
          />
          <ListRow icon={FileText} tone="info" title="PDF and images" detail="Up to 50 pages" />
          <ListRow
            icon={AudioLines}
            tone="info"
            title="Recordings"
            detail="Solo piano, up to 10 minutes"
          />
        </ListSection>
      </View>
    </Panes>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg, marginTop: spacing.sm },
  card: { paddingTop: 0 },
});
