import AudioLines from 'lucide-react-native/icons/audio-lines';
import Camera from 'lucide-react-native/icons/camera';
import FileMusic from 'lucide-react-native/icons/file-music';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { Image, StyleSheet } from 'react-native';
import { SOURCE_TYPE_NAMES } from '../../constants/importMessages';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { getSourceType, isParsedOnDevice } from '../../domain/parsing/fileTypes';
import { formatFileSize, joinDetails } from '../../utils/format';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import ListSection from '../ListSection';

const ICONS = { audio: AudioLines, pdf: FileText };

function PageThumbnail({ uri }) {
  const styles = useThemedStyles(createStyles);
  // "resize" makes Android decode at this size, and not at the camera's.
  return <Image source={{ uri }} resizeMethod="resize" style={styles.thumbnail} />;
}

/** The chosen file, or the pages of a photographed score in order. */
export default function PickedFileList({ pickedFiles, onRemove, onAddPage }) {
  const sourceType = getSourceType(pickedFiles[0].name);
  const isPhotographed = sourceType === 'image';
  const footnote = isParsedOnDevice(sourceType)
    ? 'This file is read on your device, and stays there.'
    : 'This is uploaded privately, so that Fermata can find the notes.';

  return (
    <ListSection title={isPhotographed ? 'Pages' : 'File'} footnote={footnote}>
      {pickedFiles.map((file, fileIndex) => (
        <ListRow
          key={file.uri}
          icon={ICONS[sourceType] ?? FileMusic}
          leading={isPhotographed ? <PageThumbnail uri={file.uri} /> : undefined}
          title={isPhotographed ? `Page ${fileIndex + 1}` : file.name}
          titleLineCount={3}
          detail={joinDetails([
            isPhotographed ? file.name : SOURCE_TYPE_NAMES[sourceType],
            formatFileSize(file.size),
          ])}
          trailing={
            <IconButton
              icon={X}
              variant="plain"
              label={`Remove ${isPhotographed ? `page ${fileIndex + 1}` : file.name}`}
              onPress={() => onRemove(file)}
            />
          }
        />
      ))}
      {isPhotographed && (
        <ListRow
          icon={Camera}
          tone="info"
          title="Photograph the next page"
          onPress={() => onAddPage('takePhoto')}
        />
      )}
      {isPhotographed && (
        <ListRow
          icon={Images}
          tone="info"
          title="Add pages from photos"
          onPress={() => onAddPage('pickPhotos')}
        />
      )}
    </ListSection>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    thumbnail: {
      width: 48,
      height: 64,
      borderWidth: 1,
      borderRadius: 6,
      borderColor: colors.track,
      backgroundColor: colors.surfaceElevated,
    },
  });
