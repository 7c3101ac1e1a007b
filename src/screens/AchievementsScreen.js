import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import MedalGrid from '../components/achievements/MedalGrid';
import SongHistoryCard from '../components/achievements/SongHistoryCard';
import StreakCalendar from '../components/achievements/StreakCalendar';
import StreakStats from '../components/achievements/StreakStats';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Panes from '../components/Panes';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import SectionHeading from '../components/SectionHeading';
import { spacing } from '../constants/tokens';
import { usePractisedSongs } from '../hooks/usePractisedSongs';

export default function AchievementsScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const practisedSongs = usePractisedSongs();
  const [expandedSongId, setExpandedSongId] = useState(practisedSongs[0]?.song.id);

  function renderSong({ item: { song, summary } }) {
    const isExpanded = song.id === expandedSongId;
    const handleToggle = () => setExpandedSongId(isExpanded ? null : song.id);
    return (
      <SongHistoryCard
        song={song}
        summary={summary}
        isExpanded={isExpanded}
        onToggle={handleToggle}
      />
    );
  }

  return (
    <Screen
      isWide
      isScrollable={false}
      header={<ScreenHeader title="Achievements" onBack={navigation.goBack} />}
    >
      <FlatList
        data={practisedSongs}
        keyExtractor={({ song }) => song.id}
        renderItem={renderSong}
        initialNumToRender={2}
        windowSize={5}
        contentContainerStyle={[styles.list, { paddingBottom: spacing.lg + insets.bottom }]}
        ListHeaderComponent={
          <View style={styles.overview}>
            <StreakStats />
            <Panes>
              <View>
                <SectionHeading title="Medals" />
                <MedalGrid />
              </View>
              <View>
                <SectionHeading title="Streak calendar" />
                <StreakCalendar />
              </View>
            </Panes>
            <SectionHeading title="Song history" />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={ChartLine}
            title="No takes yet"
            message="Play a lesson or a song, and watch your accuracy climb here."
          >
            <Button
              title="Go to the course"
              onPress={() => navigation.popTo('Tabs', { screen: 'Course' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
  overview: { gap: spacing.sm, marginBottom: -spacing.sm },
});
