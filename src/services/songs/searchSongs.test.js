import { searchSongs } from './searchSongs';

const SONGS = [
  { title: 'Für Elise', composer: 'Beethoven' },
  { title: 'Gymnopédie No. 1', composer: 'Satie' },
  { title: 'Evening waltz', composer: null },
];

test.each([
  ['a title without its accents', 'fur elise', 'Für Elise'],
  ['a misspelt title', 'gymnopdie', 'Gymnopédie No. 1'],
  ['words in any order', 'elise beethoven', 'Für Elise'],
  ['a composer', 'satie', 'Gymnopédie No. 1'],
])('finds %s', (_, query, expectedTitle) => {
  expect(searchSongs(SONGS, query).map((song) => song.title)).toEqual([expectedTitle]);
});

test('a blank query lists every song', () => {
  expect(searchSongs(SONGS, '  ')).toEqual(SONGS);
});
