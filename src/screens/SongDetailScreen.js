import { useIsFocused } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AdjustSheet from '../components/adjust/AdjustSheet';
import Button from '../components/Button';
import IconButton from '../components/IconButton';
import ImportFailure from '../components/import/ImportFailure';
import ImportStatus from '../components/import/ImportStatus';
import DeleteSongDialog from '../components/library/DeleteSongDialog';
import ListRow from '../components/ListRow';
import ListSection from '../components/ListSection';
import ExportPdfButton from '../components/notation/ExportPdfButton';
import Panes from '../components/Panes';
import BarHistory from '../components/result/BarHistory';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import LevelOverview from '../components/songDetail/LevelOverview';
import LevelSelector from '../components/songDetail/LevelSelector';
import RenameSheet from '../components/songDetail/RenameSheet';
import SongHeading from '../components/songDetail/SongHeading';
import { spacing } from '../constants/tokens';
import { useServices } from '../contexts/ServicesContext';
import { useLayout } from '../hooks/useLayout';
import { useSong } from '../hooks/useSong';
import { useStore } from '../hooks/useStore';
import { formatBarName } from '../utils/formatBars';

export default function SongDetailScreen({ navigation, route }) {
  const { songId } = route.params;
  const { takes } = useServices();
  const song = useSong(songId);
  const { isLandscape, isNarrow } = useLayout();
  const isFocused = useIsFocused();
  const history = useStore(takes.store, (state) => state.summaries[songId]);
  const [level, setLevel] = useState(route.params.level ?? history?.lastLevel ?? 'easy');
  const [openDialog, setOpenDialog] = useState(null);

  useEffect(() => {
    if (!song && isFocused) navigation.goBack();
  }, [song, isFocused, navigation]);

  // Take Result can advance to another level, which then replaces the selected one.
  useEffect(
    () => takes.onSaved((take) => take.songId === songId && setLevel(take.level)),
    [songId, takes]
  );

  if (!song) return <Screen />;

  const isReady = song.status === 'ready';
  const hasFailed = song.status === 'failed';
  const resumeBar = history?.lastLevel === level && history.resumeBar;
  const handleCloseDialog = () => setOpenDialog(null);
  const openPractice = (params) => navigation.navigate('Practice', { songId, level, ...params });

  const header = (
    <ScreenHeader onBack={navigation.goBack}>
      {song.source === 'import' && (
        <>
          {isReady && (
            <IconButton
              icon={SlidersHorizontal}
              label="Adjust"
              onPress={() => setOpenDialog('adjust')}
            />
          )}
          <IconButton icon={Pencil} label="Rename" onPress={() => setOpenDialog('rename')} />
          <IconButton icon={Trash} label="Delete" onPress={() => setOpenDialog('delete')} />
        </>
      )}
    </ScreenHeader>
  );
  const footer = isReady && (
    <>
      <ExportPdfButton
        songId={songId}
        level={level}
        isIconOnly={isNarrow}
        style={isNarrow ? styles.iconAction : styles.action}
      />
      <Button
        title="Practise"
        icon={Play}
        isIconFilled
        onPress={() => openPractice()}
        style={styles.action}
      />
    </>
  );

  return (
    <Screen isWide header={header} footer={footer}>
      <SongHeading song={song} />
      {isReady && (
        <Panes isStacked={!isLandscape}>
          <LevelOverview
            song={song}
            level={level}
            onOpenScore={() => navigation.navigate('Score', { songId, level })}
          />
          <View style={styles.pane}>
            <LevelSelector
              levels={song.levels}
              bestByLevel={history?.best}
              value={level}
              onChange={setLevel}
            />
            {resumeBar > 1 && (
              <ListSection>
                <ListRow
                  icon={History}
                  title={`Resume at ${formatBarName(history.resumeDisplayNumber)}`}
                  onPress={() => openPractice({ startBar: resumeBar })}
                />
              </ListSection>
            )}
            <BarHistory
              songId={songId}
              level={level}
              onLoopPress={(loop) => openPractice({ loop })}
            />
          </View>
        </Panes>
      )}
      {hasFailed && <ImportFailure song={song} onChooseFile={() => navigation.replace('Import')} />}
      {!isReady && !hasFailed && <ImportStatus song={song} />}
      {openDialog === 'adjust' && <AdjustSheet songId={songId} onClose={handleCloseDialog} />}
      {openDialog === 'rename' && <RenameSheet song={song} onClose={handleCloseDialog} />}
      {openDialog === 'delete' && <DeleteSongDialog song={song} onClose={handleCloseDialog} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  iconAction: { width: 54, height: 54 },
  pane: { gap: spacing.md },
});
