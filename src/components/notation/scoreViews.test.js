import { fireEvent, render, screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { layOutScore } from '../../../dev/testing/layOutScore';
import { createQuarterNoteLesson } from '../../../dev/testing/notationFixtures';
import { lightColors } from '../../constants/tokens';
import { PaletteProvider } from '../../contexts/PaletteContext';
import { ServicesProvider } from '../../contexts/ServicesContext';
import { getGlyph, GLYPHS } from '../../domain/notation/engraving/glyphs';
import PracticeScore from './PracticeScore';
import ScorePreview from './ScorePreview';

const lesson = createQuarterNoteLesson(16);

function Providers({ children }) {
  return (
    <ServicesProvider services={{ haptics: { play() {} } }}>
      <PaletteProvider>{children}</PaletteProvider>
    </ServicesProvider>
  );
}

async function renderScore(props, height = 200) {
  render(
    <PracticeScore
      {...lesson}
      scoreBeat={makeMutable(0)}
      currentBar={1}
      upcomingBars={[2, 3, 4, 5, 6, 7, 8, 9]}
      noteResults={new Map()}
      activeNoteIds={[]}
      hands="both"
      loop={null}
      {...props}
    />,
    { wrapper: Providers }
  );
  await layOutScore('practice-score', 900, height);
}

test('a hit and a miss differ in shape as well as colour', async () => {
  await renderScore({
    noteResults: new Map([
      [0, 'hit'],
      [1, 'late'],
    ]),
  });
  const getPathData = (color) =>
    screen.UNSAFE_getAllByType(Path).find((path) => path.props.fill === color).props.d;
  const cross = getGlyph(GLYPHS.crossHead).getRelativePath();

  expect(getPathData(lightColors.scoreMiss)).toContain(cross);
  expect(getPathData(lightColors.scoreHit)).not.toContain(cross);
});

test('a loop is shaded between its A and B flags', async () => {
  await renderScore({ loop: [1, 2], upcomingBars: [2, 1, 2] });
  const [first, second, ...others] = screen.getAllByTestId('looped-bar');
  expect(first).toHaveTextContent('A');
  expect(second).toHaveTextContent('B');
  expect(others).toEqual([]);
});

test('a tap on a bar reports that bar', async () => {
  const onBarPress = jest.fn();
  await renderScore({ onBarPress });
  fireEvent.press(screen.getByRole('button', { name: 'Score, bar 3' }));
  expect(onBarPress).toHaveBeenCalledWith(3);
});

test('a tall view shows two systems and one cursor', async () => {
  await renderScore({}, 520);
  expect(screen.getAllByTestId('practice-system')).toHaveLength(2);
  expect(screen.getAllByTestId('score-cursor')).toHaveLength(1);
});

test('the preview marks the bars that were recognised with low confidence', async () => {
  const song = { ...lesson.song, lowConfidenceBars: [2] };
  render(<ScorePreview song={song} arrangement={lesson.arrangement} />, { wrapper: Providers });
  await layOutScore('score-preview', 350, 250);
  expect(screen.getByTestId('low-confidence-bar')).toHaveTextContent('?');
});
