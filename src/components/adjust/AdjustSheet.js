import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useLesson } from '../../hooks/useLesson';
import { useStore } from '../../hooks/useStore';
import { createAdjustmentEditor } from '../../services/songs/createAdjustmentEditor';
import Banner from '../Banner';
import Button from '../Button';
import IconButton from '../IconButton';
import LoadingState from '../LoadingState';
import Sheet from '../Sheet';
import AdjustPanels from './AdjustPanels';
import AdjustPreview from './AdjustPreview';

/** Overrides what the import inferred. Every change rebuilds the levels. Mounted while it is open. */
export default function AdjustSheet({ songId, onClose }) {
  const { songs } = useServices();
  const editor = useMemo(() => createAdjustmentEditor({ songs, songId }), [songs, songId]);
  const { status, parts, adjustments, history } = useStore(editor.store);
  const { lesson, error: lessonError } = useLesson(songId, 'pro');

  useEffect(() => {
    editor.load();
  }, [editor]);

  function renderBody() {
    if (status === 'loadFailed' || lessonError) {
      return (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          title="We couldn’t open this song"
          message="If it keeps happening, import the file again."
          action={{ label: 'Try again', onPress: editor.load }}
        />
      );
    }
    if (status === 'loading' || !lesson) {
      return <LoadingState message="Opening the song…" style={styles.loading} />;
    }
    return (
      <>
        <AdjustPreview lesson={lesson} isRebuilding={status === 'saving'} />
        {status === 'saveFailed' && (
          <Banner
            icon={TriangleAlert}
            tone="danger"
            title="That change wasn’t saved"
            message="The song is as it was. Try another setting, or free up some space."
          />
        )}
        <AdjustPanels
          song={lesson.song}
          parts={parts}
          adjustments={adjustments}
          onChange={editor.change}
        />
      </>
    );
  }

  return (
    <Sheet
      visible
      title="Adjust"
      onClose={onClose}
      footer={
        <>
          <IconButton
            icon={Undo2}
            label="Undo"
            disabled={history.length === 0}
            onPress={editor.undo}
          />
          <Button
            title="Reset"
            label="Reset all adjustments"
            variant="secondary"
            isCompact
            disabled={Object.keys(adjustments).length === 0}
            onPress={editor.reset}
          />
          <Button title="Done" isCompact onPress={onClose} style={styles.done} />
        </>
      }
    >
      {renderBody()}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  loading: { minHeight: 562 },
  done: { flex: 1 },
});
