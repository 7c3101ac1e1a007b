import FileX from 'lucide-react-native/icons/file-x';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import Button from '../Button';
import Card from '../Card';
import EmptyState from '../EmptyState';

/** Replaces the preview of a level that cannot be read, and offers to rebuild it from the source. */
export default function DamagedLevel({ song }) {
  const { songs } = useServices();
  const [status, setStatus] = useState('idle');

  function handleRepair() {
    setStatus('repairing');
    songs.rebuildLevels(song.id).then(
      () => setStatus('idle'),
      () => setStatus('failed')
    );
  }

  return (
    <Card>
      <EmptyState
        icon={FileX}
        tone="danger"
        title="We couldn’t open this level"
        message={
          status === 'failed'
            ? 'The repair didn’t work. Check that you have free space, or import the song again.'
            : 'Its saved notes are damaged. A repair arranges it again, and keeps your takes.'
        }
      >
        <Button
          title="Repair"
          icon={Wrench}
          variant="outline"
          isCompact
          isBusy={status === 'repairing'}
          onPress={handleRepair}
        />
      </EmptyState>
    </Card>
  );
}
