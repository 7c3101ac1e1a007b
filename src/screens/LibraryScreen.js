import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import IconButton from '../components/IconButton';
import DeleteSongDialog from '../components/library/DeleteSongDialog';
import LibraryList from '../components/library/LibraryList';
import SourceFilter from '../components/library/SourceFilter';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import TextField from '../components/TextField';
import { spacing } from '../constants/tokens';
import { useServices } from '../contexts/ServicesContext';
import { countImportedSongs, FREE_SONG_LIMIT } from '../domain/progress/entitlement';
import { useStore } from '../hooks/useStore';
import { searchSongs } from '../services/songs/searchSongs';

const MAX_UNFILTERED_IMPORT_COUNT = 12;

export default function LibraryScreen({ navigation }) {
  const { songs, entitlement } = useServices();
  const allSongs = useStore(songs.store, (state) => state.songs);
  const isSubscribed = useStore(entitlement.store, (state) => state.active);
  const [queryText, setQueryText] = useState('');
  const [songToDelete, setSongToDelete] = useState(null);
  const [chosenSource, setChosenSource] = useState('import');
  const query = useDeferredValue(queryText.trim());

  const importCount = useMemo(
    () => allSongs.filter((song) => song.source === 'import').length,
    [allSongs]
  );
  const hasImports = importCount > 0;
  const hasFilter = importCount > MAX_UNFILTERED_IMPORT_COUNT;
  // A search covers both sections.
  const source = hasFilter && !query ? chosenSource : null;
  const librarySongs = useMemo(
    () => allSongs.filter((song) => song.collection !== 'course'),
    [allSongs]
  );
  const listedSongs = useMemo(
    () =>
      source
        ? librarySongs.filter((song) => song.source === source)
        : searchSongs(librarySongs, query),
    [librarySongs, query, source]
  );
  const freeCount = Math.min(countImportedSongs(allSongs), FREE_SONG_LIMIT);
  const handleImport = useCallback(() => navigation.navigate('Import'), [navigation]);
  const handleOpen = useCallback(
    (song) => navigation.navigate('SongDetail', { songId: song.id }),
    [navigation]
  );

  const header = (
    <View style={styles.header}>
      <ScreenHeader title="Library">
        {hasImports && <Button title="Import" icon={Plus} isCompact onPress={handleImport} />}
      </ScreenHeader>
      <TextField
        label="Search songs and composers"
        placeholder="Song or composer"
        icon={Search}
        value={queryText}
        onChangeText={setQueryText}
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          queryText !== '' && (
            <IconButton
              icon={X}
              label="Clear search"
              variant="plain"
              onPress={() => setQueryText('')}
            />
          )
        }
      />
      {source && <SourceFilter value={source} onChange={setChosenSource} />}
    </View>
  );

  return (
    <Screen isTab isWide isScrollable={false} header={header}>
      <LibraryList
        // A new list starts at the top, and renders one screen of rows before the others.
        key={`${source}:${query}`}
        songs={listedSongs}
        query={query}
        allowance={hasImports && !isSubscribed && `${freeCount} of ${FREE_SONG_LIMIT} free songs`}
        showsEmptyState={!hasImports && !query}
        onOpen={handleOpen}
        onDelete={setSongToDelete}
        onImport={handleImport}
      />
      {songToDelete && (
        <DeleteSongDialog song={songToDelete} onClose={() => setSongToDelete(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
