import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { listUnplayedClassics } from '../../domain/progress/history';
import { useResumeTarget } from '../../hooks/useResumeTarget';
import { useStore } from '../../hooks/useStore';
import SongRow from '../library/SongRow';
import SectionHeading from '../SectionHeading';

const SONG_COUNT = 8;

/** The easiest classics without a take, in two columns, for a tablet. */
export default function SuggestedClassics() {
  const navigation = useNavigation();
  const services = useServices();
  const songs = useStore(services.songs.store, (state) => state.songs);
  const summaries = useStore(services.takes.store, (state) => state.summaries);
  const resumeSong = useResumeTarget().song;
  const classics = listUnplayedClassics(songs, summaries)
    .filter((song) => song !== resumeSong)
    .slice(0, SONG_COUNT);
  if (classics.length === 0) return null;

  const handleOpen = (song) => navigation.navigate('SongDetail', { songId: song.id });
  const handleSeeAll = () => navigation.navigate('Library');

  return (
    <View>
      <SectionHeading
        title="Classics to explore"
        action={{ title: 'See all', label: 'See all classics', onPress: handleSeeAll }}
      />
      <View style={styles.grid}>
        {classics.map((song) => (
          <View key={song.id} style={styles.cell}>
            <SongRow song={song} onPress={handleOpen} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.page },
  cell: { width: '50%' },
});
