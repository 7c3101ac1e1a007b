import { LinearGradient } from 'expo-linear-gradient';
import Music from 'lucide-react-native/icons/music';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { radii } from '../constants/tokens';
import { useTheme } from '../contexts/PaletteContext';

const MIN_PITCH_SPAN = 5;

function pickGradient(gradients, songId) {
  const hash = [...songId].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 997,
    0
  );
  return gradients[hash % gradients.length];
}

/** Positions `pitches` from left to right in a 60 by 60 box. */
function layOutMelody(pitches) {
  const highestPitch = Math.max(...pitches);
  const lowestPitch = Math.min(...pitches);
  const pitchSpan = Math.max(MIN_PITCH_SPAN, highestPitch - lowestPitch);
  return pitches.map((pitch, noteIndex) => ({
    x: 7 + noteIndex * 7.8,
    y: 21 - (20 * (pitch - (highestPitch + lowestPitch) / 2)) / pitchSpan,
  }));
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
        <Svg width={size} height={size} viewBox="0 0 60 60" fill={colors.onHero}>
          {layOutMelody(song.coverPitches).map(({ x, y }) => (
            <Rect key={x} x={x} y={y} width={6.6} height={5} rx={2} fill={colors.onHero} />
          ))}
          <Rect x={7} y={47} width={22} height={5} rx={2} fill={colors.onHero} opacity={0.45} />
          <Rect x={31} y={44} width={22} height={5} rx={2} fill={colors.onHero} opacity={0.45} />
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
