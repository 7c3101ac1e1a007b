import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import IconButton from '../components/IconButton';
import DeleteSongDialog from '../components/library/DeleteSongDialog';
import LibraryList from '../components/library/LibraryList';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import TextField from '../components/TextField';
import { spacing } from '../constants/tokens';
import { useServices } from '../contexts/ServicesContext';
import { countImportedSongs, FREE_SONG_LIMIT } from '../domain/progress/entitlement';
import { useStore } from '../hooks/useStore';
import { searchSongs } from '../services/songs/searchSongs';

export default function LibraryScreen({ navigation }) {
  const { songs, entitlement } = useServices();
  const allSongs = useStore(songs.store, (state) => state.songs);
  const isSubscribed = useStore(entitlement.store, (state) => state.active);
  const [queryText, setQueryText] = useState('');
  const [songToDelete, setSongToDelete] = useState(null);
  const query = useDeferredValue(queryText.trim());

  const librarySongs = useMemo(
    () => allSongs.filter((song) => song.collection !== 'course'),
    [allSongs]
  );
  const matchingSongs = useMemo(() => searchSongs(librarySongs, query), [librarySongs, query]);
  const hasImports = allSongs.some((song) => song.source === 'import');
  const freeCount = Math.min(countImportedSongs(allSongs), FREE_SONG_LIMIT);
  const handleImport = () => navigation.navigate('Import');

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
    </View>
  );

  return (
    <Screen isTab isWide isScrollable={false} header={header}>
      <LibraryList
        songs={matchingSongs}
        query={query}
        allowance={hasImports && !isSubscribed && `${freeCount} of ${FREE_SONG_LIMIT} free`}
        onOpen={(song) => navigation.navigate('SongDetail', { songId: song.id })}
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
