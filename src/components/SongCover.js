import { LinearGradient } from 'expo-linear-gradient';
import Music from 'lucide-react-native/icons/music';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radii } from '../constants/tokens';
import { useTheme } from '../contexts/PaletteContext';

const MIN_PITCH_SPAN = 5;
const BASS_PATH = 'M9.5 49.5h17M33.5 46.5h17';

function pickGradient(gradients, songId) {
  const hash = [...songId].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 997,
    0
  );
  return gradients[hash % gradients.length];
}

/** Returns a path with one stroke for each of `pitches`, left to right in a 60 by 60 box. */
function buildMelodyPath(pitches) {
  const highestPitch = Math.max(...pitches);
  const lowestPitch = Math.min(...pitches);
  const pitchSpan = Math.max(MIN_PITCH_SPAN, highestPitch - lowestPitch);
  const middlePitch = (highestPitch + lowestPitch) / 2;
  return pitches
    .map((pitch, noteIndex) => {
      const y = 23.5 - (20 * (pitch - middlePitch)) / pitchSpan;
      return `M${9.5 + noteIndex * 7.8} ${y}h1.8`;
    })
    .join('');
}

/** A cover drawn from the song's first notes. */
export default function SongCover({ song, size = 58 }) {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={pickGradient(colors.coverGradients, song.id)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.cover, { width: size, height: size }]}
    >
      {song.coverPitches ? (
        <Svg width={size} height={size} viewBox="0 0 60 60" strokeWidth={5} strokeLinecap="round">
          <Path d={buildMelodyPath(song.coverPitches)} stroke={colors.onHero} />
          <Path d={BASS_PATH} stroke={colors.onHero} opacity={0.45} />
        </Svg>
      ) : (
        <Music size={size * 0.42} color={colors.onHero} />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: radii.cover, alignItems: 'center', justifyContent: 'center' },
});
