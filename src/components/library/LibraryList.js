import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import EmptyState from '../EmptyState';
import { useScreenInsets } from '../useScreenInsets';
import ImportIllustration from './ImportIllustration';
import SongRow from './SongRow';
import SwipeableSongRow from './SwipeableSongRow';

const MIN_ROW_HEIGHT = 74;
// The title, the search field and the tab bar.
const MIN_CHROME_HEIGHT = 200;

function splitIntoRows(songs, columnCount) {
  return Array.from({ length: Math.ceil(songs.length / columnCount) }, (_, rowIndex) =>
    songs.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
  );
}

/** "Your songs" above "Classics". Without `showsEmptyState`, a section with no song is hidden. */
export default memo(function LibraryList({
  songs,
  query,
  allowance,
  showsEmptyState,
  onOpen,
  onDelete,
  onImport,
}) {
  const { isTablet, height } = useLayout();
  const columnCount = isTablet ? 2 : 1;
  const insets = useScreenInsets(true);
  const sections = [
    { key: 'import', title: 'Your songs', detail: allowance },
    { key: 'builtin', title: 'Classics' },
  ]
    .map((section) => {
      const sectionSongs = songs.filter((song) => song.source === section.key);
      return { ...section, data: splitIntoRows(sectionSongs, columnCount) };
    })
    .filter((section) => section.data.length > 0 || (section.key === 'import' && showsEmptyState));

  function renderRow({ item: rowSongs }) {
    return (
      <View style={styles.row}>
        {rowSongs.map((song) => (
          <View key={song.id} style={{ width: `${100 / columnCount}%` }}>
            {song.source === 'import' ? (
              <SwipeableSongRow song={song} onPress={onOpen} onDelete={onDelete} />
            ) : (
              <SongRow song={song} onPress={onOpen} />
            )}
          </View>
        ))}
      </View>
    );
  }

  function renderHeader({ section }) {
    return (
      <View style={styles.sectionHeader}>
        <AppText variant="label" role="heading">
          {section.title}
        </AppText>
        {section.detail ? <AppText variant="secondary">{section.detail}</AppText> : null}
      </View>
    );
  }

  function renderFooter({ section }) {
    if (section.data.length > 0) return null;
    return (
      <Card style={styles.emptyCard}>
        <EmptyState
          illustration={<ImportIllustration />}
          title="Import your first song"
          message="A MIDI file, sheet music or a recording becomes a lesson in three levels."
        >
          <Button title="Import" onPress={onImport} style={styles.emptyAction} />
        </EmptyState>
      </Card>
    );
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={(rowSongs) => rowSongs[0].id}
      renderItem={renderRow}
      renderSectionHeader={renderHeader}
      renderSectionFooter={renderFooter}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={Math.ceil((height - MIN_CHROME_HEIGHT) / MIN_ROW_HEIGHT) + 1}
      maxToRenderPerBatch={4}
      windowSize={4}
      contentContainerStyle={{ paddingBottom: spacing.lg + insets.bottom }}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No songs found"
          message={`Nothing matches “${query}”. Check the spelling, or bring the song in yourself.`}
          style={styles.noMatch}
        >
          <Button title="Import a song" variant="secondary" onPress={onImport} />
        </EmptyState>
      }
    />
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  emptyCard: { marginHorizontal: spacing.page, marginVertical: spacing.sm, paddingVertical: 0 },
  emptyAction: { minWidth: 180 },
  noMatch: { marginTop: spacing.xl, paddingHorizontal: spacing.page },
});
